import {type AudioRecorder, type RecordingOptions, RecordingPresets} from 'expo-audio';
import {setRecordingMode} from '../audioMode';

/** Mono AAC in an m4a file: 11 MB for 30 minutes. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  web: {},
  directory: 'document',
  isMeteringEnabled: true,
};

async function prepareInMode(recorder: AudioRecorder, allowsBackground: boolean): Promise<void> {
  await setRecordingMode(allowsBackground);
  // Without options, iOS keeps the previous file's URL.
  await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
}

/** Android 13 and later refuse background recording without the notification permission. */
export async function prepareRecorder(
  recorder: AudioRecorder,
): Promise<{isForegroundOnly: boolean}> {
  try {
    await prepareInMode(recorder, true);
    return {isForegroundOnly: false};
  } catch {
    await prepareInMode(recorder, false);
    return {isForegroundOnly: true};
  }
}
