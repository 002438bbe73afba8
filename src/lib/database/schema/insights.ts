import type {EntryTerms} from '@hitherto/domain/insights/extractEntryTerms';
import {sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {entries} from './journal';

/** Derived from each entry that is not deleted. */
export const entryTerms = sqliteTable('entry_terms', {
  entryId: text('entry_id')
    .primaryKey()
    .references(() => entries.id, {onDelete: 'cascade'}),
  terms: text('terms', {mode: 'json'}).$type<EntryTerms>().notNull(),
});
