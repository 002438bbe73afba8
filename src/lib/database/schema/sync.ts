import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const syncItems = sqliteTable(
  'sync_items',
  {
    // Never reused, so acknowledging one revision cannot dequeue the revision that replaced it.
    id: integer('id').primaryKey({autoIncrement: true}),
    /** Items with the same key are sent in id order. */
    orderingKey: text('ordering_key').notNull(),
    type: text('type').notNull(),
    payload: text('payload', {mode: 'json'}).notNull(),
    state: text('state', {enum: ['pending', 'failed']})
      .notNull()
      .default('pending'),
    attemptCount: integer('attempt_count').notNull().default(0),
  },
  (table) => [index('sync_items_by_key').on(table.orderingKey)],
);

export type SyncItem = typeof syncItems.$inferSelect;
