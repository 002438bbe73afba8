import type {Page} from '@playwright/test';
import {writeFile} from 'node:fs/promises';
import {addPhoto, pressButton, signInAsNewAccount} from './support/actions';
import {expect, test} from './support/fixtures';

const START_MARKER_BYTE_COUNT = 2;
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000', // APP1 marker, segment length, "Exif"
    '4d4d 002a 00000008', // Big-endian TIFF header
    '0002', // The main directory has 2 tags.
    '0112 0003 00000001 00060000', // Orientation 6: display turned 90° clockwise
    '8825 0004 00000001 00000026 00000000', // Offset of the GPS directory
    '0002', // The GPS directory has 2 tags.
    '0001 0002 00000002 4e000000', // GPSLatitudeRef "N"
    '0002 0005 00000003 00000044 00000000', // Offset of GPSLatitude
    '0000001f 00000001 0000002e 00000001 00000000 00000001', // 31° 46′ 0″
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** 3000 × 1500 pixels, white on the left and black on the right, so that upright the top is white. */
async function createSidewaysJpeg(page: Page): Promise<Buffer> {
  const bytes = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(3000, 1500);
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, 1500, 1500);
    return [
      ...new Uint8Array(await (await canvas.convertToBlob({type: 'image/jpeg'})).arrayBuffer()),
    ];
  });
  return Buffer.from(bytes.toSpliced(START_MARKER_BYTE_COUNT, 0, ...EXIF_SEGMENT));
}

function readStoredPhoto(page: Page): Promise<object> {
  return page.getByAltText('Photo 1').evaluate(async ({src}: HTMLImageElement) => {
    const blob = await (await fetch(src)).blob();
    const bitmap = await createImageBitmap(blob);
    const {width, height} = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d', {
      willReadFrequently: true,
    })!;
    context.drawImage(bitmap, 0, 0);
    const readBrightness = (y: number): number | undefined =>
      context.getImageData(0, y, 1, 1).data[0];
    return {
      type: blob.type,
      width,
      height,
      topBrightness: readBrightness(0),
      bottomBrightness: readBrightness(height - 1),
      hasExif: (await blob.text()).includes('Exif'),
    };
  });
}

test('a sideways JPEG with a location is stored upright, resized and without EXIF', async ({
  page,
}) => {
  await signInAsNewAccount(page);
  const filePath = test.info().outputPath('sideways.jpg');
  await writeFile(filePath, await createSidewaysJpeg(page));
  await pressButton(page, 'New entry');

  await addPhoto(page, filePath);

  expect(await readStoredPhoto(page)).toEqual({
    type: 'image/jpeg',
    width: 1024,
    height: 2048,
    topBrightness: 255,
    bottomBrightness: 0,
    hasExif: false,
  });
});
