import {followUpTextSchema} from '@hitherto/domain/entries/entryFields';
import type {EntryStatus} from '@hitherto/domain/entries/entryTypes';
import {desc, eq} from 'drizzle-orm/sql';
import {updateEntryIndexes} from '@/features/entries/entryIndexes';
import {updateEntryRow} from '@/features/entries/entryRepository';
import {type FollowUp, followUps} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {insertFollowUp} from './insertFollowUp';

export function listFollowUps(journal: Journal, entryId: string): Promise<FollowUp[]> {
  return journal.database.read((db) =>
    db
      .select()
      .from(followUps)
      .where(eq(followUps.entryId, entryId))
      .orderBy(desc(followUps.occurredAt), desc(followUps.createdAt)),
  );
}

export function addNote(
  journal: Journal,
  entryId: string,
  note: {text: string; occurredAt?: string},
): Promise<void> {
  return journal.database.write(async (db) => {
    await insertFollowUp(db, journal, {
      entryId,
      kind: 'note',
      occurredAt: note.occurredAt,
      text: followUpTextSchema.parse(note.text),
    });
    await updateEntryIndexes(db, entryId);
  });
}

export async function addPrayer(journal: Journal, entryId: string): Promise<void> {
  await journal.database.write((db) => insertFollowUp(db, journal, {entryId, kind: 'prayed'}));
}

export function changeStatus(
  journal: Journal,
  entryId: string,
  toStatus: EntryStatus,
): Promise<void> {
  return journal.database.write(async (db) => {
    const {status: fromStatus} = await updateEntryRow(
      db,
      entryId,
      {status: toStatus},
      journal.clock.getTime(),
    );
    if (fromStatus === toStatus) return;
    await insertFollowUp(db, journal, {entryId, kind: 'status_change', fromStatus, toStatus});
    await updateEntryIndexes(db, entryId);
  });
}
