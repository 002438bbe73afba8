import {
  checkAudioQuotaRequestSchema,
  type CheckAudioQuotaResponse,
} from '@hitherto/domain/recording/contracts';
import {canRecordClip} from '@hitherto/domain/recording/limits';
import {defineCallable} from '../lib/callable';
import {firestore} from '../lib/firestore';
import {checkPremiumAccess} from '../lib/premiumAccess';

export const checkAudioQuota = defineCallable(
  checkAudioQuotaRequestSchema,
  async ({clipIds}, uid): Promise<CheckAudioQuotaResponse> => {
    const clipCount = new Set(clipIds).size;
    // The app's queue may deliver this call before it has created the profile.
    await firestore.doc(`users/${uid}`).set({audioClipCount: clipCount}, {merge: true});
    return {isAllowed: canRecordClip(clipCount, await checkPremiumAccess(uid)), clipCount};
  },
);
