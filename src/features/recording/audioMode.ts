import {type AudioMode, setAudioModeAsync} from 'expo-audio';

// Each call replaces the whole mode, and iOS refuses to record without `playsInSilentMode`.
const BASE_MODE: Partial<AudioMode> = {playsInSilentMode: true, interruptionMode: 'doNotMix'};

/** On iOS this stops a running recorder. */
export function setPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    ...BASE_MODE,
    allowsRecording: false,
    allowsBackgroundRecording: false,
  });
}

export function setRecordingMode(allowsBackgroundRecording: boolean): Promise<void> {
  return setAudioModeAsync({...BASE_MODE, allowsRecording: true, allowsBackgroundRecording});
}
