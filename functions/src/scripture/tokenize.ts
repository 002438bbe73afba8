import {findLemma, getLemmaInfo} from '@hitherto/domain/insights/lexicon';
import {isStopWord} from '@hitherto/domain/insights/stopWords';
import {stemmer} from 'stemmer';

const WORD_PATTERN = /[\p{L}\d]+(?:['’]\p{L}+)?/gu;
// The stemmer's run time is superlinear, and no English word or Bible name is longer.
const MAX_WORD_LENGTH = 30;

/** The stemmer would merge each with an unrelated word, as "generous" with "generation". */
const UNSTEMMED_WORDS = new Set(
  `animal business communism community engagement evening fasting generous generation goodness
  greatness kindness nativity offering organization others provider providence relative singleness
  stillness university wilderness witness`.split(/\s+/),
);

export interface Token {
  /** As written. */
  word: string;
  lemma: string;
  /** The key that the index stores. */
  term: string;
  /** True for a function word, an adverb, a number or common narration, such as "went". */
  isStopWord: boolean;
}

export function createToken(word: string): Token {
  const baseWord = word.toLowerCase().replace(/['’](?:(?:s|d|m|ll|re|ve)$)?/, '');
  const lemma = findLemma(baseWord) ?? baseWord;
  const unstemmedWord = [baseWord, lemma].find((form) => UNSTEMMED_WORDS.has(form));
  return {
    word,
    lemma,
    term: unstemmedWord ?? stemmer(lemma),
    isStopWord:
      /^.$|^\d/.test(baseWord) ||
      [baseWord, lemma].some(isStopWord) ||
      getLemmaInfo(lemma)?.wordClass === 'adverb',
  };
}

export function findWords(text: string): string[] {
  const words = text.normalize('NFKC').match(WORD_PATTERN) ?? [];
  return words.filter((word) => word.length <= MAX_WORD_LENGTH);
}

export function tokenize(text: string): Token[] {
  return findWords(text).map(createToken);
}

/** Returns the index key of a word or phrase. */
export function joinTerms(tokens: Token[]): string {
  return tokens.map(({term}) => term).join(' ');
}
