import {normalizeParagraphs} from '../text/textSchemas';
import {type EntrySnapshot, entrySnapshotSchema} from './sharedEntry';

export interface SnapshotOptions {
  includesTags: boolean;
  /** Replaces the empty body of a voice-only entry. */
  customBody: string;
}

/** `entry` may hold private fields; only the snapshot's own are copied. */
export function createEntrySnapshot(
  entry: EntrySnapshot,
  {includesTags, customBody}: SnapshotOptions,
): EntrySnapshot {
  return entrySnapshotSchema.parse({
    ...entry,
    body: entry.body || normalizeParagraphs(customBody),
    tags: includesTags ? entry.tags : [],
  });
}

interface SharedCopy {
  snapshot: EntrySnapshot;
  hasCustomBody: boolean;
}

/** Returns the options that `snapshot` was created with. */
export function getSnapshotOptions({snapshot, hasCustomBody}: SharedCopy): SnapshotOptions {
  return {includesTags: snapshot.tags.length > 0, customBody: hasCustomBody ? snapshot.body : ''};
}

export function isCopyOutdated(entry: EntrySnapshot, copy: SharedCopy): boolean {
  // Parsing gives both objects the same key order.
  const currentSnapshot = createEntrySnapshot(entry, getSnapshotOptions(copy));
  return (
    JSON.stringify(currentSnapshot) !== JSON.stringify(entrySnapshotSchema.parse(copy.snapshot))
  );
}
