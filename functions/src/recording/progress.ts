import type {TranscriptionProgress} from '@hitherto/domain/recording/contracts';
import {logger} from 'firebase-functions';
import {firestore} from '../lib/firestore';

type ProgressListener = (fraction: number) => void;

/** Publishes the fractions that `task` reports at `documentPath`, and deletes it afterwards. */
export async function runWithProgress<Result>(
  documentPath: string,
  task: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const reference = firestore.doc(documentPath);
  let lastWrite: Promise<unknown> = Promise.resolve();
  // Writes are chained so that they land in order. A failed one must not cost the transcript.
  const enqueueWrite = (write: () => Promise<unknown>): void => {
    lastWrite = lastWrite
      .then(write)
      .catch((error: unknown) => logger.warn(`write to ${documentPath} failed`, error));
  };
  const onProgress: ProgressListener = (fraction) =>
    enqueueWrite(() => reference.set({fraction} satisfies TranscriptionProgress));

  onProgress(0);
  try {
    return await task(onProgress);
  } finally {
    enqueueWrite(() => reference.delete());
    await lastWrite;
  }
}
