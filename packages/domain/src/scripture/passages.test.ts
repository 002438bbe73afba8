import {createPassage, selectVerse} from './passages';

const createVerses = (first, last) => createPassage({book: 'John', chapter: 3}, first, last);

test.each([
  ['selects one verse', null, 16, createVerses(16)],
  ['extends a verse to a range', createVerses(16), 18, createVerses(16, 18)],
  ['extends a verse backward', createVerses(16), 14, createVerses(14, 16)],
  ['clears the selected verse', createVerses(16), 16, null],
  ['replaces a range', createVerses(16, 18), 17, createVerses(17)],
])('a tap %s', (_title, selection, verse, expectedSelection) => {
  expect(selectVerse(selection, createVerses(verse))).toEqual(expectedSelection);
});
