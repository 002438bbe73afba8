import {addCalendarDays} from '@hitherto/domain/dates/calendarDate';
import {deleteEntry, restoreEntry} from '@/features/entries/entryDeletionRepository';
import {listEntries} from '@/features/entries/entryListRepository';
import {getToday} from '@/lib/journal';
import {addTestMedia, createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {media} from '@/lib/database/schema/journal';
import {selectEntries} from './entrySelection';
import {hideTheme, isRecomputeDue, loadInsights, unhideTheme} from './insightsRepository';
import {recomputeInsights, requestRecompute} from './recomputeInsights';

const MINUTE_MS = 60_000;
const ISAIAH = {book: 'Isa', chapter: 43, verseStart: 19, verseEnd: null, source: 'manual'};
const ENTRIES = [
  {title: 'First', body: 'A river.', occurredAt: '2026-05-31', scriptureRefs: [ISAIAH]},
  {title: 'Second', body: 'Two rivers.', occurredAt: '2026-06-01', scriptureRefs: [ISAIAH]},
  {title: 'Third', tags: ['River'], occurredAt: '2026-06-30'},
  {title: 'Fourth', body: 'A lamp.', occurredAt: '2026-07-01', status: 'fulfilled'},
  {title: 'Next', body: 'A tower.', occurredAt: '2026-08-01'},
  {title: 'Last', body: 'A field.', occurredAt: '2026-09-01'},
];

async function createJournal(entryCount = ENTRIES.length) {
  const journal = await createTestJournal();
  journal.clock.setTime(new Date(2027, 0, 10, 8).getTime());
  for (const fields of ENTRIES.slice(0, entryCount)) {
    await createTestEntry(journal, fields, fields.title);
  }
  return journal;
}

async function createComputedJournal(entryCount?) {
  const journal = await createJournal(entryCount);
  await recomputeInsights(journal);
  return journal;
}

const getThemes = async (journal) => (await loadInsights(journal)).result.patterns.themes;
const checkDue = async (journal) => isRecomputeDue(await loadInsights(journal), getToday(journal));
const advanceMinutes = ({clock}, minuteCount) =>
  clock.setTime(clock.getTime() + minuteCount * MINUTE_MS);

async function listSelection(journal, selector) {
  const {entryCount, filter} = selectEntries(await loadInsights(journal), selector);
  return {entryCount, titles: (await listEntries(journal, filter)).map(({title}) => title)};
}

describe('selectEntries', () => {
  test.each([
    [{type: 'theme', id: 'river'}, ['Third', 'Second', 'First']],
    [{type: 'theme', id: 'river', monthStart: '2026-06-01'}, ['Third', 'Second']],
    [{type: 'word', id: 'river'}, ['Third', 'Second', 'First']],
    [{type: 'scripture', id: 'Isa.43'}, ['Second', 'First']],
    [{type: 'status', id: 'fulfilled'}, ['Fourth']],
  ])('lists exactly the entries counted for %j', async (selector, titles) => {
    const selection = await listSelection(await createComputedJournal(), selector);
    expect(selection).toEqual({entryCount: titles.length, titles});
  });

  test('lists exactly the entries of a date cluster', async () => {
    const journal = await createJournal();
    for (let dayOffset = 0; dayOffset < 7; dayOffset++) {
      const occurredAt = addCalendarDays('2026-11-01', dayOffset);
      await createTestEntry(journal, {title: 'Retreat', occurredAt});
    }
    await recomputeInsights(journal);
    const [{key}] = (await loadInsights(journal)).result.patterns.dateClusters;
    expect(await listSelection(journal, {type: 'dateCluster', id: key})).toEqual({
      entryCount: 7,
      titles: Array(7).fill('Retreat'),
    });
  });

  test.each([{type: 'theme', id: 'tower'}, {type: 'status', id: 'lost'}, {type: 'other'}])(
    'selects nothing for the unknown %j',
    async (selector) => {
      const insights = await loadInsights(await createComputedJournal());
      expect(selectEntries(insights, selector)).toBeUndefined();
    },
  );
});

test('counts the words of a transcript', async () => {
  const journal = await createJournal();
  await addTestMedia(journal, 'Spoken', {type: 'audio'});
  await journal.database.write((db) => db.update(media).set({transcript: 'by the river'}));
  await createTestEntry(journal, {title: 'Spoken'}, 'Spoken');
  await recomputeInsights(journal);
  expect((await listSelection(journal, {type: 'theme', id: 'river'})).titles).toContain('Spoken');
});

test('counts each entry once in a journal of several pages on one date', async () => {
  const journal = await createTestJournal();
  for (let count = 0; count < 205; count++) await createTestEntry(journal);
  await recomputeInsights(journal);
  expect((await getThemes(journal))[0].entryIndexes).toHaveLength(205);
});

test('drops a deleted entry without a recompute', async () => {
  const journal = await createComputedJournal();
  await deleteEntry(journal, 'Second');
  expect(await listSelection(journal, {type: 'theme', id: 'river'})).toEqual({
    entryCount: 2,
    titles: ['Third', 'First'],
  });
});

test('counts a restored entry again', async () => {
  const journal = await createComputedJournal();
  await deleteEntry(journal, 'Second');
  await restoreEntry(journal, 'Second');
  expect((await getThemes(journal))[0].entryIndexes).toHaveLength(3);
});

test('keeps a theme hidden through a recompute', async () => {
  const journal = await createComputedJournal();
  await hideTheme(journal, (await getThemes(journal))[0]);
  await recomputeInsights(journal);
  expect(await getThemes(journal)).toEqual([]);
});

test('shows a theme again once it is unhidden', async () => {
  const journal = await createComputedJournal();
  const themes = await getThemes(journal);
  await hideTheme(journal, themes[0]);
  await unhideTheme(journal, 'river');
  expect(await getThemes(journal)).toEqual(themes);
});

describe('isRecomputeDue', () => {
  test('is false with four entries', async () => {
    expect(await checkDue(await createJournal(4))).toBe(false);
  });

  test('is true when the fifth entry arrives', async () => {
    expect(await checkDue(await createJournal(5))).toBe(true);
  });

  test('is true when a fifth entry replaces a deleted one on the same day', async () => {
    const journal = await createComputedJournal(5);
    await deleteEntry(journal, 'First');
    await createTestEntry(journal);
    expect(await checkDue(journal)).toBe(true);
  });

  test('is false for the rest of the day, even after a new entry', async () => {
    const journal = await createComputedJournal();
    await createTestEntry(journal);
    advanceMinutes(journal, 15 * 60 + 58);
    expect(await checkDue(journal)).toBe(false);
  });

  test('is true just after local midnight', async () => {
    const journal = await createComputedJournal();
    advanceMinutes(journal, 16 * 60 + 1);
    expect(await checkDue(journal)).toBe(true);
  });
});

describe('requestRecompute', () => {
  async function requestTwice(minutesApart) {
    const journal = await createComputedJournal();
    await requestRecompute(journal);
    await createTestEntry(journal);
    advanceMinutes(journal, minutesApart);
    const delayMinutes = Math.round((await requestRecompute(journal)) / MINUTE_MS);
    return {delayMinutes, countedCount: (await loadInsights(journal)).result.patterns.entryCount};
  }

  test('refuses a second request within the hour', async () => {
    expect(await requestTwice(20)).toEqual({delayMinutes: 40, countedCount: 6});
  });

  test('runs again after an hour', async () => {
    expect(await requestTwice(60)).toEqual({delayMinutes: 0, countedCount: 7});
  });
});
