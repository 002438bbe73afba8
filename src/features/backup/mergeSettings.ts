import type {JournalContent, ProfileRecord} from '@hitherto/domain/backup/backupFormat';
import type {HiddenTheme} from '@hitherto/domain/insights/hiddenTheme';
import {mergeByField} from '@hitherto/domain/sync/fieldTimestamps';
import {storedHiddenThemes} from '@/features/insights/storedValues';
import {PROFILE_SYNC_TYPE, storedProfile} from '@/features/profile/profileRepository';
import type {Queries} from '@/lib/database/database';
import {readStoredValue, writeStoredValue} from '@/lib/database/storedValue';
import {replaceSyncItems} from '@/lib/sync/syncQueue';

async function mergeProfile(db: Queries, record: ProfileRecord): Promise<void> {
  const local = await readStoredValue(db, storedProfile);
  const merged = local ? mergeByField(local, record) : record;
  if (JSON.stringify(merged) === JSON.stringify(local)) return;
  await writeStoredValue(db, storedProfile, merged);
  await replaceSyncItems(db, {orderingKey: 'profile', type: PROFILE_SYNC_TYPE, payload: {}});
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
