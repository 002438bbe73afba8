import {type CalendarDate, calendarDateSchema} from '@hitherto/domain/dates/calendarDate';
import {followUpTextSchema} from '@hitherto/domain/entries/entryFields';
import type {EntryStatus, FollowUpKind} from '@hitherto/domain/entries/entryTypes';
import {MAX_FOLLOW_UP_LENGTH} from '@hitherto/domain/entries/limits';
import {getChangedFields, stampFields} from '@hitherto/domain/sync/fieldTimestamps';
import {createParagraphsSchema} from '@hitherto/domain/text/textSchemas';
import {desc, eq, sql} from 'drizzle-orm/sql';
import type {z} from 'zod';
import {updateEntryIndexes} from '@/features/entries/entryIndexes';
import {updateEntryRow} from '@/features/entries/entryRepository';
import {unshareFollowUpEverywhere} from '@/features/teams/unshareEntryEverywhere';
import type {Queries} from '@/lib/database/database';
import {type FollowUp, followUps} from '@/lib/database/schema/journal';
import {getToday, type Journal} from '@/lib/journal';
import {deleteFollowUpDraft} from './followUpDraftRepository';
import {insertFollowUp} from './insertFollowUp';

export interface FollowUpContent {
  text: string;
  /** Defaults to today. */
  occurredAt?: CalendarDate;
}

export type FollowUpInput =
  | {kind: 'prayed'}
  | {kind: 'note'; content: FollowUpContent}
  | {kind: 'status_change'; toStatus: EntryStatus; content?: FollowUpContent};

/** The rowid orders follow-ups that were written in the same millisecond. */
export const NEWEST_FIRST = [
  desc(followUps.occurredAt),
  desc(followUps.createdAt),
  desc(sql`${followUps}.rowid`),
];

const optionalTextSchema = createParagraphsSchema(MAX_FOLLOW_UP_LENGTH);

export function getFollowUpTextSchema(kind: FollowUpKind): z.ZodString {
  return kind === 'note' ? followUpTextSchema : optionalTextSchema;
}

function parseContent(
  journal: Journal,
  kind: FollowUpKind,
  {text, occurredAt = getToday(journal)}: FollowUpContent = {text: ''},
): Required<FollowUpContent> {
  return {
    text: getFollowUpTextSchema(kind).parse(text),
    occurredAt: calendarDateSchema.parse(occurredAt),
  };
}

/** Writes `input` and removes the draft that it came from. Setting the current status does nothing. */
export async function applyFollowUp(
  db: Queries,
  journal: Journal,
  entryId: string,
  input: FollowUpInput,
): Promise<void> {
  const {kind} = input;
  if (kind === 'prayed') {
    await insertFollowUp(db, journal, {entryId, kind});
    return;
  }

  const fields = {entryId, kind, ...parseContent(journal, kind, input.content)};
  if (kind === 'note') {
    await insertFollowUp(db, journal, fields);
  } else {
    const {toStatus} = input;
    const previous = await updateEntryRow(db, entryId, {status: toStatus}, journal.clock.getTime());
    if (previous.status === toStatus) return;
    await insertFollowUp(db, journal, {...fields, fromStatus: previous.status, toStatus});
  }
  if (input.content) await deleteFollowUpDraft(db, {entryId, draftKey: kind});
  await updateEntryIndexes(db, entryId);
}

export function addNote(
  journal: Journal,
  entryId: string,
  content: FollowUpContent,
): Promise<void> {
  return journal.database.write((db) =>
    applyFollowUp(db, journal, entryId, {kind: 'note', content}),
  );
}

/** Returns the new follow-up's id. */
export function addPrayer(journal: Journal, entryId: string): Promise<string> {
  return journal.database.write((db) => insertFollowUp(db, journal, {entryId, kind: 'prayed'}));
}

export function changeStatus(
  journal: Journal,
  entryId: string,
  toStatus: EntryStatus,
  content?: FollowUpContent,
): Promise<void> {
  return journal.database.write((db) =>
    applyFollowUp(db, journal, entryId, {kind: 'status_change', toStatus, content}),
  );
}

export function updateFollowUp(
  journal: Journal,
  followUpId: string,
  content: Required<FollowUpContent>,
): Promise<void> {
  return journal.database.write(async (db) => {
    const followUp = await db.select().from(followUps).where(eq(followUps.id, followUpId)).get();
    if (!followUp) throw new Error(`followUpId ${followUpId} does not exist`);

    const changes = getChangedFields(followUp, parseContent(journal, followUp.kind, content));
    const fieldUpdatedAt = stampFields(followUp.fieldUpdatedAt, changes, journal.clock.getTime());
    await db
      .update(followUps)
      .set({...changes, fieldUpdatedAt})
      .where(eq(followUps.id, followUpId));
    await deleteFollowUpDraft(db, {entryId: followUp.entryId, draftKey: followUpId});
    await updateEntryIndexes(db, followUp.entryId);
  });
}

/** Also removes the follow-up from every team that it was shared with. */
export function deleteFollowUp(journal: Journal, followUpId: string): Promise<void> {
  return journal.database.write(async (db) => {
    const [deleted] = await db
      .delete(followUps)
      .where(eq(followUps.id, followUpId))
      .returning({entryId: followUps.entryId});
    if (!deleted) return;
    await deleteFollowUpDraft(db, {entryId: deleted.entryId, draftKey: followUpId});
    await updateEntryIndexes(db, deleted.entryId);
    await unshareFollowUpEverywhere(db, deleted.entryId, followUpId);
  });
}

/** Returns every follow-up of the entry, newest first. */
export function listFollowUps(journal: Journal, entryId: string): Promise<FollowUp[]> {
  return journal.database.read((db) =>
    db
      .select()
      .from(followUps)
      .where(eq(followUps.entryId, entryId))
      .orderBy(...NEWEST_FIRST),
  );
}
