import {readFileSync} from 'node:fs';
import {BIBLE_TEXT_PATH} from '../../../../scripts/scripture/dataPaths';
import {getChapterId, parseBibleRows, splitBibleChapters} from './bibleText';

const rows = readFileSync(BIBLE_TEXT_PATH, 'utf8');

test('splitting by chapter puts every verse under its own chapter', () => {
  const actual = [...splitBibleChapters(rows)].flatMap(([chapterId, chapterRows]) =>
    parseBibleRows(chapterRows).map(({osisId}) => `${chapterId} ${osisId}`),
  );

  expect(actual).toEqual(
    parseBibleRows(rows).map((verse) => `${getChapterId(verse)} ${verse.osisId}`),
  );
});

test('the text holds no markup and no words joined by its removal', () => {
  const defect = /[<>&]|[a-z][A-Z]|[,;:.!?”][A-Za-z]| [,.;:!?]| {2}/;

  expect(parseBibleRows(rows).filter(({text}) => defect.test(text))).toEqual([]);
});
