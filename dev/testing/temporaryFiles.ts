import {mkdirSync, mkdtempSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {CACHE_DIRECTORY} from '../../scripts/paths';

/** `npm test` and `npm run bench` empty this directory when they start. */
export const TEMPORARY_DIRECTORY = path.join(CACHE_DIRECTORY, 'tmp');

export function createTemporaryDirectory(): string {
  mkdirSync(TEMPORARY_DIRECTORY, {recursive: true});
  return mkdtempSync(path.join(TEMPORARY_DIRECTORY, 'test-'));
}

/** Returns the `file:` URI of a new file, as a picker or the recorder would. */
export function createTemporaryFile(
  contents: string | Uint8Array = 'bytes',
  fileName = 'file',
): string {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, contents);
  return pathToFileURL(filePath).href;
}
