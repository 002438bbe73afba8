import {Asset} from 'expo-asset';
import {Directory, File, FileMode, Paths} from 'expo-file-system';
import type {FileStorage, OpenFile, TemporaryFile} from './fileStorage';

function prepareDestination(path: string): File {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({intermediates: true, idempotent: true});
  return destination;
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'transfers');
}

function prepareTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({idempotent: true});
  return new File(directory, fileName);
}

async function openFile(uri: string): Promise<OpenFile> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async read(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close: () => handle.close(),
  };
}

function createTemporaryFile(fileName: string): TemporaryFile {
  const file = prepareTemporaryFile(fileName);
  file.create({overwrite: true});
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;

  function close(): void {
    if (isOpen) handle.close();
    isOpen = false;
  }

  return {
    write: (bytes) => handle.writeBytes(bytes),
    finish() {
      close();
      return file.uri;
    },
    remove() {
      close();
      if (file.exists) file.delete();
    },
  };
}

async function stageDocument(sourceUri: string): Promise<string> {
  const source = new File(sourceUri);
  const destination = prepareTemporaryFile('document');
  // A `content:` URI is the user's original, and its provider may not support seeking.
  if (sourceUri.startsWith('content:')) await source.copy(destination, {overwrite: true});
  else await source.move(destination, {overwrite: true});
  return destination.uri;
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
  removePickedFile: async (uri) => new File(uri).delete(),
  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  async readAssetText(moduleId) {
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    return new File(asset.localUri ?? asset.uri).text();
  },
  openFile,
  createTemporaryFile,
  stageDocument,
  async removeTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  },
  getFreeByteCount: async () => Paths.availableDiskSpace,
};
