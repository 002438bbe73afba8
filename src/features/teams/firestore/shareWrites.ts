import type {SharedFollowUp} from '@hitherto/domain/teams/shareChildren';
import {
  type EntrySnapshot,
  entrySnapshotSchema,
  type ShareAudience,
} from '@hitherto/domain/teams/sharedEntry';
import {
  deleteDoc,
  doc,
  type Firestore,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

// Every write here is idempotent and goes through the SDK's one ordered write queue, never through
// a transaction. A write that timed out therefore lands before the unshare that follows it.

export interface NewShare {
  shareId: string;
  teamId: string;
  entryId: string;
  sharedBy: string;
  audience: ShareAudience;
  snapshot: EntrySnapshot;
  hasCustomBody: boolean;
}

export type ShareUpdate = Pick<NewShare, 'shareId' | 'snapshot' | 'hasCustomBody'>;

export interface NewSharedFollowUp extends Omit<SharedFollowUp, 'id'> {
  shareId: string;
  followUpId: string;
  /** Whether the shared copy's status becomes `fulfilled` with this follow-up. */
  marksFulfilled: boolean;
}

export interface NewComment {
  shareId: string;
  commentId: string;
  authorId: string;
  text: string;
}

export interface PrayerChange {
  shareId: string;
  authorId: string;
  hasPrayed: boolean;
}

export interface BlockChange {
  uid: string;
  blockedUid: string;
  isBlocked: boolean;
}

export function createSharePayload(share: NewShare): object {
  return {
    teamId: share.teamId,
    entryId: share.entryId,
    sharedBy: share.sharedBy,
    audience: share.audience,
    snapshot: entrySnapshotSchema.parse(share.snapshot),
    hasCustomBody: share.hasCustomBody,
    sharedAt: serverTimestamp(),
    activityAt: serverTimestamp(),
  };
}

/** Merges, so that a replay keeps the counters that the server wrote meanwhile. */
export function createShare(firestore: Firestore, share: NewShare): Promise<void> {
  return setDoc(doc(firestore, 'sharedEntries', share.shareId), createSharePayload(share), {
    merge: true,
  });
}

export function updateShare(
  firestore: Firestore,
  {shareId, snapshot, hasCustomBody}: ShareUpdate,
): Promise<void> {
  return updateDoc(doc(firestore, 'sharedEntries', shareId), {
    snapshot: entrySnapshotSchema.parse(snapshot),
    hasCustomBody,
  });
}

export function deleteShare(
  firestore: Firestore,
  {shareId}: Pick<NewShare, 'shareId'>,
): Promise<void> {
  return deleteDoc(doc(firestore, 'sharedEntries', shareId));
}

/** Also moves the share to the top of the feed. */
export function createSharedFollowUp(
  firestore: Firestore,
  followUp: NewSharedFollowUp,
): Promise<void> {
  const {shareId, followUpId, authorId, kind, text, occurredAt, createdAt, marksFulfilled} =
    followUp;
  const shareRef = doc(firestore, 'sharedEntries', shareId);
  return writeBatch(firestore)
    .set(doc(shareRef, 'followUps', followUpId), {
      authorId,
      kind,
      text,
      occurredAt,
      createdAt: Timestamp.fromMillis(createdAt),
    })
    .update(shareRef, {
      activityAt: serverTimestamp(),
      ...(marksFulfilled && {'snapshot.status': 'fulfilled'}),
    })
    .commit();
}

export function deleteSharedFollowUp(
  firestore: Firestore,
  {shareId, followUpId}: Pick<NewSharedFollowUp, 'shareId' | 'followUpId'>,
): Promise<void> {
  return deleteDoc(doc(firestore, 'sharedEntries', shareId, 'followUps', followUpId));
}

export function createComment(
  firestore: Firestore,
  {shareId, commentId, authorId, text}: NewComment,
): Promise<void> {
  return setDoc(doc(firestore, 'sharedEntries', shareId, 'comments', commentId), {
    authorId,
    text,
    createdAt: serverTimestamp(),
  });
}

export function deleteComment(
  firestore: Firestore,
  {shareId, commentId}: Pick<NewComment, 'shareId' | 'commentId'>,
): Promise<void> {
  return deleteDoc(doc(firestore, 'sharedEntries', shareId, 'comments', commentId));
}

export function setPrayer(
  firestore: Firestore,
  {shareId, authorId, hasPrayed}: PrayerChange,
): Promise<void> {
  const prayerRef = doc(firestore, 'sharedEntries', shareId, 'prayers', authorId);
  return hasPrayed
    ? setDoc(prayerRef, {authorId, createdAt: serverTimestamp()})
    : deleteDoc(prayerRef);
}

export function setBlock(
  firestore: Firestore,
  {uid, blockedUid, isBlocked}: BlockChange,
): Promise<void> {
  const blockRef = doc(firestore, 'users', uid, 'blockedUsers', blockedUid);
  return isBlocked ? setDoc(blockRef, {userId: blockedUid}) : deleteDoc(blockRef);
}
