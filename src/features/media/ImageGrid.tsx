import {Image} from 'expo-image';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {Column, Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import {MIN_TOUCH_SIZE, radii, spacing} from '@/styles/tokens';
import {ImageViewer} from './ImageViewer';
import type {MediaItem} from './mediaRepository';
import {UploadStatus} from './UploadStatus';

interface ImageGridProps {
  images: MediaItem[];
  onRemove?: (image: MediaItem) => void;
}

export function ImageGrid({images, onRemove}: ImageGridProps): ReactElement | null {
  const {colors} = useTheme();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (images.length === 0) return null;

  return (
    <Column gap="sm">
      <Row gap="none" isWrapping style={styles.grid}>
        {images.map((image, index) => (
          <View key={image.id} style={styles.cell}>
            <Touchable
              label={`View photo ${index + 1}`}
              disabled={!image.uri}
              onPress={() => setViewedIndex(index)}
              style={[styles.thumbnail, {backgroundColor: colors.inset}]}
            >
              {image.uri ? (
                <Image
                  source={image.uri}
                  // A disk cache would keep the photo after its entry is erased.
                  cachePolicy="memory"
                  accessibilityLabel={`Photo ${index + 1}`}
                  style={StyleSheet.absoluteFill}
                />
              ) : (
                <AppText variant="caption" isCentered>
                  Not on this phone
                </AppText>
              )}
            </Touchable>
            {onRemove && (
              <Touchable
                label={`Remove photo ${index + 1}`}
                onPress={() => onRemove(image)}
                style={styles.removeButton}
              >
                <View style={[styles.removeIcon, {backgroundColor: colors.scrim}]}>
                  <Icon name="close" size={16} color="onHeader" />
                </View>
              </Touchable>
            )}
          </View>
        ))}
      </Row>
      <UploadStatus items={images} noun="photo" />
      {viewedIndex !== null && (
        <ImageViewer
          images={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: {margin: -spacing.xs},
  cell: {width: '33.33%', aspectRatio: 1, padding: spacing.xs},
  thumbnail: {flex: 1, justifyContent: 'center', overflow: 'hidden', borderRadius: radii.input},
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {padding: spacing.xs, borderRadius: radii.pill},
});
