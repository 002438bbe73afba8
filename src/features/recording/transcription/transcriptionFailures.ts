import type {TranscriptionRefusalReason} from '@hitherto/domain/recording/contracts';
import {
  MAX_AUDIO_BYTE_COUNT,
  MAX_CLIP_DURATION_SEC,
  MAX_DAILY_TRANSCRIPTION_SEC,
} from '@hitherto/domain/recording/limits';
import {getRefusalReason} from '@/lib/firebase/callFunction';

export type TranscriptionFailure = TranscriptionRefusalReason | 'offline' | 'no_speech' | 'unknown';

interface FailureText {
  title: string;
  message: string;
  canRetry?: boolean;
}

export const FAILURE_TEXTS: Record<TranscriptionFailure, FailureText> = {
  offline: {
    title: "You're offline",
    message: 'Transcribing needs a connection. Your recording is safe.',
    canRetry: true,
  },
  no_speech: {
    title: 'No speech was heard',
    message: 'Play the recording to check that your voice is on it.',
  },
  premium_required: {
    title: 'Transcribing needs Premium',
    message: 'Your subscription isn’t active. You can check it in Settings.',
    canRetry: true,
  },
  invalid_audio: {
    title: 'This recording can’t be read',
    message: 'The file is damaged, or in a format that we can’t transcribe.',
  },
  audio_too_long: {
    title: 'That recording is too long',
    message: `We can transcribe up to ${MAX_CLIP_DURATION_SEC / 60} minutes at a time.`,
  },
  audio_too_large: {
    title: 'That recording is too large',
    message: `We can transcribe files of up to ${MAX_AUDIO_BYTE_COUNT / 1024 ** 2} MB.`,
  },
  rate_limited: {
    title: 'That’s the limit for today',
    message: `You can transcribe ${MAX_DAILY_TRANSCRIPTION_SEC / 3600} hours of audio a day. Try again tomorrow.`,
  },
  transcription_unavailable: {
    title: 'Transcription is unavailable',
    message: 'Your recording is safe. Please try again later.',
    canRetry: true,
  },
  unknown: {
    title: 'Transcribing didn’t work',
    message: 'Nothing was changed.',
    canRetry: true,
  },
};

export function classifyFailure(error: unknown, isOnline: boolean): TranscriptionFailure {
  const reason = getRefusalReason(error);
  if (reason !== null && reason in FAILURE_TEXTS) return reason as TranscriptionFailure;
  return isOnline ? 'unknown' : 'offline';
}
