import {isTeamMember} from '@hitherto/domain/teams/team';
import {firestore} from '../lib/firestore';
import {deleteQueryResults} from './cleanup';
import {deleteMembership} from './membership';
import {createMemberTeamsQuery} from './references';
import {findTeam} from './teamAccess';
import {deleteTeamDocuments} from './teamLifecycle';

/** Each collection group and field that stores a uid. firestore.indexes.json indexes them all. */
export const UID_FIELDS = [
  ['sharedEntries', 'sharedBy'],
  ['followUps', 'authorId'],
  ['comments', 'authorId'],
  ['prayers', 'authorId'],
  ['reports', 'authorId'],
  ['reports', 'reporterId'],
  ['removedMembers', 'userId'],
  ['blockedUsers', 'userId'],
] as const;

function eraseMembership(teamId: string, uid: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const team = await findTeam(transaction, teamId);
    if (!team || !isTeamMember(team, uid)) return;
    if (team.memberIds.length === 1) await deleteTeamDocuments(transaction, teamId);
    else deleteMembership(transaction, team, uid);
  });
}

/**
 * Deletes every team document that names `uid`, except those under `users/{uid}`. The caller
 * writes `deletedUsers/{uid}` first, so that nothing new is written. After a failure, call it again.
 */
export async function eraseUserFromTeams(uid: string): Promise<void> {
  const teams = await createMemberTeamsQuery(uid).get();
  for (const team of teams.docs) await eraseMembership(team.id, uid);

  for (const [collectionId, field] of UID_FIELDS) {
    await deleteQueryResults(firestore.collectionGroup(collectionId).where(field, '==', uid));
  }
}
