import {Timestamp} from 'firebase-admin/firestore';
import {disableNetwork, getDocs} from 'firebase/firestore';
import {readStoredValue} from '@/lib/database/storedValue';
import {adminFirestore} from '../../../dev/admin';
import {closeTestClients, createTestClient} from '../../../dev/testing/testClients';
import {createTestJournal} from '../../../dev/testing/testJournal';
import {seedTestShare, seedTestTeam} from '../../../dev/testing/testTeams';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {createTeamsQuery} from './firestore/teamQueries';
import {storedBlockedUserIds} from './storage/responseRepository';
import {listOwnShares} from './storage/shareRepository';
import {storedTeams, storeTeams} from './storage/teamRepository';
import {startTeamMirror} from './teamMirror';

let client, journal, teamId, stopMirror;

const readValue = (storedValue) => journal.database.read((db) => readStoredValue(db, storedValue));
const startMirror = () => (stopMirror = startTeamMirror(journal, client.firestore, console.error));

beforeEach(async () => {
  client = await createTestClient();
  journal = await createTestJournal(client);
  ({teamId} = await seedTestTeam({leader: 'Daniel', [client.uid]: 'Ruth'}));
});
afterEach(() => {
  stopMirror();
  return closeTestClients();
});
afterAll(() => adminFirestore.terminate());

test('a new phone learns which follow-ups a share has', async () => {
  const shareRef = await seedTestShare(teamId, client.uid);
  await shareRef.collection('followUps').doc('followUp1').set({createdAt: Timestamp.now()});
  await shareRef.update({followUpCount: 1});
  startMirror();
  await waitUntil(async () => (await listOwnShares(journal))[0]?.followUpIds[0] === 'followUp1');
});

test('keeps the count of comments on a share current', async () => {
  const shareRef = await seedTestShare(teamId, client.uid);
  startMirror();
  await waitUntil(async () => (await listOwnShares(journal)).length === 1);
  await shareRef.update({commentCount: 3});
  await waitUntil(async () => (await listOwnShares(journal))[0].commentCount === 3);
});

test('a new phone learns who is blocked', async () => {
  await adminFirestore.doc(`users/${client.uid}/blockedUsers/leader`).set({userId: 'leader'});
  startMirror();
  await waitUntil(async () => (await readValue(storedBlockedUserIds)).includes('leader'));
});

test('a removal drops the team', async () => {
  startMirror();
  await waitUntil(async () => (await readValue(storedTeams))?.length === 1);
  await adminFirestore.doc(`teams/${teamId}`).update({memberIds: ['leader']});
  await waitUntil(async () => (await readValue(storedTeams)).length === 0);
});

test('an empty snapshot from the cache erases nothing', async () => {
  await storeTeams(journal, [{id: teamId}]);
  await disableNetwork(client.firestore);
  startMirror();
  // The SDK answers in order, so the mirror has had its own empty snapshot by now.
  expect((await getDocs(createTeamsQuery(client.firestore, client.uid))).empty).toBe(true);
  expect(await readValue(storedTeams)).toEqual([{id: teamId}]);
});
