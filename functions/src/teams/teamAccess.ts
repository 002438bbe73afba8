import {isTeamLeader, type Team, type TeamFields} from '@hitherto/domain/teams/team';
import type {Transaction} from 'firebase-admin/firestore';
import {createRefusal} from '../lib/callable';
import {firestore} from '../lib/firestore';
import {getTeamRef} from './references';

export async function findTeam(transaction: Transaction, teamId: string): Promise<Team | null> {
  const document = await transaction.get(getTeamRef(teamId));
  return document.exists ? {...(document.data() as TeamFields), id: teamId} : null;
}

export function assertLeader(team: Team | null, uid: string): asserts team is Team {
  if (!team || !isTeamLeader(team, uid)) {
    throw createRefusal('permission-denied', 'leader_required', `uid ${uid} is not in leaderIds`);
  }
}

/** Checks the role in the transaction of the change, so a leader removed meanwhile is refused. */
export function runAsLeader(
  teamId: string,
  uid: string,
  applyChange: (transaction: Transaction, team: Team) => unknown,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const team = await findTeam(transaction, teamId);
    assertLeader(team, uid);
    await applyChange(transaction, team);
  });
}

export async function getDisplayName(transaction: Transaction, uid: string): Promise<string> {
  const profile = await transaction.get(firestore.doc(`users/${uid}`));
  const displayName: string | undefined = profile.get('displayName');
  if (!displayName) {
    throw createRefusal('failed-precondition', 'profile_required', `uid ${uid} has no displayName`);
  }
  return displayName;
}
