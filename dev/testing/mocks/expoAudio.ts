import type {AudioMode} from 'expo-audio';
import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {FakePlayer} from '../audio/FakePlayer';
import {FakeRecorder} from '../audio/FakeRecorder';

export const RecordingPresets = {HIGH_QUALITY: {extension: '.m4a', sampleRate: 44_100}};

function createInitialState(): {
  isMicrophoneGranted: boolean;
  /** False on Android 13 and later without the notification permission. */
  canRecordInBackground: boolean;
  mode: Partial<AudioMode>;
  recorders: FakeRecorder[];
} {
  return {isMicrophoneGranted: true, canRecordInBackground: true, mode: {}, recorders: []};
}

/** The phone's audio settings, and every recorder created, for tests to arrange and inspect. */
export const fakeAudio = createInitialState();

export function resetFakeAudio(): void {
  Object.assign(fakeAudio, createInitialState());
}

export async function getRecordingPermissionsAsync(): Promise<{granted: boolean}> {
  return {granted: fakeAudio.isMicrophoneGranted};
}

export const requestRecordingPermissionsAsync = getRecordingPermissionsAsync;

export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  fakeAudio.mode = mode;
}

function createRecorder(): FakeRecorder {
  const recorder = new FakeRecorder(() => {
    if (fakeAudio.mode.allowsBackgroundRecording && !fakeAudio.canRecordInBackground)
      throw new Error('POST_NOTIFICATIONS is not granted');
  });
  fakeAudio.recorders.push(recorder);
  return recorder;
}

export function useAudioRecorder(): FakeRecorder {
  const recorder = useMemo(() => createRecorder(), []);
  useEffect(() => () => recorder.release(), [recorder]);
  return recorder;
}

export function createAudioPlayer(uri: string | null): FakePlayer {
  const player = new FakePlayer();
  queueMicrotask(() => player.load(uri));
  return player;
}

export function useAudioPlayer(uri: string | null): FakePlayer {
  return useMemo(() => createAudioPlayer(uri), [uri]);
}

export function useAudioPlayerStatus(player: FakePlayer): FakePlayer['currentStatus'] {
  return useSyncExternalStore(
    (listener) => player.addListener('playbackStatusUpdate', listener).remove,
    () => player.currentStatus,
  );
}
