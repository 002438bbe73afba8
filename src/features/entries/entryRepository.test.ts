import {
  MAX_BODY_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '@hitherto/domain/entries/limits';
import {listFollowUps} from '@/features/followUps/followUpRepository';
import {listSyncItems} from '@/lib/sync/syncQueue';
import {createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {countEntries} from './entryListRepository';
import {getEntry} from './entryRepository';

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
});

const saveAndLoad = async (fields, entryId) =>
  getEntry(journal, await createTestEntry(journal, fields, entryId));

test('makes one entry from three concurrent saves', async () => {
  await Promise.all([1, 2, 3].map(() => createTestEntry(journal, {}, 'entry')));
  expect(await countEntries(journal)).toMatchObject({entryCount: 1});
});

test('changes no timestamp and queues nothing when an entry is saved unchanged', async () => {
  const original = await saveAndLoad({}, 'entry');
  journal.clock.setTime(Date.now() + 60_000);
  expect(await saveAndLoad({occurredAt: original.occurredAt}, 'entry')).toEqual(original);
  expect(await listSyncItems(journal.database)).toEqual([]);
});

test('stamps only the field that changed', async () => {
  const original = await saveAndLoad({}, 'entry');
  const {fieldUpdatedAt} = await saveAndLoad({title: 'The sea'}, 'entry');
  expect(fieldUpdatedAt.title).toBeGreaterThan(original.fieldUpdatedAt.title);
  expect(fieldUpdatedAt.body).toBe(original.fieldUpdatedAt.body);
});

test('records a status change with its from and to', async () => {
  await createTestEntry(journal, {}, 'entry');
  await createTestEntry(journal, {status: 'fulfilled'}, 'entry');
  expect(await listFollowUps(journal, 'entry')).toMatchObject([
    {kind: 'status_change', fromStatus: 'needs_prayer', toStatus: 'fulfilled'},
  ]);
});

test('treats case, spacing and a hash sign as the same tag', async () => {
  const {tags} = await saveAndLoad({
    tags: ['Healing', 'healing', ' HEALING ', '#healing', 'исцеление', '医治'],
  });
  expect(tags).toEqual(['healing', 'исцеление', '医治']);
});

test('stores Windows line ends as plain ones', async () => {
  expect(await saveAndLoad({body: 'one\r\ntwo\r\n'})).toMatchObject({body: 'one\ntwo'});
});

test('keeps SQL in a title as text', async () => {
  const title = "'); drop table entries; --";
  expect(await saveAndLoad({title})).toMatchObject({title});
});

test('saves a draft whose collection has been deleted', async () => {
  expect(await saveAndLoad({collectionId: 'deleted'})).toMatchObject({collectionId: null});
});

test('accepts a title and body at their limits', async () => {
  const fields = {title: 'x'.repeat(MAX_TITLE_LENGTH), body: 'y'.repeat(MAX_BODY_LENGTH)};
  expect(await saveAndLoad(fields)).toMatchObject(fields);
});

test.each([
  ['no kind', {kind: null}, 'Choose what kind'],
  ['a blank title', {title: '  '}, 'Give this entry a title'],
  ['a title over the limit', {title: 'x'.repeat(MAX_TITLE_LENGTH + 1)}, '120 characters'],
  ['a body over the limit', {body: 'x'.repeat(MAX_BODY_LENGTH + 1)}, '20,000 characters'],
  ['a tag over the limit', {tags: ['x'.repeat(MAX_TAG_LENGTH + 1)]}, '30 characters'],
  [
    'too many tags',
    {tags: Array.from({length: MAX_TAG_COUNT + 1}, (_value, index) => `t${index}`)},
    'up to 15 tags',
  ],
  ['a date that does not exist', {occurredAt: '2026-02-30'}, 'Choose a date'],
])('refuses %s and names the cause', async (_description, fields, expectedMessage) => {
  await expect(createTestEntry(journal, fields)).rejects.toThrow(expectedMessage);
});
