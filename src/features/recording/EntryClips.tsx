import type {ReactElement} from 'react';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import type {MediaItem} from '@/features/media/mediaRepository';
import {useMedia} from '@/features/media/useMedia';
import {deleteClip} from './clipRepository';
import {ClipList} from './player/ClipList';

/** A saved entry's clips, without those that are only on its draft. */
export function EntryClips({entryId}: {entryId: string}): ReactElement {
  const journal = useJournal();
  const clips = useMedia(entryId, 'audio').filter(({isDraft}) => !isDraft);
  const deletion = useAction(
    (clip: MediaItem) => deleteClip(journal, clip),
    'That recording couldn’t be deleted. Please try again.',
  );
  return <ClipList clips={clips} onDelete={deletion.run} />;
}
