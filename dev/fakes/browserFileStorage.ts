import {Asset} from 'expo-asset';
import {del, delMany, get, keys, set} from 'idb-keyval';
import type {FileStorage, OpenFile, TemporaryFile} from '@/lib/device/fileStorage';

const objectUrls = new Map<string, string>();

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function copyFile(sourceUri: string, path: string): Promise<void> {
  await set(path, await (await fetch(sourceUri)).blob());
  objectUrls.delete(path);
}

async function openFile(uri: string): Promise<OpenFile> {
  const blob = await (await fetch(uri)).blob();
  return {
    byteCount: blob.size,
    read: async (offset, byteCount) =>
      new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
    close: () => undefined,
  };
}

function createTemporaryFile(): TemporaryFile {
  const parts: BlobPart[] = [];
  let url = '';
  return {
    write: (bytes) => void parts.push(bytes.slice()),
    finish() {
      url = URL.createObjectURL(new Blob(parts));
      return url;
    },
    remove: () => URL.revokeObjectURL(url),
  };
}

/** Keeps each file's bytes in IndexedDB, because a `blob:` URL does not survive a reload. */
export const browserFileStorage: FileStorage = {
  moveFile: copyFile,
  copyFile,
  async getUri(path) {
    const blob = await get<Blob>(path);
    if (!blob) return null;
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },
  async readBase64(path) {
    const blob = await get<Blob>(path);
    if (!blob) throw new Error(`path ${path} does not exist`);
    return (await readDataUrl(blob)).split(';base64,')[1] ?? '';
  },
  removeFile: (path) => del(path),
  removePickedFile: async (uri) => URL.revokeObjectURL(uri),
  async removeDirectory(path) {
    await delMany((await keys<string>()).filter((key) => key.startsWith(`${path}/`)));
  },
  readAssetText: async (moduleId) => (await fetch(Asset.fromModule(moduleId).uri)).text(),
  openFile,
  createTemporaryFile,
  // Temporary files are `blob:` URLs, which are seekable and end with the page.
  stageDocument: async (sourceUri) => sourceUri,
  removeTemporaryFiles: async () => undefined,
  getFreeByteCount: async () => (await navigator.storage.estimate()).quota ?? Infinity,
};
