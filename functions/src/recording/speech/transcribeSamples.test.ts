import {setTimeout} from 'node:timers/promises';
import {createSilence, createSyllables} from '../../../../dev/testing/audioFiles';
import {concatenateSamples} from '../audio/pcm';
import {MAX_WORKER_COUNT} from './speechEngine';
import {transcribeSamples} from './transcribeSamples';

// Six batches of equal length, which start 22 s apart.
const BATCH_SAMPLES = concatenateSamples([createSilence(1), createSyllables(20), createSilence(1)]);
const SAMPLES = concatenateSamples(Array(6).fill(BATCH_SAMPLES));

const DEFAULT_OPTIONS = {signal: new AbortController().signal, onProgress: () => undefined};

function transcribe(recognizeWords, options = {}) {
  return transcribeSamples({recognizeWords}, SAMPLES, {...DEFAULT_OPTIONS, ...options});
}

test('keeps the order of the clip when later batches finish first', async () => {
  const transcript = await transcribe(async ([{startSec}]) => {
    const batchIndex = Math.floor(startSec / 22);
    await setTimeout(batchIndex === 0 ? 50 : 0);
    return [{text: `${batchIndex}`, startSec, endSec: startSec}];
  });
  expect(transcript.match(/\d/g).join('')).toBe('012345');
});

test('reports the fraction of speech that is done after each batch', async () => {
  const fractions = [];
  await transcribe(async () => [], {onProgress: (fraction) => fractions.push(fraction)});
  expect(fractions).toEqual([1, 2, 3, 4, 5, 6].map((count) => expect.closeTo(count / 6)));
});

test('starts no further batch after one fails', async () => {
  const recognizeWords = jest.fn().mockRejectedValue(new Error('engine crashed'));
  await expect(transcribe(recognizeWords)).rejects.toThrow('engine crashed');
  expect(recognizeWords.mock.calls.length).toBeLessThanOrEqual(MAX_WORKER_COUNT);
});

test('rejects once the signal is aborted', async () => {
  const signal = AbortSignal.abort(new Error('timeout'));
  await expect(transcribe(async () => [], {signal})).rejects.toThrow('timeout');
});

test('never makes a batch longer than 30 s, so that a 40 s clip uses two cores', async () => {
  const recognizeWords = jest.fn().mockResolvedValue([]);
  const samples = concatenateSamples([createSyllables(15), createSilence(2), createSyllables(23)]);
  await transcribeSamples({recognizeWords}, samples, DEFAULT_OPTIONS);
  expect(recognizeWords).toHaveBeenCalledTimes(2);
});
