import {FieldPath} from 'firebase-admin/firestore';
import {
  onDocumentDeleted,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import {firestore} from '../lib/firestore';
import {
  deleteMemberShares,
  deleteQueryResults,
  deleteShareContent,
  deleteTeamContent,
} from './cleanup';
import {createMemberTeamsQuery, getReportsRef, getSharesRef} from './references';
import {getDisplayName} from './teamAccess';

// Events can repeat and arrive out of order, so every handler is idempotent. A cleanup deletes
// its already missing document again, so it must ignore an event for a document that did not exist.
const TRIGGER_OPTIONS = {region: 'us-central1', retry: true};

const COUNTER_FIELDS: Record<string, string> = {
  comments: 'commentCount',
  prayers: 'prayerCount',
  followUps: 'followUpCount',
};

export const cleanUpSharedEntry = onDocumentDeleted(
  {...TRIGGER_OPTIONS, document: 'sharedEntries/{shareId}'},
  async ({data, params}) => {
    if (data?.exists) await deleteShareContent(params.shareId, data.get('teamId'));
  },
);

/** For a departed member, this completes the deletion if the callable failed after its commit. */
export const cleanUpTeam = onDocumentWritten(
  {...TRIGGER_OPTIONS, document: 'teams/{teamId}'},
  async ({data, params: {teamId}}) => {
    if (!data?.before.exists) return;
    if (!data.after.exists) return deleteTeamContent(teamId);

    const previousIds: string[] = data.before.get('memberIds');
    const currentIds: string[] = data.after.get('memberIds');
    for (const uid of previousIds.filter((memberId) => !currentIds.includes(memberId))) {
      await deleteMemberShares(teamId, uid, data.after.updateTime?.toMillis());
    }
  },
);

/** Returns the share's teamId, or undefined once the share is deleted. */
function recountChildren(
  shareId: string,
  collectionId: string,
  counterField: string,
): Promise<string | undefined> {
  return firestore.runTransaction(async (transaction) => {
    const share = await transaction.get(getSharesRef().doc(shareId));
    if (!share.exists) return undefined;
    const {count} = (await transaction.get(share.ref.collection(collectionId).count())).data();
    if (share.get(counterField) !== count) transaction.update(share.ref, {[counterField]: count});
    return share.get('teamId');
  });
}

export const recountSharedEntry = onDocumentWritten(
  {...TRIGGER_OPTIONS, document: 'sharedEntries/{shareId}/{collectionId}/{childId}'},
  async ({data, params: {shareId, collectionId, childId}}) => {
    const counterField = COUNTER_FIELDS[collectionId];
    if (!counterField) return;
    const teamId = await recountChildren(shareId, collectionId, counterField);

    if (teamId && collectionId === 'comments' && !data?.after.exists) {
      await deleteQueryResults(
        getReportsRef(teamId).where('shareId', '==', shareId).where('commentId', '==', childId),
      );
    }
  },
);

export const syncMemberName = onDocumentUpdated(
  {...TRIGGER_OPTIONS, document: 'users/{uid}'},
  async ({data, params: {uid}}) => {
    if (data?.before.get('displayName') === data?.after.get('displayName')) return;

    await firestore.runTransaction(async (transaction) => {
      const teams = await transaction.get(createMemberTeamsQuery(uid));
      if (teams.empty) return;
      // The event may be stale, so the name comes from the profile.
      const displayName = await getDisplayName(transaction, uid);
      for (const team of teams.docs) {
        transaction.update(team.ref, new FieldPath('memberNames', uid), displayName);
      }
    });
  },
);
