import {type ReactElement, useId, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Badge, BadgeButton} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {useJournal, useJournalQuery} from '@/context/journal';
import {useAction} from '@/context/useAction';
import type {MediaItem} from '@/features/media/mediaRepository';
import {useHasPremiumAccess} from '@/features/subscription/usePremiumGate';
import {getBody} from './bodyUpdates';
import {addTranscriptToBody, useTranscriptions} from './transcriptionJobs';
import {useTranscribeClip} from './useTranscribeClip';

interface TranscriptSheetProps {
  clip: MediaItem;
  transcript: string;
  onClose: () => void;
}

function TranscriptSheet({clip, transcript, onClose}: TranscriptSheetProps): ReactElement {
  const journal = useJournal();
  // Read once each time that the sheet opens.
  const {data: body} = useJournalQuery(['body', useId()], [], () => getBody(journal, clip.entryId));
  const isJustAdded = useTranscriptions((all) => all[clip.id]?.status === 'added');
  const canAdd = body !== undefined && !body.includes(transcript) && !isJustAdded;
  const addition = useAction(() => addTranscriptToBody(journal, clip, transcript).then(onClose));

  return (
    <Sheet
      title="Transcript"
      onClose={onClose}
      footer={
        canAdd && <Button label="Add to entry text" variant="outline" onPress={addition.run} />
      }
    >
      <AppText variant="detail" color="textSecondary">
        This is a draft. Check it against the recording, names most of all.
      </AppText>
      <AppText variant="entryBody" selectable>
        {transcript}
      </AppText>
    </Sheet>
  );
}

/** Transcribes the clip, or shows the transcript that it already has. */
export function TranscriptButton({clip}: {clip: MediaItem}): ReactElement | null {
  const transcribe = useTranscribeClip();
  const hasPremiumAccess = useHasPremiumAccess();
  const isRunning = useTranscriptions((all) => all[clip.id]?.status === 'running');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (clip.transcript) {
    return (
      <>
        <BadgeButton
          label="View transcript"
          text="View transcript"
          icon="document-text"
          color="primary"
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && (
          <TranscriptSheet
            clip={clip}
            transcript={clip.transcript}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    );
  }
  if (isRunning) return <Badge text="Transcribing" icon="text" />;
  if (!clip.uri) return null;
  return (
    <BadgeButton
      label="Transcribe"
      text="Transcribe"
      icon="text"
      trailingIcon={hasPremiumAccess ? undefined : 'lock-closed'}
      color="primary"
      onPress={() => transcribe(clip)}
    />
  );
}
