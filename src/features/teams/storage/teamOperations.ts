import type {Queries} from '@/lib/database/database';
import {type SyncItem, syncItems} from '@/lib/database/schema/sync';
import type {SyncOperation} from '@/lib/sync/syncQueue';
import {like} from 'drizzle-orm/sql';
import type {
  BlockChange,
  NewComment,
  NewShare,
  NewSharedFollowUp,
  PrayerChange,
  ShareUpdate,
} from '../firestore/shareWrites';

/** The payload of each queued operation. Both are part of the database format. */
export interface TeamPayloads {
  'share.create': NewShare;
  'share.update': ShareUpdate;
  'share.delete': Pick<NewShare, 'shareId'>;
  'share.addFollowUp': NewSharedFollowUp;
  'share.deleteFollowUp': Pick<NewSharedFollowUp, 'shareId' | 'followUpId'>;
  'comment.create': NewComment;
  'comment.delete': Pick<NewComment, 'shareId' | 'commentId'>;
  'prayer.set': PrayerChange;
  'block.set': BlockChange;
}

export type TeamOperationType = keyof TeamPayloads;

type TeamOperation = {
  [Type in TeamOperationType]: {type: Type; payload: TeamPayloads[Type]};
}[TeamOperationType];

export type TeamSyncItem = TeamOperation & Pick<SyncItem, 'id' | 'orderingKey' | 'state'>;

const KEY_PREFIX = 'teams/';

export function getShareKey(shareId: string): string {
  return `${KEY_PREFIX}share/${shareId}`;
}

/** Apart from the share's key, so that no failed item of the share blocks the unshare. */
export function getFollowUpUnshareKey(shareId: string, followUpId: string): string {
  return `${KEY_PREFIX}followUp/${shareId}/${followUpId}`;
}

function getOrderingKey({type, payload}: TeamOperation): string {
  switch (type) {
    case 'share.deleteFollowUp':
      return getFollowUpUnshareKey(payload.shareId, payload.followUpId);
    case 'comment.create':
    case 'comment.delete':
      return `${KEY_PREFIX}comment/${payload.commentId}`;
    case 'prayer.set':
      return `${KEY_PREFIX}prayer/${payload.shareId}`;
    case 'block.set':
      return `${KEY_PREFIX}block/${payload.blockedUid}`;
    default:
      return getShareKey(payload.shareId);
  }
}

export function toSyncOperation(operation: TeamOperation): SyncOperation {
  return {...operation, orderingKey: getOrderingKey(operation)};
}

export async function selectTeamSyncItems(db: Queries): Promise<TeamSyncItem[]> {
  const items = await db
    .select()
    .from(syncItems)
    .where(like(syncItems.orderingKey, `${KEY_PREFIX}%`))
    .orderBy(syncItems.id);
  return items as TeamSyncItem[];
}
