import {parseScriptureRef} from '@hitherto/domain/scripture/parseScriptureRef';
import {listVerseOsisIds} from '@hitherto/domain/scripture/passages';
import {readFileSync} from 'node:fs';
import {
  MODERN_TOPICS_PATH,
  MODERN_WORDS_PATH,
  NAVES_TOPICS_PATH,
  RELATED_WORDS_PATH,
  WELL_KNOWN_PASSAGES_PATH,
} from './dataPaths';

/** The positions of one passage's verses in the Bible text. */
export type VerseIndexes = number[];

export interface TopicalData {
  navesTopics: {topic: string; subtopic: string; passages: VerseIndexes[]}[];
  /** `passages` is ordered, best first. */
  modernTopics: {keywords: string[]; passages: VerseIndexes[]}[];
  modernWords: {words: string[]; biblicalWords: string}[];
  relatedWords: {word: string; biblicalWords: string}[];
  wellKnownPassages: VerseIndexes[];
}

function readTsvRows(filePath: string): string[][] {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((row) => row.split('\t'));
}

export function readTopicalData(verseIndexByOsisId: Map<string, number>): TopicalData {
  function resolvePassages(passageIds: string): VerseIndexes[] {
    return passageIds.split(' ').map((passageId) => {
      const result = parseScriptureRef(passageId);
      if (result.status !== 'valid') throw new Error(`passageId ${passageId} is not valid`);
      return listVerseOsisIds(result.passage).flatMap(
        (osisId) => verseIndexByOsisId.get(osisId) ?? [],
      );
    });
  }

  return {
    navesTopics: readTsvRows(NAVES_TOPICS_PATH).map(
      ([topic = '', subtopic = '', passageIds = '']) => ({
        topic,
        subtopic,
        passages: resolvePassages(passageIds),
      }),
    ),
    modernTopics: readTsvRows(MODERN_TOPICS_PATH).map(([keywords = '', passageIds = '']) => ({
      keywords: keywords.split(', '),
      passages: resolvePassages(passageIds),
    })),
    modernWords: readTsvRows(MODERN_WORDS_PATH).map(([words = '', biblicalWords = '']) => ({
      words: words.split(', '),
      biblicalWords,
    })),
    relatedWords: readTsvRows(RELATED_WORDS_PATH).map(([word = '', biblicalWords = '']) => ({
      word,
      biblicalWords,
    })),
    wellKnownPassages: readTsvRows(WELL_KNOWN_PASSAGES_PATH).flat().flatMap(resolvePassages),
  };
}
