import {z} from 'zod';
import {createLineSchema} from '../text/textSchemas';

export const MAX_DISPLAY_NAME_LENGTH = 60;

const REMINDER_FREQUENCIES = ['off', 'daily', 'weekly'] as const;
export type ReminderFrequency = (typeof REMINDER_FREQUENCIES)[number];

export const profileFieldsSchema = z.object({
  displayName: createLineSchema(MAX_DISPLAY_NAME_LENGTH, 'Tell us what to call you.'),
  reminderFrequency: z.enum(REMINDER_FREQUENCIES),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
