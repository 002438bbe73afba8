import {getBookName} from './bookNames';
import {findBooks} from './findBooks';
import {createChapterPassage, createPassage} from './passages';
import type {Passage} from './scriptureRef';
import {findPassageError} from './validatePassage';
import {getChapterCount} from './versification';

const MAX_REFERENCE_LENGTH = 80;
const MAX_LISTED_BOOK_COUNT = 6;

export type ParseResult =
  | {status: 'valid'; passage: Passage}
  /** The text has no chapter yet. `books` holds the OSIS ids that it can still name. */
  | {status: 'incomplete'; books: string[]}
  | {status: 'invalid'; message: string};

const FORMAT_MESSAGE = 'Type one reference at a time, like John 3:16, Romans 8:28–30 or Psalm 23.';
const CHAPTER_SPAN_MESSAGE = 'A reference stays within one chapter. Add each chapter on its own.';

const TRANSLATION_SUFFIX = /\b(?:amp|csb|esv|n?kjv|msg|nasb|niv|nlt|n?rsv|tpt|web)$/;
const BOOK_AND_NUMBERS = /^(\d*\D*)(.*)$/;
// For example `3`, `3:16`, `3:16-18`, `3-4` or `3:16-4:2`.
const NUMBERS = /^(\d+)(?::(\d+))?(?:-(\d+)(?::(\d+))?)?$/;

function createError(message: string): ParseResult {
  return {status: 'invalid', message};
}

function normalizeReference(input: string): string {
  return input
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[()[\]"“”\u200b-\u200f\u202a-\u202e]/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TRANSLATION_SUFFIX, '')
    .replace(/([a-z.]) (?:chapter|chap|ch|verses?|v)\.? ?(?=\d)/, '$1 ');
}

/** Rewrites `3 verse 16 to 18a.` as `3:16-18`. A trailing separator is a reference being typed. */
function normalizeNumbers(numbersText: string): string {
  return numbersText
    .replace(/(\d)[abc]\b/g, '$1')
    .replace(/[ .,;:-]+$/, '')
    .replace(/ ?(?:-+|to|through|thru) ?/g, '-')
    .replace(/,? ?(?:verses?|vv|vs|v)\.? ?| ?[:.] ?| /g, ':');
}

function describeBookChoices(books: string[]): string {
  const names = books.map(getBookName);
  const lastName = names.pop();
  return `Did you mean ${names.length > 0 ? `${names.join(', ')} or ` : ''}${lastName}?`;
}

function createBookError(cause: string, candidateBooks: string[]): ParseResult {
  const isListable = candidateBooks.length > 0 && candidateBooks.length <= MAX_LISTED_BOOK_COUNT;
  const advice = isListable
    ? describeBookChoices(candidateBooks)
    : 'Check the spelling, or browse the books.';
  return createError(`${cause} ${advice}`);
}

function validatePassage(passage: Passage): ParseResult {
  const message = findPassageError(passage);
  return message ? createError(message) : {status: 'valid', passage};
}

function parseNumbers(book: string, numbersText: string): ParseResult {
  // `Jude 3` names a verse, because the book has one chapter.
  const hasImplicitChapter = getChapterCount(book) === 1 && !numbersText.includes(':');
  const match = NUMBERS.exec(hasImplicitChapter ? `1:${numbersText}` : numbersText);
  if (!match) return createError(FORMAT_MESSAGE);

  const [, chapterText, verseText, firstEndText, secondEndText] = match;
  const chapter = Number(chapterText);
  if (!verseText && !firstEndText) return validatePassage(createChapterPassage(book, chapter));
  if (!verseText || (secondEndText && Number(firstEndText) !== chapter)) {
    return createError(CHAPTER_SPAN_MESSAGE);
  }
  const verseEnd = Number(secondEndText ?? firstEndText ?? verseText);
  return validatePassage(createPassage({book, chapter}, Number(verseText), verseEnd));
}

/** Reads one reference as people type it. A number out of range is an error, never corrected. */
export function parseScriptureRef(input: string): ParseResult {
  if (input.length > MAX_REFERENCE_LENGTH) return createError(FORMAT_MESSAGE);

  const [, bookText = '', numbersText = ''] =
    BOOK_AND_NUMBERS.exec(normalizeReference(input)) ?? [];
  const {books, namedBooks, hasOrdinal} = findBooks(bookText);
  if (!numbersText) {
    const candidateBooks = hasOrdinal ? books : namedBooks;
    if (candidateBooks.length > 0) return {status: 'incomplete', books: candidateBooks};
  }

  const [book] = books;
  if (!/[a-z]/.test(bookText)) return createError(FORMAT_MESSAGE);
  if (!book) return createBookError('No book of the Bible has that name.', namedBooks);
  if (books.length > 1) return createBookError('That could be more than one book.', books);
  return parseNumbers(book, normalizeNumbers(numbersText));
}
