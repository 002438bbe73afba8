import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@/components/ui/AppText';
import {IconButton} from '@/components/ui/IconButton';
import {Row} from '@/components/ui/Layout';
import {Overlay} from '@/components/ui/Overlay';
import {headerGradient} from '@/styles/colors';
import {spacing} from '@/styles/tokens';
import type {MediaItem} from './mediaRepository';
import {ZoomableImage} from './ZoomableImage';

interface ImageViewerProps {
  images: MediaItem[];
  initialIndex: number;
  onClose: () => void;
}

export function ImageViewer({images, initialIndex, onClose}: ImageViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const lastIndex = images.length - 1;
  const moveBy = (step: number): void => setIndex(Math.max(0, Math.min(lastIndex, index + step)));
  const caption = `Photo ${index + 1} of ${images.length}`;

  return (
    <Overlay label="Photo viewer" onClose={onClose}>
      <GestureHandlerRootView
        style={[styles.viewer, {paddingTop: insets.top, paddingBottom: insets.bottom}]}
      >
        <Row style={styles.bar}>
          <IconButton label="Close photo" icon="close" color="onHeader" onPress={onClose} />
        </Row>
        <ZoomableImage
          key={index}
          uri={images[index]?.uri ?? null}
          label={caption}
          onSwipe={moveBy}
        />
        {images.length > 1 && (
          <Row isSpaceBetween style={styles.bar}>
            <IconButton
              label="Previous photo"
              icon="chevron-back"
              color="onHeader"
              isDisabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <AppText variant="detailStrong" color="onHeader">
              {caption}
            </AppText>
            <IconButton
              label="Next photo"
              icon="chevron-forward"
              color="onHeader"
              isDisabled={index === lastIndex}
              onPress={() => moveBy(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: headerGradient[0]},
  bar: {padding: spacing.sm},
});
