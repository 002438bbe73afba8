import lexiconData from './data/lexicon.json';
import {getBaseFormCandidates} from './inflection';

/** The class of a lemma's most frequent sense. */
export type WordClass = 'concreteNoun' | 'abstractNoun' | 'verb' | 'adjective' | 'adverb' | 'name';

interface LemmaInfo {
  wordClass: WordClass;
  /** The share of everyday English words that are a form of this lemma. */
  frequency: number;
}

/** The format of data/lexicon.json, which scripts/insights/buildLexicon.ts generates. */
export interface LexiconData {
  /** `lemmas` is space-separated, which takes half the space of an array in the bundle. */
  groups: {wordClass: string; log2Frequency: number; lemmas: string}[];
  /** Space-separated `form:lemma` pairs that `getBaseFormCandidates` does not resolve. */
  irregularForms: string;
}

interface Lexicon {
  infoByLemma: Map<string, LemmaInfo>;
  lemmaByIrregularForm: Map<string, string>;
}

let cachedLexicon: Lexicon | undefined;

function parseLexicon({groups, irregularForms}: LexiconData): Lexicon {
  const infoByLemma = new Map<string, LemmaInfo>();
  for (const {wordClass, log2Frequency, lemmas} of groups) {
    const info = {wordClass: wordClass as WordClass, frequency: 2 ** log2Frequency};
    for (const lemma of lemmas.split(' ')) infoByLemma.set(lemma, info);
  }
  const pairs = irregularForms.split(' ').map((pair) => pair.split(':') as [string, string]);
  return {infoByLemma, lemmaByIrregularForm: new Map(pairs)};
}

/** Parses on first use, so that app start-up does not pay for it. */
function getLexicon(): Lexicon {
  cachedLexicon ??= parseLexicon(lexiconData);
  return cachedLexicon;
}

/** Returns undefined for most names, rare words and words of other languages. */
export function getLemmaInfo(lemma: string): LemmaInfo | undefined {
  return getLexicon().infoByLemma.get(lemma);
}

/** Returns the lemma of a lowercase `word`, or undefined if the lexicon has none. */
export function findLemma(word: string): string | undefined {
  const {infoByLemma, lemmaByIrregularForm} = getLexicon();
  if (infoByLemma.has(word)) return word;
  return (
    lemmaByIrregularForm.get(word) ??
    getBaseFormCandidates(word).find((candidate) => infoByLemma.has(candidate))
  );
}

export function isCommonWord(word: string): boolean {
  const lemma = findLemma(word);
  return lemma !== undefined && getLemmaInfo(lemma)?.wordClass !== 'name';
}
