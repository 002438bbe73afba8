import type {Queries} from '@/lib/database/database';
import {replaceSyncItems} from '@/lib/sync/syncQueue';

export const CLIP_COUNT_TYPE = 'clips.count';

/** The item has no payload: its handler sends the clip ids that exist at that time. */
export function enqueueClipCount(db: Queries): Promise<void> {
  return replaceSyncItems(db, {orderingKey: 'clips', type: CLIP_COUNT_TYPE, payload: {}});
}
