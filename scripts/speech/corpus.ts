import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {readBibleVerses} from '../scripture/readBibleVerses';
import {SPEECH_DATA_DIRECTORY} from './speechPaths';
import type {WordClasses} from './trainModel';

/** Splits `text` into sentences of words and {placeholders}, keeping their case. */
export function tokenizeSentences(text: string): string[][] {
  return text
    .replaceAll('’', "'")
    .split(/[.?!;:“‘\n]/)
    .map((sentence): string[] => sentence.match(/\{\w+\}|[a-z]+(?:'[a-z]+)?/gi) ?? [])
    .filter((words) => words.length > 0);
}

export function readDataFile(...pathSegments: string[]): string {
  return readFileSync(path.join(SPEECH_DATA_DIRECTORY, ...pathSegments), 'utf8');
}

function listDataFiles(directoryName: string): string[] {
  return readdirSync(path.join(SPEECH_DATA_DIRECTORY, directoryName)).sort();
}

export function readWordClasses(): WordClasses {
  return new Map(
    listDataFiles('classes').map((fileName) => [
      `{${path.parse(fileName).name}}`,
      tokenizeSentences(readDataFile('classes', fileName)).flat(),
    ]),
  );
}

export function readJournalSentences(): string[][] {
  return listDataFiles('sentences').flatMap((fileName) =>
    tokenizeSentences(readDataFile('sentences', fileName)),
  );
}

/** People quote translations that say "the Lord" where the World English Bible says "Yahweh". */
export function readBibleSentences(): string[][] {
  return readBibleVerses().flatMap(({text}) =>
    tokenizeSentences(text.replaceAll('Lord Yahweh', 'Lord God').replaceAll('Yahweh', 'the Lord')),
  );
}
