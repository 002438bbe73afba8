import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {getEntry} from '@/features/entries/entryRepository';
import {createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {createCollection, deleteCollection, listCollections} from './collectionRepository';

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
});

test('lists collections alphabetically, whatever their case and accents', async () => {
  for (const name of ['Zion', 'Église', 'calling']) await createCollection(journal, name);
  expect((await listCollections(journal)).map(({name}) => name)).toEqual([
    'calling',
    'Église',
    'Zion',
  ]);
});

test.each([
  ['a blank name', '  ', 'Give this collection a name.'],
  ['a name of 61 characters', 'x'.repeat(61), '60 characters or fewer'],
])('refuses %s', async (_description, name, expectedMessage) => {
  await expect(createCollection(journal, name)).rejects.toThrow(expectedMessage);
});

test('does not count a deleted entry', async () => {
  const collectionId = await createCollection(journal, 'Family');
  await deleteEntry(journal, await createTestEntry(journal, {collectionId}));
  expect(await listCollections(journal)).toMatchObject([{name: 'Family', entryCount: 0}]);
});

test('keeps the entries of a deleted collection', async () => {
  const collectionId = await createCollection(journal, 'Family');
  const entryId = await createTestEntry(journal, {collectionId});
  await deleteCollection(journal, collectionId);
  expect(await getEntry(journal, entryId)).toMatchObject({collectionId: null});
});
