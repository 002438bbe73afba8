import {isNotNull} from 'drizzle-orm/sql';
import type {User} from 'firebase/auth';
import type {Functions} from 'firebase/functions';
import {MEDIA_REMOVAL_TYPE} from '@/features/media/mediaRepository';
import {media} from '@/lib/database/schema/journal';
import {type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import {callFunction, getRefusalReason} from '@/lib/firebase/callFunction';
import {getDatabaseFileName, getMediaDirectory, type Journal} from '@/lib/journal';
import type {Session} from '@/lib/session';
import {listSyncItems} from '@/lib/sync/syncQueue';

/** True while the server may have deleted the account, and this phone still has its journal. */
export const storedIsDeletionRequested: StoredValue<boolean> = {
  key: 'isDeletionRequested',
  defaultValue: false,
};

function saveIsDeletionRequested(journal: Journal, isRequested: boolean): Promise<void> {
  return journal.database.write((db) =>
    writeStoredValue(db, storedIsDeletionRequested, isRequested),
  );
}

/** Resolves once the account is deleted, also when an earlier request whose answer was lost did it. */
export async function deleteServerAccount(journal: Journal, functions: Functions): Promise<void> {
  await saveIsDeletionRequested(journal, true);
  try {
    await callFunction(functions, 'deleteAccount');
  } catch (error) {
    const reason = getRefusalReason(error);
    if (reason === 'account_deleted') return;
    if (reason !== null) await saveIsDeletionRequested(journal, false);
    throw error;
  }
}

/** Withdraws a request that never reached the server. Rejects if the account is already deleted. */
export async function cancelDeletion(journal: Journal, user: User): Promise<void> {
  await user.reload();
  await saveIsDeletionRequested(journal, false);
}

/** Includes the uploads of deleted entries, whose removal is still queued. */
async function listStoragePaths({database}: Journal): Promise<string[]> {
  const rows = await database.read((db) =>
    db.select({storagePath: media.storagePath}).from(media).where(isNotNull(media.storagePath)),
  );
  const queuedRemovals = (await listSyncItems(database))
    .filter(({type}) => type === MEDIA_REMOVAL_TYPE)
    .map(({payload}) => payload as {storagePath: string});
  return [...rows, ...queuedRemovals].flatMap(({storagePath}) => storagePath ?? []);
}

/** The database goes last: until then a failure leaves the session open, to try again. */
export async function eraseJournal(journal: Journal, session: Pick<Session, 'end'>): Promise<void> {
  const {uid, files, mediaStore, sqlite} = journal;
  for (const storagePath of await listStoragePaths(journal)) await mediaStore?.remove(storagePath);
  await files.removeDirectory(getMediaDirectory(uid));
  await files.removeTemporaryFiles();
  await session.end();
  await sqlite.deleteDatabase(getDatabaseFileName(uid));
}
