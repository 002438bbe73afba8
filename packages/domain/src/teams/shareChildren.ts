import {z} from 'zod';
import {calendarDateSchema} from '../dates/calendarDate';
import {createParagraphsSchema} from '../text/textSchemas';
import {MAX_COMMENT_LENGTH} from './limits';
import {timestampSchema} from './sharedEntry';

export const commentTextSchema = createParagraphsSchema(MAX_COMMENT_LENGTH, 'Write a comment.');

/** `sharedEntries/{shareId}/prayers/{authorId}`. */
export const prayerSchema = z.object({authorId: z.string(), createdAt: timestampSchema});
export type Prayer = z.infer<typeof prayerSchema> & {id: string};

/** `sharedEntries/{shareId}/comments/{commentId}`. */
export const commentSchema = prayerSchema.extend({text: z.string()});
export type Comment = z.infer<typeof commentSchema> & {id: string};

/** `sharedEntries/{shareId}/followUps/{followUpId}`. `createdAt` is the time in the journal. */
export const sharedFollowUpSchema = commentSchema.extend({
  kind: z.enum(['note', 'fulfillment']),
  occurredAt: calendarDateSchema,
});
export type SharedFollowUp = z.infer<typeof sharedFollowUpSchema> & {id: string};
