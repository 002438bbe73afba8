import {waitUntil} from '../../../dev/testing/waitUntil';
import {firestore} from '../lib/firestore';
import {
  recountSharedEntry,
  removeComment,
  removeSharedEntry,
  reportContent,
  resolveReport,
} from '.';
import {getReportsRef, getShareTombstoneRef} from './references';
import {callAs, createTestUser, expectRefusal, isStored} from '../lib/testing/callableHelpers';
import {createTestComment, createTestShare, createTestTeam} from './testing/teamBuilders';

afterAll(() => firestore.terminate());

/** The leader wrote the share and the comment, and the member reported the comment. */
async function createReportedComment() {
  const team = await createTestTeam();
  const shareRef = await createTestShare(team.teamId, team.leaderId);
  const commentRef = await createTestComment(shareRef, team.leaderId);
  const request = {shareId: shareRef.id, commentId: commentRef.id, reason: 'unkind', note: ''};
  await callAs(team.memberId, reportContent, request);
  return {...team, shareRef, commentRef, request};
}

async function getReports(teamId) {
  return (await getReportsRef(teamId).get()).docs;
}

test('a report names its target and holds none of the text', async () => {
  const {teamId, leaderId, memberId, request} = await createReportedComment();
  expect((await getReports(teamId)).map((report) => report.data())).toEqual([
    {...request, authorId: leaderId, reporterId: memberId, createdAt: expect.anything()},
  ]);
});

test('reporting twice leaves one report', async () => {
  const {teamId, memberId, request} = await createReportedComment();
  await callAs(memberId, reportContent, request);
  expect(await getReports(teamId)).toHaveLength(1);
});

test('an outsider cannot report', async () => {
  const {request} = await createReportedComment();
  await expectRefusal(callAs(await createTestUser(), reportContent, request), 'content_not_found');
});

test('a member cannot report a leaders-only share', async () => {
  const {teamId, leaderId, memberId} = await createTestTeam();
  const shareRef = await createTestShare(teamId, leaderId, 'leaders');
  const request = {shareId: shareRef.id, reason: 'spam', note: ''};
  await expectRefusal(callAs(memberId, reportContent, request), 'content_not_found');
});

test('resolving deletes the report and keeps the comment', async () => {
  const {teamId, leaderId, commentRef} = await createReportedComment();
  const [report] = await getReports(teamId);
  await callAs(leaderId, resolveReport, {teamId, reportId: report.id});
  expect([await isStored(report.ref), await isStored(commentRef)]).toEqual([false, true]);
});

test('removing a comment deletes it and its reports', async () => {
  const {teamId, leaderId, commentRef, request} = await createReportedComment();
  await callAs(leaderId, removeComment, request);
  expect(await isStored(commentRef)).toBe(false);
  await waitUntil(async () => (await getReports(teamId)).length === 0);
});

test('removing a post replaces it with a tombstone', async () => {
  const {teamId, leaderId, memberId} = await createTestTeam();
  const shareRef = await createTestShare(teamId, memberId);
  await callAs(leaderId, removeSharedEntry, {shareId: shareRef.id});
  expect(await isStored(shareRef)).toBe(false);
  expect(await isStored(getShareTombstoneRef(shareRef.id))).toBe(true);
});

test('unsharing deletes everything under the share, and its reports', async () => {
  const {teamId, shareRef} = await createReportedComment();
  await shareRef.collection('prayers').add({});
  await shareRef.collection('followUps').add({});
  await shareRef.delete();
  await waitUntil(async () => (await getReports(teamId)).length === 0);
  expect(await shareRef.listCollections()).toEqual([]);
  expect(await isStored(shareRef)).toBe(false);
});

test('the counters follow added and deleted children', async () => {
  const shareRef = await createTestShare('team', 'author');
  await shareRef.collection('prayers').add({});
  await shareRef.collection('followUps').add({});
  await (await createTestComment(shareRef, 'author')).delete();
  await waitUntil(async () => {
    const {prayerCount, followUpCount, commentCount} = (await shareRef.get()).data();
    return prayerCount === 1 && followUpCount === 1 && commentCount === 0;
  });
});

test('a repeated event does not count twice', async () => {
  const shareRef = await createTestShare('team', 'author');
  const prayerRef = await shareRef.collection('prayers').add({});
  const event = {params: {shareId: shareRef.id, collectionId: 'prayers', childId: prayerRef.id}};
  await recountSharedEntry.run(event);
  await recountSharedEntry.run(event);
  expect((await shareRef.get()).get('prayerCount')).toBe(1);
});
