import {disableNetwork, enableNetwork, setLogLevel} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {getEntry, saveEntry} from '@/features/entries/entryRepository';
import {addNote, changeStatus, listFollowUps} from '@/features/followUps/followUpRepository';
import {media} from '@/lib/database/schema/journal';
import {startSyncEngine} from '@/lib/sync/syncEngine';
import {adminFirestore} from '../../../dev/admin';
import {findDocumentsContaining} from '../../../dev/testing/findDocumentsContaining';
import {closeTestClients, createTestClient} from '../../../dev/testing/testClients';
import {
  addTestMedia,
  createTestEntry,
  createTestFields,
  createTestJournal,
} from '../../../dev/testing/testJournal';
import {seedTestTeam} from '../../../dev/testing/testTeams';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {addComment, setHasPrayed} from './storage/responseRepository';
import {
  listOwnShares,
  shareEntry,
  shareFollowUp,
  unshareEntry,
  updateSharedCopy,
} from './storage/shareRepository';
import {selectTeamSyncItems} from './storage/teamOperations';
import {teamSyncHandlers} from './teamSyncHandlers';

const OPTIONS = {includesTags: false, customBody: ''};

let client, journal, teamId, engine;

// The SDK logs each refusal that these tests provoke.
setLogLevel('silent');

beforeEach(async () => {
  client = await createTestClient();
  journal = await createTestJournal(client);
  ({teamId} = await seedTestTeam({leader: 'Daniel', [client.uid]: 'Ruth'}));
});
afterEach(() => {
  engine.stop();
  return closeTestClients();
});
afterAll(() => adminFirestore.terminate());

function startEngine(overrides = {}) {
  engine = startSyncEngine({
    context: {journal, firebase: client},
    handlers: teamSyncHandlers.map((handler) => ({...handler, ...overrides})),
    canSend: () => true,
    onItemFailed: () => undefined,
  });
}

function waitUntilQueue(isExpected = (items) => items.length === 0) {
  return waitUntil(async () => isExpected(await journal.database.read(selectTeamSyncItems)));
}

async function shareTestEntry(entryId) {
  const entry = await getEntry(journal, entryId ?? (await createTestEntry(journal)));
  await shareEntry(journal, entry, {...OPTIONS, teamIds: [teamId], audience: 'team'});
  return (await listOwnShares(journal, entry.id))[0].id;
}

async function getServerShare(shareId) {
  return (await adminFirestore.doc(`sharedEntries/${shareId}`).get()).data();
}

async function shareFulfillment(shareId, entryId) {
  await changeStatus(journal, entryId, 'fulfilled');
  const followUp = (await listFollowUps(journal, entryId)).find(({toStatus}) => toStatus);
  await shareFollowUp(journal, shareId, await getEntry(journal, entryId), followUp);
}

test('private marker text is nowhere in Firestore after every flow', async () => {
  const [marker, title] = [randomUUID().slice(0, 18), randomUUID()];
  const privateFields = {sourceName: marker, tags: [marker]};
  startEngine();
  await createTestEntry(journal, {...privateFields, title: marker, body: marker});
  const entryId = journal.createId();
  await addTestMedia(journal, entryId, {type: 'audio', fileExtension: marker});
  await journal.database.write((db) => db.update(media).set({transcript: marker}));
  await createTestEntry(journal, {...privateFields, title}, entryId);
  await addNote(journal, entryId, {text: marker});

  const shareId = await shareTestEntry(entryId);
  await updateSharedCopy(journal, shareId, await getEntry(journal, entryId), OPTIONS);
  await waitUntilQueue();
  await saveEntry(
    journal,
    entryId,
    createTestFields(journal, {...privateFields, title, body: marker}),
  );
  await shareFulfillment(shareId, entryId);
  await addComment(journal, shareId, 'Thank you.');
  await setHasPrayed(journal, shareId, true);
  await waitUntilQueue();

  expect(await findDocumentsContaining(title)).toEqual([`sharedEntries/${shareId}`]);
  expect(await findDocumentsContaining(marker)).toEqual([]);
});

test('a shared fulfillment sets the status and moves the share up the feed', async () => {
  startEngine();
  const entryId = await createTestEntry(journal);
  const shareId = await shareTestEntry(entryId);
  await shareFulfillment(shareId, entryId);
  await waitUntilQueue();
  const {snapshot, sharedAt, activityAt} = await getServerShare(shareId);
  expect([snapshot.status, activityAt > sharedAt]).toEqual(['fulfilled', true]);
});

test('a create that timed out and lands late does not undo the unshare', async () => {
  await disableNetwork(client.firestore);
  startEngine({timeoutMs: 50});
  const shareId = await shareTestEntry();
  await waitUntilQueue(([item]) => item.attemptCount > 0);
  await unshareEntry(journal, shareId);
  engine.stop();

  startEngine();
  await enableNetwork(client.firestore);
  await waitUntilQueue();
  expect(await getServerShare(shareId)).toBeUndefined();
});

test('a share to a team that the user was removed from is marked failed', async () => {
  await adminFirestore.doc(`teams/${teamId}`).update({memberIds: ['leader']});
  startEngine();
  await shareTestEntry();
  await waitUntilQueue(([item]) => item.state === 'failed');
});
