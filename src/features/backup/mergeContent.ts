import {
  type CollectionRecord,
  countRecords,
  type EntryRecord,
  type FollowUpRecord,
  type JournalContent,
  type MediaRecord,
} from '@hitherto/domain/backup/backupFormat';
import {getReplacedTextNotes, mergeEntry} from '@hitherto/domain/backup/mergeRules';
import type {TaskMonitor} from '@hitherto/domain/backup/taskMonitor';
import {getChangedFields, mergeByField} from '@hitherto/domain/sync/fieldTimestamps';
import {eq, inArray} from 'drizzle-orm/sql';
import {updateEntryIndexes} from '@/features/entries/entryIndexes';
import {insertFollowUp} from '@/features/followUps/insertFollowUp';
import {unshareEntryEverywhere} from '@/features/teams/unshareEntryEverywhere';
import type {Queries} from '@/lib/database/database';
import {collections, entries, type Entry, followUps, media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {listIds, matchById, processBatches} from './batches';
import {getLocalPath} from './extractMedia';

export interface MergeCounts {
  addedEntryCount: number;
  /** Entries that were here, and gained a field's value, a follow-up or media. */
  updatedEntryCount: number;
  unchangedEntryCount: number;
  replacedBodyCount: number;
  /** Entries that one side had deleted, and that end in Recently deleted. */
  deletedEntryCount: number;
}

interface Merge {
  db: Queries;
  journal: Journal;
  addedEntryIds: Set<string>;
  /** Includes the added entries. */
  changedEntryIds: Set<string>;
  replacedBodyCount: number;
  deletedEntryCount: number;
}

function hasChanges<Row extends object>(row: Row, changes: Partial<Row>): boolean {
  return Object.keys(getChangedFields(row, changes)).length > 0;
}

async function mergeCollections({db}: Merge, records: CollectionRecord[]): Promise<void> {
  const rows = await db
    .select()
    .from(collections)
    .where(inArray(collections.id, listIds(records)));
  const {newRecords, pairs} = matchById(rows, records);
  if (newRecords.length > 0) await db.insert(collections).values(newRecords);
  for (const [local, record] of pairs) {
    await db
      .update(collections)
      .set(mergeByField(local, record))
      .where(eq(collections.id, local.id));
  }
}

async function updateEntry(merge: Merge, local: Entry, record: EntryRecord): Promise<void> {
  const {db, journal} = merge;
  const entryId = local.id;
  const merged = mergeEntry(local, record, journal.clock.getTime());
  const wasDeletedOnOneSide = (local.deletedAt === null) !== (record.deletedAt === null);
  if (wasDeletedOnOneSide && merged.deletedAt !== null) merge.deletedEntryCount++;
  if (!hasChanges(local, merged)) return;
  await db.update(entries).set(merged).where(eq(entries.id, entryId));
  merge.changedEntryIds.add(entryId);

  const notes = getReplacedTextNotes(local.body, merged.body);
  for (const text of notes) await insertFollowUp(db, journal, {entryId, kind: 'note', text});
  if (notes.length > 0) merge.replacedBodyCount++;
  if (merged.deletedAt !== null) await unshareEntryEverywhere(db, entryId);
}

async function mergeEntries(merge: Merge, records: EntryRecord[]): Promise<void> {
  const {db, addedEntryIds, changedEntryIds} = merge;
  const rows = await db
    .select()
    .from(entries)
    .where(inArray(entries.id, listIds(records)));
  const {newRecords, pairs} = matchById(rows, records);
  if (newRecords.length > 0) await db.insert(entries).values(newRecords);
  for (const {id} of newRecords) {
    addedEntryIds.add(id);
    changedEntryIds.add(id);
  }
  for (const [local, record] of pairs) await updateEntry(merge, local, record);
}

async function mergeFollowUps(
  {db, changedEntryIds}: Merge,
  records: FollowUpRecord[],
): Promise<void> {
  const rows = await db
    .select()
    .from(followUps)
    .where(inArray(followUps.id, listIds(records)));
  const {newRecords, pairs} = matchById(rows, records);
  if (newRecords.length > 0) await db.insert(followUps).values(newRecords);
  for (const {entryId} of newRecords) changedEntryIds.add(entryId);
  for (const [local, record] of pairs) {
    const merged = mergeByField(local, record);
    if (!hasChanges(local, merged)) continue;
    await db.update(followUps).set(merged).where(eq(followUps.id, local.id));
    changedEntryIds.add(merged.entryId);
  }
}

function toMediaRow(journal: Journal, record: MediaRecord): typeof media.$inferInsert {
  const {fileExtension, ...fields} = record;
  return {...fields, localPath: getLocalPath(journal, record), isDraft: false};
}

/** Media has no field timestamps: a row only gains a transcript that it lacks. */
async function mergeMedia(
  {db, journal, changedEntryIds}: Merge,
  records: MediaRecord[],
): Promise<void> {
  const rows = await db
    .select()
    .from(media)
    .where(inArray(media.id, listIds(records)));
  const {newRecords, pairs} = matchById(rows, records);
  const newRows = newRecords.map((record) => toMediaRow(journal, record));
  if (newRows.length > 0) await db.insert(media).values(newRows);
  for (const {entryId} of newRows) changedEntryIds.add(entryId);
  for (const [local, {transcript}] of pairs) {
    if (local.transcript !== null || transcript === null) continue;
    await db.update(media).set({transcript}).where(eq(media.id, local.id));
    changedEntryIds.add(local.entryId);
  }
}

/** Merges the rows of `content` by id, inside the caller's transaction. It deletes nothing. */
export async function mergeContent(
  db: Queries,
  journal: Journal,
  content: JournalContent,
  monitor: TaskMonitor,
): Promise<MergeCounts> {
  const merge: Merge = {
    db,
    journal,
    addedEntryIds: new Set(),
    changedEntryIds: new Set(),
    replacedBodyCount: 0,
    deletedEntryCount: 0,
  };

  monitor.startStage('saving', countRecords(content));
  await processBatches(content.collections, monitor, (batch) => mergeCollections(merge, batch));
  await processBatches(content.entries, monitor, (batch) => mergeEntries(merge, batch));
  await processBatches(content.followUps, monitor, (batch) => mergeFollowUps(merge, batch));
  await processBatches(content.media, monitor, (batch) => mergeMedia(merge, batch));

  const {addedEntryIds, changedEntryIds, replacedBodyCount, deletedEntryCount} = merge;
  monitor.startStage('indexing', changedEntryIds.size);
  await processBatches([...changedEntryIds], monitor, (batch) => updateEntryIndexes(db, ...batch));

  return {
    addedEntryCount: addedEntryIds.size,
    updatedEntryCount: changedEntryIds.size - addedEntryIds.size,
    unchangedEntryCount: content.entries.filter(({id}) => !changedEntryIds.has(id)).length,
    replacedBodyCount,
    deletedEntryCount,
  };
}
