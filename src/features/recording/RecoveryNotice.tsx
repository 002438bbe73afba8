import type {ReactElement} from 'react';
import {Notice} from '@/components/ui/Notice';
import {useJournal, useStoredValue} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {storedRecoveryResult, storeRecoveryResult} from './recorder/pendingRecordingRepository';

const NOTICES = {
  recovered: {
    color: 'fulfilled',
    title: 'Your recording was recovered',
    message: 'Hitherto closed before it finished saving. It’s now in your draft.',
  },
  lost: {
    color: 'error',
    title: 'Your last recording was lost',
    message: 'Hitherto closed while it was recording. The rest of your draft is safe.',
  },
} as const;

/** Says what became of a recording that the app was killed during, until it is dismissed. */
export function RecoveryNotice(): ReactElement | null {
  const journal = useJournal();
  const {data: result} = useStoredValue(storedRecoveryResult);
  const dismiss = useAction(() => storeRecoveryResult(journal, null));
  return result ? <Notice icon="mic" {...NOTICES[result]} onDismiss={dismiss.run} /> : null;
}
