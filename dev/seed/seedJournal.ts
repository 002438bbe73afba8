import {createBlankEntryFields} from '@hitherto/domain/entries/entryFields';
import type {EntryKind, EntryStatus} from '@hitherto/domain/entries/entryTypes';
import type {ScriptureRef} from '@hitherto/domain/scripture/scriptureRef';
import {millisecondsInDay} from 'date-fns/constants';
import {createCollection} from '@/features/collections/collectionRepository';
import {saveEntry} from '@/features/entries/entryRepository';
import {addPrayer, changeStatus} from '@/features/followUps/followUpRepository';
import type {Database} from '@/lib/database/database';
import {getToday, type Journal} from '@/lib/journal';
import sampleEntries from './sampleEntries.json';

type SampleEntry = (typeof sampleEntries)[number];

// When an entry with an outcome was prayed over and answered, as fractions of its age.
const PRAYER_AGE_FRACTIONS = [0.9, 0.75, 0.6];
const OUTCOME_AGE_FRACTION = 0.3;

function getBackdatedJournal(journal: Journal, daysAgo: number): Journal {
  return {
    ...journal,
    clock: {getTime: () => journal.clock.getTime() - daysAgo * millisecondsInDay},
  };
}

function parseOsisId(osisId: string): ScriptureRef {
  const [book = '', chapter, verse] = osisId.split('.');
  return {
    book,
    chapter: Number(chapter),
    verseStart: Number(verse),
    verseEnd: null,
    source: 'manual',
  };
}

async function seedEntry(
  journal: Journal,
  sample: SampleEntry,
  collectionId: string | null,
): Promise<void> {
  const {daysAgo, title, body, tags, osisId, sourceName = '', outcome} = sample;
  const entryId = journal.createId();
  const journalAtCreation = getBackdatedJournal(journal, daysAgo);
  await saveEntry(journalAtCreation, entryId, {
    ...createBlankEntryFields(getToday(journalAtCreation)),
    kind: sample.kind as EntryKind,
    title,
    body,
    tags,
    sourceName,
    collectionId,
    scriptureRefs: osisId ? [parseOsisId(osisId)] : [],
  });
  if (!outcome) return;

  for (const fraction of PRAYER_AGE_FRACTIONS)
    await addPrayer(getBackdatedJournal(journal, daysAgo * fraction), entryId);
  const journalAtOutcome = getBackdatedJournal(journal, daysAgo * OUTCOME_AGE_FRACTION);
  await changeStatus(journalAtOutcome, entryId, sample.status as EntryStatus, {text: outcome});
}

async function seedEntries(journal: Journal): Promise<void> {
  const collectionIds = new Map<string | undefined, string>();
  for (const name of new Set(sampleEntries.flatMap(({collectionName}) => collectionName ?? []))) {
    collectionIds.set(name, await createCollection(journal, name));
  }
  for (const sample of sampleEntries)
    await seedEntry(journal, sample, collectionIds.get(sample.collectionName) ?? null);
}

/** Adds two years of invented entries through the app's own repositories. */
export function seedJournal(journal: Journal): Promise<void> {
  // In one transaction, so that the open screens reload once and not after every write.
  return journal.database.write((db) => {
    const runTask: Database['write'] = (task) => task(db);
    return seedEntries({
      ...journal,
      database: {...journal.database, read: runTask, write: runTask},
    });
  });
}
