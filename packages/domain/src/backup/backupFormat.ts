import {z} from 'zod';
import {calendarDateSchema} from '../dates/calendarDate';
import {collectionNameSchema, entryContentSchema} from '../entries/entryFields';
import {ENTRY_STATUSES, FOLLOW_UP_KINDS} from '../entries/entryTypes';
import {MAX_FOLLOW_UP_LENGTH} from '../entries/limits';
import type {HiddenTheme} from '../insights/hiddenTheme';
import {profileFieldsSchema} from '../profile/profile';

export const BACKUP_FORMAT = 'hitherto-journal';
export const BACKUP_VERSION = 1;
export const BACKUP_JSON_PATH = 'journal.json';

// A restored file is named `<id>.<fileExtension>`, so these two keep it inside the media directory.
const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const fileExtensionSchema = z.string().regex(/^[A-Za-z0-9]{1,8}$/);

const MAX_DATE_MS = 8.64e15;
const instantSchema = z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS);
const versionFields = {
  createdAt: instantSchema,
  fieldUpdatedAt: z.record(z.string(), instantSchema),
};

export const profileRecordSchema = profileFieldsSchema.extend(versionFields);

export const collectionRecordSchema = z.object({
  id: idSchema,
  name: collectionNameSchema,
  ...versionFields,
});

export const entryRecordSchema = entryContentSchema.extend({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  lastResurfacedAt: instantSchema.nullable(),
  resurfaceCount: z.int().nonnegative(),
  isResurfacingDisabled: z.boolean(),
  reminderDate: calendarDateSchema.nullable(),
  ...versionFields,
});

export const followUpRecordSchema = z.object({
  id: idSchema,
  entryId: idSchema,
  kind: z.enum(FOLLOW_UP_KINDS),
  occurredAt: calendarDateSchema,
  fromStatus: z.enum(ENTRY_STATUSES).nullable(),
  toStatus: z.enum(ENTRY_STATUSES).nullable(),
  text: z.string().max(MAX_FOLLOW_UP_LENGTH),
  ...versionFields,
});

export const mediaRecordSchema = z.object({
  id: idSchema,
  entryId: idSchema,
  type: z.enum(['image', 'audio']),
  fileExtension: fileExtensionSchema,
  isImported: z.boolean(),
  durationSec: z.number().nonnegative().nullable(),
  waveform: z.array(z.number()).nullable(),
  transcript: z.string().nullable(),
  createdAt: instantSchema,
});

export type ProfileRecord = z.infer<typeof profileRecordSchema>;
export type CollectionRecord = z.infer<typeof collectionRecordSchema>;
export type EntryRecord = z.infer<typeof entryRecordSchema>;
export type FollowUpRecord = z.infer<typeof followUpRecordSchema>;
export type MediaRecord = z.infer<typeof mediaRecordSchema>;

/** What the user wrote, without anything that is derived from it or belongs to one account. */
export interface JournalContent {
  profile: ProfileRecord | null;
  hiddenThemes: HiddenTheme[];
  collections: CollectionRecord[];
  entries: EntryRecord[];
  followUps: FollowUpRecord[];
  media: MediaRecord[];
}

export function countRecords(
  lists: Record<'collections' | 'entries' | 'followUps' | 'media', unknown[]>,
): number {
  return (
    lists.collections.length + lists.entries.length + lists.followUps.length + lists.media.length
  );
}

export function getMediaFileName({id, fileExtension}: MediaRecord): string {
  return `${id}.${fileExtension}`;
}

/** Yields the JSON document in pieces, one record a line, so that it is never in memory whole. */
export function* serializeBackup(
  {profile, ...recordLists}: JournalContent,
  exportedAt: number,
): Generator<string> {
  yield `{\n"format": "${BACKUP_FORMAT}",\n"version": ${BACKUP_VERSION},\n`;
  yield `"exportedAt": ${exportedAt},\n"profile": ${JSON.stringify(profile)}`;
  for (const [name, records] of Object.entries(recordLists)) {
    yield `,\n"${name}": [`;
    for (const [index, record] of records.entries()) {
      yield `${index > 0 ? ',' : ''}\n  ${JSON.stringify(record)}`;
    }
    yield '\n]';
  }
  yield '\n}\n';
}
