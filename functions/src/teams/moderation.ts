import {
  commentRequestSchema,
  reportRequestSchema,
  resolveReportRequestSchema,
  shareRequestSchema,
} from '@hitherto/domain/teams/requests';
import {isTeamLeader, isTeamMember} from '@hitherto/domain/teams/team';
import {type DocumentSnapshot, FieldValue, type Transaction} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import {createRefusal, defineCallable} from '../lib/callable';
import {firestore} from '../lib/firestore';
import {getReportsRef, getSharesRef, getShareTombstoneRef} from './references';
import {findTeam, runAsLeader} from './teamAccess';

export const removeSharedEntry = defineCallable(shareRequestSchema, async ({shareId}, uid) => {
  const share = await getSharesRef().doc(shareId).get();
  if (!share.exists) return;
  await runAsLeader(share.get('teamId'), uid, (transaction) => {
    transaction.set(getShareTombstoneRef(shareId), {deletedAt: FieldValue.serverTimestamp()});
    transaction.delete(share.ref);
  });
});

export const removeComment = defineCallable(commentRequestSchema, async (request, uid) => {
  const share = await getSharesRef().doc(request.shareId).get();
  if (!share.exists) return;
  await runAsLeader(share.get('teamId'), uid, (transaction) => {
    transaction.set(share.ref.collection('commentTombstones').doc(request.commentId), {});
    transaction.delete(share.ref.collection('comments').doc(request.commentId));
  });
});

/** Mirrors `canReadShare` in firestore.rules, for current members. */
async function canReadShare(
  transaction: Transaction,
  share: DocumentSnapshot,
  uid: string,
): Promise<boolean> {
  const team = share.exists ? await findTeam(transaction, share.get('teamId')) : null;
  if (!team || !isTeamMember(team, uid)) return false;
  return (
    share.get('audience') === 'team' || share.get('sharedBy') === uid || isTeamLeader(team, uid)
  );
}

async function findAuthorId(
  transaction: Transaction,
  share: DocumentSnapshot,
  commentId: string | null,
): Promise<string | undefined> {
  if (commentId === null) return share.get('sharedBy');
  const comment = await transaction.get(share.ref.collection('comments').doc(commentId));
  return comment.get('authorId');
}

export const reportContent = defineCallable(reportRequestSchema, (request, uid) =>
  firestore.runTransaction(async (transaction) => {
    const {shareId, commentId} = request;
    const share = await transaction.get(getSharesRef().doc(shareId));
    const authorId =
      (await canReadShare(transaction, share, uid)) &&
      (await findAuthorId(transaction, share, commentId));
    if (!authorId) {
      throw createRefusal('not-found', 'content_not_found', `shareId ${shareId} is not readable`);
    }

    // One report per reporter and target: a repeated call replaces it.
    const reportId = createHash('sha256').update([uid, shareId, commentId].join('/')).digest('hex');
    transaction.set(getReportsRef(share.get('teamId')).doc(reportId), {
      ...request,
      authorId,
      reporterId: uid,
      createdAt: FieldValue.serverTimestamp(),
    });
  }),
);

export const resolveReport = defineCallable(resolveReportRequestSchema, ({teamId, reportId}, uid) =>
  runAsLeader(teamId, uid, (transaction) =>
    transaction.delete(getReportsRef(teamId).doc(reportId)),
  ),
);
