import {readFileSync} from 'node:fs';
import licenseNotices from './licenseNotices.json';

const listWords = (text) => text.match(/\w+/g);

test('the app shows the notices that the bundled lexicon requires', () => {
  const licenseText = readFileSync('packages/domain/src/insights/data/LICENSE.txt', 'utf8');
  const expectedText = licenseText.slice(licenseText.indexOf('\n'));
  const shownText = licenseNotices.flatMap(({heading, paragraphs}) => [heading, ...paragraphs]);
  expect(listWords(shownText.join(' '))).toEqual(listWords(expectedText));
});
