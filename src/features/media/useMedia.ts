import {useJournalQuery} from '@/context/journal';
import {media} from '@/lib/database/schema/journal';
import {syncItems} from '@/lib/database/schema/sync';
import {listMedia, type MediaItem} from './mediaRepository';

/** An entry's images or clips, including those on its draft. */
export function useMedia(entryId: string, type: MediaItem['type']): MediaItem[] {
  const {data = []} = useJournalQuery(['media', entryId], [media, syncItems], (journal) =>
    listMedia(journal, entryId),
  );
  return data.filter((item) => item.type === type);
}
