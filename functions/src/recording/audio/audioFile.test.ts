import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createTone, encodeM4a, encodeWav} from '../../../../dev/testing/audioFiles';
import {InvalidAudioError, openAudioFile} from './audioFile';
import {SAMPLE_RATE} from './pcm';

// One second at 440 Hz, with no duration in its header, as a browser's recorder writes it.
const STEREO_WEBM = readFileSync(path.join(__dirname, '../testing/stereoTone.webm'));

const decode = async (bytes) => (await openAudioFile(bytes)).decodeSamples();

function measureFrequencyHz(samples) {
  const halfSecond = samples.subarray(SAMPLE_RATE / 4, (3 * SAMPLE_RATE) / 4);
  return halfSecond.filter((sample, index) => index > 0 && sample < 0 !== halfSecond[index - 1] < 0)
    .length;
}

test.each([
  {sampleRate: 44_100, numberOfChannels: 1},
  {sampleRate: 48_000, numberOfChannels: 2},
  {sampleRate: 16_000, numberOfChannels: 1},
  {sampleRate: 8_000, numberOfChannels: 1},
])('keeps the pitch and length of an m4a with %j', async (format) => {
  const samples = await decode(await encodeM4a(createTone(6), format));
  expect(measureFrequencyHz(samples)).toBeCloseTo(440, -1);
  expect(samples.length / SAMPLE_RATE).toBeCloseTo(6, 0);
});

test('keeps the pitch and length of a stereo WebM', async () => {
  const samples = await decode(STEREO_WEBM);
  expect(measureFrequencyHz(samples)).toBeCloseTo(440, -1);
  expect(samples.length / SAMPLE_RATE).toBeCloseTo(1, 1);
});

test('knows the duration before decoding', async () => {
  expect((await openAudioFile(STEREO_WEBM)).durationSec).toBeCloseTo(1, 1);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('In the beginning was the Word')],
  ['a WAV file', encodeWav(createTone(1))],
  ['a WebM file cut inside its header', STEREO_WEBM.subarray(0, 100)],
])('rejects %s', async (_description, bytes) => {
  await expect(decode(bytes)).rejects.toThrow(InvalidAudioError);
});

test('rejects an m4a whose recorder was killed before it wrote the index', async () => {
  const bytes = await encodeM4a(createTone(1));
  await expect(decode(bytes.subarray(0, bytes.indexOf('moov') - 4))).rejects.toThrow(
    InvalidAudioError,
  );
});

test('rejects an m4a in which every packet is damaged', async () => {
  const bytes = await encodeM4a(createTone(1));
  bytes.fill(0x55, bytes.indexOf('mdat') + 12, bytes.indexOf('moov') - 4);
  await expect(decode(bytes)).rejects.toThrow(InvalidAudioError);
});

test('decodes the rest of an m4a in which a few packets are damaged', async () => {
  const bytes = await encodeM4a(createTone(6));
  bytes.fill(0x55, 5_000, 5_500);
  expect((await decode(bytes)).length / SAMPLE_RATE).toBeCloseTo(6, 0);
});
