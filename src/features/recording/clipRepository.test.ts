import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {storeServerState} from '@/features/profile/profileRepository';
import {media} from '@/lib/database/schema/journal';
import {completeSyncItem, listSyncItems} from '@/lib/sync/syncQueue';
import {addTestMedia, createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {deleteClip, getClipUsage, getLastUsedKind, reconcileClipCount} from './clipRepository';
import {CLIP_COUNT_TYPE} from './enqueueClipCount';

function addClip(journal) {
  return addTestMedia(journal, 'entry', {type: 'audio', fileExtension: 'm4a'});
}

/** Leaves the journal as it is after the queue has been sent and the server has answered. */
async function receiveServerCount(journal, audioClipCount) {
  for (const {id} of await listSyncItems(journal.database))
    await completeSyncItem(journal.database, id);
  await storeServerState(
    journal,
    {entitlement: {premiumState: 'none'} as never, audioClipCount},
    null,
  );
}

async function getClipCount(journal) {
  return (await getClipUsage(journal)).clipCount;
}

test('clips recorded offline count at once', async () => {
  const journal = await createTestJournal();
  await receiveServerCount(journal, 0);

  await addClip(journal);
  await addClip(journal);

  expect(await getClipCount(journal)).toBe(2);
});

test('several changes leave one item in the queue', async () => {
  const journal = await createTestJournal();

  await addClip(journal);
  await addClip(journal);

  expect(await listSyncItems(journal.database)).toMatchObject([{type: CLIP_COUNT_TYPE}]);
});

test("the server's count applies while nothing is queued", async () => {
  const journal = await createTestJournal();

  await receiveServerCount(journal, 10);

  expect(await getClipCount(journal)).toBe(10);
});

test('deleting a clip frees its slot before the server has answered', async () => {
  const journal = await createTestJournal();
  const id = await addClip(journal);
  await receiveServerCount(journal, 1);

  await deleteClip(journal, {id, entryId: 'entry'});

  expect(await getClipCount(journal)).toBe(0);
});

test('imported clips and photos do not count', async () => {
  const journal = await createTestJournal();
  await addClip(journal);
  await journal.database.write((db) => db.update(media).set({isImported: true}));
  await addTestMedia(journal, 'entry');

  expect(await getClipCount(journal)).toBe(0);
});

test("a deleted entry's clips count while it can be restored", async () => {
  const journal = await createTestJournal();
  await addClip(journal);

  await deleteEntry(journal, await createTestEntry(journal, {}, 'entry'));

  expect(await getClipUsage(journal)).toEqual({clipCount: 1, deletedClipCount: 1});
});

test('a reinstall frees the slots of clips that the phone no longer holds', async () => {
  const journal = await createTestJournal();
  await receiveServerCount(journal, 10);

  await reconcileClipCount(journal);

  expect(await getClipCount(journal)).toBe(0);
});

test('a launch with equal counts queues nothing', async () => {
  const journal = await createTestJournal();
  await addClip(journal);
  await receiveServerCount(journal, 1);

  await reconcileClipCount(journal);

  expect(await listSyncItems(journal.database)).toEqual([]);
});

test('the last-used kind is that of the entry written last, whatever its date', async () => {
  const journal = await createTestJournal();
  await createTestEntry(journal, {kind: 'vision'});
  jest.spyOn(journal.clock, 'getTime').mockReturnValue(Date.now() + 60_000);
  await createTestEntry(journal, {kind: 'word', occurredAt: '2020-01-01'});

  expect(await getLastUsedKind(journal)).toBe('word');
});
