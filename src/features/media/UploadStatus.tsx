import type {ReactElement} from 'react';
import {Badge} from '@/components/ui/Badge';
import {Row} from '@/components/ui/Layout';
import {Notice} from '@/components/ui/Notice';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {formatCount} from '@/lib/formatting';
import {retrySyncItems} from '@/lib/sync/syncQueue';
import {getMediaOrderingKey, type MediaItem} from './mediaRepository';

/** Says how many of `items` are waiting or have failed; `noun` is "photo" or "recording". */
export function UploadStatus({
  items,
  noun,
}: {
  items: MediaItem[];
  noun: string;
}): ReactElement | null {
  const {database} = useJournal();
  const failedItems = items.filter(({uploadState}) => uploadState === 'failed');
  const pendingCount = items.filter(({uploadState}) => uploadState === 'pending').length;
  const retry = useAction(() =>
    Promise.all(failedItems.map(({id}) => retrySyncItems(database, getMediaOrderingKey(id)))),
  );

  if (failedItems.length > 0) {
    return (
      <Notice
        icon="cloud-offline"
        color="error"
        title={`${formatCount(failedItems.length, noun)} didn’t upload`}
        message="Nothing is lost from this phone."
        action={{label: 'Retry', onPress: retry.run}}
      />
    );
  }
  if (pendingCount === 0) return null;
  return (
    <Row>
      <Badge
        icon="cloud-upload-outline"
        text={`${formatCount(pendingCount, noun)} pending upload`}
      />
    </Row>
  );
}
