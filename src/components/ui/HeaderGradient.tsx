import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {headerGradient} from '@/styles/colors';

// [x in percent, y in points, radius]. Stars keep to the top and side margins, clear of text.
const STARS = [
  [9, 9, 0.8],
  [21, 5, 0.6],
  [37, 11, 1],
  [52, 6, 0.6],
  [66, 12, 0.8],
  [79, 5, 1.1],
  [91, 10, 0.7],
  [98, 34, 0.9],
  [2, 52, 0.7],
  [97.5, 92, 0.6],
  [2.5, 128, 1],
  [98, 176, 1.1],
  [2, 240, 0.7],
  [97, 310, 0.8],
] as const;

interface HeaderGradientProps {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function HeaderGradient({children, style}: HeaderGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={headerGradient}
      start={{x: 0.44, y: 0}}
      end={{x: 0.56, y: 1}}
      style={[styles.gradient, style]}
    >
      <View style={styles.stars} aria-hidden>
        <Svg width="100%" height="100%">
          {STARS.map(([x, y, radius]) => (
            <Circle key={`${x},${y}`} cx={`${x}%`} cy={y} r={radius} fill="white" opacity={0.45} />
          ))}
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: {overflow: 'hidden', backgroundColor: headerGradient[1]},
  stars: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
