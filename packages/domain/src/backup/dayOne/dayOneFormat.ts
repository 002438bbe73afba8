import {z} from 'zod';

/** A detail that is absent or malformed is dropped, and does not cost the whole entry. */
function createDetailSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

// Converters that write this format also use a space for the `T`, and an offset such as `+0100`.
const instantSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({offset: true}));
const tokenSchema = z.string().regex(/^[\w-]{1,40}$/);

const attachmentSchema = z
  .object({
    identifier: createDetailSchema(tokenSchema),
    md5: createDetailSchema(tokenSchema),
    orderInEntry: createDetailSchema(z.number()),
    duration: createDetailSchema(z.number().nonnegative()),
    transcription: createDetailSchema(z.string()),
  })
  .catch({});
export type DayOneAttachment = z.infer<typeof attachmentSchema>;

const attachmentsSchema = z.array(attachmentSchema).nullish();

export const dayOneEntrySchema = z.object({
  uuid: createDetailSchema(tokenSchema),
  creationDate: instantSchema,
  modifiedDate: createDetailSchema(instantSchema),
  timeZone: createDetailSchema(z.string()),
  text: z.string().nullish(),
  tags: z.array(z.string()).nullish(),
  photos: attachmentsSchema,
  audios: attachmentsSchema,
  videos: attachmentsSchema,
  pdfAttachments: attachmentsSchema,
});
export type DayOneEntry = z.infer<typeof dayOneEntrySchema>;

/** The least that dates an entry, for reporting one that is otherwise invalid. */
export const dayOneDateSchema = dayOneEntrySchema.pick({creationDate: true, timeZone: true});

const journalSchema = z.object({metadata: z.object({}), entries: z.array(z.unknown())});

/** Returns the unvalidated entries, or null if `json` is not a Day One journal. */
export function getDayOneEntries(json: unknown): unknown[] | null {
  return journalSchema.safeParse(json).data?.entries ?? null;
}
