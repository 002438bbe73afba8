import {MAX_FOLLOW_UP_LENGTH} from '../entries/limits';
import {mergeByField} from '../sync/fieldTimestamps';
import type {EntryRecord} from './backupFormat';
import {splitText} from './splitText';

const REPLACED_TEXT_HEADING = 'Earlier text, kept when a backup was restored:\n\n';

export function mergeEntry(local: EntryRecord, incoming: EntryRecord, now: number): EntryRecord {
  const merged = mergeByField(local, incoming);
  if (JSON.stringify(merged.fieldUpdatedAt) !== JSON.stringify(local.fieldUpdatedAt)) {
    merged.updatedAt = Math.max(local.updatedAt, incoming.updatedAt);
  }

  // An old deletion would be purged at once, so the retention period starts again.
  if (local.deletedAt === null && merged.deletedAt !== null) merged.deletedAt = now;

  // Deleting a collection clears `collectionId` without a stamp, and the restore brings it back.
  if (local.fieldUpdatedAt.collectionId === incoming.fieldUpdatedAt.collectionId) {
    merged.collectionId ??= incoming.collectionId;
  }
  return merged;
}

/** Returns the follow-up notes that keep `localBody`, if the merge replaced it. */
export function getReplacedTextNotes(localBody: string, mergedBody: string): string[] {
  if (localBody === mergedBody) return [];
  return splitText(localBody, MAX_FOLLOW_UP_LENGTH - REPLACED_TEXT_HEADING.length).map(
    (piece) => REPLACED_TEXT_HEADING + piece,
  );
}
