import {
  MAX_AUDIO_BYTE_COUNT,
  MAX_CLIP_DURATION_SEC,
  MAX_DAILY_TRANSCRIPTION_SEC,
} from '@hitherto/domain/recording/limits';
import {randomUUID} from 'node:crypto';
import {createSilentWebm} from '../../../dev/testing/audioFiles';
import {firestore} from '../lib/firestore';
import {expectRefusal} from '../lib/testing/callableHelpers';
import {runWithinDailyLimit} from './dailyLimit';
import {transcribeClip} from './transcribeClip';

// These clips hold no speech. e2e/transcription.spec.ts covers recognition, on the real engine.
const UNREACHABLE_ENGINE = {recognizeWords: () => Promise.reject(new Error('engine was called'))};

function transcribe(bytes, uid = randomUUID()) {
  const request = {clipId: 'clip', audioBase64: bytes.toString('base64')};
  return transcribeClip(UNREACHABLE_ENGINE, request, uid);
}

afterAll(() => firestore.terminate());

test('returns an empty transcript for silence', async () => {
  expect(await transcribe(await createSilentWebm(5))).toBe('');
});

test('refuses a broken file', async () => {
  await expectRefusal(transcribe(Buffer.from('not audio')), 'invalid_audio');
});

test('refuses a file that holds more audio than it declares', async () => {
  await expectRefusal(transcribe(await createSilentWebm(60, 0.1)), 'invalid_audio');
});

test('refuses a file over 20 MB', async () => {
  await expectRefusal(transcribe(Buffer.alloc(MAX_AUDIO_BYTE_COUNT + 1)), 'audio_too_large');
});

test('refuses a clip over 30 minutes', async () => {
  const bytes = await createSilentWebm(MAX_CLIP_DURATION_SEC + 3);
  await expectRefusal(transcribe(bytes), 'audio_too_long');
});

test('refuses a full-length clip that would pass 3 hours in a day', async () => {
  const uid = randomUUID();
  const durationSec = MAX_DAILY_TRANSCRIPTION_SEC - MAX_CLIP_DURATION_SEC + 1;
  await runWithinDailyLimit({uid, durationSec, now: Date.now()}, async () => undefined);
  const bytes = await createSilentWebm(MAX_CLIP_DURATION_SEC + 0.5);
  await expectRefusal(transcribe(bytes, uid), 'rate_limited');
});
