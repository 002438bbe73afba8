import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {cp, link, mkdir, mkdtemp, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import which from 'which';
import {getEngineFiles} from '../../functions/src/recording/speech/engineFiles';
import {CACHE_DIRECTORY, ROOT_DIRECTORY} from '../paths';
import {BIBLE_TEXT_PATH} from '../scripture/dataPaths';
import {adaptModel} from './adaptModel';
import {listCapitalizedPhrases} from './capitalizedPhrases';
import {copyEngineBinaries, type EngineBinaries, findEngineBinaries} from './engineBinaries';
import {
  SPEECH_DATA_DIRECTORY,
  STOCK_ACOUSTIC_MODEL_DIRECTORY,
  STOCK_LANGUAGE_MODEL_PATH,
} from './speechPaths';

const SPEECH_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, 'speech');
const MODEL_BUILD_PROGRAMS = ['sphinx_lm_convert', 't2p'];

function listFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => statSync(filePath).isFile())
    .sort();
}

/** Project files count by content, which a checkout keeps; system files by modification time. */
function computeCacheKey({programPath, libraryPaths}: EngineBinaries): string {
  const projectFilePaths = [
    ...listFiles(path.join(ROOT_DIRECTORY, 'scripts/speech')),
    ...listFiles(SPEECH_DATA_DIRECTORY),
    path.join(ROOT_DIRECTORY, 'functions/src/recording/speech/engineFiles.ts'),
    BIBLE_TEXT_PATH,
  ].filter((filePath) => !filePath.endsWith('.test.ts'));

  const hash = createHash('sha256');
  for (const filePath of projectFilePaths) hash.update(readFileSync(filePath));
  for (const filePath of [programPath, STOCK_LANGUAGE_MODEL_PATH, ...libraryPaths]) {
    hash.update(`${filePath} ${statSync(filePath).mtimeMs}`);
  }
  return hash.digest('hex').slice(0, 16);
}

async function buildEngine(binaries: EngineBinaries, outputDirectory: string): Promise<void> {
  const files = getEngineFiles(outputDirectory);
  await copyEngineBinaries(binaries, files);
  await cp(STOCK_ACOUSTIC_MODEL_DIRECTORY, files.acousticModelDirectory, {recursive: true});
  await writeFile(files.capitalizedPhrases, JSON.stringify(listCapitalizedPhrases()));
  await adaptModel(files.languageModel, files.dictionary);
}

/** Builds in a temporary directory, so that an interrupted build never counts as cached. */
async function fillCache(binaries: EngineBinaries, entryDirectory: string): Promise<void> {
  console.log('Building the speech model. This takes about a minute and is cached.');
  await rm(SPEECH_CACHE_DIRECTORY, {recursive: true, force: true});
  await mkdir(SPEECH_CACHE_DIRECTORY, {recursive: true});
  const buildDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'speech-build-'));
  try {
    await buildEngine(binaries, buildDirectory);
    // A concurrent build may have finished first.
    if (!existsSync(entryDirectory)) await rename(buildDirectory, entryDirectory);
  } finally {
    await rm(buildDirectory, {recursive: true, force: true});
  }
}

async function linkFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
  for (const sourcePath of listFiles(sourceDirectory)) {
    const targetPath = path.join(targetDirectory, path.relative(sourceDirectory, sourcePath));
    await mkdir(path.dirname(targetPath), {recursive: true});
    await link(sourcePath, targetPath);
  }
}

/**
 * Puts PocketSphinx and its adapted model into `outputDirectory`, as hard links into the cache.
 * Returns false, and stages nothing, if one of the Debian packages is missing.
 */
export async function stageSpeechEngine(outputDirectory: string): Promise<boolean> {
  await rm(getEngineFiles(outputDirectory).directory, {recursive: true, force: true});

  const programPath = which.sync('pocketsphinx_batch', {nothrow: true});
  const hasBuildPrograms = MODEL_BUILD_PROGRAMS.every((name) => which.sync(name, {nothrow: true}));
  if (!programPath || !hasBuildPrograms || !existsSync(STOCK_LANGUAGE_MODEL_PATH)) return false;

  const binaries = findEngineBinaries(programPath);
  const entryDirectory = path.join(SPEECH_CACHE_DIRECTORY, computeCacheKey(binaries));
  if (!existsSync(entryDirectory)) await fillCache(binaries, entryDirectory);
  await linkFiles(entryDirectory, outputDirectory);
  return true;
}
