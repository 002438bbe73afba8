import {
  getTranscriptionProgressPath,
  type TranscribeAudioRequest,
  type TranscribeAudioResponse,
  type TranscriptionProgress,
} from '@hitherto/domain/recording/contracts';
import {TRANSCRIPTION_TIMEOUT_SEC} from '@hitherto/domain/recording/limits';
import {doc, onSnapshot} from 'firebase/firestore';
import {callFunction} from '@/lib/firebase/callFunction';
import type {FirebaseServices} from '@/lib/firebase/firebaseServices';

/** Resolves to the transcript, and reports the server's fraction done until then. */
export type RequestTranscript = (
  request: TranscribeAudioRequest,
  onProgress: (fraction: number) => void,
) => Promise<string>;

export function createTranscriptionClient(
  {firestore, functions}: FirebaseServices,
  uid: string,
): RequestTranscript {
  return async (request, onProgress) => {
    const unsubscribe = onSnapshot(
      doc(firestore, getTranscriptionProgressPath(uid, request.clipId)),
      (snapshot) => {
        const progress = snapshot.data() as TranscriptionProgress | undefined;
        if (progress) onProgress(progress.fraction);
      },
      // A failed listener only stops the progress bar; the call reports its own failure.
      () => undefined,
    );
    const {transcript} = await callFunction<TranscribeAudioResponse>(
      functions,
      'transcribeAudio',
      request,
      TRANSCRIPTION_TIMEOUT_SEC * 1000,
    ).finally(unsubscribe);
    return transcript;
  };
}
