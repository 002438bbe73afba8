export const FREE_CLIP_DURATION_SEC = 3 * 60;
export const FREE_CLIP_COUNT = 10;
/** The cap with premium access, and the longest clip that can be transcribed. */
export const MAX_CLIP_DURATION_SEC = 30 * 60;
/** How long before the cap the recorder warns. */
export const CAP_WARNING_SEC = 20;

export const MAX_AUDIO_BYTE_COUNT = 20 * 1024 * 1024;
/** The audio that one account may transcribe in any 24 hours. */
export const MAX_DAILY_TRANSCRIPTION_SEC = 3 * 60 * 60;
export const TRANSCRIPTION_TIMEOUT_SEC = 600;

export function canRecordClip(clipCount: number, hasPremiumAccess: boolean): boolean {
  return hasPremiumAccess || clipCount < FREE_CLIP_COUNT;
}
