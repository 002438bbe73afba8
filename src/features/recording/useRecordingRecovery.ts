import {useEffect} from 'react';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {reconcileClipCount} from './clipRepository';
import {inspectAudioFile} from './inspectAudioFile';
import {recoverPendingRecordings} from './recorder/pendingRecordingRepository';

/** At launch, settles the recordings that the last process left unfinished. */
export function useRecordingRecovery(): void {
  const journal = useJournal();
  useEffect(() => {
    recoverPendingRecordings(journal, inspectAudioFile)
      .then(() => reconcileClipCount(journal))
      .catch(() =>
        showToast({
          message: 'Your recordings couldn’t be checked. Your phone may be out of space.',
          tone: 'error',
        }),
      );
  }, [journal]);
}
