import {BOOK_NAMES} from '@hitherto/domain/scripture/bookNames';
import {writeFileSync} from 'node:fs';
import {format, resolveConfig} from 'prettier';
import {runScript} from '../processes';
import {BIBLE_TEXT_PATH} from './dataPaths';
import {stripVerseMarkup} from './stripVerseMarkup';
import {readSwordModule} from './swordModule';

const VERSE_COUNTS_PATH = 'packages/domain/src/scripture/verseCounts.json';
const VERSE_KEY_PATTERN = /^(?<swordName>.+) (?<chapter>[1-9]\d*):(?<verse>[1-9]\d*)$/;

interface SourceVerse {
  book: string;
  chapter: number;
  verse: number;
  text: string;
}

/** SWORD writes `II Kings` for `2 Kings`. Deuterocanonical books have no id. */
function findBookId(swordName: string): string | undefined {
  const bookName = swordName
    .replace(/^I+(?= )/, (numeral) => String(numeral.length))
    .replace('Revelation of John', 'Revelation');
  return Object.keys(BOOK_NAMES).find((book) => BOOK_NAMES[book] === bookName);
}

function readSourceVerses(): SourceVerse[] {
  return readSwordModule('engWEB2015eb').flatMap(({key, markup}) => {
    const {swordName = '', chapter, verse} = VERSE_KEY_PATTERN.exec(key)?.groups ?? {};
    const book = findBookId(swordName);
    const text = stripVerseMarkup(markup);
    return book && text ? [{book, chapter: Number(chapter), verse: Number(verse), text}] : [];
  });
}

async function writeVerseCounts(verses: SourceVerse[]): Promise<void> {
  const verseCounts: Record<string, number[]> = {};
  for (const {book, chapter, verse} of verses) (verseCounts[book] ??= [])[chapter - 1] = verse;
  const options = {...(await resolveConfig(VERSE_COUNTS_PATH)), filepath: VERSE_COUNTS_PATH};
  writeFileSync(VERSE_COUNTS_PATH, await format(JSON.stringify(verseCounts), options));
}

runScript(async () => {
  const verses = readSourceVerses();
  const rows = verses.map(({book, chapter, verse, text}) => `${book}.${chapter}.${verse}\t${text}`);
  writeFileSync(BIBLE_TEXT_PATH, `${rows.join('\n')}\n`);
  await writeVerseCounts(verses);
  console.log(`Wrote ${verses.length} verses to ${BIBLE_TEXT_PATH}.`);
  return 0;
});
