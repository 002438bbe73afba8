import fc from 'fast-check';
import {ensureCachedVerseIndex} from '../../../scripts/scripture/buildVerseIndex';
import {rankVerses} from './rankVerses';
import {loadVerseIndex} from './verseIndex';

let index;
beforeAll(async () => {
  index = loadVerseIndex(await ensureCachedVerseIndex());
});

const rankOsisIds = (queryText) => rankVerses(index, queryText).map(({osisId}) => osisId);

test('returns five verses with their text', () => {
  const verses = rankVerses(index, 'shepherd');

  expect(verses).toHaveLength(5);
  expect(verses).toContainEqual({
    osisId: 'Ps.23.1',
    verseText: 'Yahweh is my shepherd; I shall lack nothing.',
    matchedWords: ['shepherd'],
  });
});

test('matches a modern word that the Bible does not use', () => {
  expect(rankOsisIds('burnout')).toContain('Matt.11.28');
});

test('finds a story whose words are spread over several verses', () => {
  const osisIds = rankOsisIds('A short man climbed a sycamore, then gave half his goods away.');

  expect(osisIds[0]).toMatch(/^Luke\.19\./);
});

test('ranks a verse that the text cites first', () => {
  const [verse] = rankVerses(index, 'I was anxious until I read 2 Kings 6:16 on the train.');

  expect(verse).toMatchObject({osisId: '2Kgs.6.16', matchedWords: ['2 Kings 6:16']});
});

test.each([
  ['Ps. 46:10', 'Ps.46.10'],
  ['1 Jn 1:9', '1John.1.9'],
])('reads the abbreviated citation %s', (citation, expectedOsisId) => {
  expect(rankOsisIds(citation)).toEqual([expectedOsisId]);
});

test('does not match the book name of a citation as a word', () => {
  expect(rankOsisIds('Isaiah 43:19')).toEqual(['Isa.43.19']);
});

test('does not take a time of day for a citation', () => {
  expect(rankOsisIds('Anxious about meeting Dan 3:15 pm')).not.toContain('Dan.3.15');
});

test('reports a matched phrase as it was written, without its separate words', () => {
  expect(rankVerses(index, 'the Holy Spirit')[0].matchedWords).toEqual(['Holy Spirit']);
});

test('returns at most two verses of one chapter', () => {
  const osisIds = rankOsisIds('dry bones');

  expect(osisIds.filter((osisId) => osisId.startsWith('Ezek.37.'))).toHaveLength(2);
});

test('does not pad a rare match with other verses', () => {
  expect(rankOsisIds('Eutychus')).toEqual(['Acts.20.9', 'Acts.20.10']);
});

test.each(['', ' \n ', 'qwzx vbnm', 'and then it was', 'I went there at 10', '河流', '__proto__'])(
  'returns no verses for %j',
  (queryText) => {
    expect(rankVerses(index, queryText)).toEqual([]);
  },
);

test('ignores case, spacing, line ends and the kind of apostrophe', () => {
  expect(rankOsisIds('  GOD’S   LOVE\r\nWaiting ')).toEqual(rankOsisIds("god's love\nwaiting"));
});

test('names at least one word of the query for every verse', () => {
  const words = fc.constantFrom('river', 'the', 'ferry', 'went', 'afraid', 'lamp', 'Moses', 'up');
  fc.assert(
    fc.property(fc.array(words, {maxLength: 8}), (queryWords) => {
      const queryText = queryWords.join(' ');
      return rankVerses(index, queryText).every(
        ({matchedWords}) =>
          matchedWords.length > 0 && matchedWords.every((word) => queryText.includes(word)),
      );
    }),
    {seed: 6},
  );
});
