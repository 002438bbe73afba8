export interface BibleVerse {
  /** For example `John.3.16`. */
  osisId: string;
  text: string;
}

/** Parses rows of data/bible/worldEnglishBible.tsv. */
export function parseBibleRows(rows: string): BibleVerse[] {
  return rows
    .trim()
    .split(/\r?\n/)
    .map((row) => {
      const [osisId = '', text = ''] = row.split('\t');
      return {osisId, text};
    });
}

/** Returns, for example, `John.3`. */
export function getChapterId({osisId}: BibleVerse): string {
  return osisId.slice(0, osisId.lastIndexOf('.'));
}

/** Splits the file into each chapter's unparsed rows, so that the phone parses only what it shows. */
export function splitBibleChapters(rows: string): Map<string, string> {
  const firstVerseMarker = '.1\t';
  const rowsByChapterId = new Map<string, string>();
  let markerOffset = rows.indexOf(firstVerseMarker);
  let startOffset = 0;
  while (markerOffset !== -1) {
    const chapterId = rows.slice(startOffset, markerOffset);
    markerOffset = rows.indexOf(firstVerseMarker, markerOffset + 1);
    const endOffset = markerOffset === -1 ? rows.length : rows.lastIndexOf('\n', markerOffset) + 1;
    rowsByChapterId.set(chapterId, rows.slice(startOffset, endOffset));
    startOffset = endOffset;
  }
  return rowsByChapterId;
}
