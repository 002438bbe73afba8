import {primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {entries} from './journal';

/** Unsaved text of a follow-up sheet. */
export const followUpDrafts = sqliteTable(
  'follow_up_drafts',
  {
    entryId: text('entry_id')
      .notNull()
      .references(() => entries.id, {onDelete: 'cascade'}),
    /** The kind of a new follow-up, or the id of the one being edited. */
    draftKey: text('draft_key').notNull(),
    occurredAt: text('occurred_at').notNull(),
    text: text('text').notNull(),
  },
  (table) => [primaryKey({columns: [table.entryId, table.draftKey]})],
);
