import type {TranscriptionRefusalReason} from '@hitherto/domain/recording/contracts';
import type {FunctionsErrorCode, HttpsError} from 'firebase-functions/https';
import {createRefusal} from '../lib/callable';

const ERROR_CODES: Record<TranscriptionRefusalReason, FunctionsErrorCode> = {
  premium_required: 'permission-denied',
  invalid_audio: 'invalid-argument',
  audio_too_long: 'invalid-argument',
  audio_too_large: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  transcription_unavailable: 'failed-precondition',
};

export function createTranscriptionRefusal(
  reason: TranscriptionRefusalReason,
  message: string,
): HttpsError {
  return createRefusal(ERROR_CODES[reason], reason, message);
}
