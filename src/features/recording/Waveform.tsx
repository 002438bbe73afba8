import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@/context/theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 6;

interface WaveformProps {
  /** Returns one level from 0 to 1 for each bar that fits. */
  getLevels: (barCount: number) => number[];
  height: number;
  /** Bars beyond this fraction of the width are dimmed. */
  filledFraction: number;
}

export function Waveform({getLevels, height, filledFraction}: WaveformProps): ReactElement {
  const {colors} = useTheme();
  const [barCount, setBarCount] = useState(0);

  return (
    <View
      aria-hidden
      style={[styles.bars, {height}]}
      onLayout={({nativeEvent}) => setBarCount(Math.floor(nativeEvent.layout.width / BAR_PITCH))}
    >
      {getLevels(barCount).map((level, index) => (
        <View
          key={index}
          style={{
            width: BAR_WIDTH,
            // Squaring the logarithmic level separates speech from background noise.
            height: BAR_WIDTH + level ** 2 * (height - BAR_WIDTH),
            borderRadius: BAR_WIDTH,
            backgroundColor: colors.primary,
            opacity: index < filledFraction * barCount ? 1 : 0.3,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
