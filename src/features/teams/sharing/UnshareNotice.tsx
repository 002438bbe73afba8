import type {ReactElement} from 'react';
import {Notice} from '@/components/ui/Notice';
import {hasQueuedItem, type OwnShare} from '../storage/shareRepository';

export function UnshareNotice({ownShares}: {ownShares: OwnShare[]}): ReactElement | null {
  const titles = ownShares
    .filter((share) => hasQueuedItem(share, 'share.delete'))
    .map(({snapshot}) => `“${snapshot.title}”`);
  if (titles.length === 0) return null;
  return (
    <Notice
      icon="time"
      color="word"
      title="Waiting to unshare"
      message={`The team can still see ${[...new Set(titles)].join(', ')} until this goes through.`}
    />
  );
}
