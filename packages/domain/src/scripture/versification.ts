import verseCounts from './verseCounts.json';

/** The last verse number of each chapter, written by scripts/scripture/generateBibleText.ts. */
const VERSE_COUNTS: Record<string, number[]> = verseCounts;

/** Returns 0 for an unknown `book`. */
export function getChapterCount(book: string): number {
  return VERSE_COUNTS[book]?.length ?? 0;
}

/** Returns 0 for an unknown `book` or `chapter`. */
export function getVerseCount(book: string, chapter: number): number {
  return VERSE_COUNTS[book]?.[chapter - 1] ?? 0;
}
