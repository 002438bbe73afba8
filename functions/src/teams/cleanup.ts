import {FieldValue, type Query, type QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {firestore} from '../lib/firestore';
import {getReportsRef, getSharesRef, getShareTombstoneRef, getTeamRef} from './references';

/** Rejects if any delete fails, so that the caller or the trigger retries. */
export async function deleteQueryResults(
  query: Query,
  isSelected: (document: QueryDocumentSnapshot) => boolean = () => true,
): Promise<void> {
  const documents = (await query.select().get()).docs.filter(isSelected);
  const writer = firestore.bulkWriter();
  await Promise.all([...documents.map((document) => writer.delete(document.ref)), writer.close()]);
}

/** Keeps shares created after `leftAtMs`: a late trigger can find the member rejoined. */
export function deleteMemberShares(
  teamId: string,
  uid: string,
  leftAtMs = Infinity,
): Promise<void> {
  return deleteQueryResults(
    getSharesRef().where('teamId', '==', teamId).where('sharedBy', '==', uid),
    (share) => share.createTime.toMillis() <= leftAtMs,
  );
}

export async function deleteShareContent(shareId: string, teamId: string): Promise<void> {
  await getShareTombstoneRef(shareId).set({deletedAt: FieldValue.serverTimestamp()});
  // This also deletes a share that a replayed create restored before the tombstone existed.
  await firestore.recursiveDelete(getSharesRef().doc(shareId));
  await deleteQueryResults(getReportsRef(teamId).where('shareId', '==', shareId));
}

export async function deleteTeamContent(teamId: string): Promise<void> {
  await deleteQueryResults(getSharesRef().where('teamId', '==', teamId));
  await firestore.recursiveDelete(getTeamRef(teamId));
}
