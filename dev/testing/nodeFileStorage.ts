import {existsSync} from 'node:fs';
import {cp, readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import type {FileStorage} from '@/lib/device/fileStorage';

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
    removeDirectory: (path) => rm(resolvePath(path), {force: true, recursive: true}),
    // The Bible is the app's only text asset.
    readAssetText: () => readFile('data/bible/worldEnglishBible.tsv', 'utf8'),
  };
}
