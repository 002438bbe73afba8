import type {AudioSegment} from '../audio/splitAtPauses';

/** The most calls to `recognizeWords` that run at once. */
export const MAX_WORKER_COUNT = 4;

export interface RecognizedWord {
  /** Capitalized if it is part of a name, and without punctuation. */
  text: string;
  /** Measured from the start of the clip. */
  startSec: number;
  endSec: number;
}

export interface SpeechEngine {
  /** Returns the words of `segments` in order. Each call uses one CPU core. */
  recognizeWords(segments: AudioSegment[], signal: AbortSignal): Promise<RecognizedWord[]>;
}
