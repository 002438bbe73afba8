import {millisecondsInDay} from 'date-fns/constants';
import {getMedia} from '@/features/media/mediaRepository';
import {addTestMedia, createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {
  deleteEntry,
  getRemainingDayCount,
  listDeletedEntries,
  purgeDeletedEntries,
  purgeEntry,
  restoreEntry,
} from './entryDeletionRepository';
import {ENTRY_PAGE_SIZE, listEntries} from './entryListRepository';
import {getEntry} from './entryRepository';

let journal, image;
beforeEach(async () => {
  journal = await createTestJournal();
  image = await getMedia(journal, await addTestMedia(journal, 'entry'));
  await createTestEntry(journal, {tags: ['water']}, 'entry');
});

async function deleteAndPurgeAfter(dayCount) {
  await deleteEntry(journal, 'entry');
  journal.clock.setTime(Date.now() + dayCount * millisecondsInDay);
  await purgeDeletedEntries(journal);
}

test('hides a deleted entry', async () => {
  await deleteEntry(journal, 'entry');
  expect(await getEntry(journal, 'entry')).toBeNull();
});

test('restores an entry with its tags and media', async () => {
  await deleteEntry(journal, 'entry');
  await restoreEntry(journal, 'entry');
  expect(await listEntries(journal, {tag: 'water'})).toMatchObject([{id: 'entry', imageCount: 1}]);
});

test('keeps a deleted entry for 29 days', async () => {
  await deleteAndPurgeAfter(29);
  expect(await listDeletedEntries(journal)).toHaveLength(1);
});

test('purges a deleted entry and its files after 30 days', async () => {
  await deleteAndPurgeAfter(30.001);
  expect(await listDeletedEntries(journal)).toEqual([]);
  expect(await journal.files.getUri(image.localPath)).toBeNull();
});

test('never purges an entry that is not deleted', async () => {
  await purgeEntry(journal, 'entry');
  expect(await listEntries(journal)).toMatchObject([{id: 'entry', imageCount: 1}]);
});

test('pages through entries deleted at one instant exactly once', async () => {
  journal.clock.getTime = () => 1;
  const entryIds = Array.from({length: ENTRY_PAGE_SIZE + 2}, (_value, index) => `entry${index}`);
  for (const entryId of entryIds)
    await deleteEntry(journal, await createTestEntry(journal, {}, entryId));

  const firstPage = await listDeletedEntries(journal);
  const secondPage = await listDeletedEntries(journal, firstPage.at(-1));

  expect(secondPage).toHaveLength(2);
  expect([...firstPage, ...secondPage].map(({id}) => id).sort()).toEqual(entryIds.sort());
});

test.each([
  [0, 30],
  [28.5, 2],
  [31, 1],
])('%p days after deletion, reports %p days left', (dayCount, expectedCount) => {
  expect(getRemainingDayCount({deletedAt: 0}, dayCount * millisecondsInDay)).toBe(expectedCount);
});
