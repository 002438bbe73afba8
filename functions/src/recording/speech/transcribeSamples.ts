import {Semaphore} from 'async-mutex';
import {availableParallelism} from 'node:os';
import {SAMPLE_RATE} from '../audio/pcm';
import {type AudioSegment, splitAtPauses} from '../audio/splitAtPauses';
import {formatTranscript} from './formatTranscript';
import {MAX_WORKER_COUNT, type RecognizedWord, type SpeechEngine} from './speechEngine';

/** Long enough to amortize the engine's start-up, short enough for even load and progress. */
const MAX_BATCH_DURATION_SEC = 30;

interface TranscriptionOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

function getDurationSec(segments: AudioSegment[]): number {
  return segments.reduce((sum, {samples}) => sum + samples.length, 0) / SAMPLE_RATE;
}

function groupIntoBatches(segments: AudioSegment[]): AudioSegment[][] {
  const batches: AudioSegment[][] = [];
  for (const segment of segments) {
    const lastBatch = batches.at(-1);
    const hasCapacity =
      lastBatch && getDurationSec([...lastBatch, segment]) <= MAX_BATCH_DURATION_SEC;
    if (hasCapacity) lastBatch.push(segment);
    else batches.push([segment]);
  }
  return batches;
}

/** Recognizes the speech in `samples` on all cores. The result is empty if there is none. */
export async function transcribeSamples(
  engine: SpeechEngine,
  samples: Int16Array,
  {signal, onProgress}: TranscriptionOptions,
): Promise<string> {
  const segments = splitAtPauses(samples);
  const finishedSegments: AudioSegment[] = [];
  const failure = new AbortController();
  const batchSignal = AbortSignal.any([signal, failure.signal]);

  async function recognizeBatch(batch: AudioSegment[]): Promise<RecognizedWord[]> {
    batchSignal.throwIfAborted();
    const words = await engine.recognizeWords(batch, batchSignal);
    finishedSegments.push(...batch);
    onProgress(getDurationSec(finishedSegments) / getDurationSec(segments));
    return words;
  }

  // After a failure the other batches are aborted and awaited, so that each deletes its audio.
  const semaphore = new Semaphore(Math.min(availableParallelism(), MAX_WORKER_COUNT));
  const wordsByBatch = await Promise.all(
    groupIntoBatches(segments).map((batch) =>
      semaphore.runExclusive(() =>
        recognizeBatch(batch).catch((error: unknown) => {
          failure.abort(error);
          return [];
        }),
      ),
    ),
  );
  failure.signal.throwIfAborted();
  return formatTranscript(wordsByBatch.flat());
}
