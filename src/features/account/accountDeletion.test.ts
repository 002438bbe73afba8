import {eq} from 'drizzle-orm/sql';
import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {deleteMediaRows, getMedia, recordUpload} from '@/features/media/mediaRepository';
import {media} from '@/lib/database/schema/journal';
import {createTemporaryDirectory} from '../../../dev/testing/temporaryFiles';
import {
  addTestMedia,
  createJournalServices,
  createTestEntry,
  createTestJournal,
} from '../../../dev/testing/testJournal';
import {eraseJournal} from './accountDeletion';

const listFiles = (directory) =>
  readdirSync(directory, {recursive: true}).filter((name) =>
    statSync(path.join(directory, name)).isFile(),
  );
const createSession = (journal) => ({end: jest.fn(() => journal.database.close())});

async function createJournalWithUpload(uid, directory) {
  const journal = await createTestJournal({uid, email: ''}, createJournalServices(directory));
  const mediaId = await addTestMedia(journal, 'entry');
  await createTestEntry(journal, {}, 'entry');
  const {localPath} = await getMedia(journal, mediaId);
  const uri = await journal.files.getUri(localPath);
  await recordUpload(journal, mediaId, await journal.mediaStore.put({name: localPath, uri}));
  return journal;
}

test('removes the uploads, the files and the database', async () => {
  const directory = createTemporaryDirectory();
  const journal = await createJournalWithUpload('ruth', directory);
  await eraseJournal(journal, createSession(journal));
  expect(listFiles(directory)).toEqual([]);
});

test('removes an upload whose removal was still queued', async () => {
  const directory = createTemporaryDirectory();
  const journal = await createJournalWithUpload('ruth', directory);
  await journal.database.write((db) => deleteMediaRows(db, eq(media.entryId, 'entry')));
  await eraseJournal(journal, createSession(journal));
  expect(listFiles(directory)).toEqual([]);
});

test('leaves the journal of another account on the phone', async () => {
  const directory = createTemporaryDirectory();
  await createJournalWithUpload('boaz', directory);
  const expectedFiles = listFiles(directory);
  const journal = await createJournalWithUpload('ruth', directory);
  await eraseJournal(journal, createSession(journal));
  expect(listFiles(directory)).toEqual(expectedFiles);
});

test('keeps the session open when an upload cannot be removed', async () => {
  const journal = await createJournalWithUpload('ruth', createTemporaryDirectory());
  const session = createSession(journal);
  jest.spyOn(journal.mediaStore, 'remove').mockRejectedValue(new Error('offline'));
  await expect(eraseJournal(journal, session)).rejects.toThrow('offline');
  expect(session.end).not.toHaveBeenCalled();
});
