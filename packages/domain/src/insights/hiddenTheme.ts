import {z} from 'zod';

/** `termKeys` keeps the theme hidden when a recompute gives it another leading term. */
export const hiddenThemeSchema = z.object({
  key: z.string(),
  label: z.string(),
  termKeys: z.array(z.string()),
});
export type HiddenTheme = z.infer<typeof hiddenThemeSchema>;
