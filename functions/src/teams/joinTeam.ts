import {
  FAILED_JOIN_WINDOW_MS,
  MAX_FAILED_JOIN_COUNT,
  MAX_TEAM_MEMBER_COUNT,
} from '@hitherto/domain/teams/limits';
import {joinTeamRequestSchema} from '@hitherto/domain/teams/requests';
import {isTeamMember, type Team} from '@hitherto/domain/teams/team';
import type {Transaction} from 'firebase-admin/firestore';
import {createRefusal, defineCallable} from '../lib/callable';
import {firestore} from '../lib/firestore';
import {getInviteCodeRef, getRemovedMemberRef, getTeamRef} from './references';
import {findTeam, getDisplayName} from './teamAccess';

// A whole group enters the code at the same moment, and all contend for one team document.
const MAX_TRANSACTION_ATTEMPT_COUNT = 10;

/** Returns null for an unknown code, and counts that failure against `uid`. */
async function findTeamByCode(
  transaction: Transaction,
  inviteCode: string,
  uid: string,
): Promise<Team | null> {
  const failuresRef = firestore.doc(`users/${uid}/rateLimits/joinTeam`);
  const now = Date.now();
  const failureTimes: number[] = (await transaction.get(failuresRef)).get('failureTimes') ?? [];
  const recentFailureTimes = failureTimes.filter((time) => now - time < FAILED_JOIN_WINDOW_MS);
  if (recentFailureTimes.length >= MAX_FAILED_JOIN_COUNT) {
    const message = `uid ${uid} reached MAX_FAILED_JOIN_COUNT ${MAX_FAILED_JOIN_COUNT}`;
    throw createRefusal('resource-exhausted', 'rate_limited', message);
  }

  const code = await transaction.get(getInviteCodeRef(inviteCode));
  if (code.exists) return findTeam(transaction, code.get('teamId'));
  transaction.set(failuresRef, {failureTimes: [...recentFailureTimes, now]});
  return null;
}

async function addMember(transaction: Transaction, team: Team, uid: string): Promise<void> {
  if ((await transaction.get(getRemovedMemberRef(team.id, uid))).exists) {
    throw createRefusal('permission-denied', 'member_removed', `uid ${uid} was removed`);
  }
  if (team.memberIds.length >= MAX_TEAM_MEMBER_COUNT) {
    const message = `memberIds reached MAX_TEAM_MEMBER_COUNT ${MAX_TEAM_MEMBER_COUNT}`;
    throw createRefusal('resource-exhausted', 'team_full', message);
  }
  const displayName = await getDisplayName(transaction, uid);
  transaction.update(getTeamRef(team.id), {
    memberIds: [...team.memberIds, uid],
    memberNames: {...team.memberNames, [uid]: displayName},
  });
}

export const joinTeam = defineCallable(joinTeamRequestSchema, async ({inviteCode}, uid) => {
  const teamId = await firestore.runTransaction(
    async (transaction) => {
      const team = await findTeamByCode(transaction, inviteCode, uid);
      if (team && !isTeamMember(team, uid)) await addMember(transaction, team, uid);
      return team?.id;
    },
    {maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT},
  );
  // Thrown after the commit: inside the transaction it would roll back the failure count.
  if (!teamId) throw createRefusal('not-found', 'code_not_found', 'inviteCode matches no team');
  return {teamId};
});
