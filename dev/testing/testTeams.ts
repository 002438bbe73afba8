import {
  createShareId,
  type EntrySnapshot,
  type ShareAudience,
} from '@hitherto/domain/teams/sharedEntry';
import {generateInviteCode} from '@hitherto/domain/teams/inviteCode';
import {type DocumentReference, Timestamp} from 'firebase-admin/firestore';
import {randomInt, randomUUID} from 'node:crypto';
import {adminFirestore} from '../admin';
import {createTestSnapshot} from './testSnapshot';

/** Writes "Tuesday Prayer" with the Admin SDK. The first key of `memberNames` is its leader. */
export async function seedTestTeam(
  memberNames: Record<string, string>,
): Promise<{teamId: string; inviteCode: string}> {
  const memberIds = Object.keys(memberNames);
  const inviteCode = generateInviteCode(randomInt);
  const teamRef = adminFirestore.collection('teams').doc();
  await adminFirestore
    .batch()
    .set(teamRef, {
      name: 'Tuesday Prayer',
      leaderIds: memberIds.slice(0, 1),
      memberIds,
      memberNames,
    })
    .set(teamRef.collection('private').doc('invite'), {inviteCode})
    .set(adminFirestore.doc(`inviteCodes/${inviteCode}`), {teamId: teamRef.id})
    .commit();
  return {teamId: teamRef.id, inviteCode};
}

export async function seedTestShare(
  teamId: string,
  sharedBy: string,
  {audience = 'team', ...overrides}: Partial<EntrySnapshot> & {audience?: ShareAudience} = {},
): Promise<DocumentReference> {
  const shareRef = adminFirestore.doc(`sharedEntries/${createShareId(teamId, randomUUID())}`);
  const now = Timestamp.now();
  const fields = {
    teamId,
    entryId: randomUUID(),
    sharedBy,
    audience,
    hasCustomBody: false,
    sharedAt: now,
    activityAt: now,
  };
  await shareRef.set({...fields, snapshot: createTestSnapshot(overrides)});
  return shareRef;
}
