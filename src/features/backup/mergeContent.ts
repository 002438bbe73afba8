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
import {eq} from 'drizzle-orm/sql';
import {updateEntryIndexes} from '@/features/entries/entryIndexes';
import {selectEntry} from '@/features/entries/entryRepository';
import {insertFollowUp} from '@/features/followUps/insertFollowUp';
import {unshareEntryEverywhere} from '@/features/teams/unshareEntryEverywhere';
import type {Queries} from '@/lib/database/database';
import {collections, entries, followUps, media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {getLocalPath} from './extractMedia';

export interface MergeCounts {
  addedEntryCount: number;
  /** Entries that were here, and gained a field's value, a follow-up or media. */
  updatedEntryCount: number;
  unchangedEntryCount: number;
  replacedBodyCount: number;
}

interface Merge {
  db: Queries;
  journal: Journal;
  addedEntryIds: Set<string>;
  /** Includes the added entries. */
  changedEntryIds: Set<string>;
  replacedBodyCount: number;
}

function hasChanges<Row extends object>(row: Row, changes: Partial<Row>): boolean {
  return Object.keys(getChangedFields(row, changes)).length > 0;
}

async function mergeCollection({db}: Merge, record: CollectionRecord): Promise<void> {
  const hasId = eq(collections.id, record.id);
  const local = await db.select().from(collections).where(hasId).get();
  if (local) await db.update(collections).set(mergeByField(local, record)).where(hasId);
  else await db.insert(collections).values(record);
}

async function mergeEntryRecord(merge: Merge, record: EntryRecord): Promise<void> {
  const {db, journal} = merge;
  const entryId = record.id;
  const local = await selectEntry(db, entryId);
  if (!local) {
    await db.insert(entries).values(record);
    merge.addedEntryIds.add(entryId);
    merge.changedEntryIds.add(entryId);
    return;
  }

  const merged = mergeEntry(local, record, journal.clock.getTime());
  if (!hasChanges(local, merged)) return;
  await db.update(entries).set(merged).where(eq(entries.id, entryId));
  merge.changedEntryIds.add(entryId);

  const notes = getReplacedTextNotes(local.body, merged.body);
  for (const text of notes) await insertFollowUp(db, journal, {entryId, kind: 'note', text});
  if (notes.length > 0) merge.replacedBodyCount++;
  if (merged.deletedAt !== null) await unshareEntryEverywhere(db, entryId);
}

async function mergeFollowUp({db, changedEntryIds}: Merge, record: FollowUpRecord): Promise<void> {
  const hasId = eq(followUps.id, record.id);
  const local = await db.select().from(followUps).where(hasId).get();
  const merged = local ? mergeByField(local, record) : record;
  if (!local) await db.insert(followUps).values(record);
  else if (hasChanges(local, merged)) await db.update(followUps).set(merged).where(hasId);
  else return;
  changedEntryIds.add(merged.entryId);
}

/** Media has no field timestamps: a row only gains a transcript that it lacks. */
async function mergeMedia(
  {db, journal, changedEntryIds}: Merge,
  record: MediaRecord,
): Promise<void> {
  const {fileExtension, ...fields} = record;
  const hasId = eq(media.id, record.id);
  const local = await db.select().from(media).where(hasId).get();
  if (!local) {
    const localPath = getLocalPath(journal, record);
    await db.insert(media).values({...fields, localPath, isDraft: false});
  } else if (local.transcript === null && record.transcript !== null) {
    await db.update(media).set({transcript: record.transcript}).where(hasId);
  } else return;
  changedEntryIds.add((local ?? record).entryId);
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
  };
  async function mergeEach<Record>(
    records: Iterable<Record>,
    mergeRecord: (merge: Merge, record: Record) => Promise<void>,
  ): Promise<void> {
    for (const record of records) {
      await mergeRecord(merge, record);
      await monitor.advance();
    }
  }

  monitor.startStage('saving', countRecords(content));
  await mergeEach(content.collections, mergeCollection);
  await mergeEach(content.entries, mergeEntryRecord);
  await mergeEach(content.followUps, mergeFollowUp);
  await mergeEach(content.media, mergeMedia);

  const {addedEntryIds, changedEntryIds, replacedBodyCount} = merge;
  monitor.startStage('indexing', changedEntryIds.size);
  await mergeEach(changedEntryIds, (_merge, entryId) => updateEntryIndexes(db, entryId));

  return {
    addedEntryCount: addedEntryIds.size,
    updatedEntryCount: changedEntryIds.size - addedEntryIds.size,
    unchangedEntryCount: content.entries.filter(({id}) => !changedEntryIds.has(id)).length,
    replacedBodyCount,
  };
}
