import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  arrayUnion,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {setBlock} from '@/features/teams/firestore/shareWrites';
import {
  createBlockedUsersQuery,
  createRemovedMembersQuery,
  createReportsQuery,
  createTeamsQuery,
  getInviteRef,
} from '@/features/teams/firestore/teamQueries';
import {getFirestoreAs, seedDocuments} from './rulesEnvironment';
import {testAccess, MEMBER_ROLES, setUpTeams, SIGNED_IN_ROLES} from './teamFixtures';

setUpTeams();

testAccess('reading a team', MEMBER_ROLES, (firestore) => getDoc(doc(firestore, 'teams/team1')));
testAccess("listing one's own teams", SIGNED_IN_ROLES, (firestore, uid) =>
  getDocs(createTeamsQuery(firestore, uid)),
);
testAccess('reading the invite code', ['leader'], (firestore) =>
  getDoc(getInviteRef(firestore, 'team1')),
);
testAccess('listing removed members', ['leader'], (firestore) =>
  getDocs(createRemovedMembersQuery(firestore, 'team1')),
);
testAccess('listing reports', ['leader'], (firestore) =>
  getDocs(createReportsQuery(firestore, 'team1')),
);
testAccess('reading team themes that are not computed yet', MEMBER_ROLES, (firestore) =>
  getDoc(doc(firestore, 'themes/team1')),
);
testAccess('reading team themes', MEMBER_ROLES, async (firestore) => {
  await seedDocuments({'themes/team1': {themes: []}});
  return getDoc(doc(firestore, 'themes/team1'));
});
testAccess("reading owner's transcription", ['owner'], (firestore) =>
  getDoc(doc(firestore, 'users/owner/transcriptions/clip1')),
);
testAccess("listing owner's blocked users", ['owner'], (firestore) =>
  getDocs(createBlockedUsersQuery(firestore, 'owner')),
);
testAccess('blocking a user for owner', ['owner'], (firestore) =>
  setBlock(firestore, {uid: 'owner', blockedUid: 'member', isBlocked: true}),
);
testAccess('unblocking a user for owner', ['owner'], (firestore) =>
  setBlock(firestore, {uid: 'owner', blockedUid: 'member', isBlocked: false}),
);
testAccess('making oneself a leader', [], (firestore, uid) =>
  updateDoc(doc(firestore, 'teams/team1'), {
    leaderIds: arrayUnion(uid),
    memberIds: arrayUnion(uid),
  }),
);
testAccess('deleting the removal record', [], (firestore) =>
  deleteDoc(doc(firestore, 'teams/team1/removedMembers/removed')),
);

test("denies listing another user's teams", async () => {
  await assertFails(getDocs(createTeamsQuery(getFirestoreAs('outsider'), 'leader')));
});

test.each(['teams', 'themes', 'inviteCodes', 'sharedEntries'])(
  'denies listing all of %s',
  async (collectionId) => {
    await assertFails(getDocs(collection(getFirestoreAs('leader'), collectionId)));
  },
);

test('denies a block with an extra field', async () => {
  const blockRef = doc(getFirestoreAs('owner'), 'users/owner/blockedUsers/member');
  await assertFails(setDoc(blockRef, {userId: 'member', note: 'extra'}));
});

test('allows a replayed block', async () => {
  const block = {uid: 'owner', blockedUid: 'member', isBlocked: true};
  await setBlock(getFirestoreAs('owner'), block);
  await assertSucceeds(setBlock(getFirestoreAs('owner'), block));
});

const SERVER_ONLY_PATHS = [
  'inviteCodes/ACDE3467',
  'shareTombstones/team1_gone',
  'sharedEntries/team1_open/commentTombstones/comment2',
  'users/leader/rateLimits/joinTeam',
  'users/leader/teamRequests/request1',
  'deletedUsers/someone',
];

test.each(SERVER_ONLY_PATHS)('denies a leader reading %s', async (path) => {
  await assertFails(getDoc(doc(getFirestoreAs('leader'), path)));
});

describe.each([
  ...SERVER_ONLY_PATHS,
  'teams/team3',
  'teams/team1/private/invite',
  'teams/team1/removedMembers/member',
  'teams/team1/reports/report1',
  'themes/team1',
  'users/leader/transcriptions/clip1',
])('%s', (path) => {
  const data = {leaderIds: ['leader'], memberIds: ['leader']};

  test('cannot be set by a leader', async () => {
    await assertFails(setDoc(doc(getFirestoreAs('leader'), path), data));
  });

  test('cannot be deleted by a leader', async () => {
    await seedDocuments({[path]: data});
    await assertFails(deleteDoc(doc(getFirestoreAs('leader'), path)));
  });
});
