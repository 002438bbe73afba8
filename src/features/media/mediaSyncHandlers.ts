import type {Journal} from '@/lib/journal';
import type {MediaStore} from '@/lib/mediaStore';
import type {SyncHandler} from '@/lib/sync/syncHandler';
import {getMedia, MEDIA_REMOVAL_TYPE, MEDIA_UPLOAD_TYPE, recordUpload} from './mediaRepository';

function getMediaStore(journal: Journal): MediaStore {
  if (!journal.mediaStore) throw new Error('journal.mediaStore is not bound');
  return journal.mediaStore;
}

const uploadHandler: SyncHandler<{mediaId: string}> = {
  type: MEDIA_UPLOAD_TYPE,
  description: 'Uploading a photo or recording',
  maxAttemptCount: 5,
  // A 30-minute clip is 11 MB, which no slow network sends within the default timeout.
  timeoutMs: 5 * 60_000,
  async send({mediaId}, {journal}) {
    const item = await getMedia(journal, mediaId);
    if (!item) return;
    const uri = await journal.files.getUri(item.localPath);
    // A row restored without its file has nothing to upload.
    if (!uri) return;
    await recordUpload(
      journal,
      mediaId,
      await getMediaStore(journal).put({name: item.localPath, uri}),
    );
  },
};

const removalHandler: SyncHandler<{storagePath: string}> = {
  type: MEDIA_REMOVAL_TYPE,
  description: 'Removing an uploaded photo or recording',
  send: async ({storagePath}, {journal}) => getMediaStore(journal).remove(storagePath),
};

export const mediaSyncHandlers: SyncHandler[] = [uploadHandler, removalHandler];
