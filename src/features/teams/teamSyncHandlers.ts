import type {Firestore} from 'firebase/firestore';
import type {Journal} from '@/lib/journal';
import type {SyncHandler} from '@/lib/sync/syncHandler';
import {
  createComment,
  createShare,
  createSharedFollowUp,
  deleteComment,
  deleteShare,
  deleteSharedFollowUp,
  setBlock,
  setPrayer,
  updateShare,
} from './firestore/shareWrites';
import {deleteShareRow, updateShareRow} from './storage/shareReconciliation';
import type {TeamOperationType, TeamPayloads} from './storage/teamOperations';

export const OPERATION_DESCRIPTIONS: Record<TeamOperationType, string> = {
  'share.create': 'Sharing an entry',
  'share.update': 'Updating a shared copy',
  'share.delete': 'Unsharing an entry',
  'share.addFollowUp': 'Sharing a follow-up',
  'share.deleteFollowUp': 'Unsharing a follow-up',
  'comment.create': 'Posting a comment',
  'comment.delete': 'Deleting a comment',
  'prayer.set': 'Sending “I prayed”',
  'block.set': 'Changing who you block',
};

function createHandler<Type extends TeamOperationType>(
  type: Type,
  write: (firestore: Firestore, payload: TeamPayloads[Type]) => Promise<void>,
  recordSuccess?: (journal: Journal, payload: TeamPayloads[Type]) => Promise<void>,
): SyncHandler<TeamPayloads[Type]> {
  return {
    type,
    description: OPERATION_DESCRIPTIONS[type],
    async send(payload, {firebase, journal}) {
      await write(firebase.firestore, payload);
      await recordSuccess?.(journal, payload);
    },
  };
}

export const teamSyncHandlers: SyncHandler[] = [
  createHandler('share.create', createShare),
  createHandler('share.update', updateShare, (journal, {shareId, snapshot, hasCustomBody}) =>
    updateShareRow(journal, shareId, () => ({snapshot, hasCustomBody})),
  ),
  createHandler('share.delete', deleteShare, (journal, {shareId}) =>
    journal.database.write((db) => deleteShareRow(db, shareId)),
  ),
  createHandler('share.addFollowUp', createSharedFollowUp, (journal, followUp) =>
    updateShareRow(journal, followUp.shareId, ({followUpIds, snapshot}) => ({
      followUpIds: [...new Set([...followUpIds, followUp.followUpId])],
      snapshot: followUp.marksFulfilled ? {...snapshot, status: 'fulfilled'} : snapshot,
    })),
  ),
  createHandler('share.deleteFollowUp', deleteSharedFollowUp, (journal, {shareId, followUpId}) =>
    updateShareRow(journal, shareId, ({followUpIds}) => ({
      followUpIds: followUpIds.filter((id) => id !== followUpId),
    })),
  ),
  createHandler('comment.create', createComment),
  createHandler('comment.delete', deleteComment),
  createHandler('prayer.set', setPrayer),
  createHandler('block.set', setBlock),
];
