import {INVITE_CODE_ALPHABET} from '@hitherto/domain/teams/inviteCode';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {firestore} from '../lib/firestore';
import * as teamFunctions from '.';
import {assignInviteCode} from './inviteCodes';
import {getInviteRef, getRemovedMemberRef} from './references';
import {
  callAs,
  createPremiumUser,
  createTestUser,
  expectRefusal,
  isStored,
} from '../lib/testing/callableHelpers';
import {
  createTestComment,
  createTestShare,
  createTestTeam,
  getTeamData,
} from './testing/teamBuilders';

const {createTeam, deleteTeam, joinTeam, renameTeam, rotateInviteCode} = teamFunctions;
const CREATE_REQUEST = {requestId: 'request1', name: '  Tuesday \n Prayer '};

afterAll(() => firestore.terminate());

test('creates a team that its creator leads, without the code or an e-mail address', async () => {
  const uid = await createPremiumUser();
  const {teamId} = await callAs(uid, createTeam, CREATE_REQUEST);
  expect(await getTeamData(teamId)).toEqual({
    name: 'Tuesday Prayer',
    leaderIds: [uid],
    memberIds: [uid],
    memberNames: {[uid]: 'Daniel'},
    createdAt: expect.anything(),
  });
});

test('refuses to create a team without premium access', async () => {
  const uid = await createTestUser();
  await expectRefusal(callAs(uid, createTeam, CREATE_REQUEST), 'premium_required');
});

test.each([' ', 'n'.repeat(61)])('refuses the team name %j', async (name) => {
  const uid = await createPremiumUser();
  await expectRefusal(callAs(uid, createTeam, {...CREATE_REQUEST, name}), 'invalid_request');
});

test('returns the same team for a repeated requestId', async () => {
  const uid = await createPremiumUser();
  const createdTeam = await callAs(uid, createTeam, CREATE_REQUEST);
  expect(await callAs(uid, createTeam, CREATE_REQUEST)).toEqual(createdTeam);
});

test('a repeated requestId does not give a former leader the code', async () => {
  const uid = await createPremiumUser();
  const {teamId} = await callAs(uid, createTeam, CREATE_REQUEST);
  await firestore.doc(`teams/${teamId}`).update({leaderIds: ['other'], memberIds: ['other']});
  await expectRefusal(callAs(uid, createTeam, CREATE_REQUEST), 'leader_required');
});

test('draws another code when the first is taken', async () => {
  const {inviteCode} = await createTestTeam();
  const takenIndexes = [...inviteCode].map((character) => INVITE_CODE_ALPHABET.indexOf(character));
  const indexes = [...takenIndexes, ...[...takenIndexes].reverse()];
  const assignedCode = await firestore.runTransaction((transaction) =>
    assignInviteCode(transaction, 'otherTeam', () => indexes.shift()),
  );
  expect(assignedCode).toBe([...inviteCode].reverse().join(''));
});

test('only the new code works after a rotation', async () => {
  const {teamId, leaderId, inviteCode} = await createTestTeam();
  await callAs(leaderId, rotateInviteCode, {teamId});
  const uid = await createTestUser();
  await expectRefusal(callAs(uid, joinTeam, {inviteCode}), 'code_not_found');
  expect(await callAs(uid, joinTeam, (await getInviteRef(teamId).get()).data())).toEqual({teamId});
});

test('a lapsed leader still manages the team', async () => {
  const {teamId, leaderId} = await createTestTeam();
  await firestore.doc(`users/${leaderId}`).update({premiumState: 'lapsed'});
  await callAs(leaderId, renameTeam, {teamId, name: 'Friday'});
  expect((await getTeamData(teamId)).name).toBe('Friday');
});

test('closing a team deletes everything of it', async () => {
  const {teamId, leaderId, memberId, inviteCode} = await createTestTeam();
  const shareRef = await createTestShare(teamId, memberId);
  const references = [
    firestore.doc(`teams/${teamId}`),
    firestore.doc(`themes/${teamId}`),
    firestore.doc(`inviteCodes/${inviteCode}`),
    getInviteRef(teamId),
    getRemovedMemberRef(teamId, 'removed'),
    shareRef,
    await createTestComment(shareRef, leaderId),
  ];
  await firestore.doc(`themes/${teamId}`).set({});
  await getRemovedMemberRef(teamId, 'removed').set({});

  await callAs(leaderId, deleteTeam, {teamId});

  await waitUntil(async () => !(await Promise.all(references.map(isStored))).includes(true));
});

test('the cleanup ignores the event that its own delete causes', async () => {
  const reference = getRemovedMemberRef('missingTeam', 'removed');
  await reference.set({});
  const data = {before: {exists: false}, after: {exists: false}};
  await teamFunctions.cleanUpTeam.run({data, params: {teamId: 'missingTeam'}});
  expect(await isStored(reference)).toBe(true);
});

test('closing a team twice succeeds', async () => {
  const {teamId, leaderId} = await createTestTeam();
  await callAs(leaderId, deleteTeam, {teamId});
  await expect(callAs(leaderId, deleteTeam, {teamId})).resolves.toBeUndefined();
});

test('refuses a teamId that is a path', async () => {
  const {teamId, leaderId} = await createTestTeam();
  const request = {teamId: `${teamId}/private/invite`};
  await expectRefusal(callAs(leaderId, deleteTeam, request), 'invalid_request');
});

describe('a member who is not a leader', () => {
  let memberId, request;
  beforeAll(async () => {
    const team = await createTestTeam();
    const shareRef = await createTestShare(team.teamId, team.leaderId);
    memberId = team.memberId;
    request = {
      teamId: team.teamId,
      memberId: team.leaderId,
      shareId: shareRef.id,
      commentId: 'comment1',
      reportId: 'report1',
      name: 'Mine',
    };
  });

  test.each([
    'allowRejoin',
    'deleteTeam',
    'promoteLeader',
    'removeComment',
    'removeMember',
    'removeSharedEntry',
    'renameTeam',
    'resolveReport',
    'rotateInviteCode',
  ])('cannot call %s', async (name) => {
    await expectRefusal(callAs(memberId, teamFunctions[name], request), 'leader_required');
  });
});
