import {getMediaPath, insertDraftMedia, removeMediaFiles} from '@/features/media/mediaRepository';
import type {Queries} from '@/lib/database/database';
import type {Media} from '@/lib/database/schema/journal';
import {readStoredValue, type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';

/** A recording that has started and is not yet a clip. It outlives a killed process. */
export interface PendingRecording {
  clipId: string;
  entryId: string;
  /** The recorder's file, relative to the documents directory. Null if it named none in advance. */
  recorderPath: string | null;
}

interface RecordedAudio {
  uri: string;
  durationSec: number;
  waveform: number[] | null;
}

export interface AudioFileInfo {
  isReadable: boolean;
  durationSec: number;
}

type InspectAudioFile = (uri: string) => Promise<AudioFileInfo>;

const storedPendingRecordings: StoredValue<PendingRecording[]> = {
  key: 'pendingRecordings',
  defaultValue: [],
};

type RecoveryResult = 'recovered' | 'lost' | null;

export const storedRecoveryResult: StoredValue<RecoveryResult> = {
  key: 'recordingRecoveryResult',
  defaultValue: null,
};

function getClipPath(journal: Journal, {clipId}: PendingRecording): string {
  return getMediaPath(journal, clipId, 'm4a');
}

async function deletePendingRecording(db: Queries, {clipId}: PendingRecording): Promise<void> {
  const recordings = await readStoredValue(db, storedPendingRecordings);
  const others = recordings.filter((other) => other.clipId !== clipId);
  await writeStoredValue(db, storedPendingRecordings, others);
}

/** Call it before the recorder starts. */
export function addPendingRecording(
  journal: Journal,
  entryId: string,
  recorderUri: string | null,
): Promise<PendingRecording> {
  // expo-audio writes to one subdirectory of the documents directory, whose own path can change.
  const recorderPath = recorderUri ? recorderUri.split('/').slice(-2).join('/') : null;
  const recording = {clipId: journal.createId(), entryId, recorderPath};
  return journal.database.write(async (db) => {
    const recordings = await readStoredValue(db, storedPendingRecordings);
    await writeStoredValue(db, storedPendingRecordings, [...recordings, recording]);
    return recording;
  });
}

/** Adds the audio to the entry's draft. If it fails, the recording stays pending for the next launch. */
export async function saveRecording(
  journal: Journal,
  recording: PendingRecording,
  {uri, durationSec, waveform}: RecordedAudio,
): Promise<Media> {
  const {clipId, entryId} = recording;
  const localPath = getClipPath(journal, recording);
  if (!(await journal.files.getUri(localPath))) await journal.files.moveFile(uri, localPath);

  return journal.database.write(async (db) => {
    await deletePendingRecording(db, recording);
    return insertDraftMedia(db, journal, {
      id: clipId,
      entryId,
      type: 'audio',
      localPath,
      durationSec: durationSec > 0 ? Math.max(1, Math.round(durationSec)) : null,
      waveform,
    });
  });
}

export async function discardRecording(
  journal: Journal,
  recording: PendingRecording,
): Promise<void> {
  await journal.database.write((db) => deletePendingRecording(db, recording));
  const paths = [getClipPath(journal, recording), recording.recorderPath];
  await removeMediaFiles(
    journal,
    paths.filter((path) => path !== null),
  );
}

/** Saves a recording that did not end cleanly if its file is readable, and otherwise resolves to null. */
export async function recoverRecording(
  journal: Journal,
  recording: PendingRecording,
  inspectFile: InspectAudioFile,
): Promise<Media | null> {
  const {recorderPath} = recording;
  const uri =
    (await journal.files.getUri(getClipPath(journal, recording))) ??
    (recorderPath && (await journal.files.getUri(recorderPath)));
  if (uri) {
    const {isReadable, durationSec} = await inspectFile(uri);
    if (isReadable) return saveRecording(journal, recording, {uri, durationSec, waveform: null});
  }
  await discardRecording(journal, recording);
  return null;
}

/** Home shows the result until it is set to null. */
export function storeRecoveryResult(journal: Journal, result: RecoveryResult): Promise<void> {
  return journal.database.write((db) => writeStoredValue(db, storedRecoveryResult, result));
}

export async function recoverPendingRecordings(
  journal: Journal,
  inspectFile: InspectAudioFile,
): Promise<void> {
  const recordings = await journal.database.read((db) =>
    readStoredValue(db, storedPendingRecordings),
  );
  for (const recording of recordings) {
    const clip = await recoverRecording(journal, recording, inspectFile);
    await storeRecoveryResult(journal, clip ? 'recovered' : 'lost');
  }
}
