import {sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** Single JSON values, such as the profile. */
export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  value: text('value', {mode: 'json'}).notNull(),
});
