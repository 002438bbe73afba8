import {millisecondsInMinute, millisecondsInSecond} from 'date-fns/constants';
import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {onSchedule} from 'firebase-functions/scheduler';
import {z} from 'zod';
import {createRefusal, defineCallable} from '../lib/callable';
import {firestore} from '../lib/firestore';
import {eraseAccount} from './eraseAccount';

const MAX_LOGIN_AGE_MS = 5 * millisecondsInMinute;
/** Longer than any callable runs, so that no request from before the deletion can still write. */
const SECOND_PASS_DELAY_MS = 15 * millisecondsInMinute;

const deletionMarkers = firestore.collection('deletedUsers');

/** The marker commits the deletion: from then on, `finishAccountDeletions` completes it. */
export const deleteAccount = defineCallable(
  z.object({}),
  async (_request, uid, idToken) => {
    const isLoginRecent = Date.now() - idToken.auth_time * millisecondsInSecond <= MAX_LOGIN_AGE_MS;
    if (!isLoginRecent) {
      const message = `auth_time is older than MAX_LOGIN_AGE_MS ${MAX_LOGIN_AGE_MS}`;
      throw createRefusal('failed-precondition', 'recent_login_required', message);
    }
    await deletionMarkers.doc(uid).set({
      deletedAt: FieldValue.serverTimestamp(),
      secondPassAt: Timestamp.fromMillis(Date.now() + SECOND_PASS_DELAY_MS),
    });
    await eraseAccount(uid).catch((error) => logger.error('first erasure pass failed', error));
  },
  {timeoutSeconds: 300},
);

/** Erases each deleted account once more, after an interruption or a write that was in flight. */
export const finishAccountDeletions = onSchedule(
  {schedule: 'every 60 minutes', region: 'us-central1', timeoutSeconds: 1_800},
  async () => {
    const dueMarkers = await deletionMarkers.where('secondPassAt', '<=', Timestamp.now()).get();
    for (const marker of dueMarkers.docs) {
      try {
        await eraseAccount(marker.id);
        await marker.ref.update({secondPassAt: FieldValue.delete()});
      } catch (error) {
        logger.error(`second erasure pass of ${marker.ref.path} failed`, error);
      }
    }
  },
);
