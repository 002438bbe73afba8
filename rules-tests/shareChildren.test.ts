import {MAX_FOLLOW_UP_LENGTH} from '@hitherto/domain/entries/limits';
import {MAX_COMMENT_LENGTH} from '@hitherto/domain/teams/limits';
import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  doc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';
import {
  createComment,
  createSharedFollowUp,
  deleteComment,
  deleteShare,
  deleteSharedFollowUp,
  setPrayer,
} from '@/features/teams/firestore/shareWrites';
import {createShareChildrenQuery} from '@/features/teams/firestore/teamQueries';
import {getFirestoreAs, seedDocuments} from './rulesEnvironment';
import {
  testAccess,
  LEADERS_SHARE_ID,
  MEMBER_ROLES,
  setUpTeams,
  TEAM_SHARE_ID,
} from './teamFixtures';

setUpTeams();

const COMMENT = {shareId: TEAM_SHARE_ID, commentId: 'comment2', authorId: 'owner', text: 'Amen.'};
const EXISTING_COMMENT = {...COMMENT, commentId: 'comment1', text: 'Thank you.'};
const PRAYER = {shareId: TEAM_SHARE_ID, authorId: 'owner', hasPrayed: true};
const FOLLOW_UP = {
  shareId: TEAM_SHARE_ID,
  followUpId: 'followUp2',
  authorId: 'owner',
  kind: 'note',
  text: 'The well is dug.',
  occurredAt: '2026-11-03',
  createdAt: 1_700_000_000_000,
  marksFulfilled: false,
};
const NOTE_FIELDS = {kind: 'note', text: 'f', occurredAt: FOLLOW_UP.occurredAt};

function setChildAs(uid, childPath, fields) {
  const childRef = doc(getFirestoreAs(uid), `sharedEntries/${TEAM_SHARE_ID}/${childPath}`);
  return setDoc(childRef, {authorId: uid, createdAt: serverTimestamp(), ...fields});
}

describe.each(['comments', 'followUps', 'prayers'])('%s', (collectionId) => {
  testAccess('listing under a share for the team', MEMBER_ROLES, (firestore) =>
    getDocs(createShareChildrenQuery(firestore, TEAM_SHARE_ID, collectionId)),
  );
  testAccess('listing under a leaders-only share', ['owner', 'leader'], (firestore) =>
    getDocs(createShareChildrenQuery(firestore, LEADERS_SHARE_ID, collectionId)),
  );

  test('are unreadable after an unshare, before the cleanup', async () => {
    await deleteShare(getFirestoreAs('owner'), {shareId: TEAM_SHARE_ID});
    const firestore = getFirestoreAs('leader');
    await assertFails(getDocs(createShareChildrenQuery(firestore, TEAM_SHARE_ID, collectionId)));
  });

  test('cannot be queried across shares', async () => {
    await assertFails(getDocs(collectionGroup(getFirestoreAs('leader'), collectionId)));
  });
});

testAccess('commenting', MEMBER_ROLES, (firestore, authorId) =>
  createComment(firestore, {...COMMENT, commentId: authorId, authorId}),
);
testAccess('commenting on a leaders-only share', ['owner', 'leader'], (firestore, authorId) =>
  createComment(firestore, {...COMMENT, shareId: LEADERS_SHARE_ID, commentId: authorId, authorId}),
);
testAccess('commenting as owner', ['owner'], (firestore) => createComment(firestore, COMMENT));
testAccess("overwriting owner's comment", ['owner'], (firestore, authorId) =>
  createComment(firestore, {...EXISTING_COMMENT, authorId}),
);
testAccess("deleting owner's comment", ['owner'], (firestore) =>
  deleteComment(firestore, EXISTING_COMMENT),
);
testAccess('praying', MEMBER_ROLES, (firestore, authorId) =>
  setPrayer(firestore, {...PRAYER, authorId}),
);
testAccess('praying for a leaders-only share', ['owner', 'leader'], (firestore, authorId) =>
  setPrayer(firestore, {...PRAYER, shareId: LEADERS_SHARE_ID, authorId}),
);
testAccess('praying as owner', ['owner'], (firestore) => setPrayer(firestore, PRAYER));
testAccess("deleting owner's prayer", ['owner'], (firestore) =>
  setPrayer(firestore, {...PRAYER, hasPrayed: false}),
);
testAccess("sharing a follow-up on owner's share", ['owner'], (firestore, authorId) =>
  createSharedFollowUp(firestore, {...FOLLOW_UP, authorId}),
);
testAccess("deleting owner's follow-up", ['owner'], (firestore) =>
  deleteSharedFollowUp(firestore, {...FOLLOW_UP, followUpId: 'followUp1'}),
);

test('allows a comment of MAX_COMMENT_LENGTH', async () => {
  const text = 'c'.repeat(MAX_COMMENT_LENGTH);
  await assertSucceeds(createComment(getFirestoreAs('owner'), {...COMMENT, text}));
});

test('allows a follow-up of MAX_FOLLOW_UP_LENGTH', async () => {
  const text = 'f'.repeat(MAX_FOLLOW_UP_LENGTH);
  await assertSucceeds(createSharedFollowUp(getFirestoreAs('owner'), {...FOLLOW_UP, text}));
});

test('allows deleting a missing comment', async () => {
  await assertSucceeds(deleteComment(getFirestoreAs('member'), COMMENT));
});

test.each([
  ['an empty comment', 'comments/new', {text: ''}],
  ['an oversized comment', 'comments/new', {text: 'c'.repeat(MAX_COMMENT_LENGTH + 1)}],
  ['a comment with an extra field', 'comments/new', {text: 'c', authorName: 'Daniel'}],
  ['a backdated comment', 'comments/new', {text: 'c', createdAt: Timestamp.fromMillis(0)}],
  ['a comment id that removeComment would refuse', 'comments/a b', {text: 'c'}],
  ['editing a comment', 'comments/comment1', {text: 'Edited.'}],
  ['a second prayer under another id', 'prayers/second', {}],
  ['a prayer with an extra field', 'prayers/owner', {text: 'p'}],
  ['an empty note', 'followUps/new', {...NOTE_FIELDS, text: ''}],
  [
    'an oversized note',
    'followUps/new',
    {...NOTE_FIELDS, text: 'f'.repeat(MAX_FOLLOW_UP_LENGTH + 1)},
  ],
  ['a follow-up of unknown kind', 'followUps/new', {...NOTE_FIELDS, kind: 'prayed'}],
  ['a follow-up with a malformed date', 'followUps/new', {...NOTE_FIELDS, occurredAt: 'May'}],
  ['a follow-up with an extra field', 'followUps/new', {...NOTE_FIELDS, audioId: 'a'}],
])('denies %s', async (_title, childPath, fields) => {
  await assertFails(setChildAs('owner', childPath, fields));
});

test("denies a follow-up on another member's share, without the feed update", async () => {
  await assertFails(setChildAs('member', 'followUps/new', NOTE_FIELDS));
});

test('denies a comment on a deleted share', async () => {
  await deleteShare(getFirestoreAs('owner'), {shareId: TEAM_SHARE_ID});
  await assertFails(createComment(getFirestoreAs('owner'), COMMENT));
});

test('denies a replay of a comment that a leader removed', async () => {
  await seedDocuments({[`sharedEntries/${TEAM_SHARE_ID}/commentTombstones/comment2`]: {}});
  await assertFails(createComment(getFirestoreAs('owner'), COMMENT));
});

test('denies a comment from a deleted account', async () => {
  await seedDocuments({'deletedUsers/owner': {}});
  await assertFails(createComment(getFirestoreAs('owner'), COMMENT));
});
