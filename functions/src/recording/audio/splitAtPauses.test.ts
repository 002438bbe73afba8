import fc from 'fast-check';
import {createSilence, createSyllables, createTone} from '../../../../dev/testing/audioFiles';
import {concatenateSamples, SAMPLE_RATE} from './pcm';
import {splitAtPauses} from './splitAtPauses';

function getTimeRanges(...parts) {
  return splitAtPauses(concatenateSamples(parts)).map(({startSec, samples}) => [
    startSec,
    startSec + samples.length / SAMPLE_RATE,
  ]);
}

test('finds no segment in silence', () => {
  expect(getTimeRanges(createSilence(10))).toEqual([]);
});

test('finds no segment in a steady hum', () => {
  expect(getTimeRanges(createTone(10))).toEqual([]);
});

test('finds no segment in a click', () => {
  expect(getTimeRanges(createSilence(2), createTone(0.05), createSilence(2))).toEqual([]);
});

test('drops a long pause and keeps a margin around the speech', () => {
  const ranges = getTimeRanges(createSilence(2), createTone(1), createSilence(5), createTone(1));
  expect(ranges).toEqual([
    [1.75, 3.25],
    [7.75, 9],
  ]);
});

test('keeps a short pause inside its segment', () => {
  expect(getTimeRanges(createTone(1), createSilence(0.3), createTone(1))).toHaveLength(1);
});

test('keeps a whisper that follows loud speech', () => {
  const ranges = getTimeRanges(
    createSyllables(4, 20_000),
    createSilence(2),
    createSyllables(4, 60),
  );
  expect(ranges).toHaveLength(2);
});

test('cuts long speech inside its quietest gap', () => {
  const [[, cutSec]] = getTimeRanges(createSyllables(18), createSilence(0.3), createSyllables(22));
  expect(cutSec).toBeGreaterThanOrEqual(18);
  expect(cutSec).toBeLessThanOrEqual(18.3);
});

test('covers continuous speech exactly, in segments of at most 30 s', () => {
  const property = fc.property(fc.integer({min: 1, max: 130}), (durationSec) => {
    const lengths = splitAtPauses(createSyllables(durationSec)).map(({samples}) => samples.length);
    expect(lengths.reduce((sum, length) => sum + length)).toBe(durationSec * SAMPLE_RATE);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(30 * SAMPLE_RATE);
  });
  fc.assert(property, {seed: 3, numRuns: 8});
});
