import type {BibleVerse} from '@hitherto/domain/scripture/bibleText';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {deserialize} from 'node:v8';

export const VERSE_INDEX_FILE_NAME = 'verseIndex.bin';

/** Parallel arrays. A weight includes the field weights, the term's rarity and the verse's prior. */
export interface Postings {
  verseIndexes: Uint16Array;
  weights: Uint16Array;
  /** The first `directCount` verses match the term. The others are near a verse that does. */
  directCount: number;
}

/** Written by scripts/scripture/buildVerseIndex.ts. */
export interface VerseIndex {
  verses: BibleVerse[];
  verseIndexByOsisId: Map<string, number>;
  postingsByTerm: Map<string, Postings>;
  /** The terms of the keywords in data/bible/modernTopics.tsv. */
  topicTerms: Set<string>;
  /** For a term that the Bible lacks, related terms that it has: "ferry" has "boat". */
  relatedTermsByTerm: Map<string, string[]>;
}

export function loadVerseIndex(directory: string): VerseIndex {
  return deserialize(readFileSync(path.join(directory, VERSE_INDEX_FILE_NAME))) as VerseIndex;
}
