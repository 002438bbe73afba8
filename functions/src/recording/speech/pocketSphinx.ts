import {execFile} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import type {AudioSegment} from '../audio/splitAtPauses';
import {createCapitalizer} from './capitalization';
import {type EngineFiles, getEngineFiles} from './engineFiles';
import type {RecognizedWord, SpeechEngine} from './speechEngine';

const CONTROL_FILE_NAME = 'segments.ctl';
const RESULT_FILE_NAME = 'words.ctm';

const DECODER_OPTIONS = {
  '-ctl': CONTROL_FILE_NAME,
  '-ctm': RESULT_FILE_NAME,
  '-adcin': 'yes',
  '-cepdir': '.',
  '-cepext': '.raw',
  // The log holds the recognized text.
  '-logfn': '/dev/null',
  // Dropping silent frames would shift the word times.
  '-remove_silence': 'no',
  '-maxhmmpf': '5000',
};

/** Parses lines of "segmentIndex channel startSec durationSec word confidence". */
export function parseCtm(ctmText: string, segments: AudioSegment[]): RecognizedWord[] {
  const lines = ctmText.matchAll(/^(\d+) \S+ (\S+) (\S+) ([a-z'][^\s(]*)/gm);
  return [...lines].map(([, segmentIndex, offsetSec, durationSec, text = '']) => {
    const startSec = (segments[Number(segmentIndex)]?.startSec ?? 0) + Number(offsetSec);
    return {text, startSec, endSec: startSec + Number(durationSec)};
  });
}

async function writeSegments(directory: string, segments: AudioSegment[]): Promise<void> {
  for (const [index, {samples}] of segments.entries()) {
    await writeFile(path.join(directory, `${index}.raw`), samples);
  }
  const controlLines = segments.map((_, index) => `${index}\n`);
  await writeFile(path.join(directory, CONTROL_FILE_NAME), controlLines.join(''));
}

async function runDecoder(
  files: EngineFiles,
  segments: AudioSegment[],
  signal: AbortSignal,
): Promise<RecognizedWord[]> {
  const options = {
    ...DECODER_OPTIONS,
    '-hmm': files.acousticModelDirectory,
    '-lm': files.languageModel,
    '-dict': files.dictionary,
  };
  const directory = await mkdtemp(path.join(tmpdir(), 'transcription-'));
  try {
    await writeSegments(directory, segments);
    // The staged loader and libraries make the program independent of the runtime's C library.
    await promisify(execFile)(
      files.loader,
      ['--library-path', files.libraryDirectory, files.program, ...Object.entries(options).flat()],
      {cwd: directory, signal},
    );
    return parseCtm(await readFile(path.join(directory, RESULT_FILE_NAME), 'utf8'), segments);
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** Returns null if the build staged no engine in `outputDirectory`. */
export function loadPocketSphinx(outputDirectory: string): SpeechEngine | null {
  const files = getEngineFiles(outputDirectory);
  if (!existsSync(files.program)) return null;
  const capitalizeNames = createCapitalizer(
    JSON.parse(readFileSync(files.capitalizedPhrases, 'utf8')),
  );
  return {
    recognizeWords: async (segments, signal) =>
      capitalizeNames(await runDecoder(files, segments, signal)),
  };
}
