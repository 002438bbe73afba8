import {createContext, use} from 'react';
import {z} from 'zod';

/** The key in `deviceStorage`: the choice applies to Sign-in too, so it is not the account's. */
export const APPEARANCE_KEY = 'appearance';

export const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
  appearance: Appearance;
  saveAppearance: (appearance: Appearance) => Promise<void>;
}

export const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance was called outside AppearanceContext');
  return setting;
}
