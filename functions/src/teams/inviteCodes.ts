import {generateInviteCode} from '@hitherto/domain/teams/inviteCode';
import {teamRequestSchema} from '@hitherto/domain/teams/requests';
import type {Transaction} from 'firebase-admin/firestore';
import {randomInt} from 'node:crypto';
import {defineCallable} from '../lib/callable';
import {getInviteCodeRef, getInviteRef} from './references';
import {runAsLeader} from './teamAccess';

export async function getInviteCode(transaction: Transaction, teamId: string): Promise<string> {
  const invite = await transaction.get(getInviteRef(teamId));
  return invite.get('inviteCode');
}

/** Reads before it writes, so it must precede the other writes of `transaction`. */
export async function assignInviteCode(
  transaction: Transaction,
  teamId: string,
  getRandomIndex: (length: number) => number = randomInt,
): Promise<string> {
  let inviteCode: string;
  do {
    inviteCode = generateInviteCode(getRandomIndex);
  } while ((await transaction.get(getInviteCodeRef(inviteCode))).exists);

  transaction.create(getInviteCodeRef(inviteCode), {teamId});
  transaction.set(getInviteRef(teamId), {inviteCode});
  return inviteCode;
}

export const rotateInviteCode = defineCallable(teamRequestSchema, ({teamId}, uid) =>
  runAsLeader(teamId, uid, async (transaction) => {
    const previousCode = await getInviteCode(transaction, teamId);
    await assignInviteCode(transaction, teamId);
    transaction.delete(getInviteCodeRef(previousCode));
  }),
);
