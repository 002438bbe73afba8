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
