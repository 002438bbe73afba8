import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string | null;
  label: string;
  /** Called with 1 or -1 for a horizontal swipe while the image is not zoomed. */
  onSwipe: (step: number) => void;
}

export function ZoomableImage({uri, label, onSwipe}: ZoomableImageProps): ReactElement {
  const {width, height} = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({x: 0, y: 0});

  function moveBy(changeX: number, changeY: number): void {
    const clampOffset = (value: number, size: number): number => {
      const limit = (size * (scale.get() - 1)) / 2;
      return Math.max(-limit, Math.min(limit, value));
    };
    offset.set({
      x: clampOffset(offset.get().x + changeX, width),
      y: clampOffset(offset.get().y + changeY, height),
    });
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange}) => {
      scale.set(Math.max(1, Math.min(MAX_SCALE, scale.get() * scaleChange)));
      moveBy(0, 0);
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({changeX, changeY}) => moveBy(changeX, changeY))
    .onEnd(({translationX}) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() === 1 ? DOUBLE_TAP_SCALE : 1));
      offset.set({x: 0, y: 0});
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get().x}, {translateY: offset.get().y}, {scale: scale.get()}],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={uri}
            cachePolicy="memory"
            accessibilityLabel={label}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({frame: {flex: 1, overflow: 'hidden'}});
