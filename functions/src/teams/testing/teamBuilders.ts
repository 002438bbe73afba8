import {entrySnapshotSchema} from '@hitherto/domain/teams/sharedEntry';
import {type DocumentData, type DocumentReference, Timestamp} from 'firebase-admin/firestore';
import type {CallableFunction, CallableRequest} from 'firebase-functions/https';
import {randomUUID} from 'node:crypto';
import {firestore} from '../../lib/firestore';
import {joinTeam} from '../joinTeam';
import {getSharesRef, getTeamRef} from '../references';
import {createTeam} from '../teamLifecycle';

export interface TestTeam {
  teamId: string;
  inviteCode: string;
  leaderId: string;
  memberId: string;
}

/** Runs the handler in this process. Triggers still run in the emulator. */
export function callAs<Response>(
  uid: string,
  callable: CallableFunction<unknown, Promise<Response>>,
  data: object,
): Promise<Response> {
  return callable.run({auth: {uid}, data} as CallableRequest);
}

export async function createTestUser(fields: object = {}): Promise<string> {
  const uid = randomUUID();
  await firestore.doc(`users/${uid}`).set({displayName: 'Ruth', ...fields});
  return uid;
}

export function createPremiumUser(): Promise<string> {
  const trialEndsAt = Timestamp.fromMillis(Date.now() + 3_600_000);
  return createTestUser({displayName: 'Daniel', premiumState: 'trial', trialEndsAt});
}

export async function addTestMember(inviteCode: string): Promise<string> {
  const uid = await createTestUser();
  await callAs(uid, joinTeam, {inviteCode});
  return uid;
}

/** Creates a team of one leader and one member. */
export async function createTestTeam(): Promise<TestTeam> {
  const leaderId = await createPremiumUser();
  const team = await callAs(leaderId, createTeam, {requestId: randomUUID(), name: 'Tuesday'});
  return {...team, leaderId, memberId: await addTestMember(team.inviteCode)};
}

export async function createTestShare(
  teamId: string,
  sharedBy: string,
  audience = 'team',
): Promise<DocumentReference> {
  const shareRef = getSharesRef().doc(`${teamId}_${randomUUID()}`);
  const snapshot = entrySnapshotSchema.parse({
    title: 'A well',
    kind: 'vision',
    body: '',
    scriptureRefs: [],
    occurredAt: '2026-11-02',
    status: 'needs_prayer',
    tags: [],
  });
  const now = Timestamp.now();
  const entryId = randomUUID();
  await shareRef.set({
    teamId,
    entryId,
    sharedBy,
    audience,
    snapshot,
    sharedAt: now,
    activityAt: now,
  });
  return shareRef;
}

export function createTestComment(
  shareRef: DocumentReference,
  authorId: string,
): Promise<DocumentReference> {
  return shareRef.collection('comments').add({authorId, text: 'Amen.', createdAt: Timestamp.now()});
}

export async function getTeamData(teamId: string): Promise<DocumentData | undefined> {
  return (await getTeamRef(teamId).get()).data();
}

export async function isStored(reference: DocumentReference): Promise<boolean> {
  return (await reference.get()).exists;
}

export function expectRefusal(call: Promise<unknown>, reason: string): Promise<void> {
  return expect(call).rejects.toMatchObject({details: {reason}});
}
