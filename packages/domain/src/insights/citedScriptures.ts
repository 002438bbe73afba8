import {formatChapter, formatScriptureRef} from '../scripture/formatScriptureRef';
import type {Passage} from '../scripture/scriptureRef';
import type {TermUsage} from './computePatterns';
import {MIN_THEME_ENTRY_COUNT} from './limits';

const MAX_CITED_CHAPTER_COUNT = 10;

export interface Citation {
  entryIndex: number;
  passage: Passage;
}

function toUsage(key: string, citations: Citation[]): TermUsage {
  const passageLabels = new Set(citations.map(({passage}) => formatScriptureRef(passage)));
  const {passage} = citations[0]!;
  return {
    key,
    label:
      passageLabels.size === 1
        ? formatScriptureRef(passage)
        : formatChapter(passage.book, passage.chapter),
    entryIndexes: [...new Set(citations.map(({entryIndex}) => entryIndex))],
  };
}

/**
 * Returns the chapters that most entries cite, so that Isaiah 43:19 and 43:18-19 count together.
 * A chapter is labeled with its passage when every citation names the same one.
 */
export function rankCitedScriptures(citations: Citation[]): TermUsage[] {
  const citationsByChapter = new Map<string, Citation[]>();
  for (const citation of citations) {
    const key = `${citation.passage.book}.${citation.passage.chapter}`;
    const chapterCitations = citationsByChapter.get(key);
    if (chapterCitations) chapterCitations.push(citation);
    else citationsByChapter.set(key, [citation]);
  }
  return [...citationsByChapter]
    .map(([key, chapterCitations]) => toUsage(key, chapterCitations))
    .filter(({entryIndexes}) => entryIndexes.length >= MIN_THEME_ENTRY_COUNT)
    .sort((left, right) => right.entryIndexes.length - left.entryIndexes.length)
    .slice(0, MAX_CITED_CHAPTER_COUNT);
}
