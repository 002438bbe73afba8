import {type ReactElement, useEffect} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Column, Row} from '@/components/ui/Layout';
import {Notice} from '@/components/ui/Notice';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import type {Media} from '@/lib/database/schema/journal';
import {FAILURE_TEXTS, type TranscriptionFailure} from './transcriptionFailures';
import {clearTranscription, undoTranscript, useTranscriptions} from './transcriptionJobs';
import {useTranscribeClip} from './useTranscribeClip';

function Progress({clip, fraction}: {clip: Media; fraction: number | null}): ReactElement {
  return (
    <Column gap="sm">
      <ProgressBar label="Transcription progress" fraction={fraction ?? 0} />
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="detailStrong">
            {fraction === null ? 'Sending your recording…' : `${Math.round(fraction * 100)}% done`}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Keep Hitherto open. You can go on writing.
          </AppText>
        </Column>
        <Button
          label="Cancel"
          variant="neutral"
          isCompact
          onPress={() => clearTranscription(clip.id)}
        />
      </Row>
    </Column>
  );
}

interface AdditionNoticeProps {
  clip: Media;
  addedText: string;
  isTruncated: boolean;
}

function AdditionNotice({clip, addedText, isTruncated}: AdditionNoticeProps): ReactElement {
  const journal = useJournal();
  const undo = useAction(async () => {
    if (await undoTranscript(journal, clip, addedText)) return;
    showToast({message: 'You’ve edited that text since, so it was left as it is.', tone: 'error'});
  });

  return (
    <Notice
      icon={isTruncated ? 'alert-circle' : 'checkmark-circle'}
      color={isTruncated ? 'word' : 'fulfilled'}
      title={isTruncated ? 'This entry is full' : 'Text added'}
      message={
        isTruncated
          ? 'We added what fits. The whole transcript stays with this recording.'
          : 'It’s a draft, so check the words.'
      }
      action={addedText === '' ? undefined : {label: 'Undo', onPress: undo.run}}
    />
  );
}

function FailureNotice({
  clip,
  failure,
}: {
  clip: Media;
  failure: TranscriptionFailure;
}): ReactElement {
  const transcribe = useTranscribeClip();
  const {title, message, canRetry} = FAILURE_TEXTS[failure];
  return (
    <Notice
      icon={failure === 'offline' ? 'cloud-offline' : 'alert-circle'}
      color={failure === 'offline' ? 'word' : 'error'}
      title={title}
      message={message}
      action={canRetry ? {label: 'Retry', onPress: () => transcribe(clip)} : undefined}
      onDismiss={canRetry ? undefined : () => clearTranscription(clip.id)}
    />
  );
}

/** A result shows until the user leaves the screen; a running transcription continues. */
export function TranscriptionStatus({clip}: {clip: Media}): ReactElement | null {
  const transcription = useTranscriptions((all) => all[clip.id]);

  useEffect(
    () => () => {
      if (useTranscriptions.getState()[clip.id]?.status !== 'running') clearTranscription(clip.id);
    },
    [clip.id],
  );

  switch (transcription?.status) {
    case 'running':
      return <Progress clip={clip} {...transcription} />;
    case 'added':
      return <AdditionNotice clip={clip} {...transcription} />;
    case 'failed':
      return <FailureNotice clip={clip} {...transcription} />;
    default:
      return null;
  }
}
