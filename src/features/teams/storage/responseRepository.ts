import {type Comment, commentTextSchema} from '@hitherto/domain/teams/shareChildren';
import {type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';
import {appendSyncItem, replaceSyncItems} from '@/lib/sync/syncQueue';
import {type TeamSyncItem, toSyncOperation} from './teamOperations';

// Comments, prayers and blocks have no table. A screen shows the server's documents with the
// queued items applied on top.

/** As last confirmed by the server. */
export const storedBlockedUserIds: StoredValue<string[]> = {
  key: 'blockedUserIds',
  defaultValue: [],
};

export function getCommentDraftValue(shareId: string): StoredValue<string | null> {
  return {key: `commentDraft/${shareId}`, defaultValue: null};
}

export function saveCommentDraft(journal: Journal, shareId: string, text: string): Promise<void> {
  return journal.database.write((db) =>
    writeStoredValue(db, getCommentDraftValue(shareId), text || null),
  );
}

export async function addComment(journal: Journal, shareId: string, text: string): Promise<void> {
  const payload = {
    shareId,
    commentId: journal.createId(),
    authorId: journal.uid,
    text: commentTextSchema.parse(text),
  };
  await journal.database.write(async (db) => {
    await appendSyncItem(db, toSyncOperation({type: 'comment.create', payload}));
    await writeStoredValue(db, getCommentDraftValue(shareId), null);
  });
}

export function deleteOwnComment(
  journal: Journal,
  shareId: string,
  commentId: string,
): Promise<void> {
  return journal.database.write((db) =>
    replaceSyncItems(db, toSyncOperation({type: 'comment.delete', payload: {shareId, commentId}})),
  );
}

export function setHasPrayed(journal: Journal, shareId: string, hasPrayed: boolean): Promise<void> {
  const payload = {shareId, authorId: journal.uid, hasPrayed};
  return journal.database.write((db) =>
    replaceSyncItems(db, toSyncOperation({type: 'prayer.set', payload})),
  );
}

export function setIsBlocked(
  journal: Journal,
  blockedUid: string,
  isBlocked: boolean,
): Promise<void> {
  const payload = {uid: journal.uid, blockedUid, isBlocked};
  return journal.database.write((db) =>
    replaceSyncItems(db, toSyncOperation({type: 'block.set', payload})),
  );
}

export function storeBlockedUserIds(journal: Journal, userIds: string[]): Promise<void> {
  return journal.database.write((db) => writeStoredValue(db, storedBlockedUserIds, userIds));
}

function setMembership(ids: string[], id: string, isIncluded: boolean): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return isIncluded ? [...otherIds, id] : otherIds;
}

export function applyQueuedBlocks(blockedUserIds: string[], items: TeamSyncItem[]): string[] {
  return items.reduce(
    (ids, {type, payload}) =>
      type === 'block.set' ? setMembership(ids, payload.blockedUid, payload.isBlocked) : ids,
    blockedUserIds,
  );
}

/** `items` are the queued items of one share. */
export function applyQueuedPrayers(authorIds: string[], items: TeamSyncItem[]): string[] {
  return items.reduce(
    (ids, {type, payload, state}) =>
      type === 'prayer.set' && state === 'pending'
        ? setMembership(ids, payload.authorId, payload.hasPrayed)
        : ids,
    authorIds,
  );
}

export interface DisplayedComment extends Omit<Comment, 'createdAt'> {
  /** Null while the comment exists only in the queue. */
  createdAt: number | null;
  queuedItem?: TeamSyncItem;
}

/** `items` are the queued items of one share. A comment stays listed until its delete is acknowledged. */
export function applyQueuedComments(
  comments: Comment[],
  items: TeamSyncItem[],
): DisplayedComment[] {
  const commentsById = new Map<string, DisplayedComment>(
    comments.map((comment) => [comment.id, comment]),
  );
  for (const queuedItem of items) {
    if (queuedItem.type === 'comment.create') {
      const {commentId: id, authorId, text} = queuedItem.payload;
      commentsById.set(id, {id, authorId, text, createdAt: null, queuedItem});
    } else if (queuedItem.type === 'comment.delete') {
      const comment = commentsById.get(queuedItem.payload.commentId);
      if (comment) commentsById.set(comment.id, {...comment, queuedItem});
    }
  }
  return [...commentsById.values()];
}
