import {MAX_BODY_LENGTH} from '@hitherto/domain/entries/limits';
import {MAX_AUDIO_BYTE_COUNT} from '@hitherto/domain/recording/limits';
import {FunctionsError} from 'firebase/functions';
import {getDraft, saveDraft} from '@/features/editor/draftRepository';
import {getEntry} from '@/features/entries/entryRepository';
import {getMedia} from '@/features/media/mediaRepository';
import {createTemporaryFile} from '../../../../dev/testing/temporaryFiles';
import {
  addTestMedia,
  createTestEntry,
  createTestJournal,
} from '../../../../dev/testing/testJournal';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {deleteClip} from '../clipRepository';
import {registerBodyEditor} from './bodyUpdates';
import {
  clearTranscription,
  transcribeClip,
  undoTranscript,
  useTranscriptions,
} from './transcriptionJobs';

const TRANSCRIPT = 'A river ran past.';

async function createScenario({body = 'Typed.', isSaved = true, clipFields = {}} = {}) {
  const journal = await createTestJournal();
  const entryId = journal.createId();
  const clipId = await addTestMedia(journal, entryId, {type: 'audio', ...clipFields});
  if (isSaved) await createTestEntry(journal, {body}, entryId);
  else await saveDraft(journal, entryId, {body});
  const clip = (await getMedia(journal, clipId))!;
  const requestTranscript = jest.fn().mockResolvedValue(TRANSCRIPT);

  return {
    journal,
    clip,
    requestTranscript,
    transcribe: (isOnline = true) =>
      transcribeClip({journal, requestTranscript, isOnline: () => isOnline}, clip),
    readBody: async () => (await getEntry(journal, entryId))?.body,
    readDraftBody: async () => (await getDraft(journal, entryId))?.fields.body,
    /** Runs `task` after the request was sent and before its response. */
    duringRequest: (task) =>
      requestTranscript.mockImplementation(async (_request, onProgress) => {
        await task(onProgress);
        return TRANSCRIPT;
      }),
  };
}

test("appends to a saved entry's body", async () => {
  const {transcribe, readBody} = await createScenario();

  await transcribe();

  expect(await readBody()).toBe(`Typed.\n\n${TRANSCRIPT}`);
});

test('appends to the draft when the editor was closed', async () => {
  const {transcribe, readDraftBody} = await createScenario({isSaved: false});

  await transcribe();

  expect(await readDraftBody()).toBe(`Typed.\n\n${TRANSCRIPT}`);
});

test('appends to the entry when it was saved during the request', async () => {
  const {journal, clip, duringRequest, transcribe, readBody} = await createScenario({
    isSaved: false,
  });
  const editor = {getBody: () => 'Typed.', setBody: jest.fn(), isFinished: () => true};
  registerBodyEditor(clip.entryId, editor);
  duringRequest(() => createTestEntry(journal, {body: 'Saved.'}, clip.entryId));

  await transcribe();

  expect(await readBody()).toBe(`Saved.\n\n${TRANSCRIPT}`);
});

test("also appends to a saved entry's unsaved changes", async () => {
  const {journal, clip, transcribe, readDraftBody} = await createScenario();
  await saveDraft(journal, clip.entryId, {body: 'Changed.'});

  await transcribe();

  expect(await readDraftBody()).toBe(`Changed.\n\n${TRANSCRIPT}`);
});

test('keeps the whole transcript on the clip when the body is full', async () => {
  const {journal, clip, transcribe} = await createScenario({body: 'x'.repeat(MAX_BODY_LENGTH - 9)});

  expect(await transcribe()).toEqual({
    status: 'added',
    addedText: '\n\nA river',
    isTruncated: true,
  });
  expect((await getMedia(journal, clip.id))?.transcript).toBe(TRANSCRIPT);
});

test('undo restores the saved body', async () => {
  const {journal, clip, transcribe, readBody} = await createScenario();
  await transcribe();

  await undoTranscript(journal, clip, `\n\n${TRANSCRIPT}`);

  expect(await readBody()).toBe('Typed.');
});

test("publishes the server's progress", async () => {
  const {clip, requestTranscript, transcribe} = await createScenario();
  requestTranscript.mockImplementation(
    (_request, onProgress) => new Promise(() => onProgress(0.4)),
  );

  void transcribe();
  await waitUntil(async () => requestTranscript.mock.calls.length > 0);

  expect(useTranscriptions.getState()[clip.id]).toEqual({status: 'running', fraction: 0.4});
});

test('cancelling discards the result', async () => {
  const {journal, clip, duringRequest, transcribe, readBody} = await createScenario();
  duringRequest(() => clearTranscription(clip.id));

  await transcribe();

  expect(await readBody()).toBe('Typed.');
  expect((await getMedia(journal, clip.id))?.transcript).toBeNull();
});

test('a clip deleted during the request adds no text', async () => {
  const {journal, clip, duringRequest, transcribe, readBody} = await createScenario();
  duringRequest(() => deleteClip(journal, clip));

  await transcribe();

  expect(await readBody()).toBe('Typed.');
});

test('a double tap appends once', async () => {
  const {transcribe, readBody} = await createScenario();

  await Promise.all([transcribe(), transcribe()]);

  expect(await readBody()).toBe(`Typed.\n\n${TRANSCRIPT}`);
});

test('an empty transcript is reported as no speech', async () => {
  const {requestTranscript, transcribe} = await createScenario();
  requestTranscript.mockResolvedValue('');

  expect(await transcribe()).toEqual({status: 'failed', failure: 'no_speech'});
});

test.each([
  ['offline', {}, false],
  ['audio_too_long', {durationSec: 1912}, true],
  ['audio_too_large', {sourceUri: createTemporaryFile('x'.repeat(MAX_AUDIO_BYTE_COUNT + 3))}, true],
])('%s is refused without a request', async (failure, clipFields, isOnline) => {
  const {requestTranscript, transcribe} = await createScenario({clipFields});

  expect(await transcribe(isOnline)).toEqual({status: 'failed', failure});
  expect(requestTranscript).not.toHaveBeenCalled();
});

test.each([
  ['premium_required', 'premium_required'],
  ['invalid_audio', 'invalid_audio'],
  ['rate_limited', 'rate_limited'],
  ['transcription_unavailable', 'transcription_unavailable'],
  [undefined, 'unknown'],
])('a call that fails with reason %s changes nothing', async (reason, failure) => {
  const {requestTranscript, transcribe, readBody} = await createScenario();
  requestTranscript.mockRejectedValue(new FunctionsError('internal', 'refused', {reason}));

  expect(await transcribe()).toEqual({status: 'failed', failure});
  expect(await readBody()).toBe('Typed.');
});
