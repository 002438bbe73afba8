import {and, eq, isNull, notInArray, type SQL, sql} from 'drizzle-orm/sql';
import {enqueueClipCount} from '@/features/recording/enqueueClipCount';
import type {Queries} from '@/lib/database/database';
import {drafts, type Media, media} from '@/lib/database/schema/journal';
import {syncItems} from '@/lib/database/schema/sync';
import {getMediaDirectory, type Journal} from '@/lib/journal';
import {removeSyncItems, replaceSyncItems} from '@/lib/sync/syncQueue';

export const MEDIA_UPLOAD_TYPE = 'media.upload';
export const MEDIA_REMOVAL_TYPE = 'media.remove';
const ORDERING_KEY_PREFIX = 'media/';

type UploadState = 'pending' | 'uploaded' | 'failed';

export interface MediaItem extends Media {
  /** Null when the file is missing, as after Android restored only the database. */
  uri: string | null;
  /** Null on a draft, and when no MediaStore is bound. */
  uploadState: UploadState | null;
}

export interface NewMedia
  extends Pick<Media, 'entryId' | 'type'>, Partial<Pick<Media, 'durationSec' | 'waveform'>> {
  sourceUri: string;
  /** Without the dot. */
  fileExtension: string;
}

export function getMediaOrderingKey(mediaId: string): string {
  return `${ORDERING_KEY_PREFIX}${mediaId}`;
}

const mediaOrderingKey = sql`${ORDERING_KEY_PREFIX} || ${media.id}`;

export function getMediaPath(journal: Journal, mediaId: string, fileExtension: string): string {
  return `${getMediaDirectory(journal.uid)}/${mediaId}.${fileExtension}`;
}

/** Adds the file that is already at `localPath` to the entry's draft. */
export async function insertDraftMedia(
  db: Queries,
  journal: Journal,
  fields: Omit<typeof media.$inferInsert, 'isDraft' | 'createdAt'>,
): Promise<Media> {
  const now = journal.clock.getTime();
  // A draft's media is reachable only through its draft row.
  await db
    .insert(drafts)
    .values({entryId: fields.entryId, fields: {}, savedAt: now})
    .onConflictDoNothing();
  if (fields.type === 'audio') await enqueueClipCount(db);
  return db
    .insert(media)
    .values({...fields, isDraft: true, createdAt: now})
    .returning()
    .get();
}

/** Moves the file into the journal's directory and adds it to the entry's draft. Returns its id. */
export async function addDraftMedia(
  journal: Journal,
  {sourceUri, fileExtension, ...fields}: NewMedia,
): Promise<string> {
  const id = journal.createId();
  const localPath = getMediaPath(journal, id, fileExtension);
  await journal.files.moveFile(sourceUri, localPath);
  await journal.database.write((db) => insertDraftMedia(db, journal, {...fields, id, localPath}));
  return id;
}

/** Queues an upload for each saved file that matches `condition` and is neither uploaded nor queued. */
export async function enqueueUploads(
  db: Queries,
  journal: Journal,
  condition?: SQL,
): Promise<void> {
  if (!journal.mediaStore) return;
  const queuedKeys = db.select({orderingKey: syncItems.orderingKey}).from(syncItems);
  const rows = await db
    .select({id: media.id})
    .from(media)
    .where(
      and(
        condition,
        eq(media.isDraft, false),
        isNull(media.storagePath),
        notInArray(mediaOrderingKey, queuedKeys),
      ),
    );
  for (const {id} of rows) {
    await replaceSyncItems(db, {
      orderingKey: getMediaOrderingKey(id),
      type: MEDIA_UPLOAD_TYPE,
      payload: {mediaId: id},
    });
  }
}

export async function attachDraftMedia(
  db: Queries,
  journal: Journal,
  entryId: string,
): Promise<void> {
  await db.update(media).set({isDraft: false}).where(eq(media.entryId, entryId));
  await enqueueUploads(db, journal, eq(media.entryId, entryId));
}

function enqueueRemoval(db: Queries, mediaId: string, storagePath: string): Promise<void> {
  return replaceSyncItems(db, {
    orderingKey: getMediaOrderingKey(mediaId),
    type: MEDIA_REMOVAL_TYPE,
    payload: {storagePath},
  });
}

/** Deletes the matching rows and returns their paths, for `removeMediaFiles` after the commit. */
export async function deleteMediaRows(db: Queries, condition: SQL): Promise<string[]> {
  const rows = await db.delete(media).where(condition).returning();
  for (const {id, storagePath} of rows) {
    if (storagePath) await enqueueRemoval(db, id, storagePath);
    else await removeSyncItems(db, getMediaOrderingKey(id));
  }
  if (rows.some(({type}) => type === 'audio')) await enqueueClipCount(db);
  return rows.map(({localPath}) => localPath);
}

/** The rows are already gone, so a file that cannot be removed must not fail the user's action. */
export async function removeMediaFiles(journal: Journal, localPaths: string[]): Promise<void> {
  await Promise.allSettled(localPaths.map((localPath) => journal.files.removeFile(localPath)));
}

export async function deleteDraftMedia(journal: Journal, mediaId: string): Promise<void> {
  const condition = sql`${media.id} = ${mediaId} and ${media.isDraft}`;
  await removeMediaFiles(
    journal,
    await journal.database.write((db) => deleteMediaRows(db, condition)),
  );
}

export function getMedia(journal: Journal, mediaId: string): Promise<Media | undefined> {
  return journal.database.read((db) => db.select().from(media).where(eq(media.id, mediaId)).get());
}

/** If the row was deleted during the upload, the uploaded file is queued for removal. */
export function recordUpload(
  journal: Journal,
  mediaId: string,
  storagePath: string,
): Promise<void> {
  return journal.database.write(async (db) => {
    const rows = await db
      .update(media)
      .set({storagePath})
      .where(eq(media.id, mediaId))
      .returning({id: media.id});
    if (rows.length === 0) await enqueueRemoval(db, mediaId, storagePath);
  });
}

/** Returns an entry's media, oldest first, including what was added to its draft. */
export async function listMedia(journal: Journal, entryId: string): Promise<MediaItem[]> {
  const rows = await journal.database.read((db) =>
    db
      .select({item: media, queueState: syncItems.state})
      .from(media)
      .leftJoin(syncItems, eq(syncItems.orderingKey, mediaOrderingKey))
      .where(eq(media.entryId, entryId))
      .orderBy(media.createdAt),
  );
  return Promise.all(
    rows.map(async ({item, queueState}) => ({
      ...item,
      uri: await journal.files.getUri(item.localPath),
      uploadState: item.storagePath ? 'uploaded' : queueState,
    })),
  );
}
