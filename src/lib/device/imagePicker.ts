import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import {Platform} from 'react-native';

const MAX_IMAGE_SIDE = 2048;
const JPEG_QUALITY = 0.8;

/** Decoding applies the EXIF orientation, and encoding from the bitmap drops all metadata. */
export async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_IMAGE_SIDE) {
    context.resize(
      original.width > original.height ? {width: MAX_IMAGE_SIDE} : {height: MAX_IMAGE_SIDE},
    );
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY});
  for (const nativeObject of new Set([context, original, image])) nativeObject.release();
  return result.uri;
}

function getUris(assets: ImagePickerAsset[] | null): string[] {
  return assets?.map(({uri}) => uri) ?? [];
}

/** Opens the system picker, which needs no permission. `selectionLimit` 0 would mean unlimited. */
export async function pickImages(selectionLimit: number): Promise<string[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit,
  });
  return getUris(result.assets);
}

/** Returns, once, the images that were picked while Android had destroyed the activity. */
export async function takePendingImages(): Promise<string[]> {
  const result = Platform.OS === 'android' ? await getPendingResultAsync() : null;
  return result && 'assets' in result ? getUris(result.assets) : [];
}

export function isPhotoAccessRefusal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}
