import {MAX_IMAGE_COUNT} from '@hitherto/domain/entries/limits';
import type {Journal} from '@/lib/journal';
import {addDraftMedia, listMedia} from './mediaRepository';

interface ImageAdditionOptions {
  entryId: string;
  /** Saved media that the draft removes, which does not count toward MAX_IMAGE_COUNT. */
  removedMediaIds: string[];
  /** Resolves to the URI of a JPEG with no metadata. */
  convertImage: (uri: string) => Promise<string>;
  isCancelled: () => boolean;
}

export interface ImageAdditionResult {
  failedCount: number;
  /** How many images were left out because of MAX_IMAGE_COUNT. */
  excessCount: number;
}

async function countImages(
  journal: Journal,
  {entryId, removedMediaIds}: ImageAdditionOptions,
): Promise<number> {
  const items = await listMedia(journal, entryId);
  return items.filter(({id, type}) => type === 'image' && !removedMediaIds.includes(id)).length;
}

async function addImage(
  journal: Journal,
  uri: string,
  {entryId, convertImage, isCancelled}: ImageAdditionOptions,
): Promise<void> {
  const sourceUri = await convertImage(uri);
  if (isCancelled()) return;
  await addDraftMedia(journal, {entryId, type: 'image', sourceUri, fileExtension: 'jpg'});
}

/** Adds the images to the entry's draft, in order. One that fails does not stop the rest. */
export async function addPickedImages(
  journal: Journal,
  uris: string[],
  options: ImageAdditionOptions,
): Promise<ImageAdditionResult> {
  const remainingCount = Math.max(0, MAX_IMAGE_COUNT - (await countImages(journal, options)));
  let failedCount = 0;
  for (const uri of uris.slice(0, remainingCount))
    await addImage(journal, uri, options).catch(() => failedCount++);

  // The picker's copies still hold their location, and would outlive the entry.
  await Promise.allSettled(uris.map((uri) => journal.files.removePickedFile(uri)));
  return {failedCount, excessCount: Math.max(0, uris.length - remainingCount)};
}
