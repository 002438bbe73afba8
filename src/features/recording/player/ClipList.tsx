import {type ReactElement, useState} from 'react';
import {Dialog} from '@/components/ui/Dialog';
import {Column} from '@/components/ui/Layout';
import type {MediaItem} from '@/features/media/mediaRepository';
import {UploadStatus} from '@/features/media/UploadStatus';
import {clearTranscription} from '../transcription/transcriptionJobs';
import {ClipCard} from './ClipCard';

interface ClipListProps {
  clips: MediaItem[];
  /** Called after the user has confirmed. */
  onDelete: (clip: MediaItem) => void;
}

export function ClipList({clips, onDelete}: ClipListProps): ReactElement | null {
  const [clipToDelete, setClipToDelete] = useState<MediaItem | null>(null);
  if (clips.length === 0) return null;

  function handleDelete(clip: MediaItem): void {
    setClipToDelete(null);
    clearTranscription(clip.id);
    onDelete(clip);
  }

  return (
    <Column gap="sm">
      {clips.map((clip, index) => (
        <ClipCard
          key={clip.id}
          clip={clip}
          name={`recording ${index + 1}`}
          onDelete={() => setClipToDelete(clip)}
        />
      ))}
      <UploadStatus items={clips} noun="recording" />
      {clipToDelete && (
        <Dialog
          icon="trash"
          title="Delete this recording?"
          message="The audio can’t be brought back. The entry’s text stays as it is."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => handleDelete(clipToDelete)}
          onClose={() => setClipToDelete(null)}
        />
      )}
    </Column>
  );
}
