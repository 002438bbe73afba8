import {useAudioRecorder} from 'expo-audio';
import {useIsFocused} from 'expo-router';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {useJournal} from '@/context/journal';
import type {Media} from '@/lib/database/schema/journal';
import {useAppStateChange} from '@/lib/device/useAppStateChange';
import {setPlaybackMode} from '../audioMode';
import {inspectAudioFile} from '../inspectAudioFile';
import {
  addPendingRecording,
  discardRecording,
  type PendingRecording,
  recoverRecording,
  saveRecording,
} from './pendingRecordingRepository';
import {prepareRecorder, RECORDING_OPTIONS} from './prepareRecorder';
import {RecordingSession, type SessionResult, type StopReason} from './RecordingSession';

export type RecordingFailure = 'startFailed' | 'saveFailed' | 'lost';

export type RecordingOutcome =
  | {type: Exclude<StopReason, 'discard'>; clip: Media}
  | {type: 'discard' | RecordingFailure; clip?: undefined};

export interface ClipRecordingOptions {
  entryId: string;
  maxDurationSec: number;
  onEnd: (outcome: RecordingOutcome) => void;
}

/** Records one clip, from mount until it calls `onEnd`. */
export function useClipRecording({entryId, maxDurationSec, onEnd}: ClipRecordingOptions): {
  session: RecordingSession;
  isForegroundOnly: boolean;
} {
  const journal = useJournal();
  const isFocused = useIsFocused();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [isForegroundOnly, setIsForegroundOnly] = useState(false);
  const [session] = useState(
    () =>
      new RecordingSession(recorder, {
        maxDurationSec,
        clock: journal.clock,
        isAndroid: Platform.OS === 'android',
      }),
  );

  async function storeResult(
    recording: PendingRecording,
    {stopReason, uri, ...audio}: SessionResult,
  ): Promise<RecordingOutcome> {
    if (stopReason === 'discard') {
      await discardRecording(journal, recording);
      return {type: 'discard'};
    }
    const clip = uri
      ? await saveRecording(journal, recording, {uri, ...audio})
      : await recoverRecording(journal, recording, inspectAudioFile);
    return clip ? {type: stopReason, clip} : {type: 'lost'};
  }

  async function recordClip(): Promise<RecordingOutcome> {
    setIsForegroundOnly((await prepareRecorder(recorder)).isForegroundOnly);
    const recording = await addPendingRecording(journal, entryId, recorder.uri);
    const result = await session.record().catch(async (error: unknown) => {
      await discardRecording(journal, recording);
      throw error;
    });
    return storeResult(recording, result).catch(() => ({type: 'saveFailed'}));
  }

  const handleEnd = useEffectEvent(onEnd);
  const startRecording = useEffectEvent(recordClip);

  useEffect(() => {
    void startRecording()
      .catch((): RecordingOutcome => ({type: 'startFailed'}))
      .then(async (outcome) => {
        // Playing a clip sets this mode again, so a failure here changes nothing.
        await setPlaybackMode().catch(() => undefined);
        handleEnd(outcome);
      });
    return () => session.stop('interruption');
  }, [session]);

  // Another screen, such as one that a notification opened, would hide a running recorder.
  useEffect(() => {
    if (!isFocused) session.stop('interruption');
  }, [session, isFocused]);

  useAppStateChange((appState) => {
    if (appState === 'background' && isForegroundOnly) session.stop('background');
  });

  return {session, isForegroundOnly};
}
