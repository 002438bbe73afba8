import {waitUntil} from '../../../dev/testing/waitUntil';
import {firestore} from '../lib/firestore';
import {allowRejoin, joinTeam, leaveTeam, promoteLeader, removeMember} from '.';
import {deleteMemberShares} from './cleanup';
import {getTeamRef} from './references';
import {callAs, expectRefusal, isStored} from '../lib/testing/callableHelpers';
import {createTestShare, createTestTeam, getTeamData} from './testing/teamBuilders';

afterAll(() => firestore.terminate());

test('leaving removes the uid and the display name from the team', async () => {
  const {teamId, memberId} = await createTestTeam();
  await callAs(memberId, leaveTeam, {teamId});
  expect(JSON.stringify(await getTeamData(teamId))).not.toMatch(new RegExp(`${memberId}|Ruth`));
});

test("leaving deletes only that member's shares in that team", async () => {
  const {teamId, leaderId, memberId} = await createTestTeam();
  const shareRefs = [
    await createTestShare(teamId, memberId),
    await createTestShare(teamId, leaderId),
    await createTestShare('otherTeam', memberId),
  ];
  await callAs(memberId, leaveTeam, {teamId});
  expect(await Promise.all(shareRefs.map(isStored))).toEqual([false, true, true]);
});

test('leaving twice succeeds', async () => {
  const {teamId, memberId} = await createTestTeam();
  await callAs(memberId, leaveTeam, {teamId});
  await expect(callAs(memberId, leaveTeam, {teamId})).resolves.toBeUndefined();
});

test('the last leader cannot leave', async () => {
  const {teamId, leaderId} = await createTestTeam();
  await expectRefusal(callAs(leaderId, leaveTeam, {teamId}), 'last_leader');
});

test('two leaders leaving at once leave one', async () => {
  const {teamId, leaderId, memberId} = await createTestTeam();
  await callAs(leaderId, promoteLeader, {teamId, memberId});
  const uids = [leaderId, memberId];

  const results = await Promise.allSettled(uids.map((uid) => callAs(uid, leaveTeam, {teamId})));

  const refusedIds = uids.filter((_, index) => results[index].status === 'rejected');
  expect(refusedIds).toHaveLength(1);
  expect((await getTeamData(teamId)).leaderIds).toEqual(refusedIds);
});

test('an outsider cannot be named leader', async () => {
  const {teamId, leaderId} = await createTestTeam();
  const request = {teamId, memberId: 'outsider'};
  await expectRefusal(callAs(leaderId, promoteLeader, request), 'member_not_found');
});

test('a leader cannot remove themselves', async () => {
  const {teamId, leaderId} = await createTestTeam();
  const request = {teamId, memberId: leaderId};
  await expectRefusal(callAs(leaderId, removeMember, request), 'invalid_request');
});

test("removal deletes the member's shares", async () => {
  const {teamId, leaderId, memberId} = await createTestTeam();
  const shareRef = await createTestShare(teamId, memberId);
  await callAs(leaderId, removeMember, {teamId, memberId});
  expect(await isStored(shareRef)).toBe(false);
});

test('a removed member cannot rejoin until a leader allows it', async () => {
  const {teamId, leaderId, memberId, inviteCode} = await createTestTeam();
  await callAs(leaderId, removeMember, {teamId, memberId});
  await expectRefusal(callAs(memberId, joinTeam, {inviteCode}), 'member_removed');
  await callAs(leaderId, allowRejoin, {teamId, memberId});
  expect(await callAs(memberId, joinTeam, {inviteCode})).toEqual({teamId});
});

test("the trigger deletes a departed member's shares when the callable did not", async () => {
  const {teamId, leaderId, memberId} = await createTestTeam();
  const shareRef = await createTestShare(teamId, memberId);
  await getTeamRef(teamId).update({memberIds: [leaderId]});
  await waitUntil(async () => !(await isStored(shareRef)));
});

test('a late cleanup keeps what a member shared after rejoining', async () => {
  const {teamId, memberId} = await createTestTeam();
  const shareRef = await createTestShare(teamId, memberId);
  await deleteMemberShares(teamId, memberId, Date.now() - 60_000);
  expect(await isStored(shareRef)).toBe(true);
});

test('a new display name reaches the team', async () => {
  const {teamId, memberId} = await createTestTeam();
  await firestore.doc(`users/${memberId}`).update({displayName: 'Mara'});
  await waitUntil(async () => (await getTeamData(teamId)).memberNames[memberId] === 'Mara');
});
