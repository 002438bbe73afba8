import {Asset} from 'expo-asset';
import {Directory, File, Paths} from 'expo-file-system';
import type {FileStorage} from './fileStorage';

function prepareDestination(path: string): File {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({intermediates: true, idempotent: true});
  return destination;
}

export const expoFileStorage: FileStorage = {
  moveFile: async (sourceUri, path) => new File(sourceUri).move(prepareDestination(path)),
  copyFile: async (sourceUri, path) =>
    new File(sourceUri).copy(prepareDestination(path), {overwrite: true}),
  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  readBase64: (path) => new File(Paths.document, path).base64(),
  async removeFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  async readAssetText(moduleId) {
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    return new File(asset.localUri ?? asset.uri).text();
  },
};
