import {formatInviteCode} from '@hitherto/domain/teams/inviteCode';
import {
  FAILED_JOIN_WINDOW_MS,
  MAX_FAILED_JOIN_COUNT,
  MAX_TEAM_MEMBER_COUNT,
} from '@hitherto/domain/teams/limits';
import {firestore} from '../lib/firestore';
import {joinTeam} from './joinTeam';
import {getTeamRef} from './references';
import {callAs, createTestUser, expectRefusal} from '../lib/testing/callableHelpers';
import {createTestTeam, getTeamData} from './testing/teamBuilders';

const UNKNOWN_CODE = {inviteCode: '00000000'};

afterAll(() => firestore.terminate());

async function createTeamWithFreeSeats(freeSeatCount) {
  const team = await createTestTeam();
  const length = MAX_TEAM_MEMBER_COUNT - freeSeatCount - 2;
  const otherIds = Array.from({length}, (_, index) => `other${index}`);
  await getTeamRef(team.teamId).update({memberIds: [team.leaderId, team.memberId, ...otherIds]});
  return team;
}

test('joins with a code typed in lower case with a dash', async () => {
  const {teamId, inviteCode} = await createTestTeam();
  const uid = await createTestUser({displayName: 'Naomi'});
  await callAs(uid, joinTeam, {inviteCode: ` ${formatInviteCode(inviteCode).toLowerCase()} `});
  expect((await getTeamData(teamId)).memberNames[uid]).toBe('Naomi');
});

test('joining twice changes nothing, even when the team is full', async () => {
  const {teamId, inviteCode, memberId} = await createTeamWithFreeSeats(0);
  const team = await getTeamData(teamId);
  expect(await callAs(memberId, joinTeam, {inviteCode})).toEqual({teamId});
  expect(await getTeamData(teamId)).toEqual(team);
});

test('refuses a user whose profile has not synced', async () => {
  const {inviteCode} = await createTestTeam();
  await expectRefusal(callAs('noProfile', joinTeam, {inviteCode}), 'profile_required');
});

test('20 concurrent joins for 3 free seats admit exactly 3', async () => {
  const {teamId, inviteCode} = await createTeamWithFreeSeats(3);
  const uids = await Promise.all(Array.from({length: 20}, () => createTestUser()));

  const results = await Promise.allSettled(uids.map((uid) => callAs(uid, joinTeam, {inviteCode})));

  const admittedIds = uids.filter((_, index) => results[index].status === 'fulfilled');
  const reasons = results.flatMap(({reason}) => (reason ? [reason.details?.reason] : []));
  expect(reasons).toEqual(Array(17).fill('team_full'));
  const {memberIds} = await getTeamData(teamId);
  expect(memberIds.slice(MAX_TEAM_MEMBER_COUNT - 3).sort()).toEqual(admittedIds.sort());
});

test('refuses even the right code after MAX_FAILED_JOIN_COUNT unknown codes', async () => {
  const {inviteCode} = await createTestTeam();
  const uid = await createTestUser();
  for (let count = 0; count < MAX_FAILED_JOIN_COUNT; count++) {
    await expectRefusal(callAs(uid, joinTeam, UNKNOWN_CODE), 'code_not_found');
  }
  await expectRefusal(callAs(uid, joinTeam, {inviteCode}), 'rate_limited');
});

test('forgets failures older than FAILED_JOIN_WINDOW_MS', async () => {
  const uid = await createTestUser();
  const failureTimes = Array(MAX_FAILED_JOIN_COUNT).fill(Date.now() - FAILED_JOIN_WINDOW_MS);
  await firestore.doc(`users/${uid}/rateLimits/joinTeam`).set({failureTimes});
  await expectRefusal(callAs(uid, joinTeam, UNKNOWN_CODE), 'code_not_found');
});
