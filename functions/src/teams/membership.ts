import {memberRequestSchema, teamRequestSchema} from '@hitherto/domain/teams/requests';
import {isLastLeader, isTeamMember, type Team} from '@hitherto/domain/teams/team';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {createRefusal, defineCallable} from '../lib/callable';
import {firestore} from '../lib/firestore';
import {deleteMemberShares} from './cleanup';
import {getRemovedMemberRef, getTeamRef} from './references';
import {findTeam, runAsLeader} from './teamAccess';

/** If `uid` is the last leader, the longest-standing member becomes the leader. */
export function deleteMembership(transaction: Transaction, team: Team, uid: string): void {
  const memberIds = team.memberIds.filter((memberId) => memberId !== uid);
  const leaderIds = team.leaderIds.filter((leaderId) => leaderId !== uid);
  transaction.update(getTeamRef(team.id), {
    memberIds,
    leaderIds: leaderIds.length > 0 ? leaderIds : memberIds.slice(0, 1),
    memberNames: Object.fromEntries(memberIds.map((id) => [id, team.memberNames[id]])),
  });
}

export const leaveTeam = defineCallable(teamRequestSchema, async ({teamId}, uid) => {
  await firestore.runTransaction(async (transaction) => {
    const team = await findTeam(transaction, teamId);
    if (!team || !isTeamMember(team, uid)) return;
    if (isLastLeader(team, uid)) {
      throw createRefusal('failed-precondition', 'last_leader', `uid ${uid} is the only leader`);
    }
    deleteMembership(transaction, team, uid);
  });
  await deleteMemberShares(teamId, uid);
});

export const removeMember = defineCallable(memberRequestSchema, async ({teamId, memberId}, uid) => {
  if (memberId === uid) {
    throw createRefusal('invalid-argument', 'invalid_request', 'memberId equals the caller uid');
  }
  await runAsLeader(teamId, uid, (transaction, team) => {
    if (!isTeamMember(team, memberId)) return;
    deleteMembership(transaction, team, memberId);
    transaction.set(getRemovedMemberRef(teamId, memberId), {
      userId: memberId,
      displayName: team.memberNames[memberId],
    });
  });
  await deleteMemberShares(teamId, memberId);
});

export const allowRejoin = defineCallable(memberRequestSchema, ({teamId, memberId}, uid) =>
  runAsLeader(teamId, uid, (transaction) =>
    transaction.delete(getRemovedMemberRef(teamId, memberId)),
  ),
);

export const promoteLeader = defineCallable(memberRequestSchema, ({teamId, memberId}, uid) =>
  runAsLeader(teamId, uid, (transaction, team) => {
    if (!isTeamMember(team, memberId)) {
      throw createRefusal('not-found', 'member_not_found', `${memberId} is not in memberIds`);
    }
    transaction.update(getTeamRef(teamId), {leaderIds: FieldValue.arrayUnion(memberId)});
  }),
);
