import {createAudioPlayer} from 'expo-audio';
import pTimeout from 'p-timeout';
import type {AudioFileInfo} from './recorder/pendingRecordingRepository';

const LOAD_TIMEOUT_MS = 10_000;

/** Loads the file without playing it. A timeout counts as readable, so that the file is kept. */
export async function inspectAudioFile(uri: string): Promise<AudioFileInfo> {
  const player = createAudioPlayer(uri, {keepAudioSessionActive: true});
  const loadedInfo = new Promise<AudioFileInfo>((resolve) => {
    player.addListener('playbackStatusUpdate', ({error, isLoaded, duration}) => {
      if (error || isLoaded) resolve({isReadable: !error, durationSec: duration});
    });
  });
  try {
    return await pTimeout(loadedInfo, {
      milliseconds: LOAD_TIMEOUT_MS,
      fallback: () => ({isReadable: true, durationSec: 0}),
    });
  } finally {
    player.remove();
    player.release();
  }
}
