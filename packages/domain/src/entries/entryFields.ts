import {z} from 'zod';
import {type CalendarDate, calendarDateSchema} from '../dates/calendarDate';
import {scriptureRefSchema} from '../scripture/scriptureRef';
import {createLineSchema, createParagraphsSchema} from '../text/textSchemas';
import {ENTRY_KINDS, ENTRY_STATUSES} from './entryTypes';
import {
  MAX_BODY_LENGTH,
  MAX_COLLECTION_NAME_LENGTH,
  MAX_FOLLOW_UP_LENGTH,
  MAX_SCRIPTURE_REF_COUNT,
  MAX_SOURCE_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
import {tagsSchema} from './tags';

export const sourceNameSchema = createLineSchema(MAX_SOURCE_NAME_LENGTH);

export const entryContentSchema = z.object({
  kind: z.enum(ENTRY_KINDS, 'Choose what kind of entry this is.'),
  title: createLineSchema(MAX_TITLE_LENGTH, 'Give this entry a title.'),
  body: createParagraphsSchema(MAX_BODY_LENGTH),
  occurredAt: calendarDateSchema,
  status: z.enum(ENTRY_STATUSES),
  collectionId: z.string().nullable(),
  sourceName: sourceNameSchema,
  tags: tagsSchema,
  scriptureRefs: z.array(scriptureRefSchema).max(MAX_SCRIPTURE_REF_COUNT),
});
export type EntryContent = z.infer<typeof entryContentSchema>;

export const entryFieldsSchema = entryContentSchema.extend({
  /** Saved media that this edit removes. Until Save, it stays on the entry. */
  removedMediaIds: z.array(z.string()),
});

/** What the editor holds. It may be invalid: `kind` is null until one is chosen. */
export type EntryFields = Omit<z.infer<typeof entryFieldsSchema>, 'kind'> & {
  kind: EntryContent['kind'] | null;
};

export function createBlankEntryFields(today: CalendarDate): EntryFields {
  return {
    kind: null,
    title: '',
    body: '',
    occurredAt: today,
    status: 'needs_prayer',
    collectionId: null,
    sourceName: '',
    tags: [],
    scriptureRefs: [],
    removedMediaIds: [],
  };
}

export function getEntryFields(entry: EntryContent): EntryFields {
  const {kind, title, body, occurredAt, status, collectionId, sourceName, tags, scriptureRefs} =
    entry;
  return {
    kind,
    title,
    body,
    occurredAt,
    status,
    collectionId,
    sourceName,
    tags,
    scriptureRefs,
    removedMediaIds: [],
  };
}

export const collectionNameSchema = createLineSchema(
  MAX_COLLECTION_NAME_LENGTH,
  'Give this collection a name.',
);

export const followUpTextSchema = createParagraphsSchema(
  MAX_FOLLOW_UP_LENGTH,
  'Write a few words first.',
);
