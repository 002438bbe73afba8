import fc from 'fast-check';
import {shortenText, splitText} from './splitText';

test('prefers the end of a paragraph to the end of a word', () => {
  expect(splitText('one two three\n\nfour five six', 22)).toEqual([
    'one two three',
    'four five six',
  ]);
});

test('keeps every character of any text, in well-formed pieces within the limit', () => {
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  const texts = fc.string({unit: fc.constantFrom('a', '河', '🕊', ' ', '\n'), size: 'medium'});

  fc.assert(
    fc.property(texts, fc.integer({min: 2, max: 20}), (text, maxLength) => {
      const pieces = splitText(text, maxLength);
      expect(removeWhitespace(pieces.join(''))).toBe(removeWhitespace(text));
      expect(pieces.filter((piece) => piece.length > maxLength || !piece.isWellFormed())).toEqual(
        [],
      );
    }),
    {seed: 20270110},
  );
});

test('puts no ellipsis after a period', () => {
  expect(shortenText('The water rose. Then it fell.', 18)).toBe('The water rose…');
});
