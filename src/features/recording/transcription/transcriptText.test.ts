import {MAX_BODY_LENGTH} from '@hitherto/domain/entries/limits';
import fc from 'fast-check';
import {appendTranscript, removeTranscript} from './transcriptText';

test.each([
  ['', 'A river.'],
  ['Typed.', 'Typed.\n\nA river.'],
  ['Typed.\n', 'Typed.\n\nA river.'],
  ['Typed.\n\n', 'Typed.\n\nA river.'],
])('appends to %j as its own paragraph', (body, expectedBody) => {
  expect(appendTranscript(body, 'A river.').body).toBe(expectedBody);
});

test.each([
  [13, '\n\nA river ran'],
  [12, '\n\nA river'],
  [2, ''],
  [0, ''],
  [-50, ''],
])('with %i characters free, appends only whole words', (freeLength, addedText) => {
  const body = 'x'.repeat(MAX_BODY_LENGTH - freeLength);

  expect(appendTranscript(body, 'A river ran past.')).toMatchObject({addedText, isTruncated: true});
});

test('removing keeps what was typed before and afterwards', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, after) => {
      const {body, addedText} = appendTranscript(before, 'A river ran past.');
      expect(removeTranscript(body + after, addedText).body).toBe(before + after);
    }),
    {seed: 1},
  );
});

test('removing leaves text that has been edited', () => {
  expect(removeTranscript('A wide river.', 'A river.')).toEqual({
    body: 'A wide river.',
    isFound: false,
  });
});
