import {
  type TranscribeAudioResponse,
  transcribeAudioRequestSchema,
} from '@hitherto/domain/recording/contracts';
import {TRANSCRIPTION_TIMEOUT_SEC} from '@hitherto/domain/recording/limits';
import {defineCallable} from '../lib/callable';
import {assertPremiumAccess} from '../lib/premiumAccess';
import {createTranscriptionRefusal} from './refusals';
import {loadPocketSphinx} from './speech/pocketSphinx';
import {MAX_WORKER_COUNT} from './speech/speechEngine';

export const transcribeAudio = defineCallable(
  transcribeAudioRequestSchema,
  async (request, uid): Promise<TranscribeAudioResponse> => {
    await assertPremiumAccess(uid);
    const engine = loadPocketSphinx(__dirname);
    if (!engine) {
      throw createTranscriptionRefusal(
        'transcription_unavailable',
        'the functions were built without PocketSphinx',
      );
    }
    // Every function loads this bundle, and only this one needs the codecs.
    const {transcribeClip} = await import('./transcribeClip');
    return {transcript: await transcribeClip(engine, request, uid)};
  },
  // One clip uses all the cores of its instance.
  {
    timeoutSeconds: TRANSCRIPTION_TIMEOUT_SEC,
    memory: '2GiB',
    cpu: MAX_WORKER_COUNT,
    concurrency: 1,
  },
);
