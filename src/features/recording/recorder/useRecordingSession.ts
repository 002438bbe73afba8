import {useAudioRecorder} from 'expo-audio';
import {useIsFocused} from 'expo-router';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {useJournal} from '@/context/journal';
import {startBackgroundInterval} from '@/lib/device/backgroundInterval';
import {useAppStateChange} from '@/lib/device/useAppStateChange';
import {storeRecoveryResult} from './pendingRecordingRepository';
import {RECORDING_OPTIONS} from './prepareRecorder';
import {recordClip, type RecordingOutcome} from './recordClip';
import {RecordingSession} from './RecordingSession';

/** Records one clip, from mount until it calls `onEnd`. */
export function useRecordingSession(
  entryId: string,
  maxDurationSec: number,
  onEnd: (outcome: RecordingOutcome) => void,
): RecordingSession {
  const journal = useJournal();
  const isFocused = useIsFocused();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [session] = useState(
    () =>
      new RecordingSession(recorder, {
        maxDurationSec,
        clock: journal.clock,
        isAndroid: Platform.OS === 'android',
        startInterval: startBackgroundInterval,
      }),
  );
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    let isMounted = true;
    void recordClip({journal, entryId, recorder, session}).then((outcome) => {
      if (isMounted) handleEnd(outcome);
      // Android can destroy the activity and keep the process, which leaves no editor to say so.
      else if (outcome.type === 'lost') storeRecoveryResult(journal, 'lost').catch(() => undefined);
    });
    return () => {
      isMounted = false;
      session.stop('interruption');
    };
  }, [journal, entryId, recorder, session]);

  // Another screen, such as one that a notification opened, would hide a running recorder.
  useEffect(() => {
    if (!isFocused) session.stop('interruption');
  }, [session, isFocused]);

  useAppStateChange((appState) => session.setIsInBackground(appState === 'background'));

  return session;
}
