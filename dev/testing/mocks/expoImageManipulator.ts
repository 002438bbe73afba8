import {copyFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

export const SaveFormat = {JPEG: 'jpeg'};

/** Every image decodes as 4032 × 3024, and is saved as a copy of its file. */
export const ImageManipulator = {
  manipulate: jest.fn((uri: string) => ({
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({
      width: 4032,
      height: 3024,
      release: jest.fn(),
      async saveAsync({format}: {format: string}) {
        await copyFile(fileURLToPath(uri), `${fileURLToPath(uri)}.${format}`);
        return {uri: `${uri}.${format}`};
      },
    }),
  })),
};
