import {findLemma, getLemmaInfo} from './lexicon';
import {isStopWord} from './stopWords';

/** Capitalized, these are names. Otherwise they are a stop word or a form of another word. */
const AMBIGUOUS_NAMES = new Set(['Will', 'Rose', 'Drew']);

/** Shorter words count only as names, such as "Jo". */
const MIN_WORD_LENGTH = 3;

function getLemmaKey(word: string): string {
  // A key is never shown, so removing the "s" of an unknown word may leave a non-word.
  return (
    findLemma(word) ??
    word
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/-/g, ' ')
      .replace(/^(.{2,}[^s])s$/, '$1')
  );
}

/** Returns the key that all forms of `word` share, or undefined for a stop word or narration. */
export function getWordKey(word: string): string | undefined {
  if (AMBIGUOUS_NAMES.has(word)) return word;
  const lowercaseWord = word.toLowerCase();
  const isAbbreviation = word.length < MIN_WORD_LENGTH && word === lowercaseWord;
  if (isAbbreviation || isStopWord(lowercaseWord)) return undefined;
  const key = getLemmaKey(lowercaseWord);
  return isStopWord(key) || getLemmaInfo(key)?.wordClass === 'adverb' ? undefined : key;
}

/** Returns the key of the same word in a text. The user chose the tag, so none is dropped. */
export function getTagKey(tag: string): string {
  return tag
    .toLowerCase()
    .replace(/^#(?=.)/, '')
    .split(/[\s_-]+/)
    .map(getLemmaKey)
    .join(' ');
}
