import type {Passage} from './scriptureRef';
import {getVerseCount} from './versification';

/** A range of one verse is stored with a null `verseEnd`, so that equal passages have equal fields. */
export function createPassage(
  {book, chapter}: Pick<Passage, 'book' | 'chapter'>,
  verseStart: number,
  verseEnd: number = verseStart,
): Passage {
  return {book, chapter, verseStart, verseEnd: verseEnd === verseStart ? null : verseEnd};
}

export function createChapterPassage(book: string, chapter: number): Passage {
  return createPassage({book, chapter}, 1, getVerseCount(book, chapter));
}

export function getLastVerse({verseStart, verseEnd}: Passage): number {
  return verseEnd ?? verseStart;
}

/** Returns a unique key, such as `Rom.8.28-30`, that `parseScriptureRef` also reads. */
export function getPassageId(passage: Passage): string {
  const {book, chapter, verseStart} = passage;
  const lastVerse = getLastVerse(passage);
  return `${book}.${chapter}.${verseStart}${lastVerse === verseStart ? '' : `-${lastVerse}`}`;
}

export function listVerseNumbers(passage: Passage): number[] {
  const verseCount = getLastVerse(passage) - passage.verseStart + 1;
  return Array.from({length: verseCount}, (_, index) => passage.verseStart + index);
}

export function listVerseOsisIds(passage: Passage): string[] {
  return listVerseNumbers(passage).map((verse) => `${passage.book}.${passage.chapter}.${verse}`);
}

export function containsVerse(passage: Passage, verse: number): boolean {
  return verse >= passage.verseStart && verse <= getLastVerse(passage);
}

/** A tap selects a verse, a tap on a second verse makes a range, and a further tap starts again. */
export function selectVerse(selection: Passage | null, tappedVerse: Passage): Passage | null {
  if (!selection || selection.verseEnd !== null) return tappedVerse;
  const verses = [selection.verseStart, tappedVerse.verseStart];
  if (verses[0] === verses[1]) return null;
  return createPassage(selection, Math.min(...verses), Math.max(...verses));
}
