import fc from 'fast-check';
import {createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {listFollowUps} from './followUpRepository';
import {insertFollowUp} from './insertFollowUp';
import {getPrayerHistory, listPrayerDays, loadTimeline} from './timelineRepository';

let journal;

beforeEach(async () => {
  journal = await createTestJournal();
});

/** Takes `[kind, day of January 2027]` pairs in the order that they were written. */
async function createEntryWithFollowUps(followUps) {
  const entryId = await createTestEntry(journal);
  await journal.database.write(async (db) => {
    for (const [index, [kind, day]] of followUps.entries()) {
      const clock = {getTime: () => index};
      await insertFollowUp(db, {...journal, clock}, {entryId, kind, occurredAt: `2027-01-0${day}`});
    }
  });
  return entryId;
}

test('collapses each run of prayers, newest first', async () => {
  const entryId = await createEntryWithFollowUps([
    ['prayed', 1],
    ['prayed', 3],
    ['note', 3],
    ['prayed', 3],
  ]);

  expect(await loadTimeline(journal, entryId)).toMatchObject({
    hasMore: false,
    items: [
      {kind: 'prayer_run', prayerCount: 1},
      {kind: 'note'},
      {kind: 'prayer_run', prayerCount: 2, firstDate: '2027-01-01', lastDate: '2027-01-03'},
    ],
  });
});

test('gives a prefix of the whole timeline, with complete runs, for any limit', async () => {
  const followUp = fc.tuple(
    fc.constantFrom('prayed', 'prayed', 'note'),
    fc.integer({min: 1, max: 5}),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(followUp, {maxLength: 25, size: 'max'}),
      fc.integer({min: 1, max: 8}),
      async (followUps, eventLimit) => {
        const entryId = await createEntryWithFollowUps(followUps);
        const allKinds = (await listFollowUps(journal, entryId)).map(({kind}) => kind);
        const noteIndexes = allKinds.flatMap((kind, index) => (kind === 'note' ? [index] : []));
        const {items, hasMore} = await loadTimeline(journal, entryId, eventLimit);

        const kinds = items.flatMap((item) =>
          item.kind === 'prayer_run' ? Array(item.prayerCount).fill('prayed') : item.kind,
        );
        expect(kinds).toEqual(allKinds.slice(0, noteIndexes[eventLimit]));
        expect(hasMore).toBe(noteIndexes.length > eventLimit);
      },
    ),
    {seed: 20270110, numRuns: 60},
  );
});

test('lists the days of one run only', async () => {
  const entryId = await createEntryWithFollowUps([
    ['prayed', 2],
    ['note', 2],
    ['prayed', 2],
    ['prayed', 4],
    ['prayed', 4],
  ]);
  const {items} = await loadTimeline(journal, entryId);

  expect(await listPrayerDays(journal, entryId, items[0].range)).toEqual([
    {date: '2027-01-04', prayerCount: 2},
    {date: '2027-01-02', prayerCount: 1},
  ]);
});

test('counts one entry’s prayers across runs, with the last date', async () => {
  await createEntryWithFollowUps([['prayed', 9]]);
  const entryId = await createEntryWithFollowUps([
    ['prayed', 1],
    ['note', 2],
    ['prayed', 3],
    ['note', 4],
  ]);

  expect(await getPrayerHistory(journal, entryId)).toEqual({
    prayerCount: 2,
    lastDate: '2027-01-03',
  });
});
