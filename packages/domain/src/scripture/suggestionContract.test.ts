import {buildQueryText} from './suggestionContract';

test('the query holds the title, body, tags and transcripts', () => {
  const fields = {title: 'River', body: 'It rose.', tags: ['water', 'home']};

  expect(buildQueryText(fields, ['We swam.'])).toBe('River\nIt rose.\nwater\nhome\nWe swam.');
});

test('a transcript that is in the body counts once', () => {
  expect(buildQueryText({title: '', body: 'We swam.', tags: []}, ['We swam.'])).toBe('We swam.');
});
