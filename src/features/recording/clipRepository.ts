import type {EntryKind} from '@hitherto/domain/entries/entryTypes';
import {and, desc, eq, isNull} from 'drizzle-orm/sql';
import {updateEntryIndexes} from '@/features/entries/entryIndexes';
import {deleteMediaRows, removeMediaFiles} from '@/features/media/mediaRepository';
import {storedServerAccount} from '@/features/profile/profileRepository';
import type {Queries} from '@/lib/database/database';
import {entries, type Media, media} from '@/lib/database/schema/journal';
import {syncItems} from '@/lib/database/schema/sync';
import {readStoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';
import {CLIP_COUNT_TYPE, enqueueClipCount} from './enqueueClipCount';

interface ClipUsage {
  clipCount: number;
  /** How many of them belong to deleted entries, which can still be restored. */
  deletedClipCount: number;
}

/** The clips that count toward the free limit. */
export function selectCountedClips(db: Queries): Promise<{id: string; deletedAt: number | null}[]> {
  return db
    .select({id: media.id, deletedAt: entries.deletedAt})
    .from(media)
    .leftJoin(entries, eq(entries.id, media.entryId))
    .where(and(eq(media.type, 'audio'), eq(media.isImported, false)));
}

async function readServerClipCount(db: Queries): Promise<number> {
  return (await readStoredValue(db, storedServerAccount))?.audioClipCount ?? 0;
}

/** Uses the server's last count, unless a local change that it has not counted is queued. */
export function getClipUsage(journal: Journal): Promise<ClipUsage> {
  return journal.database.read(async (db) => {
    const clips = await selectCountedClips(db);
    const isCountQueued = (await db.$count(syncItems, eq(syncItems.type, CLIP_COUNT_TYPE))) > 0;
    return {
      clipCount: Math.max(clips.length, isCountQueued ? 0 : await readServerClipCount(db)),
      deletedClipCount: clips.filter(({deletedAt}) => deletedAt !== null).length,
    };
  });
}

export function storeServerClipCount(journal: Journal, audioClipCount: number): Promise<void> {
  return journal.database.write(async (db) => {
    const account = await readStoredValue(db, storedServerAccount);
    if (account) await writeStoredValue(db, storedServerAccount, {...account, audioClipCount});
  });
}

/** The counts differ after a reinstall or a restored backup. */
export function reconcileClipCount(journal: Journal): Promise<void> {
  return journal.database.write(async (db) => {
    const clips = await selectCountedClips(db);
    if (clips.length !== (await readServerClipCount(db))) await enqueueClipCount(db);
  });
}

export async function deleteClip(
  journal: Journal,
  {id, entryId}: Pick<Media, 'id' | 'entryId'>,
): Promise<void> {
  const removedPaths = await journal.database.write(async (db) => {
    const paths = await deleteMediaRows(db, eq(media.id, id));
    await updateEntryIndexes(db, entryId);
    return paths;
  });
  await removeMediaFiles(journal, removedPaths);
}

export async function getLastUsedKind(journal: Journal): Promise<EntryKind> {
  const [entry] = await journal.database.read((db) =>
    db
      .select({kind: entries.kind})
      .from(entries)
      .where(isNull(entries.deletedAt))
      .orderBy(desc(entries.createdAt))
      .limit(1),
  );
  return entry?.kind ?? 'dream';
}
