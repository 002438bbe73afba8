import {getLemmaInfo, type WordClass} from './lexicon';
import {MIN_THEME_ENTRY_COUNT, MIN_WORD_OCCURRENCE_COUNT} from './limits';
import type {SpellingCount} from './spellingCounter';
import {isSettingWord} from './stopWords';
import type {Term, TermIndex} from './termIndex';

export interface RankedTerm {
  key: string;
  /** A spelling that the user wrote. */
  label: string;
  score: number;
  isWord: boolean;
  isTag: boolean;
  entryIndexes: number[];
}

const WORD_CLASS_WEIGHTS: Record<WordClass, number> = {
  concreteNoun: 1,
  name: 0.7,
  abstractNoun: 0.75,
  verb: 0.55,
  adjective: 0.3,
  adverb: 0,
};
const SETTING_WORD_WEIGHT = 0.4;
const RARE_WORD_FREQUENCY = 1e-6;
/** Beyond this ratio to everyday English, a rarer word is no more of a theme. */
const MAX_FREQUENCY_RATIO = 40;
/** The score of one tagged entry. It exceeds that of any word, because the user chose the tag. */
const TAG_WEIGHT = 6;

function countEntries(spellings: SpellingCount[]): number {
  return spellings.reduce((sum, {entryCount}) => sum + entryCount, 0);
}

function isRecurring({wordEntryCount, repeatedEntryCount, tagSpellings}: Term): boolean {
  const taggedEntryCount = countEntries(tagSpellings);
  const minOccurrenceCount = wordEntryCount + repeatedEntryCount + taggedEntryCount;
  return (
    taggedEntryCount >= MIN_THEME_ENTRY_COUNT || minOccurrenceCount >= MIN_WORD_OCCURRENCE_COUNT
  );
}

/** Returns the most used tag spelling, or else the most used word spelling. */
function selectLabel({key, wordEntryCount, wordSpellings, tagSpellings}: Term): string {
  const keySpelling = {text: key, entryCount: wordEntryCount - countEntries(wordSpellings)};
  const spellings = tagSpellings.length > 0 ? tagSpellings : [keySpelling, ...wordSpellings];
  return spellings.reduce((best, next) => (next.entryCount > best.entryCount ? next : best)).text;
}

/** Scores a word by its entries, and by how far they exceed what everyday English predicts. */
function scoreWord(term: Term, label: string, index: TermIndex): number {
  const info = getLemmaInfo(term.key);
  const wordClass = info && label === label.toLowerCase() ? info.wordClass : 'name';
  const expectedCount = (info?.frequency ?? RARE_WORD_FREQUENCY) * index.wordCount;
  const frequencyRatio = Math.min(term.wordEntryCount / expectedCount, MAX_FREQUENCY_RATIO);
  // A word that an entry repeats is its subject; a word used once may be incidental.
  const usageCount = term.wordEntryCount / 2 + term.repeatedEntryCount;
  const weight = isSettingWord(term.key) ? SETTING_WORD_WEIGHT : WORD_CLASS_WEIGHTS[wordClass];
  return weight * usageCount * Math.log1p(frequencyRatio);
}

function toRankedTerm(term: Term, index: TermIndex): RankedTerm {
  const label = selectLabel(term);
  const isWord = term.wordEntryCount > 0;
  const wordScore = isWord ? scoreWord(term, label, index) : 0;
  const score = wordScore + TAG_WEIGHT * countEntries(term.tagSpellings);
  const isTag = term.tagSpellings.length > 0;
  return {key: term.key, label, score, isWord, isTag, entryIndexes: term.entryIndexes};
}

/** Returns the recurring tags and words, most distinctive first. Ties keep first-use order. */
export function rankTerms(index: TermIndex): RankedTerm[] {
  return index
    .listTerms(MIN_THEME_ENTRY_COUNT)
    .filter(isRecurring)
    .map((term) => toRankedTerm(term, index))
    .sort((left, right) => right.score - left.score);
}
