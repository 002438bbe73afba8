import {addDays} from 'date-fns';
import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {getEntry} from '@/features/entries/entryRepository';
import {listFollowUps} from '@/features/followUps/followUpRepository';
import {openDatabase} from '@/lib/database/database';
import {getDatabaseFileName} from '@/lib/journal';
import {
  createJournalServices,
  createTestEntry,
  createTestJournal,
} from '../../../dev/testing/testJournal';
import {listReminderDates} from './reminderRepository';
import {
  answerPrompt,
  drawNextEntry,
  loadResurfacing,
  setResurfacingPreference,
} from './resurfacingRepository';

let services;
let journal;

beforeEach(async () => {
  services = createJournalServices();
  services.clock.setTime(new Date(2027, 0, 1, 12).getTime());
  journal = await createTestJournal(undefined, services);
});

afterEach(() => jest.restoreAllMocks());

function advanceDays(dayCount) {
  journal.clock.setTime(addDays(journal.clock.getTime(), dayCount).getTime());
}

async function createEligibleEntries(entryCount, overrides) {
  const entryIds = [];
  for (let index = 0; index < entryCount; index++)
    entryIds.push(await createTestEntry(journal, overrides));
  advanceDays(20);
  return entryIds;
}

async function getPickedId() {
  return (await loadResurfacing(journal)).entry?.id;
}

function setReminderDate(entryId, reminderDate) {
  return setResurfacingPreference(journal, entryId, {isResurfacingDisabled: false, reminderDate});
}

function disableResurfacing(entryId) {
  return setResurfacingPreference(journal, entryId, {
    isResurfacingDisabled: true,
    reminderDate: null,
  });
}

/** The dream wins every check-in; the highest random value gives the word otherwise. */
async function createWordAndDream() {
  await createTestEntry(journal, {kind: 'word', occurredAt: '2026-01-01'});
  const [dreamId] = await createEligibleEntries(1, {kind: 'dream'});
  jest.spyOn(Math, 'random').mockReturnValue(0.99);
  return dreamId;
}

describe('the daily pick', () => {
  test('stays the same across a restart', async () => {
    await createEligibleEntries(2);
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    const pickedId = await getPickedId();
    await journal.database.close();
    journal = await createTestJournal(undefined, services);
    random.mockReturnValue(0.99);

    expect((await loadResurfacing(journal)).entry.id).toBe(pickedId);
  });

  test('alternates between check-ins and general draws, starting with a check-in', async () => {
    await createWordAndDream();
    const kinds = [];
    for (let dayIndex = 0; dayIndex < 4; dayIndex++) {
      kinds.push((await loadResurfacing(journal)).entry.kind);
      advanceDays(1);
    }
    expect(kinds).toEqual(['dream', 'word', 'dream', 'word']);
  });

  test.each([
    ['deleted', (entryId) => deleteEntry(journal, entryId)],
    ['disabled', disableResurfacing],
  ])('is replaced when it is %s', async (_name, removeEntry) => {
    const entryIds = await createEligibleEntries(2);
    const pickedId = await getPickedId();
    await removeEntry(pickedId);

    expect(await getPickedId()).toBe(entryIds.find((id) => id !== pickedId));
  });

  test('is replaced by another check-in when a check-in is deleted', async () => {
    await createWordAndDream();
    await createEligibleEntries(1, {kind: 'dream'});
    await deleteEntry(journal, await getPickedId());

    expect((await loadResurfacing(journal)).entry.kind).toBe('dream');
  });

  test('reads the body of no entry but the one that it returns', async () => {
    await createEligibleEntries(5, {body: 'Body text'});
    const driver = await services.sqlite.openDriver(getDatabaseFileName(journal.uid));
    const query = jest.spyOn(driver, 'query');
    await loadResurfacing({...journal, database: await openDatabase(driver)});

    const results = await Promise.all(query.mock.results.map(({value}) => value));
    expect(JSON.stringify(results).match(/Body text/g)).toHaveLength(1);
  });

  test('changes nothing on the entry until it is answered', async () => {
    const [entryId] = await createEligibleEntries(1);
    const entry = await getEntry(journal, entryId);
    await loadResurfacing(journal);

    expect(await getEntry(journal, entryId)).toEqual(entry);
  });

  test('leaves out an entry answered in the last 30 days', async () => {
    const [firstId, secondId] = await createEligibleEntries(2);
    await answerPrompt(journal, firstId, null);
    advanceDays(30);
    jest.spyOn(Math, 'random').mockReturnValue(0);

    expect(await getPickedId()).toBe(secondId);
  });

  test('includes an entry again once it is enabled', async () => {
    const [entryId] = await createEligibleEntries(1);
    await disableResurfacing(entryId);
    expect(await loadResurfacing(journal)).toEqual({
      entry: null,
      isAnswered: false,
      nextDate: null,
    });

    await setReminderDate(entryId, null);
    expect(await getPickedId()).toBe(entryId);
  });
});

