import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {ENTRY_KINDS, ENTRY_STATUSES, FOLLOW_UP_KINDS} from '@hitherto/domain/entries/entryTypes';
import type {ScriptureRef} from '@hitherto/domain/scripture/scriptureRef';
import type {FieldTimestamps} from '@hitherto/domain/sync/fieldTimestamps';
import {sql} from 'drizzle-orm/sql';
import {index, integer, primaryKey, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

// Instants are epoch milliseconds and calendar dates are `YYYY-MM-DD` text.

export const collections = sqliteTable('collections', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  createdAt: integer('created_at').notNull(),
  fieldUpdatedAt: text('field_updated_at', {mode: 'json'}).$type<FieldTimestamps>().notNull(),
});

export const entries = sqliteTable(
  'entries',
  {
    id: text('id').primaryKey(),
    kind: text('kind', {enum: ENTRY_KINDS}).notNull(),
    status: text('status', {enum: ENTRY_STATUSES}).notNull(),
    occurredAt: text('occurred_at').notNull(),
    collectionId: text('collection_id').references(() => collections.id, {onDelete: 'set null'}),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    deletedAt: integer('deleted_at'),
    lastResurfacedAt: integer('last_resurfaced_at'),
    resurfaceCount: integer('resurface_count').notNull().default(0),
    isResurfacingDisabled: integer('is_resurfacing_disabled', {mode: 'boolean'})
      .notNull()
      .default(false),
    reminderDate: text('reminder_date'),
    title: text('title').notNull(),
    sourceName: text('source_name').notNull(),
    tags: text('tags', {mode: 'json'}).$type<string[]>().notNull(),
    scriptureRefs: text('scripture_refs', {mode: 'json'}).$type<ScriptureRef[]>().notNull(),
    fieldUpdatedAt: text('field_updated_at', {mode: 'json'}).$type<FieldTimestamps>().notNull(),
    // Last, so that reading the other columns never loads a long body's overflow pages.
    body: text('body').notNull(),
  },
  (table) => [
    // Both indexes end in the list order and hold every filter column, so a page reads only its own rows.
    index('entries_by_date').on(
      table.deletedAt,
      table.occurredAt,
      table.createdAt,
      table.id,
      table.kind,
      table.status,
      table.collectionId,
    ),
    index('entries_by_collection').on(
      table.collectionId,
      table.deletedAt,
      table.occurredAt,
      table.createdAt,
      table.id,
      table.kind,
      table.status,
    ),
    // The rest start with their query's equality filters, or the planner prefers `entries_by_date`.
    index('entries_by_reminder_date')
      .on(table.deletedAt, table.isResurfacingDisabled, table.reminderDate, table.createdAt)
      .where(sql`${table.reminderDate} is not null`),
    index('entries_by_resurfacing').on(
      table.deletedAt,
      table.isResurfacingDisabled,
      table.kind,
      table.status,
      table.createdAt,
      table.lastResurfacedAt,
      table.reminderDate,
    ),
    index('entries_with_scripture_refs')
      .on(table.deletedAt, table.scriptureRefs, table.id)
      .where(sql`${table.scriptureRefs} <> '[]'`),
  ],
);

/** Derived from `entries.tags` for entries that are not deleted, with the list order and filter columns. */
export const entryTags = sqliteTable(
  'entry_tags',
  {
    entryId: text('entry_id')
      .notNull()
      .references(() => entries.id, {onDelete: 'cascade'}),
    tag: text('tag').notNull(),
    occurredAt: text('occurred_at').notNull(),
    createdAt: integer('created_at').notNull(),
    kind: text('kind', {enum: ENTRY_KINDS}).notNull(),
    status: text('status', {enum: ENTRY_STATUSES}).notNull(),
    collectionId: text('collection_id'),
  },
  (table) => [
    primaryKey({columns: [table.entryId, table.tag]}),
    index('entry_tags_by_collection').on(
      table.tag,
      table.collectionId,
      table.occurredAt,
      table.createdAt,
      table.entryId,
      table.kind,
      table.status,
    ),
    index('entry_tags_by_tag').on(
      table.tag,
      table.occurredAt,
      table.createdAt,
      table.entryId,
      table.kind,
      table.status,
      table.collectionId,
    ),
  ],
);

export const followUps = sqliteTable(
  'follow_ups',
  {
    id: text('id').primaryKey(),
    entryId: text('entry_id')
      .notNull()
      .references(() => entries.id, {onDelete: 'cascade'}),
    kind: text('kind', {enum: FOLLOW_UP_KINDS}).notNull(),
    occurredAt: text('occurred_at').notNull(),
    fromStatus: text('from_status', {enum: ENTRY_STATUSES}),
    toStatus: text('to_status', {enum: ENTRY_STATUSES}),
    createdAt: integer('created_at').notNull(),
    fieldUpdatedAt: text('field_updated_at', {mode: 'json'}).$type<FieldTimestamps>().notNull(),
    text: text('text').notNull(),
  },
  (table) => [
    index('follow_ups_by_entry').on(table.entryId, table.occurredAt, table.createdAt, table.kind),
    index('follow_ups_by_fulfillment')
      .on(table.entryId, table.createdAt, table.occurredAt)
      .where(sql`${table.toStatus} = 'fulfilled'`),
  ],
);

export const media = sqliteTable(
  'media',
  {
    id: text('id').primaryKey(),
    // No foreign key: a draft's media exists before its entry does.
    entryId: text('entry_id').notNull(),
    type: text('type', {enum: ['image', 'audio']}).notNull(),
    isDraft: integer('is_draft', {mode: 'boolean'}).notNull(),
    /** Imported clips do not count toward the free limit. */
    isImported: integer('is_imported', {mode: 'boolean'}).notNull().default(false),
    /** Relative to the documents directory, which moves when iOS updates the app. */
    localPath: text('local_path').notNull(),
    /** Null until MediaStore has the file. */
    storagePath: text('storage_path'),
    durationSec: real('duration_sec'),
    createdAt: integer('created_at').notNull(),
    /** Levels from 0 to 1. */
    waveform: text('waveform', {mode: 'json'}).$type<number[]>(),
    transcript: text('transcript'),
  },
  (table) => [index('media_by_entry').on(table.entryId, table.createdAt)],
);

export const drafts = sqliteTable('drafts', {
  /** For a new entry, the id that it will be saved under. */
  entryId: text('entry_id').primaryKey(),
  /** Every field of a new entry, or the changed fields of a saved one. */
  fields: text('fields', {mode: 'json'}).$type<Partial<EntryFields>>().notNull(),
  savedAt: integer('saved_at').notNull(),
});

export type Entry = typeof entries.$inferSelect;
export type FollowUp = typeof followUps.$inferSelect;
export type Media = typeof media.$inferSelect;
export type Draft = typeof drafts.$inferSelect;
