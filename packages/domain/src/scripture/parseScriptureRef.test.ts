import fc from 'fast-check';
import {readBibleVerses} from '../../../../scripts/scripture/readBibleVerses';
import {BOOK_NAMES} from './bookNames';
import {formatScriptureRef} from './formatScriptureRef';
import {parseScriptureRef} from './parseScriptureRef';
import {createChapterPassage, createPassage, getPassageId, listVerseNumbers} from './passages';
import {explainEmptyVerse, findPassageError} from './validatePassage';
import {getChapterCount} from './versification';

const verses = readBibleVerses();
const chapters = Object.keys(BOOK_NAMES).flatMap((book) =>
  Array.from({length: getChapterCount(book)}, (_, index) => createChapterPassage(book, index + 1)),
);

function parseToId(input) {
  const result = parseScriptureRef(input);
  return result.status === 'valid' ? getPassageId(result.passage) : result;
}

test.each([
  ['Jn 3.16', 'John.3.16'],
  ['1st John 1:9', '1John.1.9'],
  ['I Cor 13:4-7', '1Cor.13.4-7'],
  ['Psalm 23', 'Ps.23.1-6'],
  ['Jude 3', 'Jude.1.3'],
  ['Jude 20-21', 'Jude.1.20-21'],
  ['Song of Songs 2:1', 'Song.2.1'],
  ['Revelations 21:4', 'Rev.21.4'],
  ['john 3 16', 'John.3.16'],
  ['Rom 8:28–30', 'Rom.8.28-30'],
  ['  JOHN   3 : 16 \r\n', 'John.3.16'],
  ['john3:16', 'John.3.16'],
  ['1jn1:9', '1John.1.9'],
  ['II Tim. 1:7', '2Tim.1.7'],
  ['Second Kings 6 v17', '2Kgs.6.17'],
  ['III John 2', '3John.1.2'],
  ['Is 53:5', 'Isa.53.5'],
  ['Phil 4:13', 'Phil.4.13'],
  ['Philem 6', 'Phlm.1.6'],
  ['St. John chapter 3, verses 16 to 18', 'John.3.16-18'],
  ['the Gospel of Mark 4:39', 'Mark.4.39'],
  ['(Isaiah 43:19a NIV)', 'Isa.43.19'],
  ['John 3:16-3:18', 'John.3.16-18'],
  ['John 3:16-16', 'John.3.16'],
  ['John ３：１６.', 'John.3.16'],
  ['Acts 8:36-38', 'Acts.8.36-38'],
])('reads %j as %s', (input, expectedId) => {
  expect(parseToId(input)).toBe(expectedId);
});

test.each([
  ['John 3:99', 'John 3 has 36 verses.'],
  ['John 3:16-99', 'John 3 has 36 verses.'],
  ['John 3:18-16', 'The last verse (16) comes before the first (18).'],
  ['4 John 1:1', 'Did you mean John, 1 John, 2 John or 3 John?'],
  ['John 22', 'John has 21 chapters.'],
  ['John 0:1', 'Chapters start at 1.'],
  ['John 3:0', 'Verses start at 1.'],
  ['Jude 26', 'Jude has 25 verses.'],
  ['Jude 2:1', 'Jude has one chapter.'],
  ['Corinthians 13:4', 'Did you mean 1 Corinthians or 2 Corinthians?'],
  ['Jud 1:3', 'Did you mean Judges or Jude?'],
  ['Hezekiah 3:16', 'No book of the Bible has that name.'],
  ['constructor 1:1', 'No book of the Bible has that name.'],
  ['John 3:16-4:2', 'A reference stays within one chapter.'],
  ['Psalm 23-24', 'A reference stays within one chapter.'],
  ['John 3:16, 18', 'Type one reference at a time'],
  ['John 3:16 Romans 8:28', 'Type one reference at a time'],
  ['3:16', 'Type one reference at a time'],
  ['Acts 8:37', 'Acts 8:37 is not in the World English Bible’s main text'],
  ['Romans 16:25-27', 'printed at the end of Romans 14:23'],
  ['3 John 15', 'printed at the end of verse 14'],
])('rejects %j with the cause', (input, expectedMessage) => {
  expect(parseScriptureRef(input)).toEqual({
    status: 'invalid',
    message: expect.stringContaining(expectedMessage),
  });
});

test.each([
  ['Romans', ['Rom']],
  ['ph', ['Phil', 'Phlm']],
  ['cor', ['1Cor', '2Cor']],
  ['2 t', ['2Thess', '2Tim']],
  ['', Object.keys(BOOK_NAMES)],
])('lists the books that %j can still name', (input, books) => {
  expect(parseScriptureRef(input)).toEqual({status: 'incomplete', books});
});

test('every verse in the text round-trips through format and parse', () => {
  const mismatches = verses.filter(({osisId}) => {
    const [book, chapter, verse] = osisId.split('.');
    const passage = createPassage({book, chapter: Number(chapter)}, Number(verse));
    return parseToId(formatScriptureRef(passage)) !== osisId || parseToId(osisId) !== osisId;
  });

  expect(verses).toHaveLength(31_095);
  expect(mismatches).toEqual([]);
});

test('every whole chapter round-trips through format and parse', () => {
  expect(chapters).toHaveLength(1189);
  expect(chapters.map(formatScriptureRef).map(parseToId)).toEqual(chapters.map(getPassageId));
});

test('every verse number in range has either text or an explanation', () => {
  const osisIds = new Set(verses.map(({osisId}) => osisId));
  const mismatches = chapters.flatMap((passage) =>
    listVerseNumbers(passage).filter((verse) => {
      const hasText = osisIds.has(getPassageId(createPassage(passage, verse)));
      return hasText === (explainEmptyVerse(passage.book, passage.chapter, verse) !== null);
    }),
  );

  expect(mismatches).toEqual([]);
});

test('never returns a passage that does not exist', () => {
  const fragments = fc.constantFrom('John', 'Jude', '1', '3', '0', '99', ':', '-', ' ', '.', 'v');
  fc.assert(
    fc.property(fc.array(fragments, {maxLength: 8}), (parts) => {
      const result = parseScriptureRef(`John ${parts.join('')}`);
      return result.status !== 'valid' || findPassageError(result.passage) === null;
    }),
    {seed: 6, numRuns: 2000},
  );
});
