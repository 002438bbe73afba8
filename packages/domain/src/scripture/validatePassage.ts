import {getBookName} from './bookNames';
import {formatChapter, formatScriptureRef} from './formatScriptureRef';
import {createPassage, getLastVerse} from './passages';
import type {Passage} from './scriptureRef';
import {getChapterCount, getVerseCount} from './versification';

const OMITTED_NOTE =
  'is not in the World English Bible’s main text, because many Greek manuscripts do not have it.';
const DOXOLOGY_NOTE = 'is printed at the end of Romans 14:23 in the World English Bible.';

/** Verse numbers that other editions use and that have no text in this one. */
const EMPTY_VERSE_NOTES: Record<string, string> = {
  'Luke.17.36': OMITTED_NOTE,
  'Acts.8.37': OMITTED_NOTE,
  'Acts.15.34': OMITTED_NOTE,
  'Acts.24.7': OMITTED_NOTE,
  'Rom.14.24': DOXOLOGY_NOTE,
  'Rom.14.25': DOXOLOGY_NOTE,
  'Rom.14.26': DOXOLOGY_NOTE,
  'Rom.16.25': DOXOLOGY_NOTE,
  'Rom.16.26': DOXOLOGY_NOTE,
  'Rom.16.27': DOXOLOGY_NOTE,
  '3John.1.15': 'is printed at the end of verse 14 in the World English Bible.',
  'Rev.12.18': 'is printed at the start of Revelation 13:1 in the World English Bible.',
};

/** Returns the explanation for a verse number that is empty in this edition, otherwise null. */
export function explainEmptyVerse(book: string, chapter: number, verse: number): string | null {
  const note = EMPTY_VERSE_NOTES[`${book}.${chapter}.${verse}`];
  if (!note) return null;
  return `${formatScriptureRef(createPassage({book, chapter}, verse))} ${note}`;
}

function findChapterError(book: string, chapter: number): string | null {
  const chapterCount = getChapterCount(book);
  if (chapter < 1) return 'Chapters start at 1.';
  if (chapter <= chapterCount) return null;
  return `${getBookName(book)} has ${chapterCount === 1 ? 'one chapter' : `${chapterCount} chapters`}.`;
}

function findVerseError(passage: Passage): string | null {
  const {book, chapter, verseStart} = passage;
  const lastVerse = getLastVerse(passage);
  const verseCount = getVerseCount(book, chapter);
  if (verseStart < 1) return 'Verses start at 1.';
  if (lastVerse < verseStart) {
    return `The last verse (${lastVerse}) comes before the first (${verseStart}).`;
  }
  if (lastVerse > verseCount) {
    const label = getChapterCount(book) === 1 ? getBookName(book) : formatChapter(book, chapter);
    return explainEmptyVerse(book, chapter, lastVerse) ?? `${label} has ${verseCount} verses.`;
  }
  return lastVerse === verseStart ? explainEmptyVerse(book, chapter, verseStart) : null;
}

/** Returns a message for the user that names why `passage` does not exist, otherwise null. */
export function findPassageError(passage: Passage): string | null {
  return findChapterError(passage.book, passage.chapter) ?? findVerseError(passage);
}
