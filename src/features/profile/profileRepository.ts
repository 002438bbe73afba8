import {type ProfileFields, profileFieldsSchema} from '@hitherto/domain/profile/profile';
import type {Entitlement} from '@hitherto/domain/subscription/entitlement';
import {
  type FieldTimestamps,
  getChangedFields,
  mergeByField,
  stampFields,
} from '@hitherto/domain/sync/fieldTimestamps';
import type {Queries} from '@/lib/database/database';
import {readStoredValue, type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';
import {replaceSyncItems} from '@/lib/sync/syncQueue';

export const PROFILE_SYNC_TYPE = 'profile.save';

export interface Profile extends ProfileFields {
  createdAt: number;
  fieldUpdatedAt: FieldTimestamps;
}

/** The fields of `users/{uid}` that only the server writes, as last received from it. */
export interface ServerAccount {
  entitlement: Entitlement;
  audioClipCount: number;
}

/** Null until onboarding is done, here or on another phone. */
export const storedProfile: StoredValue<Profile | null> = {key: 'profile', defaultValue: null};

/** Null until the server has answered once. */
export const storedServerAccount: StoredValue<ServerAccount | null> = {
  key: 'serverAccount',
  defaultValue: null,
};

export async function storeAndEnqueueProfile(db: Queries, profile: Profile): Promise<void> {
  await writeStoredValue(db, storedProfile, profile);
  await replaceSyncItems(db, {orderingKey: 'profile', type: PROFILE_SYNC_TYPE, payload: {}});
}

/** The first call needs every field; later calls stamp and queue only what differs. */
export function saveProfile(journal: Journal, changes: Partial<ProfileFields>): Promise<void> {
  const now = journal.clock.getTime();
  return journal.database.write(async (db) => {
    const profile = await readStoredValue(db, storedProfile);
    const fields = profileFieldsSchema.parse({...profile, ...changes});
    const changedFields = profile ? getChangedFields(profile, fields) : fields;
    if (Object.keys(changedFields).length === 0) return;

    await storeAndEnqueueProfile(db, {
      ...fields,
      createdAt: profile?.createdAt ?? now,
      fieldUpdatedAt: stampFields(profile?.fieldUpdatedAt ?? {}, changedFields, now),
    });
  });
}

export function storeServerState(
  journal: Journal,
  serverAccount: ServerAccount,
  serverProfile: Profile | null,
): Promise<void> {
  return journal.database.write(async (db) => {
    await writeStoredValue(db, storedServerAccount, serverAccount);
    if (!serverProfile) return;
    const profile = await readStoredValue(db, storedProfile);
    await writeStoredValue(
      db,
      storedProfile,
      profile ? mergeByField(serverProfile, profile) : serverProfile,
    );
  });
}
