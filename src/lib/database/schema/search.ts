import {integer, primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';

// Both tables are derived from the entries that are not deleted.

export const searchDocuments = sqliteTable('search_documents', {
  // An integer key keeps the million rows of a large journal's `search_postings` small.
  id: integer('id').primaryKey(),
  entryId: text('entry_id').notNull().unique(),
  terms: text('terms', {mode: 'json'}).$type<string[]>().notNull(),
});

/** The migration adds WITHOUT ROWID, which Drizzle cannot declare and which halves the size. */
export const searchPostings = sqliteTable(
  'search_postings',
  {term: text('term').notNull(), documentId: integer('document_id').notNull()},
  (table) => [primaryKey({columns: [table.term, table.documentId]})],
);
