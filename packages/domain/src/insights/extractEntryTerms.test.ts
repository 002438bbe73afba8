import fc from 'fast-check';
import {extractEntryTerms} from './extractEntryTerms';

const extract = (fields) =>
  extractEntryTerms({title: '', body: '', tags: [], transcripts: [], ...fields});

function getWords(body) {
  const {wordKeys, wordSpellings} = extract({body});
  return wordKeys.map((key) => wordSpellings.find((word) => word.key === key)?.text ?? key);
}

test('drops stop words and narration', () => {
  const body = 'In my dream she went somewhere, and suddenly I saw something and felt it.';
  expect(getWords(body)).toEqual([]);
});

test.each(['fire', 'home', 'call', 'forgive', 'cross', 'light', 'rain', 'Jesus'])(
  'keeps the word "%s"',
  (word) => {
    expect(getWords(`I saw the ${word}`)).toEqual([word]);
  },
);

test.each([
  ['door', 'doors'],
  ['child', 'children'],
  ['healing', 'healed'],
  ['forgave', 'forgiveness'],
  ['flying', 'flew'],
  ['menorah', 'menorahs'],
  ['José', 'Jose'],
  ['Sarah', 'Sarah’s'],
])('merges "%s" with "%s"', (firstForm, secondForm) => {
  expect(getWords(`${firstForm} and ${secondForm}`)).toEqual([firstForm]);
});

test.each([
  ['building', 'built'],
  ['wicked', 'wick'],
  ['Jared', 'jar'],
  ['dove', 'diving'],
  ['singing', 'singe'],
  ['caring', 'car'],
])('keeps "%s" apart from "%s"', (firstWord, secondWord) => {
  expect(getWords(`${firstWord} and ${secondWord}`)).toEqual([firstWord, secondWord]);
});

test('keeps the capital of a name, but not of a sentence start', () => {
  expect(getWords('Water was near Grace. Miriam was there.')).toEqual(['water', 'Grace', 'Miriam']);
});

test('reads "Will" as a name only inside a sentence', () => {
  expect(getWords('Will it be? It will. The One Who Will Come')).toEqual([]);
  expect(getWords('I saw Will there')).toEqual(['Will']);
});

test('leaves no fragment of a contraction', () => {
  expect(getWords("I don't, won’t and couldn't; we'll see, they've gone")).toEqual([]);
});

test('keeps a name with an apostrophe whole', () => {
  expect(getWords('I met O’Brien')).toEqual(["O'Brien"]);
});

test('keeps "Holy Spirit" as one term', () => {
  expect(getWords('I heard the Holy\n Spirit')).toEqual(['Holy Spirit']);
});

test('reads neither "mother" nor "law" in the name of an in-law', () => {
  expect(getWords('My mother-in-law and my in-laws')).toEqual(['mother-in-law', 'in-law']);
});

test.each(['mother-in-law', 'Holy Spirit'])('gives "%s" one key as a tag and a word', (text) => {
  const {wordKeys, tagSpellings} = extract({body: text, tags: [text]});
  expect(wordKeys).toEqual([tagSpellings[0].key]);
});

test('ignores links and the book of a scripture reference', () => {
  expect(getWords('See John 3:16 and https://example.com/river')).toEqual([]);
});

test('gives the same terms for uppercase text with other spacing and line ends', () => {
  expect(extract({body: '  THE RIVER\r\n\r\nWILL   FLOOD THE RIVERS '})).toEqual(
    extract({body: 'The river will flood the rivers'}),
  );
});

test('includes the title and transcripts', () => {
  expect(extract({title: 'A lamp', transcripts: ['the harvest']}).wordKeys).toEqual([
    'lamp',
    'harvest',
  ]);
});

test('counts a transcript once when it was appended to the body', () => {
  expect(extract({body: 'The harvest came.', transcripts: ['the harvest came']})).toMatchObject({
    wordKeys: ['harvest'],
    repeatedKeys: [],
  });
});

test('survives a JSON round trip for any text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), (body) => {
      const terms = extract({body: `${body} constructor __proto__`, tags: [body]});
      expect(JSON.parse(JSON.stringify(terms))).toEqual(terms);
    }),
    {seed: 1},
  );
});
