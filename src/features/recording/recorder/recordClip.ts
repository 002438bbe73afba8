import type {AudioRecorder} from 'expo-audio';
import type {Media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {setPlaybackMode} from '../audioMode';
import {inspectAudioFile} from '../inspectAudioFile';
import {
  addPendingRecording,
  discardRecording,
  type PendingRecording,
  recoverRecording,
  saveRecording,
} from './pendingRecordingRepository';
import {prepareRecorder} from './prepareRecorder';
import type {RecordingSession, SessionResult, StopReason} from './RecordingSession';

export type RecordingOutcome =
  | {type: Exclude<StopReason, 'discard'>; clip: Media}
  | {type: 'discard' | 'startFailed' | 'saveFailed' | 'lost'; clip?: undefined};

interface RecordingContext {
  journal: Journal;
  entryId: string;
  recorder: AudioRecorder;
  session: RecordingSession;
}

// A recording whose editor was closed can still be saving when the next one starts.
let activeRecordingCount = 0;

async function storeResult(
  journal: Journal,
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

async function recordAndStore({
  journal,
  entryId,
  recorder,
  session,
}: RecordingContext): Promise<RecordingOutcome> {
  const mode = await prepareRecorder(recorder);
  const recording = await addPendingRecording(journal, entryId, recorder.uri);
  const result = await session.record(mode).catch(async (error: unknown) => {
    await discardRecording(journal, recording);
    throw error;
  });
  return storeResult(journal, recording, result).catch(() => ({type: 'saveFailed'}));
}

/** Records until `session` stops, and adds the clip to the entry's draft. Never rejects. */
export async function recordClip(context: RecordingContext): Promise<RecordingOutcome> {
  activeRecordingCount += 1;
  try {
    return await recordAndStore(context);
  } catch {
    return {type: 'startFailed'};
  } finally {
    activeRecordingCount -= 1;
    // Playing a clip sets this mode again, so a failure here changes nothing.
    if (activeRecordingCount === 0) await setPlaybackMode().catch(() => undefined);
  }
}
