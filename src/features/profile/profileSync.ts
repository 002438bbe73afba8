import {parseEntitlement} from '@hitherto/domain/subscription/entitlement';
import {mergeByField} from '@hitherto/domain/sync/fieldTimestamps';
import {
  doc,
  type DocumentData,
  type Firestore,
  onSnapshot,
  runTransaction,
  Timestamp,
} from 'firebase/firestore';
import {readStoredValue} from '@/lib/database/storedValue';
import type {Account, Journal} from '@/lib/journal';
import type {SyncHandler} from '@/lib/sync/syncHandler';
import {
  type Profile,
  PROFILE_SYNC_TYPE,
  storedProfile,
  storeServerState,
} from './profileRepository';

/** The server can create the document, for its own fields, before the owner has written a profile. */
function parseProfile(data: DocumentData | undefined): Profile | null {
  if (!data?.displayName) return null;
  return {
    displayName: data.displayName,
    reminderFrequency: data.reminderFrequency ?? 'weekly',
    createdAt: data.createdAt?.toMillis() ?? 0,
    fieldUpdatedAt: data.fieldUpdatedAt ?? {},
  };
}

/** Merges `profile` into `users/{uid}`; for each field the later edit wins. */
export function writeProfile(
  firestore: Firestore,
  {uid, email}: Account,
  profile: Profile,
): Promise<void> {
  const reference = doc(firestore, 'users', uid);
  return runTransaction(firestore, async (transaction) => {
    const serverProfile = parseProfile((await transaction.get(reference)).data());
    const merged = serverProfile ? mergeByField(serverProfile, profile) : profile;
    transaction.set(
      reference,
      {...merged, email, createdAt: Timestamp.fromMillis(merged.createdAt)},
      {merge: true},
    );
  });
}

export const profileSyncHandler: SyncHandler = {
  type: PROFILE_SYNC_TYPE,
  description: 'Saving your name and reminder choice',
  async send(_payload, {journal, firebase}) {
    const profile = await journal.database.read((db) => readStoredValue(db, storedProfile));
    if (profile) await writeProfile(firebase.firestore, journal, profile);
  },
};

/** Keeps the stored profile and entitlement current. Returns the function that stops it. */
export function watchUserDocument(
  journal: Journal,
  firestore: Firestore,
  onError: () => void,
): () => void {
  return onSnapshot(
    doc(firestore, 'users', journal.uid),
    {includeMetadataChanges: true},
    (snapshot) => {
      // Offline, the SDK reports an uncached document as missing.
      if (snapshot.metadata.fromCache) return;
      const data = snapshot.data();
      const serverAccount = {
        entitlement: parseEntitlement(data),
        audioClipCount: data?.audioClipCount ?? 0,
      };
      storeServerState(journal, serverAccount, parseProfile(data)).catch(onError);
    },
    onError,
  );
}
