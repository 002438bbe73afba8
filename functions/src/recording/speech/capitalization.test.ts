import {listCapitalizedPhrases} from '../../../../scripts/speech/capitalizedPhrases';
import {createCapitalizer} from './capitalization';

const capitalizeNames = createCapitalizer(listCapitalizedPhrases());

function capitalize(text) {
  const words = text.split(' ').map((word) => ({text: word, startSec: 0, endSec: 0}));
  return capitalizeNames(words)
    .map((word) => word.text)
    .join(' ');
}

test.each([
  ['the pronoun I', "then I knew I'm loved and I'll wait"],
  ['people and places', 'when Mephibosheth came to Jerusalem'],
  ['names of God', 'the Lord and God and Jesus and Yahweh'],
  ['a possessive', "in the Holy Spirit's power and in Naomi's house"],
  ['a phrase but not its words alone', 'the Holy Spirit gave me a holy and quiet spirit'],
  ['a book only where it is one', 'my job two years ago, Job chapter two and the book of Acts'],
  ['a numbered book', 'in First Kings the first of the kings'],
  ['days and months', 'on Sunday in January we may march'],
  ['no everyday word that is also a name', 'a lot of ham on the media so mark the numbers'],
])('capitalizes %s', (_description, expectedText) => {
  expect(capitalize(expectedText.toLowerCase())).toBe(expectedText);
});

test('writes a spelled letter as a capital without its period', () => {
  expect(capitalize("plan b. and straight a.'s")).toBe("plan B and straight A's");
});
