import {Timestamp} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {adminAuth, adminFirestore} from '../../../dev/admin';
import {findDocumentsContaining} from '../../../dev/testing/findDocumentsContaining';
import {createTestAccount} from '../../../dev/testing/testAccounts';
import {createTestSubscriber} from '../../../dev/testing/testSubscribers';
import {deleteAccount, finishAccountDeletions} from '.';
import {firestore} from '../lib/firestore';
import {createTeam} from '../teams';
import {callAs, expectRefusal} from '../lib/testing/callableHelpers';
import {
  addTestMember,
  createTestComment,
  createTestShare,
  getTeamData,
} from '../teams/testing/teamBuilders';

const requestDeletion = (uid, loginAgeSec = 0) =>
  deleteAccount.run({auth: {uid, token: {auth_time: Date.now() / 1000 - loginAgeSec}}});
const getMarker = (uid) => firestore.doc(`deletedUsers/${uid}`);
const hasAuthUser = async (uid) => (await adminAuth.getUsers([{uid}])).users.length > 0;

async function runSecondPass(uid) {
  await getMarker(uid).set({secondPassAt: Timestamp.fromMillis(1)}, {merge: true});
  await finishAccountDeletions.run({});
}

/** A subscriber who leads a team, and has shared, commented and prayed in it. */
async function createActiveLeader() {
  const displayName = `Name ${randomUUID()}`;
  const {uid, subscribe} = await createTestSubscriber({displayName});
  const purchase = await subscribe();
  const {teamId, inviteCode} = await callAs(uid, createTeam, {requestId: randomUUID(), name: 'T'});
  const memberId = await addTestMember(inviteCode);
  const memberShare = await createTestShare(teamId, memberId);
  await createTestShare(teamId, uid);
  await createTestComment(memberShare, uid);
  await memberShare.collection('prayers').doc(uid).set({authorId: uid});
  return {uid, displayName, purchase, teamId, memberId};
}

afterAll(() => Promise.all([firestore.terminate(), adminFirestore.terminate()]));

describe('after a leader deletes the account', () => {
  let leader;
  beforeAll(async () => {
    leader = await createActiveLeader();
    await requestDeletion(leader.uid);
  });

  test('the uid is only in the deletion marker', async () => {
    expect(await findDocumentsContaining(leader.uid)).toEqual([`deletedUsers/${leader.uid}`]);
  });

  test('the name is nowhere', async () => {
    expect(await findDocumentsContaining(leader.displayName)).toEqual([]);
  });

  test('the Auth user is gone', async () => {
    expect(await hasAuthUser(leader.uid)).toBe(false);
  });

  test('the longest-standing member leads the team', async () => {
    expect((await getTeamData(leader.teamId)).leaderIds).toEqual([leader.memberId]);
  });

  test('a new account can restore the subscription', async () => {
    expect(await (await createTestSubscriber()).verify(leader.purchase)).toBe('trial');
  });

  test('a second request says that the account is already deleted', async () => {
    await expectRefusal(requestDeletion(leader.uid), 'account_deleted');
  });
});

test('refuses a login that is not recent, and erases nothing', async () => {
  const {uid} = await createTestAccount();
  await expectRefusal(requestDeletion(uid, 301), 'recent_login_required');
  expect([await hasAuthUser(uid), (await getMarker(uid).get()).exists]).toEqual([true, false]);
});

test('resumes a deletion that stopped after the marker was written', async () => {
  const {uid} = await createActiveLeader();
  await runSecondPass(uid);
  expect(await findDocumentsContaining(uid)).toEqual([`deletedUsers/${uid}`]);
});

test('erases a write that was in flight during the deletion', async () => {
  const {uid} = await createTestAccount();
  await requestDeletion(uid);
  await firestore.doc(`users/${uid}`).set({audioClipCount: 1});
  await runSecondPass(uid);
  expect(await findDocumentsContaining(uid)).toEqual([`deletedUsers/${uid}`]);
});

test('schedules one second pass', async () => {
  const {uid} = await createTestAccount();
  const readFieldNames = async () => Object.keys((await getMarker(uid).get()).data()).sort();
  await requestDeletion(uid);
  expect(await readFieldNames()).toEqual(['deletedAt', 'secondPassAt']);
  await runSecondPass(uid);
  expect(await readFieldNames()).toEqual(['deletedAt']);
});
