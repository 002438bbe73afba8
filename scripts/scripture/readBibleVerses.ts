import {type BibleVerse, parseBibleRows} from '@hitherto/domain/scripture/bibleText';
import {readFileSync} from 'node:fs';
import {BIBLE_TEXT_PATH} from './dataPaths';

/** Returns every non-empty verse of the World English Bible, in canonical order. */
export function readBibleVerses(): BibleVerse[] {
  return parseBibleRows(readFileSync(BIBLE_TEXT_PATH, 'utf8'));
}
