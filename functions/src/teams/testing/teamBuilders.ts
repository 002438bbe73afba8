import {entrySnapshotSchema} from '@hitherto/domain/teams/sharedEntry';
import {type DocumentData, type DocumentReference, Timestamp} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {callAs, createPremiumUser, createTestUser} from '../../lib/testing/callableHelpers';
import {joinTeam} from '../joinTeam';
import {getSharesRef, getTeamRef} from '../references';
import {createTeam} from '../teamLifecycle';

interface TestTeam {
  teamId: string;
  inviteCode: string;
  leaderId: string;
  memberId: string;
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
