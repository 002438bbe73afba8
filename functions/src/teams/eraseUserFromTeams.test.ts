import indexDefinitions from '../../../firestore.indexes.json';
import {findDocumentsContaining} from '../../../dev/testing/findDocumentsContaining';
import {firestore} from '../lib/firestore';
import {joinTeam, removeMember, reportContent} from '.';
import {eraseUserFromTeams, UID_FIELDS} from './eraseUserFromTeams';
import {getTeamRef} from './references';
import {callAs, isStored} from '../lib/testing/callableHelpers';
import {
  addTestMember,
  createTestComment,
  createTestShare,
  createTestTeam,
  getTeamData,
} from './testing/teamBuilders';

afterAll(() => firestore.terminate());

test('leaves no document outside users/{uid} that names the uid', async () => {
  const {teamId, leaderId, memberId: uid} = await createTestTeam();
  const ownShare = await createTestShare(teamId, uid);
  const otherShare = await createTestShare(teamId, leaderId);
  await ownShare.collection('followUps').add({authorId: uid});
  await otherShare.collection('prayers').doc(uid).set({authorId: uid});
  await createTestComment(otherShare, uid);
  await callAs(uid, reportContent, {shareId: otherShare.id, reason: 'spam', note: ''});
  await callAs(leaderId, reportContent, {shareId: ownShare.id, reason: 'spam', note: ''});
  await firestore.doc(`users/${leaderId}/blockedUsers/${uid}`).set({userId: uid});
  const formerTeam = await createTestTeam();
  await callAs(uid, joinTeam, formerTeam);
  await callAs(formerTeam.leaderId, removeMember, {teamId: formerTeam.teamId, memberId: uid});

  await eraseUserFromTeams(uid);

  expect(await findDocumentsContaining(uid)).toEqual([`users/${uid}`]);
});

test("hands a sole leader's team to its longest-standing member", async () => {
  const {teamId, leaderId, memberId, inviteCode} = await createTestTeam();
  await addTestMember(inviteCode);
  await eraseUserFromTeams(leaderId);
  expect((await getTeamData(teamId)).leaderIds).toEqual([memberId]);
});

test('closes a team that is left empty', async () => {
  const {teamId, leaderId, memberId} = await createTestTeam();
  await eraseUserFromTeams(memberId);
  await eraseUserFromTeams(leaderId);
  expect(await getTeamData(teamId)).toBeUndefined();
});

test('resumes after a run that only ended the membership', async () => {
  const {teamId, leaderId, memberId} = await createTestTeam();
  const commentRef = await createTestComment(await createTestShare(teamId, leaderId), memberId);
  await getTeamRef(teamId).update({memberIds: [leaderId]});
  await eraseUserFromTeams(memberId);
  expect(await isStored(commentRef)).toBe(false);
});

// The emulator does not enforce indexes.
test.each(UID_FIELDS)('%s.%s has a collection group index', (collectionGroup, fieldPath) => {
  expect(indexDefinitions.fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath,
    indexes: expect.arrayContaining([{order: 'ASCENDING', queryScope: 'COLLECTION_GROUP'}]),
  });
});
