import {createTaskMonitor} from '@hitherto/domain/backup/taskMonitor';
import {millisecondsInDay} from 'date-fns/constants';
import {strFromU8, unzipSync} from 'fflate';
import {createCollection, deleteCollection} from '@/features/collections/collectionRepository';
import {deleteEntry, purgeDeletedEntries} from '@/features/entries/entryDeletionRepository';
import {getEntry, saveEntry, selectEntry} from '@/features/entries/entryRepository';
import {listFollowUps} from '@/features/followUps/followUpRepository';
import {listMedia} from '@/features/media/mediaRepository';
import {saveProfile} from '@/features/profile/profileRepository';
import {searchEntries} from '@/features/search/searchRepository';
import {getMediaDirectory} from '@/lib/journal';
import {listSyncItems} from '@/lib/sync/syncQueue';
import {
  createBackupBytes,
  importBytes,
  importUri,
  readJournalState,
  readUri,
} from '../../../dev/testing/backupFixtures';
import {addTestMedia, createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {createBackup, exportJson} from './createBackup';

const ENTRY_ID = 'river';

async function createJournalWithPhoto(fields = {}) {
  const journal = await createTestJournal();
  await addTestMedia(journal, ENTRY_ID);
  await createTestEntry(journal, {body: 'The water was clear.', ...fields}, ENTRY_ID);
  return journal;
}

async function restoreInto(destination, source) {
  return importBytes(destination, await createBackupBytes(source));
}

async function createTwoPhones(fields) {
  const phone = await createJournalWithPhoto(fields);
  const otherPhone = await createTestJournal();
  await restoreInto(otherPhone, phone);
  return [phone, otherPhone];
}

function advanceDays(journal, dayCount) {
  journal.clock.setTime(Date.now() + dayCount * millisecondsInDay);
}

async function editOnDay(journal, dayCount, changes) {
  advanceDays(journal, dayCount);
  const entry = await getEntry(journal, ENTRY_ID);
  await saveEntry(journal, ENTRY_ID, {...entry, ...changes, removedMediaIds: []});
}

async function exportUri(journal) {
  return (await exportJson(journal, createTaskMonitor())).uri;
}

describe('backup', () => {
  test('is a standard ZIP of the versioned JSON and the media', async () => {
    const journal = await createJournalWithPhoto({occurredAt: '2023-01-01'});
    const [{id}] = await listMedia(journal, ENTRY_ID);

    const files = unzipSync(await createBackupBytes(journal));

    expect(strFromU8(files[`media/${id}.jpg`])).toBe('bytes');
    expect(JSON.parse(strFromU8(files['journal.json']))).toMatchObject({
      format: 'hitherto-journal',
      version: 1,
      entries: [{title: 'The river', occurredAt: '2023-01-01'}],
    });
  });

  test('leaves out the media of a draft', async () => {
    const journal = await createTestJournal();
    await addTestMedia(journal, 'unsaved');

    expect(Object.keys(unzipSync(await createBackupBytes(journal)))).toEqual(['journal.json']);
  });

  test('counts the files that the phone no longer has', async () => {
    const journal = await createJournalWithPhoto();
    await journal.files.removeDirectory(getMediaDirectory(journal.uid));

    expect(await createBackup(journal, createTaskMonitor())).toMatchObject({missingFileCount: 1});
  });

  test('is refused when the phone lacks the space', async () => {
    const journal = await createJournalWithPhoto();
    journal.files.getFreeByteCount = async () => 1000;

    await expect(createBackupBytes(journal)).rejects.toMatchObject({reason: 'insufficientSpace'});
  });
});

describe('restore', () => {
  test('a second restore adds nothing', async () => {
    const [phone, otherPhone] = await createTwoPhones();

    expect(await restoreInto(otherPhone, phone)).toMatchObject({
      addedEntryCount: 0,
      updatedEntryCount: 0,
      unchangedEntryCount: 1,
      imageCount: 0,
    });
  });

  test('makes restored entries searchable', async () => {
    const [, otherPhone] = await createTwoPhones();

    expect(await searchEntries(otherPhone, 'water')).toMatchObject([{id: ENTRY_ID}]);
  });

  test('puts media in the restoring account’s directory and queues its upload', async () => {
    const otherAccount = await createTestJournal({uid: 'naomi', email: 'naomi@example.com'});

    await restoreInto(otherAccount, await createJournalWithPhoto());

    expect(await listMedia(otherAccount, ENTRY_ID)).toMatchObject([
      {localPath: expect.stringMatching(/^media\/naomi\//), uploadState: 'pending'},
    ]);
  });

  test('brings back a file whose row exists', async () => {
    const journal = await createJournalWithPhoto();
    const backupBytes = await createBackupBytes(journal);
    await journal.files.removeDirectory(getMediaDirectory(journal.uid));

    await importBytes(journal, backupBytes);

    const [{uri}] = await listMedia(journal, ENTRY_ID);
    expect(readUri(uri).toString()).toBe('bytes');
  });

  test('a JSON export restores the entries and reports the media as missing', async () => {
    const source = await createJournalWithPhoto();

    const report = await importUri(await createTestJournal(), await exportUri(source));

    expect(report).toMatchObject({addedEntryCount: 1, skippedItems: [{reason: 'missingFile'}]});
  });

  test('a ZIP completes what a JSON export began', async () => {
    const source = await createJournalWithPhoto();
    const journal = await createTestJournal();
    await importUri(journal, await exportUri(source));

    await restoreInto(journal, source);

    expect(await readJournalState(journal)).toEqual(await readJournalState(source));
  });

  test('queues a profile that the backup changed', async () => {
    const source = await createTestJournal();
    await saveProfile(source, {displayName: 'Ruth', reminderFrequency: 'daily'});
    const journal = await createTestJournal();

    await restoreInto(journal, source);

    expect(await listSyncItems(journal.database)).toMatchObject([{type: 'profile.save'}]);
  });
});

describe('merge', () => {
  test('keeps both edits when two phones changed different fields', async () => {
    const [phone, otherPhone] = await createTwoPhones();
    await editOnDay(phone, 1, {title: 'The wide river'});
    await editOnDay(otherPhone, 2, {tags: ['healing']});

    await restoreInto(phone, otherPhone);

    expect(await getEntry(phone, ENTRY_ID)).toMatchObject({
      title: 'The wide river',
      tags: ['healing'],
    });
  });

  test('an older backup does not undo a later edit', async () => {
    const [phone, otherPhone] = await createTwoPhones();
    await editOnDay(phone, 1, {body: 'The water rose.'});
    const expected = await readJournalState(phone);

    await restoreInto(phone, otherPhone);

    expect(await readJournalState(phone)).toEqual(expected);
  });

  test('keeps replaced body text as one follow-up, however often it is restored', async () => {
    const [phone, otherPhone] = await createTwoPhones();
    await editOnDay(otherPhone, 1, {body: 'The water rose.'});

    await restoreInto(phone, otherPhone);
    await restoreInto(phone, otherPhone);

    expect((await getEntry(phone, ENTRY_ID)).body).toBe('The water rose.');
    expect(await listFollowUps(phone, ENTRY_ID)).toMatchObject([
      {kind: 'note', text: expect.stringContaining('The water was clear.')},
    ]);
  });

  test('keeps all of a replaced body that exceeds one follow-up', async () => {
    const [phone, otherPhone] = await createTwoPhones({body: 'river '.repeat(3000)});
    await editOnDay(otherPhone, 1, {body: 'Short.'});

    await restoreInto(phone, otherPhone);

    const texts = (await listFollowUps(phone, ENTRY_ID)).map(({text}) => text);
    expect(texts.join(' ').match(/river/g)).toHaveLength(3000);
    expect(Math.max(...texts.map(({length}) => length))).toBeLessThanOrEqual(5000);
  });

  test('an old deletion moves an entry to Recently deleted instead of purging it', async () => {
    const [phone, otherPhone] = await createTwoPhones();
    await deleteEntry(otherPhone, ENTRY_ID);
    advanceDays(phone, 90);

    await restoreInto(phone, otherPhone);
    await purgeDeletedEntries(phone);

    const entry = await phone.database.read((db) => selectEntry(db, ENTRY_ID));
    expect(entry).toMatchObject({deletedAt: expect.any(Number)});
  });

  test('reports an entry that stays in Recently deleted', async () => {
    const [phone, otherPhone] = await createTwoPhones();
    await deleteEntry(phone, ENTRY_ID);

    expect(await restoreInto(phone, otherPhone)).toMatchObject({deletedEntryCount: 1});
  });

  test('brings back a deleted collection with its entries', async () => {
    const journal = await createTestJournal();
    const collectionId = await createCollection(journal, 'Family');
    await createTestEntry(journal, {collectionId}, ENTRY_ID);
    const backupBytes = await createBackupBytes(journal);
    await deleteCollection(journal, collectionId);

    await importBytes(journal, backupBytes);

    expect(await getEntry(journal, ENTRY_ID)).toMatchObject({collectionId});
  });
});