describe('with nothing eligible', () => {
  test('reports when the first entry will come back', async () => {
    await createTestEntry(journal);
    advanceDays(3);
    await createTestEntry(journal);

    expect(await loadResurfacing(journal)).toEqual({
      entry: null,
      isAnswered: false,
      nextDate: '2027-01-16',
    });
  });

  test('reports a new entry that comes back before an answered one', async () => {
    const [entryId] = await createEligibleEntries(1);
    await answerPrompt(journal, entryId, null);
    expect((await loadResurfacing(journal)).nextDate).toBe('2027-02-21');

    await createTestEntry(journal);
    expect((await loadResurfacing(journal)).nextDate).toBe('2027-02-05');
  });
});

describe('an answer', () => {
  test.each([
    ['a prayer', {kind: 'prayed'}, ['prayed']],
    ['a note', {kind: 'note', content: {text: 'He called.'}}, ['note']],
    ['a status', {kind: 'status_change', toStatus: 'in_progress'}, ['status_change']],
    ['the current status', {kind: 'status_change', toStatus: 'needs_prayer'}, []],
    ['a skip', null, []],
  ])('with %s marks the entry resurfaced', async (_name, followUp, expectedKinds) => {
    const [entryId] = await createEligibleEntries(1);
    await answerPrompt(journal, entryId, followUp);

    const {lastResurfacedAt, resurfaceCount} = await getEntry(journal, entryId);
    expect([new Date(lastResurfacedAt).getDate(), resurfaceCount]).toEqual([21, 1]);
    expect((await listFollowUps(journal, entryId)).map(({kind}) => kind)).toEqual(expectedKinds);
  });

  test('that is refused leaves the prompt open', async () => {
    await createEligibleEntries(1);
    const pickedId = await getPickedId();

    await expect(
      answerPrompt(journal, pickedId, {kind: 'note', content: {text: ' '}}),
    ).rejects.toThrow();
    expect(await loadResurfacing(journal)).toMatchObject({
      entry: {id: pickedId, lastResurfacedAt: null},
    });
  });

  test('ends the day although another entry is eligible', async () => {
    await createEligibleEntries(2);
    await answerPrompt(journal, await getPickedId(), null);

    expect(await loadResurfacing(journal)).toEqual({
      entry: null,
      isAnswered: true,
      nextDate: '2027-01-16',
    });
  });

  test.each([
    ['on request', () => drawNextEntry(journal)],
    ['the next day', () => advanceDays(1)],
  ])('is followed by another entry %s', async (_name, proceed) => {
    const entryIds = await createEligibleEntries(2);
    const pickedId = await getPickedId();
    await answerPrompt(journal, pickedId, null);
    await proceed();

    expect(await getPickedId()).toBe(entryIds.find((id) => id !== pickedId));
  });
});

describe('a reminder date', () => {
  test('shows an ineligible entry ahead of the draw, also when its day was missed', async () => {
    await createEligibleEntries(1);
    const entryId = await createTestEntry(journal);
    await setReminderDate(entryId, '2027-01-22');
    expect(await getPickedId()).not.toBe(entryId);

    advanceDays(3);
    expect(await getPickedId()).toBe(entryId);
  });

  test('shows each entry that is due on one day, then ends the day', async () => {
    const entryIds = [await createTestEntry(journal), await createTestEntry(journal)];
    for (const entryId of entryIds) await setReminderDate(entryId, '2027-01-02');
    advanceDays(1);
    await answerPrompt(journal, await getPickedId(), null);
    await answerPrompt(journal, await getPickedId(), null);

    expect(await loadResurfacing(journal)).toMatchObject({entry: null, isAnswered: true});
  });

  test('survives an answer given before it is due', async () => {
    const [entryId] = await createEligibleEntries(1);
    await setReminderDate(entryId, '2027-01-28');
    await answerPrompt(journal, entryId, null);

    expect((await loadResurfacing(journal)).nextDate).toBe('2027-01-28');
  });

  test('is listed once per day, in order, unless it is past or its entry is deleted', async () => {
    for (const date of ['2027-03-01', '2026-12-31', '2027-01-01', '2027-03-01'])
      await setReminderDate(await createTestEntry(journal), date);
    const deletedId = await createTestEntry(journal);
    await setReminderDate(deletedId, '2027-02-01');
    await deleteEntry(journal, deletedId);

    expect(await listReminderDates(journal)).toEqual(['2027-01-01', '2027-03-01']);
  });
});
