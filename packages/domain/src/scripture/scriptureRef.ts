import {z} from 'zod';

/** `book` is an OSIS id such as `John` or `1Cor`. `verseEnd` is null for a single verse. */
export const scriptureRefSchema = z.object({
  book: z.string().min(1).max(10),
  chapter: z.int().positive(),
  verseStart: z.int().positive(),
  verseEnd: z.int().positive().nullable(),
  source: z.enum(['manual', 'suggested']),
});
export type ScriptureRef = z.infer<typeof scriptureRefSchema>;

/** The verses that a reference names. A whole chapter runs from verse 1 to its last verse. */
export type Passage = Omit<ScriptureRef, 'source'>;
