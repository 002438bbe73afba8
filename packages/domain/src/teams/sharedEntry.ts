import {z} from 'zod';
import {calendarDateSchema} from '../dates/calendarDate';
import {ENTRY_KINDS, ENTRY_STATUSES} from '../entries/entryTypes';
import {scriptureRefSchema} from '../scripture/scriptureRef';

export const SHARE_AUDIENCES = ['team', 'leaders'] as const;
export type ShareAudience = (typeof SHARE_AUDIENCES)[number];

/** Everything of an entry that a team receives. Parsing strips every other field. */
export const entrySnapshotSchema = z.object({
  title: z.string(),
  kind: z.enum(ENTRY_KINDS),
  body: z.string(),
  scriptureRefs: z.array(scriptureRefSchema),
  occurredAt: calendarDateSchema,
  status: z.enum(ENTRY_STATUSES),
  /** Empty unless the author chose to include them. */
  tags: z.array(z.string()),
});
export type EntrySnapshot = z.infer<typeof entrySnapshotSchema>;

/** Converts a Timestamp of the client SDK or the Admin SDK to epoch milliseconds. */
export const timestampSchema = z
  .custom<{toMillis(): number}>((value) => typeof Object(value).toMillis === 'function')
  .transform((timestamp) => timestamp.toMillis());

/**
 * `sharedEntries/{shareId}`. Another user's client wrote it, so readers use `safeParse`.
 * Anything that all members see, such as team themes, may use only `audience: 'team'`.
 */
export const sharedEntrySchema = z.object({
  teamId: z.string(),
  entryId: z.string(),
  sharedBy: z.string(),
  audience: z.enum(SHARE_AUDIENCES),
  snapshot: entrySnapshotSchema,
  /** Whether `snapshot.body` was supplied for a voice-only entry. The author's other phones need it. */
  hasCustomBody: z.boolean().default(false),
  sharedAt: timestampSchema,
  /** When the entry or its latest follow-up was shared. Orders the feed. */
  activityAt: timestampSchema,
  // The server writes the counters, which are absent until the first recount.
  commentCount: z.int().default(0),
  prayerCount: z.int().default(0),
  followUpCount: z.int().default(0),
});
export type SharedEntry = z.infer<typeof sharedEntrySchema> & {id: string};

/** The rules require the teamId prefix. */
export function createShareId(teamId: string, randomId: string): string {
  return `${teamId}_${randomId}`;
}
