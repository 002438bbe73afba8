import {computeTeamThemes, type ThemeShare} from '@hitherto/domain/insights/teamThemes';
import {sharedEntrySchema} from '@hitherto/domain/teams/sharedEntry';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Timestamp,
} from 'firebase-admin/firestore';
import {firestore} from '../lib/firestore';
import {getSharesRef} from '../teams/references';
import {findTeam} from '../teams/teamAccess';

/** Bounds the reads of one computation and the size of the themes document. */
const MAX_COUNTED_SHARE_COUNT = 1_000;

export function getThemesRef(teamId: string): DocumentReference {
  return firestore.doc(`themes/${teamId}`);
}

async function readShares(teamId: string): Promise<{shares: ThemeShare[]; readTime: Timestamp}> {
  const {docs, readTime} = await getSharesRef()
    .where('teamId', '==', teamId)
    .where('audience', '==', 'team')
    .orderBy('activityAt', 'desc')
    .limit(MAX_COUNTED_SHARE_COUNT)
    .get();
  const shares = docs.flatMap((document) => {
    const {data: share} = sharedEntrySchema.safeParse(document.data());
    return share ? [{...share, id: document.id}] : [];
  });
  return {shares, readTime};
}

/** Timestamps compare through `valueOf`, at full precision. */
export function isFieldAfter(document: DocumentSnapshot, field: string, time: Timestamp): boolean {
  const value: Timestamp | undefined = document.get(field);
  return value !== undefined && value > time;
}

/** Merges the fields that `getFields` returns, unless the team has been deleted. */
function updateThemes(
  teamId: string,
  getFields: (stored: DocumentSnapshot) => object | null,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if (!(await findTeam(transaction, teamId))) return;
    const stored = await transaction.get(getThemesRef(teamId));
    const fields = getFields(stored);
    if (fields) transaction.set(stored.ref, fields, {merge: true});
  });
}

export async function recomputeTeamThemes(teamId: string): Promise<void> {
  const {shares, readTime} = await readShares(teamId);
  const result = await computeTeamThemes(shares);
  await updateThemes(teamId, (stored) =>
    // A slower, earlier computation must not bring back the words of an unshared entry.
    isFieldAfter(stored, 'computedAt', readTime)
      ? null
      : {...result, computedAt: readTime, isStale: isFieldAfter(stored, 'changedAt', readTime)},
  );
}

export function markThemesStale(teamId: string): Promise<void> {
  return updateThemes(teamId, () => ({isStale: true, changedAt: FieldValue.serverTimestamp()}));
}
