import {disableNetwork, doc, getDoc} from 'firebase/firestore';
import {readStoredValue} from '@/lib/database/storedValue';
import {listSyncItems} from '@/lib/sync/syncQueue';
import {adminFirestore} from '../../../dev/admin';
import {closeTestClients, createTestClient} from '../../../dev/testing/testClients';
import {createTestJournal} from '../../../dev/testing/testJournal';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {saveProfile, storedProfile} from './profileRepository';
import {profileSyncHandler, watchUserDocument} from './profileSync';

let client;
beforeEach(async () => {
  client = await createTestClient();
});
afterEach(closeTestClients);

const readProfile = (journal) => journal.database.read((db) => readStoredValue(db, storedProfile));
const readServerProfile = async () =>
  (await adminFirestore.doc(`users/${client.uid}`).get()).data();
const sendProfile = (journal) => profileSyncHandler.send({}, {journal, firebase: client});

/** Opens a journal on a new phone and waits for the server's profile. */
async function openSyncedJournal() {
  const journal = await createTestJournal(client);
  const stopWatching = watchUserDocument(journal, client.firestore, jest.fn());
  await waitUntil(async () => (await readProfile(journal)) !== null);
  stopWatching();
  return journal;
}

test('keeps both edits when two phones change different fields', async () => {
  const firstJournal = await openSyncedJournal();
  const secondJournal = await openSyncedJournal();
  await saveProfile(firstJournal, {displayName: 'Naomi'});
  await saveProfile(secondJournal, {reminderFrequency: 'daily'});

  await sendProfile(firstJournal);
  await sendProfile(secondJournal);

  expect(await readServerProfile()).toMatchObject({
    displayName: 'Naomi',
    reminderFrequency: 'daily',
  });
});

test('keeps the later edit of one field when the earlier one arrives last', async () => {
  const earlierJournal = await openSyncedJournal();
  const laterJournal = await openSyncedJournal();
  laterJournal.clock.setTime(Date.now() + 60_000);
  await saveProfile(earlierJournal, {displayName: 'Earlier'});
  await saveProfile(laterJournal, {displayName: 'Later'});

  await sendProfile(laterJournal);
  await sendProfile(earlierJournal);

  expect(await readServerProfile()).toMatchObject({displayName: 'Later'});
});

test('lets an edit under a clock that was set back beat the value that it replaces', async () => {
  const journal = await openSyncedJournal();
  await saveProfile(journal, {displayName: 'Before'});
  await sendProfile(journal);

  journal.clock.setTime(Date.parse('2001-01-01'));
  await saveProfile(journal, {displayName: 'After'});
  await sendProfile(journal);

  expect(await readServerProfile()).toMatchObject({displayName: 'After'});
});

test('queues nothing for a save that changes nothing', async () => {
  const journal = await openSyncedJournal();
  await saveProfile(journal, {displayName: ' Ruth '});
  expect(await listSyncItems(journal.database)).toEqual([]);
});

test('does not take an offline snapshot for a missing profile', async () => {
  const journal = await createTestJournal(client);
  const write = jest.spyOn(journal.database, 'write');
  await disableNetwork(client.firestore);

  const stopWatching = watchUserDocument(journal, client.firestore, jest.fn());
  await expect(getDoc(doc(client.firestore, 'users', client.uid))).rejects.toMatchObject({
    code: 'unavailable',
  });
  stopWatching();

  expect(write).not.toHaveBeenCalled();
});
