import {
  closeSync,
  existsSync,
  fstatSync,
  mkdirSync,
  openSync,
  readSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {cp, readFile, rm, statfs} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import type {FileStorage, OpenFile, TemporaryFile} from '@/lib/device/fileStorage';

const TEMPORARY_PATH = 'transfers';

async function openFile(uri: string): Promise<OpenFile> {
  const descriptor = openSync(fileURLToPath(uri), 'r');
  return {
    byteCount: fstatSync(descriptor).size,
    async read(offset, byteCount) {
      const bytes = new Uint8Array(byteCount);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, byteCount, offset));
    },
    close: () => closeSync(descriptor),
  };
}

function createFile(filePath: string): TemporaryFile {
  mkdirSync(dirname(filePath), {recursive: true});
  writeFileSync(filePath, '');
  return {
    write: (bytes) => writeFileSync(filePath, bytes, {flag: 'a'}),
    finish: () => pathToFileURL(filePath).href,
    remove: () => rmSync(filePath, {force: true}),
  };
}

export function createNodeFileStorage(documentsDirectory: string): FileStorage {
  const resolvePath = (path: string): string => join(documentsDirectory, path);
  const copyFile = (sourceUri: string, path: string): Promise<void> =>
    cp(fileURLToPath(sourceUri), resolvePath(path));

  return {
    copyFile,
    moveFile: (sourceUri, path) =>
      copyFile(sourceUri, path).then(() => rm(fileURLToPath(sourceUri))),
    getUri: async (path) =>
      existsSync(resolvePath(path)) ? pathToFileURL(resolvePath(path)).href : null,
    readBase64: (path) => readFile(resolvePath(path), 'base64'),
    removeFile: (path) => rm(resolvePath(path), {force: true}),
    removePickedFile: (uri) => rm(fileURLToPath(uri)),
    removeDirectory: (path) => rm(resolvePath(path), {force: true, recursive: true}),
    // The Bible is the app's only text asset.
    readAssetText: () => readFile('data/bible/worldEnglishBible.tsv', 'utf8'),
    openFile,
    createTemporaryFile: (fileName) => createFile(resolvePath(`${TEMPORARY_PATH}/${fileName}`)),
    async stageDocument(sourceUri) {
      const path = `${TEMPORARY_PATH}/document`;
      await copyFile(sourceUri, path);
      return pathToFileURL(resolvePath(path)).href;
    },
    removeTemporaryFiles: () => rm(resolvePath(TEMPORARY_PATH), {force: true, recursive: true}),
    async getFreeByteCount() {
      const {bavail, bsize} = await statfs(documentsDirectory);
      return bavail * bsize;
    },
  };
}
