import {BOOK_NAMES} from '@hitherto/domain/scripture/bookNames';
import {readFileSync} from 'node:fs';
import {readJournalSentences, readWordClasses, tokenizeSentences} from './corpus';

const JOURNAL_SENTENCES = readJournalSentences();
const WORD_CLASSES = readWordClasses();

test('splits at sentence punctuation and keeps apostrophes and placeholders', () => {
  expect(tokenizeSentences('He said, “Don’t fear.” Read {book}!')).toEqual([
    ['He', 'said'],
    ["Don't", 'fear'],
    ['Read', '{book}'],
  ]);
});

test('the placeholders of the sentences are exactly the word classes', () => {
  const placeholders = JOURNAL_SENTENCES.flat().filter((token) => token.startsWith('{'));
  expect(new Set(placeholders)).toEqual(new Set(WORD_CLASSES.keys()));
});

test('the corpus names all 66 books', () => {
  const text = [...JOURNAL_SENTENCES, WORD_CLASSES.get('{book}')].flat().join(' ');
  const spokenNames = Object.values(BOOK_NAMES).map((name) => name.replace(/^\d /, ''));
  expect(spokenNames.filter((name) => !text.includes(name))).toEqual([]);
});

test('no held-out sentence shares six words in a row with the corpus', () => {
  const listSixGrams = (words) =>
    words.slice(5).map((_, index) =>
      words
        .slice(index, index + 6)
        .join(' ')
        .toLowerCase(),
    );
  const corpusSixGrams = new Set(JOURNAL_SENTENCES.flatMap(listSixGrams));
  const heldOutText = readFileSync('benchmarks/transcription/heldOutSentences.txt', 'utf8');
  const heldOutSixGrams = tokenizeSentences(heldOutText).flatMap(listSixGrams);
  expect(heldOutSixGrams.filter((sixGram) => corpusSixGrams.has(sixGram))).toEqual([]);
});
