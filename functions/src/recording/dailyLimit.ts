import {MAX_DAILY_TRANSCRIPTION_SEC} from '@hitherto/domain/recording/limits';
import {millisecondsInHour} from 'date-fns/constants';
import {type DocumentReference, FieldValue} from 'firebase-admin/firestore';
import {firestore} from '../lib/firestore';
import {createTranscriptionRefusal} from './refusals';

const WINDOW_HOUR_COUNT = 24;

function getUsageReference(uid: string): DocumentReference {
  return firestore.doc(`users/${uid}/usage/transcription`);
}

/** The usage document maps hours since the epoch to seconds of audio, so it stays small. */
async function reserveDuration(uid: string, durationSec: number, hour: number): Promise<void> {
  const reference = getUsageReference(uid);
  await firestore.runTransaction(async (transaction) => {
    const storedUsage: Record<string, number> = (await transaction.get(reference)).data() ?? {};
    const usage = Object.fromEntries(
      Object.entries(storedUsage).filter(([key]) => Number(key) > hour - WINDOW_HOUR_COUNT),
    );
    const totalSec = Object.values(usage).reduce((sum, usedSec) => sum + usedSec, durationSec);
    if (totalSec > MAX_DAILY_TRANSCRIPTION_SEC) {
      throw createTranscriptionRefusal(
        'rate_limited',
        `totalSec ${totalSec} exceeds MAX_DAILY_TRANSCRIPTION_SEC ${MAX_DAILY_TRANSCRIPTION_SEC}`,
      );
    }
    transaction.set(reference, {...usage, [hour]: (usage[hour] ?? 0) + durationSec});
  });
}

/** Charges `durationSec` to the daily limit before `task` runs, and refunds it if `task` fails. */
export async function runWithinDailyLimit<Result>(
  {uid, durationSec, now}: {uid: string; durationSec: number; now: number},
  task: () => Promise<Result>,
): Promise<Result> {
  const hour = Math.floor(now / millisecondsInHour);
  await reserveDuration(uid, durationSec, hour);
  try {
    return await task();
  } catch (error) {
    // Unlike set, update cannot recreate the document of an account that was deleted meanwhile.
    await getUsageReference(uid).update({[hour]: FieldValue.increment(-durationSec)});
    throw error;
  }
}
