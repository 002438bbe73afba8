import {z} from 'zod';
import {createParagraphsSchema} from '../text/textSchemas';
import {MAX_REPORT_NOTE_LENGTH} from './limits';
import {timestampSchema} from './sharedEntry';

export const REPORT_REASONS = ['unkind', 'private_information', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: createParagraphsSchema(MAX_REPORT_NOTE_LENGTH),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

/**
 * `teams/{teamId}/reports/{reportId}`. It holds no copy of the reported text, which would
 * outlive an unshare. `commentId` is null when the shared entry itself is reported.
 */
export const reportSchema = reportFormSchema.extend({
  shareId: z.string(),
  commentId: z.string().nullable(),
  authorId: z.string(),
  reporterId: z.string(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema> & {id: string};
