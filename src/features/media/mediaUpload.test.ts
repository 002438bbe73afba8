import {renameSync} from 'node:fs';
import {startSyncEngine} from '@/lib/sync/syncEngine';
import {listSyncItems, retrySyncItems} from '@/lib/sync/syncQueue';
import {createTemporaryDirectory} from '../../../dev/testing/temporaryFiles';
import {
  addTestMedia,
  createJournalServices,
  createTestEntry,
  createTestJournal,
} from '../../../dev/testing/testJournal';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {enqueueUploads, getMediaOrderingKey, listMedia, recordUpload} from './mediaRepository';
import {mediaSyncHandlers} from './mediaSyncHandlers';

let journal, engine;
beforeEach(async () => {
  journal = await createTestJournal();
});
afterEach(() => {
  engine?.stop();
  engine = undefined;
});

const getImage = async () => (await listMedia(journal, 'entry'))[0];

async function saveImage(targetJournal = journal) {
  const mediaId = await addTestMedia(targetJournal, 'entry');
  await createTestEntry(targetJournal, {}, 'entry');
  return mediaId;
}

/** Runs the queue, skipping each backoff, until the image has `uploadState`. */
async function syncUntil(uploadState) {
  engine ??= startSyncEngine({
    context: {journal},
    handlers: mediaSyncHandlers,
    canSend: () => true,
    onItemFailed: jest.fn(),
  });
  await waitUntil(async () => {
    engine.resume();
    return (await getImage()).uploadState === uploadState;
  });
}

test('uploads nothing from a draft', async () => {
  await addTestMedia(journal, 'entry');
  expect(await listSyncItems(journal.database)).toEqual([]);
});

test('keeps the local file after an upload', async () => {
  await saveImage();
  await syncUntil('uploaded');
  expect(await getImage()).toMatchObject({uri: expect.stringMatching(/^file:/)});
});

test('fails after five attempts, and the file still opens', async () => {
  const put = jest.spyOn(journal.mediaStore, 'put').mockRejectedValue(new Error('unavailable'));
  await saveImage();
  await syncUntil('failed');
  expect(put).toHaveBeenCalledTimes(5);
  expect(await getImage()).toMatchObject({uri: expect.stringMatching(/^file:/)});
});

test('uploads a failed image on Retry', async () => {
  journal.mediaStore.setIsFailing(true);
  const mediaId = await saveImage();
  await syncUntil('failed');

  journal.mediaStore.setIsFailing(false);
  await retrySyncItems(journal.database, getMediaOrderingKey(mediaId));
  await syncUntil('uploaded');

  expect(await journal.mediaStore.getUrl((await getImage()).storagePath)).toMatch(/^file:/);
});

test('queues the removal of an upload that finished after its image was removed', async () => {
  const mediaId = await saveImage();
  await createTestEntry(journal, {removedMediaIds: [mediaId]}, 'entry');
  await recordUpload(journal, mediaId, 'remote/path');
  expect(await listSyncItems(journal.database)).toMatchObject([
    {payload: {storagePath: 'remote/path'}},
  ]);
});

test('claims no upload state when no MediaStore is bound', async () => {
  await saveImage({...journal, mediaStore: null});
  expect(await getImage()).toMatchObject({uploadState: null});
});

test('queues earlier media once a MediaStore is bound', async () => {
  await saveImage({...journal, mediaStore: null});
  await journal.database.write((db) => enqueueUploads(db, journal));
  expect(await getImage()).toMatchObject({uploadState: 'pending'});
});

test('opens media after the documents directory has moved', async () => {
  const directory = createTemporaryDirectory();
  const journalBeforeMove = await createTestJournal(undefined, createJournalServices(directory));
  await saveImage(journalBeforeMove);
  await journalBeforeMove.database.close();
  renameSync(directory, `${directory}-moved`);

  journal = await createTestJournal(undefined, createJournalServices(`${directory}-moved`));

  expect((await getImage()).uri).toContain('-moved/media/');
});
