import {type ReactElement, useRef, useState} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {formatDuration} from '@/lib/formatting';
import {MIN_TOUCH_SIZE} from '@/styles/tokens';
import {Waveform} from '../Waveform';
import {resampleLevels} from '../waveformLevels';
import type {ClipPlayback} from './useClipPlayback';

const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
/** For a clip that was imported or recovered, and so was never metered. */
const FLAT_WAVEFORM = [0.5];

interface ScrubberProps {
  label: string;
  waveform: number[] | null;
  playback: ClipPlayback;
}

/** The waveform as a slider, and the time. It seeks when the finger lifts. */
export function Scrubber({label, waveform, playback}: ScrubberProps): ReactElement {
  const {durationSec, seekTo} = playback;
  const track = useRef({left: 0, width: 1});
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const clampPosition = (seconds: number): number => Math.max(0, Math.min(durationSec, seconds));
  const positionSec = clampPosition(dragPositionSec ?? playback.positionSec);
  const isAtStart = positionSec === 0 && dragPositionSec === null && !playback.isPlaying;

  function getTouchPosition({nativeEvent}: GestureResponderEvent): number {
    const {left, width} = track.current;
    return clampPosition(((nativeEvent.pageX - left) / width) * durationSec);
  }

  function handleGrant(event: GestureResponderEvent): void {
    // On Android, locationX changes its origin once the finger leaves the view.
    track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragPositionSec(getTouchPosition(event));
  }

  function handleRelease(event: GestureResponderEvent): void {
    seekTo(getTouchPosition(event));
    setDragPositionSec(null);
  }

  return (
    <>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          seekTo(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC));
        }}
        onLayout={({nativeEvent}) => void (track.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleGrant}
        onResponderMove={(event) => setDragPositionSec(getTouchPosition(event))}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setDragPositionSec(null)}
        style={styles.track}
      >
        <Waveform
          getLevels={(barCount) => resampleLevels(waveform ?? FLAT_WAVEFORM, barCount)}
          height={30}
          filledFraction={durationSec > 0 ? positionSec / durationSec : 0}
        />
      </View>
      <AppText variant="captionStrong" color="textSecondary" style={styles.time}>
        {formatDuration(isAtStart ? durationSec : positionSec)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  track: {flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  time: {flexShrink: 0, fontVariant: ['tabular-nums']},
});
