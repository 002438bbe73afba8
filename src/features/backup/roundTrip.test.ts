import {ENTRY_KINDS, ENTRY_STATUSES} from '@hitherto/domain/entries/entryTypes';
import fc from 'fast-check';
import {eq} from 'drizzle-orm/sql';
import {createCollection} from '@/features/collections/collectionRepository';
import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {updateEntryRow} from '@/features/entries/entryRepository';
import {insertFollowUp} from '@/features/followUps/insertFollowUp';
import {storedHiddenThemes} from '@/features/insights/storedValues';
import {saveProfile} from '@/features/profile/profileRepository';
import {collections, entries, followUps, media} from '@/lib/database/schema/journal';
import {writeStoredValue} from '@/lib/database/storedValue';
import {
  createBackupBytes,
  importBytes,
  readJournalState,
} from '../../../dev/testing/backupFixtures';
import {createTemporaryFile} from '../../../dev/testing/temporaryFiles';
import {addTestMedia, createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';

const OPTIONS = {seed: 20270110, numRuns: 30};

const text = (maxLength) => fc.string({unit: 'binary', maxLength});
const requiredText = (maxLength) => text(maxLength).map((value) => `a${value}`);
const calendarDate = fc
  .date({min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true})
  .map((date) => date.toISOString().slice(0, 10));

// A reader that scans for ZIP signatures would end a file at these.
const fileBytes = fc
  .array(fc.oneof(fc.uint8Array(), fc.constantFrom([80, 75, 3, 4], [80, 75, 7, 8], [80, 75, 5, 6])))
  .map((pieces) => Uint8Array.from(pieces.flatMap((piece) => [...piece])));

const mediaModel = fc.record({
  bytes: fileBytes,
  format: fc.constantFrom(
    {type: 'image', fileExtension: 'jpg'},
    {type: 'audio', fileExtension: 'm4a', durationSec: 12.25, waveform: [0, 0.5, 1]},
  ),
  columns: fc.record({transcript: fc.option(text(50)), isImported: fc.boolean()}),
});

const entryModel = fc.record({
  fields: fc.record({
    kind: fc.constantFrom(...ENTRY_KINDS),
    status: fc.constantFrom(...ENTRY_STATUSES),
    title: requiredText(20),
    body: text(500),
    sourceName: text(10),
    occurredAt: calendarDate,
    tags: fc.array(fc.oneof(text(5), fc.constantFrom('河流', 'Ésaïe', 'שלום')), {maxLength: 15}),
    scriptureRefs: fc.subarray([
      {book: 'John', chapter: 3, verseStart: 16, verseEnd: null, source: 'manual'},
      {book: '1Sam', chapter: 7, verseStart: 12, verseEnd: 13, source: 'suggested'},
    ]),
  }),
  changes: fc.record({
    reminderDate: fc.option(calendarDate),
    lastResurfacedAt: fc.option(fc.nat()),
    resurfaceCount: fc.nat(9),
    isResurfacingDisabled: fc.boolean(),
  }),
  collectionIndex: fc.nat(3),
  followUps: fc.array(fc.record({kind: fc.constantFrom('note', 'prayed'), text: text(80)}), {
    maxLength: 3,
  }),
  media: fc.array(mediaModel, {maxLength: 3}),
  isDeleted: fc.boolean(),
});

const journalModel = fc.record({
  displayName: requiredText(10),
  hiddenThemes: fc.uniqueArray(
    fc.record({key: text(8), label: text(8), termKeys: fc.array(text(8))}),
    {selector: ({key}) => key, maxLength: 3},
  ),
  collectionNames: fc.array(requiredText(10), {maxLength: 3}),
  entries: fc.array(entryModel, {maxLength: 6}),
});

async function addEntry(journal, model, collectionIds) {
  const entryId = journal.createId();
  for (const {bytes, format, columns} of model.media) {
    const sourceUri = createTemporaryFile(bytes);
    const id = await addTestMedia(journal, entryId, {...format, sourceUri});
    await journal.database.write((db) => db.update(media).set(columns).where(eq(media.id, id)));
  }
  const collectionId = collectionIds[model.collectionIndex] ?? null;
  await createTestEntry(journal, {...model.fields, collectionId}, entryId);
  await journal.database.write(async (db) => {
    await updateEntryRow(db, entryId, model.changes, journal.clock.getTime());
    for (const followUp of model.followUps)
      await insertFollowUp(db, journal, {entryId, ...followUp});
  });
  if (model.isDeleted) await deleteEntry(journal, entryId);
}

async function createJournal(model) {
  const journal = await createTestJournal();
  await saveProfile(journal, {displayName: model.displayName, reminderFrequency: 'weekly'});
  await journal.database.write((db) =>
    writeStoredValue(db, storedHiddenThemes, model.hiddenThemes),
  );
  const collectionIds = [];
  for (const name of model.collectionNames)
    collectionIds.push(await createCollection(journal, name));
  for (const entry of model.entries) await addEntry(journal, entry, collectionIds);
  return journal;
}

/** Reads whole rows, so that a column which the backup format lacks fails the test. */
async function readEverything(journal) {
  const tables = await journal.database.read(async (db) => {
    const rows = [];
    for (const table of [collections, entries, followUps, media]) {
      rows.push(await db.select().from(table).orderBy(table.id));
    }
    return rows;
  });
  return {tables, state: await readJournalState(journal)};
}

test('any journal survives backup and restore on an empty install unchanged', () =>
  fc.assert(
    fc.asyncProperty(journalModel, async (model) => {
      const original = await createJournal(model);
      const restored = await createTestJournal();

      await importBytes(restored, await createBackupBytes(original));

      expect(await readEverything(restored)).toEqual(await readEverything(original));
    }),
    OPTIONS,
  ));

test('restoring any journal onto itself changes nothing', () =>
  fc.assert(
    fc.asyncProperty(journalModel, async (model) => {
      const journal = await createJournal(model);
      const expected = await readEverything(journal);

      await importBytes(journal, await createBackupBytes(journal));

      expect(await readEverything(journal)).toEqual(expected);
    }),
    {...OPTIONS, numRuns: 15},
  ));
