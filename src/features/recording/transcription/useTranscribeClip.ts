import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';
import {usePremiumGate} from '@/features/subscription/usePremiumGate';
import type {Media} from '@/lib/database/schema/journal';
import {keepScreenAwake} from '@/lib/device/keepScreenAwake';
import {createTranscriptionClient} from './transcriptionClient';
import {FAILURE_TEXTS} from './transcriptionFailures';
import {transcribeClip} from './transcriptionJobs';

/** Returns a function that starts a transcription, or opens the Paywall. */
export function useTranscribeClip(): (clip: Media) => void {
  const journal = useJournal();
  const {firebase, connectivity} = useServices();
  const runWithPremium = usePremiumGate();

  async function transcribeAndNotify(clip: Media): Promise<void> {
    const requestTranscript = createTranscriptionClient(firebase, journal.uid);
    // A locked phone suspends the app and drops the call, which can take minutes.
    const releaseScreen = keepScreenAwake();
    const result = await transcribeClip(
      {journal, isOnline: connectivity.isOnline, requestTranscript},
      clip,
    );
    releaseScreen();
    // The clip's card may be scrolled out of view, or on another screen by now.
    if (result?.status === 'added') showToast({message: 'Your transcript is ready'});
    if (result?.status === 'failed')
      showToast({message: FAILURE_TEXTS[result.failure].title, tone: 'error'});
  }

  return (clip) => runWithPremium('transcription', () => void transcribeAndNotify(clip));
}
