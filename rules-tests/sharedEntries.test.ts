import {ENTRY_KINDS, ENTRY_STATUSES} from '@hitherto/domain/entries/entryTypes';
import {
  MAX_BODY_LENGTH,
  MAX_SCRIPTURE_REF_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '@hitherto/domain/entries/limits';
import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {getDoc, getDocs, setDoc, Timestamp, updateDoc} from 'firebase/firestore';
import {
  createShare,
  createSharedFollowUp,
  createSharePayload,
  deleteShare,
  updateShare,
} from '@/features/teams/firestore/shareWrites';
import {
  createFeedQuery,
  createOwnSharesQuery,
  getShareRef,
} from '@/features/teams/firestore/teamQueries';
import {createTestSnapshot} from '../dev/testing/testSnapshot';
import {getFirestoreAs, seedDocuments} from './rulesEnvironment';
import {
  createTestShare,
  testAccess,
  LEADERS_SHARE_ID,
  MEMBER_ROLES,
  NEW_SHARE_ID,
  setUpTeams,
  SIGNED_IN_ROLES,
  TEAM_SHARE_ID,
} from './teamFixtures';

setUpTeams();

const LONGEST_REF = {
  book: '1Thess',
  chapter: 150,
  verseStart: 175,
  verseEnd: 176,
  source: 'suggested',
};
const LARGEST_SNAPSHOT = createTestSnapshot({
  title: 't'.repeat(MAX_TITLE_LENGTH),
  body: '🙏'.repeat(MAX_BODY_LENGTH / 2),
  tags: Array(MAX_TAG_COUNT).fill('t'.repeat(MAX_TAG_LENGTH)),
  scriptureRefs: Array(MAX_SCRIPTURE_REF_COUNT).fill(LONGEST_REF),
});
const SHARE_UPDATE = {
  shareId: TEAM_SHARE_ID,
  snapshot: createTestSnapshot({title: 'New'}),
  hasCustomBody: true,
};

function setShareAsOwner(overrides, shareId = NEW_SHARE_ID) {
  const payload = {...createSharePayload(createTestShare()), ...overrides};
  return setDoc(getShareRef(getFirestoreAs('owner'), shareId), payload);
}

function removeOwnerFromTeam() {
  return seedDocuments({'teams/team1': {leaderIds: ['leader'], memberIds: ['leader']}});
}

testAccess('reading a share for the team', MEMBER_ROLES, (firestore) =>
  getDoc(getShareRef(firestore, TEAM_SHARE_ID)),
);
testAccess('reading a leaders-only share', ['owner', 'leader'], (firestore) =>
  getDoc(getShareRef(firestore, LEADERS_SHARE_ID)),
);
testAccess('reading a missing share', SIGNED_IN_ROLES, (firestore) =>
  getDoc(getShareRef(firestore, NEW_SHARE_ID)),
);
testAccess("querying a member's filtered feed", MEMBER_ROLES, (firestore, uid) =>
  getDocs(
    createFeedQuery(firestore, {
      teamId: 'team1',
      uid,
      isLeader: false,
      kind: 'dream',
      status: 'fulfilled',
    }),
  ),
);
testAccess("querying a leader's feed", ['leader'], (firestore, uid) =>
  getDocs(createFeedQuery(firestore, {teamId: 'team1', uid, isLeader: true})),
);
testAccess("querying owner's shares", ['owner'], (firestore) =>
  getDocs(createOwnSharesQuery(firestore, 'owner')),
);
testAccess('sharing as oneself', MEMBER_ROLES, (firestore, uid) =>
  createShare(firestore, createTestShare({shareId: `team1_${uid}`, sharedBy: uid})),
);
testAccess('sharing as owner', ['owner'], (firestore) => createShare(firestore, createTestShare()));
testAccess("taking over owner's share", ['owner'], (firestore, uid) =>
  createShare(firestore, createTestShare({shareId: TEAM_SHARE_ID, sharedBy: uid})),
);
testAccess('updating the shared copy', ['owner'], (firestore) =>
  updateShare(firestore, SHARE_UPDATE),
);
testAccess('unsharing', ['owner'], (firestore) => deleteShare(firestore, {shareId: TEAM_SHARE_ID}));
testAccess('unsharing a missing share', SIGNED_IN_ROLES, (firestore) =>
  deleteShare(firestore, {shareId: NEW_SHARE_ID}),
);

test.each([
  ['member', [TEAM_SHARE_ID]],
  ['owner', [LEADERS_SHARE_ID, TEAM_SHARE_ID]],
  ['leader', [LEADERS_SHARE_ID, TEAM_SHARE_ID]],
])('the feed of %s holds %j', async (uid, expectedIds) => {
  const scope = {teamId: 'team1', uid, isLeader: uid === 'leader'};
  const feed = await getDocs(createFeedQuery(getFirestoreAs(uid), scope));
  expect(feed.docs.map(({id}) => id).sort()).toEqual(expectedIds);
});

test('allows a snapshot with every field at its limit', async () => {
  await assertSucceeds(setShareAsOwner({snapshot: LARGEST_SNAPSHOT}));
});

test('allows a fulfillment on a snapshot with every field at its limit', async () => {
  await setShareAsOwner({snapshot: LARGEST_SNAPSHOT});
  await assertSucceeds(
    createSharedFollowUp(getFirestoreAs('owner'), {
      shareId: NEW_SHARE_ID,
      followUpId: 'followUp2',
      authorId: 'owner',
      kind: 'fulfillment',
      text: '',
      occurredAt: '2026-11-03',
      createdAt: 1,
      marksFulfilled: true,
    }),
  );
});

test.each([...ENTRY_KINDS.map((kind) => ({kind})), ...ENTRY_STATUSES.map((status) => ({status}))])(
  'allows a snapshot with %j',
  async (overrides) => {
    await assertSucceeds(setShareAsOwner({snapshot: createTestSnapshot(overrides)}));
  },
);

test.each([
  ['an empty title', {title: ''}],
  ['an oversized title', {title: 't'.repeat(MAX_TITLE_LENGTH + 1)}],
  ['an oversized body', {body: 'b'.repeat(MAX_BODY_LENGTH + 1)}],
  ['too many tags', {tags: Array(MAX_TAG_COUNT + 1).fill('t')}],
  ['oversized tags', {tags: ['t'.repeat(MAX_TAG_COUNT * MAX_TAG_LENGTH + 1)]}],
  ['a map as a tag', {tags: [{text: 't'.repeat(1000)}]}],
  ['too many references', {scriptureRefs: Array(MAX_SCRIPTURE_REF_COUNT + 1).fill(LONGEST_REF)}],
  ['an extra reference field', {scriptureRefs: [{...LONGEST_REF, note: 'n'}]}],
  [
    'an oversized last reference',
    {
      scriptureRefs: [
        ...LARGEST_SNAPSHOT.scriptureRefs.slice(1),
        {...LONGEST_REF, book: 'b'.repeat(50)},
      ],
    },
  ],
  ['an unknown kind', {kind: 'omen'}],
  ['an unknown status', {status: 'done'}],
  ['a malformed date', {occurredAt: '2026-11-02T10:00'}],
  ['a private field', {sourceName: 'Grace'}],
])('denies a snapshot with %s', async (_title, overrides) => {
  await assertFails(setShareAsOwner({snapshot: createTestSnapshot(overrides)}));
});

test.each([
  ['an extra field', {audioIds: []}],
  ['text as hasCustomBody', {hasCustomBody: 'text'}],
  ['a counter', {prayerCount: 99}],
  ['an unknown audience', {audience: 'everyone'}],
  ['an oversized entryId', {entryId: 'e'.repeat(129)}],
  ['a forged sharedAt', {sharedAt: Timestamp.fromMillis(0)}],
  ['a forged activityAt', {activityAt: Timestamp.fromMillis(4e12)}],
  ["an id with another team's prefix", {teamId: 'team2'}],
])('denies a new share with %s', async (_title, overrides) => {
  await assertFails(setShareAsOwner(overrides));
});

test.each([
  ['moving a share to another team', {teamId: 'team2'}],
  ['changing the audience', {audience: 'leaders'}],
  ['changing the author', {sharedBy: 'member'}],
  ['changing a counter', {commentCount: 99}],
  ['pinning a share with a future activityAt', {activityAt: Timestamp.fromMillis(4e12)}],
  ['an oversized update', {'snapshot.body': 'b'.repeat(MAX_BODY_LENGTH + 1)}],
])('denies %s', async (_title, changes) => {
  await assertFails(updateDoc(getShareRef(getFirestoreAs('owner'), TEAM_SHARE_ID), changes));
});

test('a replayed create keeps the counters', async () => {
  const firestore = getFirestoreAs('owner');
  await createShare(firestore, createTestShare({shareId: TEAM_SHARE_ID}));
  expect((await getDoc(getShareRef(firestore, TEAM_SHARE_ID))).get('commentCount')).toBe(1);
});

test('denies a replayed create of a deleted share', async () => {
  await seedDocuments({[`shareTombstones/${NEW_SHARE_ID}`]: {}});
  await assertFails(createShare(getFirestoreAs('owner'), createTestShare()));
});

test('denies a share from a deleted account', async () => {
  await seedDocuments({'deletedUsers/owner': {}});
  await assertFails(createShare(getFirestoreAs('owner'), createTestShare()));
});

test('denies an update from a former member', async () => {
  await removeOwnerFromTeam();
  await assertFails(updateShare(getFirestoreAs('owner'), SHARE_UPDATE));
});

test('allows an unshare from a former member', async () => {
  await removeOwnerFromTeam();
  await assertSucceeds(deleteShare(getFirestoreAs('owner'), {shareId: TEAM_SHARE_ID}));
});
