import {
  createTeamRequestSchema,
  renameTeamRequestSchema,
  teamRequestSchema,
} from '@hitherto/domain/teams/requests';
import type {TeamFields} from '@hitherto/domain/teams/team';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {defineCallable} from '../lib/callable';
import {firestore} from '../lib/firestore';
import {assertPremiumAccess} from '../lib/premiumAccess';
import {assignInviteCode, getInviteCode} from './inviteCodes';
import {getInviteCodeRef, getInviteRef, getTeamRef} from './references';
import {assertLeader, findTeam, getDisplayName, runAsLeader} from './teamAccess';

interface CreatedTeam {
  teamId: string;
  inviteCode: string;
}

async function insertTeam(
  transaction: Transaction,
  name: string,
  uid: string,
): Promise<CreatedTeam> {
  const teamRef = firestore.collection('teams').doc();
  const memberNames = {[uid]: await getDisplayName(transaction, uid)};
  const inviteCode = await assignInviteCode(transaction, teamRef.id);
  const team: TeamFields = {name, leaderIds: [uid], memberIds: [uid], memberNames};
  transaction.create(teamRef, {...team, createdAt: FieldValue.serverTimestamp()});
  return {teamId: teamRef.id, inviteCode};
}

export const createTeam = defineCallable(createTeamRequestSchema, async (request, uid) => {
  await assertPremiumAccess(uid);
  const requestRef = firestore.doc(`users/${uid}/teamRequests/${request.requestId}`);

  return firestore.runTransaction(async (transaction): Promise<CreatedTeam> => {
    const teamId: string | undefined = (await transaction.get(requestRef)).get('teamId');
    if (teamId) {
      // A repeated requestId must not reveal the current code to a former leader.
      assertLeader(await findTeam(transaction, teamId), uid);
      return {teamId, inviteCode: await getInviteCode(transaction, teamId)};
    }
    const createdTeam = await insertTeam(transaction, request.name, uid);
    transaction.create(requestRef, {teamId: createdTeam.teamId});
    return createdTeam;
  });
});

export const renameTeam = defineCallable(renameTeamRequestSchema, ({teamId, name}, uid) =>
  runAsLeader(teamId, uid, (transaction) => transaction.update(getTeamRef(teamId), {name})),
);

/** Ends all access at once. `cleanUpTeam` then deletes the shares, reports and removal records. */
export async function deleteTeamDocuments(transaction: Transaction, teamId: string): Promise<void> {
  transaction.delete(getInviteCodeRef(await getInviteCode(transaction, teamId)));
  transaction.delete(getInviteRef(teamId));
  transaction.delete(firestore.doc(`themes/${teamId}`));
  transaction.delete(getTeamRef(teamId));
}

export const deleteTeam = defineCallable(teamRequestSchema, ({teamId}, uid) =>
  firestore.runTransaction(async (transaction) => {
    const team = await findTeam(transaction, teamId);
    if (!team) return;
    assertLeader(team, uid);
    await deleteTeamDocuments(transaction, teamId);
  }),
);
