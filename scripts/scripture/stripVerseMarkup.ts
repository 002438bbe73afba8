const TEXT_AFTER_BOOK_END = /<div [^>]*eID="[^"]*"[^>]*type="book"\/>.*/s;
const NON_VERSE_ELEMENT = /<(note|title|speaker)\b[^>]*>.*?<\/\1>/gs;
const WORD_TAG = /<\/?w\b[^>]*>/g;

/** Returns the wording of one OSIS verse, without footnotes, headings or speaker labels. */
export function stripVerseMarkup(markup: string): string {
  return (
    markup
      .replace(TEXT_AFTER_BOOK_END, '')
      // The source has no space around a footnote or quotation, so one is added here and trimmed below.
      .replace(NON_VERSE_ELEMENT, ' ')
      .replace(WORD_TAG, '')
      .replace(/<[^>]*>/g, ' ')
      .replace(/[ \n]+/g, ' ')
      .replace(/ (?=[,.;:!?)”’—])|(?<=[(“‘—]) /g, '')
      .trim()
  );
}
