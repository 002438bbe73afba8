import {
  type EntrySnapshot,
  SHARE_AUDIENCES,
  type SharedEntry,
} from '@hitherto/domain/teams/sharedEntry';
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** The user's own shares: those on the server, and those whose create is still queued. */
export const shares = sqliteTable(
  'shares',
  {
    id: text('id').primaryKey(),
    // No foreign key: a new phone has the shares but not their entries.
    entryId: text('entry_id').notNull(),
    teamId: text('team_id').notNull(),
    audience: text('audience', {enum: SHARE_AUDIENCES}).notNull(),
    sharedAt: integer('shared_at').notNull(),
    /** Whether `snapshot.body` is text that the user supplied for a voice-only entry. */
    hasCustomBody: integer('has_custom_body', {mode: 'boolean'}).notNull(),
    followUpIds: text('follow_up_ids', {mode: 'json'}).$type<string[]>().notNull(),
    // As last reported by the server.
    prayerCount: integer('prayer_count').notNull().default(0),
    commentCount: integer('comment_count').notNull().default(0),
    snapshot: text('snapshot', {mode: 'json'}).$type<EntrySnapshot>().notNull(),
  },
  (table) => [index('shares_by_entry').on(table.entryId)],
);

/** The newest page of each team's feed, for reading offline. */
export const teamFeeds = sqliteTable('team_feeds', {
  teamId: text('team_id').primaryKey(),
  /** The latest `activityAt` that the user has seen, in server time. */
  lastReadAt: real('last_read_at').notNull(),
  sharedEntries: text('shared_entries', {mode: 'json'}).$type<SharedEntry[]>().notNull(),
});

export type Share = typeof shares.$inferSelect;
