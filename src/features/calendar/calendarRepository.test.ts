import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {listDayKinds, listYears} from './calendarRepository';

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
  for (const occurredAt of ['2025-12-31', '2026-01-31', '2026-01-31', '2026-02-01'])
    await createTestEntry(journal, {occurredAt});
  await createTestEntry(journal, {occurredAt: '2026-01-31', kind: 'word'});
  await deleteEntry(journal, await createTestEntry(journal, {occurredAt: '2026-01-05'}));
});

test('lists each kind of a day once, within the month and without deleted entries', async () => {
  const dayKinds = await listDayKinds(journal, '2026-01-15');
  expect(dayKinds.map(({occurredAt, kind}) => `${occurredAt} ${kind}`).sort()).toEqual([
    '2026-01-31 dream',
    '2026-01-31 word',
  ]);
});

test('lists the years with their counts and last dates, latest first', async () => {
  expect(await listYears(journal)).toEqual([
    {year: '2026', entryCount: 4, lastDate: '2026-02-01'},
    {year: '2025', entryCount: 1, lastDate: '2025-12-31'},
  ]);
});
