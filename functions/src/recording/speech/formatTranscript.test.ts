import {formatTranscript} from './formatTranscript';

/** Each string is a run of words without gaps, and each number is a pause in seconds. */
function format(...parts) {
  let timeSec = 0;
  const words = parts.flatMap((part) => {
    if (typeof part === 'string') {
      return part.split(' ').map((text) => ({text, startSec: timeSec, endSec: (timeSec += 0.25)}));
    }
    timeSec += part;
    return [];
  });
  return formatTranscript(words);
}

test('returns no text for no words', () => {
  expect(format()).toBe('');
});

test('ends a sentence at a pause', () => {
  expect(format('the door opened', 0.6, 'light came in')).toBe('The door opened. Light came in.');
});

test('continues a sentence over a short gap', () => {
  expect(format('the door', 0.15, 'opened')).toBe('The door opened.');
});

test('continues a sentence over a hesitation after an article', () => {
  expect(format('I saw a', 4, 'river')).toBe('I saw a river.');
});

test('starts a paragraph after a long pause', () => {
  expect(format('I woke up', 4, 'then I prayed')).toBe('I woke up.\n\nThen I prayed.');
});

test('adds no second period to an abbreviation', () => {
  expect(format('it was three a.m.')).toBe('It was three a.m.');
});

test('puts a comma at a brief pause', () => {
  expect(format('when I looked up', 0.3, 'it was gone')).toBe('When I looked up, it was gone.');
});

test('splits a run-on sentence at its longest gap', () => {
  const parts = ['we stood by the river', 0.06, 'until the sun went down', 0.1];
  expect(format(...parts, 'then my sister called to say that the train was late')).toBe(
    'We stood by the river until the sun went down. Then my sister called to say that the train was late.',
  );
});
