import type {JournalContent, ProfileRecord} from '@hitherto/domain/backup/backupFormat';
import type {HiddenTheme} from '@hitherto/domain/insights/hiddenTheme';
import {mergeByField} from '@hitherto/domain/sync/fieldTimestamps';
import {storedHiddenThemes} from '@/features/insights/storedValues';
import {storeAndEnqueueProfile, storedProfile} from '@/features/profile/profileRepository';
import type {Queries} from '@/lib/database/database';
import {readStoredValue, writeStoredValue} from '@/lib/database/storedValue';

async function mergeProfile(db: Queries, record: ProfileRecord): Promise<void> {
  const local = await readStoredValue(db, storedProfile);
  const merged = local ? mergeByField(local, record) : record;
  if (JSON.stringify(merged) === JSON.stringify(local)) return;
  await storeAndEnqueueProfile(db, merged);
}

async function mergeHiddenThemes(db: Queries, themes: HiddenTheme[]): Promise<void> {
  const localThemes = await readStoredValue(db, storedHiddenThemes);
  const localKeys = new Set(localThemes.map(({key}) => key));
  const addedThemes = themes.filter(({key}) => !localKeys.has(key));
  if (addedThemes.length === 0) return;
  await writeStoredValue(db, storedHiddenThemes, [...localThemes, ...addedThemes]);
}

export async function mergeSettings(db: Queries, content: JournalContent): Promise<void> {
  if (content.profile) await mergeProfile(db, content.profile);
  await mergeHiddenThemes(db, content.hiddenThemes);
}
