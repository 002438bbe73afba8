import {MAX_AUDIO_BYTE_COUNT, MAX_CLIP_DURATION_SEC} from '@hitherto/domain/recording/limits';
import {create} from 'zustand';
import type {Media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {updateBody} from './bodyUpdates';
import type {RequestTranscript} from './transcriptionClient';
import {classifyFailure, type TranscriptionFailure} from './transcriptionFailures';
import {saveTranscript} from './transcriptRepository';
import {appendTranscript, removeTranscript} from './transcriptText';

const MAX_BASE64_LENGTH = Math.ceil(MAX_AUDIO_BYTE_COUNT / 3) * 4;

export type Transcription =
  /** `fraction` is null until the server has the audio. */
  | {status: 'running'; fraction: number | null}
  | {status: 'added'; addedText: string; isTruncated: boolean}
  | {status: 'failed'; failure: TranscriptionFailure};

interface TranscriptionContext {
  journal: Journal;
  isOnline: () => boolean;
  requestTranscript: RequestTranscript;
}

/** By clip id. It is outside React, so that a transcription continues after its screen closes. */
export const useTranscriptions = create<Record<string, Transcription | undefined>>(() => ({}));
const controllersByClipId = new Map<string, AbortController>();

function setTranscription(clipId: string, transcription: Transcription | undefined): void {
  useTranscriptions.setState({[clipId]: transcription});
}

/** Dismisses a result, or cancels a running transcription, whose result is then discarded. */
export function clearTranscription(clipId: string): void {
  controllersByClipId.get(clipId)?.abort();
  controllersByClipId.delete(clipId);
  setTranscription(clipId, undefined);
}

/** Refuses what the server would refuse before any audio is uploaded. */
async function recognizeClip(
  {journal, isOnline, requestTranscript}: TranscriptionContext,
  clip: Media,
  onProgress: (fraction: number) => void,
): Promise<{transcript: string} | {failure: TranscriptionFailure}> {
  if (Math.floor(clip.durationSec ?? 0) > MAX_CLIP_DURATION_SEC) return {failure: 'audio_too_long'};
  if (!isOnline()) return {failure: 'offline'};
  const audioBase64 = await journal.files.readBase64(clip.localPath);
  if (audioBase64.length > MAX_BASE64_LENGTH) return {failure: 'audio_too_large'};

  const transcript = await requestTranscript({clipId: clip.id, audioBase64}, onProgress);
  return transcript === '' ? {failure: 'no_speech'} : {transcript};
}

export async function addTranscriptToBody(
  journal: Journal,
  clip: Media,
  transcript: string,
): Promise<void> {
  const {addedText, isTruncated} = await updateBody(journal, clip, (body) =>
    appendTranscript(body, transcript),
  );
  setTranscription(clip.id, {status: 'added', addedText, isTruncated});
}

/** Resolves to false when the added text has been edited, and so was left in place. */
export async function undoTranscript(
  journal: Journal,
  clip: Media,
  addedText: string,
): Promise<boolean> {
  const {isFound} = await updateBody(journal, clip, (body) => removeTranscript(body, addedText));
  clearTranscription(clip.id);
  return isFound;
}

/** Never rejects. Resolves to the final state, or to undefined if it was cancelled or is a repeat. */
export async function transcribeClip(
  context: TranscriptionContext,
  clip: Media,
): Promise<Transcription | undefined> {
  if (useTranscriptions.getState()[clip.id]?.status === 'running') return undefined;
  const controller = new AbortController();
  controllersByClipId.set(clip.id, controller);
  const publishState = (transcription: Transcription): void => {
    if (!controller.signal.aborted) setTranscription(clip.id, transcription);
  };

  publishState({status: 'running', fraction: null});
  try {
    const result = await recognizeClip(context, clip, (fraction) =>
      publishState({status: 'running', fraction}),
    );
    if (controller.signal.aborted) return undefined;
    if ('failure' in result) publishState({status: 'failed', failure: result.failure});
    else if (await saveTranscript(context.journal, clip.id, result.transcript))
      await addTranscriptToBody(context.journal, clip, result.transcript);
    else clearTranscription(clip.id);
  } catch (error) {
    publishState({status: 'failed', failure: classifyFailure(error, context.isOnline())});
  }
  return controller.signal.aborted ? undefined : useTranscriptions.getState()[clip.id];
}
