import type {
  CheckAudioQuotaRequest,
  CheckAudioQuotaResponse,
} from '@hitherto/domain/recording/contracts';
import {callFunction} from '@/lib/firebase/callFunction';
import type {SyncHandler} from '@/lib/sync/syncHandler';
import {selectCountedClips, storeServerClipCount} from './clipRepository';
import {CLIP_COUNT_TYPE} from './enqueueClipCount';

const clipCountHandler: SyncHandler = {
  type: CLIP_COUNT_TYPE,
  description: 'Counting your recordings',
  async send(_payload, {journal, firebase}) {
    const clips = await journal.database.read(selectCountedClips);
    const {clipCount} = await callFunction<CheckAudioQuotaResponse>(
      firebase.functions,
      'checkAudioQuota',
      {clipIds: clips.map(({id}) => id)} satisfies CheckAudioQuotaRequest,
    );
    // The profile listener may report the new count only after this item has left the queue.
    await storeServerClipCount(journal, clipCount);
  },
};

export const recordingSyncHandlers: SyncHandler[] = [clipCountHandler];
