import {z} from 'zod';

// A clip id becomes a Firestore document id, which must hold no "/" and not start with "__".
const clipIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const checkAudioQuotaRequestSchema = z.object({
  /** Every clip that the journal holds. The list replaces the previous one. */
  clipIds: z.array(clipIdSchema),
});
export type CheckAudioQuotaRequest = z.infer<typeof checkAudioQuotaRequestSchema>;

export interface CheckAudioQuotaResponse {
  /** Whether one more clip may be recorded. */
  isAllowed: boolean;
  clipCount: number;
}

export const transcribeAudioRequestSchema = z.object({
  clipId: clipIdSchema,
  /** An m4a (AAC) or WebM (Opus) file. */
  audioBase64: z.string(),
});
export type TranscribeAudioRequest = z.infer<typeof transcribeAudioRequestSchema>;

export interface TranscribeAudioResponse {
  /** Empty when no speech was recognized. A blank line separates paragraphs. */
  transcript: string;
}

export type TranscriptionRefusalReason =
  | 'premium_required'
  | 'invalid_audio'
  | 'audio_too_long'
  | 'audio_too_large'
  | 'rate_limited'
  | 'transcription_unavailable';

/** The document exists only while its clip is being transcribed. */
export interface TranscriptionProgress {
  /** From 0 to 1. */
  fraction: number;
}

export function getTranscriptionProgressPath(uid: string, clipId: string): string {
  return `users/${uid}/transcriptions/${clipId}`;
}
