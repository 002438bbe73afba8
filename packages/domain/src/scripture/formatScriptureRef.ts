import {getBookName} from './bookNames';
import type {Passage} from './scriptureRef';
import {getChapterCount, getVerseCount} from './versification';

/** Returns, for example, `John 3` or `Psalm 23`. */
export function formatChapter(book: string, chapter: number): string {
  return `${book === 'Ps' ? 'Psalm' : getBookName(book)} ${chapter}`;
}

/** Returns, for example, `John 3:16`, `Romans 8:28–30`, or `Psalm 23` for a whole chapter. */
export function formatScriptureRef({book, chapter, verseStart, verseEnd}: Passage): string {
  const chapterLabel = formatChapter(book, chapter);
  if (verseEnd === null || verseEnd === verseStart) return `${chapterLabel}:${verseStart}`;

  const isWholeChapter = verseStart === 1 && verseEnd === getVerseCount(book, chapter);
  // `Jude 1` conventionally names verse 1, so a one-chapter book keeps its verse range.
  if (isWholeChapter && getChapterCount(book) > 1) return chapterLabel;
  return `${chapterLabel}:${verseStart}–${verseEnd}`;
}
