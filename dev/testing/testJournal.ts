import {createBlankEntryFields, type EntryFields} from '@hitherto/domain/entries/entryFields';
import {randomUUID} from 'node:crypto';
import {saveEntry} from '@/features/entries/entryRepository';
import {addDraftMedia, type NewMedia} from '@/features/media/mediaRepository';
import {
  type Account,
  getToday,
  type Journal,
  type JournalServices,
  openJournal,
} from '@/lib/journal';
import {type AdjustableClock, createAdjustableClock} from '../fakes/createAdjustableClock';
import {createFakeMediaStore, type FakeMediaStore} from '../fakes/createFakeMediaStore';
import {createNodeFileStorage} from './nodeFileStorage';
import {createNodeSqlite} from './nodeSqlite';
import {createTemporaryDirectory, createTemporaryFile} from './temporaryFiles';

interface Controls {
  clock: AdjustableClock;
  mediaStore: FakeMediaStore;
}

export type TestJournal = Journal & Controls;

/** Real SQLite and real files in `directory`, which stands for the phone's documents directory. */
export function createJournalServices(
  directory = createTemporaryDirectory(),
): JournalServices & Controls {
  const files = createNodeFileStorage(directory);
  return {
    sqlite: createNodeSqlite(directory),
    files,
    clock: createAdjustableClock(),
    createId: randomUUID,
    mediaStore: createFakeMediaStore(files),
  };
}

/** Opens a journal that needs no emulator. */
export async function createTestJournal(
  account: Account = {uid: 'ruth', email: 'ruth@example.com'},
  services = createJournalServices(),
): Promise<TestJournal> {
  return {
    ...(await openJournal(services, account)),
    clock: services.clock,
    mediaStore: services.mediaStore,
  };
}

export function createTestFields(
  journal: Journal,
  overrides: Partial<EntryFields> = {},
): EntryFields {
  return {
    ...createBlankEntryFields(getToday(journal)),
    kind: 'dream',
    title: 'The river',
    ...overrides,
  };
}

/** Saves an entry at the journal's current time and returns its id. */
export async function createTestEntry(
  journal: Journal,
  overrides: Partial<EntryFields> = {},
  entryId = journal.createId(),
): Promise<string> {
  await saveEntry(journal, entryId, createTestFields(journal, overrides));
  return entryId;
}

/** Adds an image, or what `overrides` describe, to the draft of `entryId` and returns its id. */
export function addTestMedia(
  journal: Journal,
  entryId: string,
  overrides: Partial<NewMedia> = {},
): Promise<string> {
  return addDraftMedia(journal, {
    entryId,
    type: 'image',
    sourceUri: createTemporaryFile(),
    fileExtension: 'jpg',
    ...overrides,
  });
}
