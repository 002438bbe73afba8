import type {FileStorage} from '@/lib/device/fileStorage';
import type {MediaStore} from '@/lib/mediaStore';

export interface FakeMediaStore extends MediaStore {
  setIsFailing(isFailing: boolean): void;
}

/** "Uploads" by copying into another directory on the device. */
export function createFakeMediaStore(files: FileStorage): FakeMediaStore {
  let isCurrentlyFailing = false;
  return {
    async put({name, uri}) {
      if (isCurrentlyFailing) throw new Error('the fake MediaStore is set to fail');
      const storagePath = `fakeMediaStore/${name}`;
      await files.copyFile(uri, storagePath);
      return storagePath;
    },
    async getUrl(storagePath) {
      const uri = await files.getUri(storagePath);
      if (!uri) throw new Error(`storagePath ${storagePath} does not exist`);
      return uri;
    },
    remove: (storagePath) => files.removeFile(storagePath),
    setIsFailing(isFailing) {
      isCurrentlyFailing = isFailing;
    },
  };
}
