import type {ReactElement, ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = {duration: 200, dampingRatio: 0.8};

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It dims as well as scales, so reduced motion still shows a press. */
export function Touchable({
  label,
  style,
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? 0.5 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * 0.15,
    transform: [{scale: 1 - pressProgress.get() * 0.04}],
  }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
