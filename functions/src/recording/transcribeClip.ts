import {
  getTranscriptionProgressPath,
  type TranscribeAudioRequest,
} from '@hitherto/domain/recording/contracts';
import {
  MAX_AUDIO_BYTE_COUNT,
  MAX_CLIP_DURATION_SEC,
  TRANSCRIPTION_TIMEOUT_SEC,
} from '@hitherto/domain/recording/limits';
import {type AudioFile, InvalidAudioError, openAudioFile} from './audio/audioFile';
import {runWithinDailyLimit} from './dailyLimit';
import {runWithProgress} from './progress';
import {createTranscriptionRefusal} from './refusals';
import type {SpeechEngine} from './speech/speechEngine';
import {transcribeSamples} from './speech/transcribeSamples';

/** A recorder that is stopped at the cap runs slightly past it. */
const DURATION_TOLERANCE_SEC = 2;
/** Leaves time to delete the audio and refund the daily limit before the platform's timeout. */
const ENGINE_TIMEOUT_MS = (TRANSCRIPTION_TIMEOUT_SEC - 20) * 1000;

function throwAsRefusal(error: unknown): never {
  if (error instanceof InvalidAudioError) {
    throw createTranscriptionRefusal('invalid_audio', error.message);
  }
  throw error;
}

async function openClip(audioBase64: string): Promise<AudioFile> {
  const bytes = Buffer.from(audioBase64, 'base64');
  if (bytes.length > MAX_AUDIO_BYTE_COUNT) {
    throw createTranscriptionRefusal(
      'audio_too_large',
      `byteCount ${bytes.length} exceeds MAX_AUDIO_BYTE_COUNT ${MAX_AUDIO_BYTE_COUNT}`,
    );
  }
  const audioFile = await openAudioFile(bytes).catch(throwAsRefusal);
  if (audioFile.durationSec > MAX_CLIP_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    throw createTranscriptionRefusal(
      'audio_too_long',
      `durationSec ${Math.round(audioFile.durationSec)} exceeds MAX_CLIP_DURATION_SEC ${MAX_CLIP_DURATION_SEC}`,
    );
  }
  return audioFile;
}

/** Checks every limit before it decodes anything, so that a refusal is quick. */
export async function transcribeClip(
  engine: SpeechEngine,
  {clipId, audioBase64}: TranscribeAudioRequest,
  uid: string,
): Promise<string> {
  const signal = AbortSignal.timeout(ENGINE_TIMEOUT_MS);
  const audioFile = await openClip(audioBase64);
  const durationSec = Math.min(Math.ceil(audioFile.durationSec), MAX_CLIP_DURATION_SEC);

  return runWithinDailyLimit({uid, durationSec, now: Date.now()}, () =>
    runWithProgress(getTranscriptionProgressPath(uid, clipId), async (onProgress) => {
      const samples = await audioFile.decodeSamples().catch(throwAsRefusal);
      return transcribeSamples(engine, samples, {signal, onProgress});
    }),
  );
}
