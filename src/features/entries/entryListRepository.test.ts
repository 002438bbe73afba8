import {createCollection} from '@/features/collections/collectionRepository';
import {changeStatus} from '@/features/followUps/followUpRepository';
import {addTestMedia, createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {deleteEntry} from './entryDeletionRepository';
import {ENTRY_PAGE_SIZE, listEntries, listTags} from './entryListRepository';

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
});

const listIds = async (filter, cursor) =>
  (await listEntries(journal, filter, cursor)).map(({id}) => id);

test('lists by the date occurred, newest first', async () => {
  const newerId = await createTestEntry(journal, {occurredAt: '2026-05-02'});
  const olderId = await createTestEntry(journal, {occurredAt: '2026-05-01'});
  expect(await listIds()).toEqual([newerId, olderId]);
});

test.each([{}, {tag: 'water'}])(
  'pages through entries of one instant exactly once under the filter %j',
  async (filter) => {
    journal.clock.getTime = () => 1;
    const entryIds = [];
    for (let index = 0; index < ENTRY_PAGE_SIZE + 5; index++)
      entryIds.push(await createTestEntry(journal, {tags: ['water']}));

    const firstPage = await listEntries(journal, filter);
    const pagedIds = [...firstPage.map(({id}) => id), ...(await listIds(filter, firstPage.at(-1)))];

    expect(pagedIds.sort()).toEqual(entryIds.sort());
  },
);

test('combines kind, status, tag and collection', async () => {
  const collectionId = await createCollection(journal, 'Family');
  const fields = {kind: 'vision', status: 'fulfilled', tags: ['医治'], collectionId};
  const entryId = await createTestEntry(journal, fields);
  for (const difference of [
    {kind: 'dream'},
    {status: 'in_progress'},
    {tags: []},
    {collectionId: null},
  ]) {
    await createTestEntry(journal, {...fields, ...difference});
  }
  expect(await listIds({kind: 'vision', status: 'fulfilled', tag: '医治', collectionId})).toEqual([
    entryId,
  ]);
});

test('follows a status change under a tag filter', async () => {
  const entryId = await createTestEntry(journal, {tags: ['water']});
  await changeStatus(journal, entryId, 'in_progress');
  expect(await listIds({tag: 'water', status: 'in_progress'})).toEqual([entryId]);
});

test.each([
  ['2026-05', 2],
  ['2026-05-31', 1],
])('filters by the date prefix %s', async (datePrefix, expectedCount) => {
  for (const occurredAt of ['2026-04-30', '2026-05-01', '2026-05-31', '2026-06-01'])
    await createTestEntry(journal, {occurredAt});
  expect(await listIds({datePrefix})).toHaveLength(expectedCount);
});

test('summarizes saved media and ignores a draft’s', async () => {
  await addTestMedia(journal, 'entry');
  await addTestMedia(journal, 'entry', {type: 'audio', durationSec: 62});
  await createTestEntry(journal, {}, 'entry');
  await addTestMedia(journal, 'entry');
  expect(await listEntries(journal)).toMatchObject([{imageCount: 1, audioDurationSec: 62}]);
});

test('does not count a deleted entry under its tag', async () => {
  await createTestEntry(journal, {tags: ['water']});
  await deleteEntry(journal, await createTestEntry(journal, {tags: ['water', 'fire']}));
  expect(await listTags(journal)).toEqual([{tag: 'water', entryCount: 1}]);
});

test('returns quotes, backslashes and references unchanged in a summary', async () => {
  const title = '["a\\b"] 🔥';
  const scriptureRefs = [
    {book: 'John', chapter: 3, verseStart: 16, verseEnd: null, source: 'manual'},
  ];
  await createTestEntry(journal, {title, body: '{"a": 1}', scriptureRefs});
  expect(await listEntries(journal)).toMatchObject([{title, excerpt: '{"a": 1}', scriptureRefs}]);
});
