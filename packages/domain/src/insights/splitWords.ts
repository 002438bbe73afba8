import {MAX_TAG_LENGTH} from '../entries/limits';
import {isCommonWord} from './lexicon';

const COMPOUNDS = [
  'holy spirit',
  'holy ghost',
  'living room',
  'dining room',
  'parking lot',
  'in-law',
];
const COMPOUND_PATTERN = COMPOUNDS.join('|').replace(/ /g, '\\s+');

/** Matches a link, a scripture reference, a word with its apostrophes, or the end of a sentence. */
const TOKEN_PATTERN = new RegExp(
  `https?://\\S+|(${COMPOUND_PATTERN}|\\p{L}[\\p{L}\\p{M}]*(?:-in-law)?)(['’]\\p{L}+|\\.? +\\d+:\\d+)?|[.!?:"“\\n]`,
  'giu',
);

/** The stem of "don't" is no word, and the book of "John 3:16" is no person. */
const DISCARDING_SUFFIX_PATTERN = /^['’]t$|\d$/i;

function isCapitalized(word: string): boolean {
  return word !== word.toLowerCase() && word !== word.toUpperCase();
}

/**
 * Returns the words of `text` without possessives and contractions. A word keeps its capital only
 * where that marks a name: after a lowercase word, or when it is not a common English word.
 */
export function splitWords(text: string): string[] {
  const words: string[] = [];
  let followsLowercaseWord = false;
  for (const [, stem, suffix = ''] of text.normalize('NFC').matchAll(TOKEN_PATTERN)) {
    if (!stem || stem.length > MAX_TAG_LENGTH || DISCARDING_SUFFIX_PATTERN.test(suffix)) {
      followsLowercaseWord = false;
      continue;
    }
    // "O'Brien" is one word; the suffix of "Sarah's" and "we'll" is dropped.
    const word = (suffix.length > 3 ? stem + suffix.replace('’', "'") : stem).replace(/\s+/, ' ');
    const lowercaseWord = word.toLowerCase();
    const isName = isCapitalized(word) && (followsLowercaseWord || !isCommonWord(lowercaseWord));
    if (word.length > 1) words.push(isName ? word : lowercaseWord);
    followsLowercaseWord = word === lowercaseWord;
  }
  return words;
}
