import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {CACHE_DIRECTORY} from '../paths';
import {requireProgram} from '../processes';

export const SPEECH_MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';

const SPHINX_LOG_BASE = 1.0001;

/** Returns the unigram probability of each word in CMU's US English language model. */
export function readWordFrequencies(): Map<string, number> {
  const dictionary = readFileSync(path.join(SPEECH_MODEL_DIRECTORY, 'cmudict-en-us.dict'), 'utf8');
  const wordListPath = path.join(CACHE_DIRECTORY, 'lexicon-words.txt');
  mkdirSync(CACHE_DIRECTORY, {recursive: true});
  writeFileSync(wordListPath, dictionary.match(/^[a-z]{2,}(?= )/gm)!.join('\n'));

  const modelPath = path.join(SPEECH_MODEL_DIRECTORY, 'en-us.lm.bin');
  const output = execFileSync(
    requireProgram('sphinxbase-utils', ['sphinx_lm_eval']),
    ['-lm', modelPath, '-lsn', wordListPath, '-verbose', 'yes'],
    {encoding: 'utf8', maxBuffer: 2 ** 26, stdio: ['ignore', 'pipe', 'ignore']},
  );
  const matches = [...output.matchAll(/^log P\((\w+)\|\) = (-\d+)$/gm)];
  return new Map(matches.map(([, word = '', score]) => [word, SPHINX_LOG_BASE ** Number(score)]));
}
