import {createHash, randomUUID} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {copyFile, mkdir, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {serialize} from 'node:v8';
import {VERSE_INDEX_FILE_NAME} from '../../functions/src/scripture/verseIndex';
import {CACHE_DIRECTORY} from '../paths';
import {createVerseIndex} from './createVerseIndex';

const INPUT_DIRECTORIES = [
  'data/bible',
  'functions/src/scripture',
  'packages/domain/src/insights',
  'packages/domain/src/scripture',
  'scripts/scripture',
];

function hashInputs(): string {
  const hash = createHash('sha256').update(process.version);
  for (const directory of INPUT_DIRECTORIES) {
    const fileNames = readdirSync(directory, {recursive: true, encoding: 'utf8'}).sort();
    for (const fileName of fileNames.filter((name) =>
      /(?<!\.test)\.(?:ts|tsv|txt|json)$/.test(name),
    )) {
      hash.update(readFileSync(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

/** Builds the index unless it is cached for the current inputs, and returns its directory. */
export async function ensureCachedVerseIndex(): Promise<string> {
  const directory = path.join(CACHE_DIRECTORY, 'verseIndex', hashInputs());
  const indexPath = path.join(directory, VERSE_INDEX_FILE_NAME);
  if (existsSync(indexPath)) return directory;

  // The rename is atomic, so a concurrent or interrupted build leaves no partial index.
  const temporaryPath = path.join(directory, randomUUID());
  await mkdir(directory, {recursive: true});
  await writeFile(temporaryPath, serialize(createVerseIndex()));
  await rename(temporaryPath, indexPath);
  return directory;
}

export async function buildVerseIndex(outputDirectory: string): Promise<void> {
  const cacheDirectory = await ensureCachedVerseIndex();
  await mkdir(outputDirectory, {recursive: true});
  await copyFile(
    path.join(cacheDirectory, VERSE_INDEX_FILE_NAME),
    path.join(outputDirectory, VERSE_INDEX_FILE_NAME),
  );
}
