import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {ENTRY_PAGE_SIZE} from '@/features/entries/entryListRepository';
import {updateEntryRow} from '@/features/entries/entryRepository';
import {createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {addNote, changeStatus} from './followUpRepository';
import {listFulfilledEntries} from './fulfilledEntryRepository';

let journal;
let entryId;

beforeEach(async () => {
  journal = await createTestJournal();
  journal.clock.setTime(new Date(2027, 0, 10, 12).getTime());
  entryId = await createTestEntry(journal, {occurredAt: '2026-05-12'});
});

test('pairs each entry with its outcome, most recently fulfilled first', async () => {
  const otherId = await createTestEntry(journal, {title: 'The door', occurredAt: '2026-06-01'});
  await changeStatus(journal, entryId, 'fulfilled', {
    text: 'He came home.',
    occurredAt: '2026-12-24',
  });
  await changeStatus(journal, otherId, 'fulfilled', {
    text: 'I got the job.',
    occurredAt: '2026-07-01',
  });

  expect(await listFulfilledEntries(journal)).toMatchObject([
    {
      id: entryId,
      title: 'The river',
      occurredAt: '2026-05-12',
      fulfilledAt: '2026-12-24',
      outcome: 'He came home.',
    },
    {
      id: otherId,
      title: 'The door',
      occurredAt: '2026-06-01',
      fulfilledAt: '2026-07-01',
      outcome: 'I got the job.',
    },
  ]);
});

test('takes the first note since the change when the change has no text', async () => {
  await changeStatus(journal, entryId, 'fulfilled', {text: '', occurredAt: '2026-12-24'});
  for (const occurredAt of ['2026-12-01', '2026-12-26', '2026-12-30'])
    await addNote(journal, entryId, {text: `Note of ${occurredAt}`, occurredAt});

  expect(await listFulfilledEntries(journal)).toMatchObject([{outcome: 'Note of 2026-12-26'}]);
});

test('uses the change that was made last, even when it is dated earlier', async () => {
  await changeStatus(journal, entryId, 'fulfilled', {text: 'Too soon.'});
  await changeStatus(journal, entryId, 'in_progress');
  await changeStatus(journal, entryId, 'fulfilled', {
    text: 'He came home.',
    occurredAt: '2026-12-24',
  });

  expect(await listFulfilledEntries(journal)).toMatchObject([{outcome: 'He came home.'}]);
});

test('includes a fulfilled entry with no recorded change', async () => {
  await journal.database.write((db) => updateEntryRow(db, entryId, {status: 'fulfilled'}, 0));
  expect(await listFulfilledEntries(journal)).toMatchObject([{fulfilledAt: null, outcome: null}]);
});

test('leaves out reopened and deleted entries', async () => {
  await changeStatus(journal, entryId, 'fulfilled');
  await changeStatus(journal, entryId, 'in_progress');
  await deleteEntry(journal, await createTestEntry(journal, {status: 'fulfilled'}));

  expect(await listFulfilledEntries(journal)).toEqual([]);
});

test('pages through entries fulfilled on one day exactly once', async () => {
  const entryIds = [];
  for (let index = 0; index < ENTRY_PAGE_SIZE + 2; index++)
    entryIds.push(await createTestEntry(journal, {status: 'fulfilled', occurredAt: '2026-01-01'}));

  const firstPage = await listFulfilledEntries(journal);
  const secondPage = await listFulfilledEntries(journal, firstPage.at(-1));

  expect(secondPage).toHaveLength(2);
  expect([...firstPage, ...secondPage].map(({id}) => id).sort()).toEqual(entryIds.sort());
});
