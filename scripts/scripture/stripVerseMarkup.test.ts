import {stripVerseMarkup} from './stripVerseMarkup';

test.each([
  ['keeps words apart at a footnote', '<w>God</w><note>Elohim</note><w>created</w>', 'God created'],
  ['adds no space before punctuation', '<w>God</w><note>Elohim</note>, hear', 'God, hear'],
  ['keeps words apart after a quotation', '<q>“Go.”</q>He went.', '“Go.” He went.'],
  ['removes a Psalm title', '<title type="psalm">By David.</title><l sID="1"/>Hear', 'Hear'],
  [
    'removes the text after a book',
    'Amen. <div eID="1" osisID="Rev" type="book"/> Glossary',
    'Amen.',
  ],
])('%s', (_title, markup, expectedText) => {
  expect(stripVerseMarkup(markup)).toBe(expectedText);
});
