import {renameSync} from 'node:fs';
import {discardDraft, getDraft, saveDraft} from '@/features/editor/draftRepository';
import {listMedia} from '@/features/media/mediaRepository';
import {readStoredValue} from '@/lib/database/storedValue';
import {
  createTemporaryDirectory,
  createTemporaryFile,
} from '../../../../dev/testing/temporaryFiles';
import {createJournalServices, createTestJournal} from '../../../../dev/testing/testJournal';
import {
  addPendingRecording,
  discardRecording,
  recoverPendingRecordings,
  saveRecording,
  storedRecoveryResult,
} from './pendingRecordingRepository';

const RECORDER_PATH = 'ExpoAudio/recording.m4a';
const inspectAsReadable = async () => ({isReadable: true, durationSec: 40});
const inspectAsUnreadable = async () => ({isReadable: false, durationSec: 0});

async function startRecording(journal, contents = 'audio') {
  await journal.files.moveFile(createTemporaryFile(contents), RECORDER_PATH);
  const uri = await journal.files.getUri(RECORDER_PATH);
  const recording = await addPendingRecording(journal, 'entry', uri);
  const save = () => saveRecording(journal, recording, {uri, durationSec: 39.6, waveform: [1]});
  return {recording, save};
}

function readRecoveryResult(journal) {
  return journal.database.read((db) => readStoredValue(db, storedRecoveryResult));
}

test('a saved recording is a clip on a draft that can be restored', async () => {
  const journal = await createTestJournal();

  const clip = await (await startRecording(journal)).save();

  expect(clip).toMatchObject({type: 'audio', isDraft: true, durationSec: 40, waveform: [1]});
  expect(await getDraft(journal, 'entry')).toMatchObject({mediaCount: 1});
});

test("a second clip at the recorder's same path never overwrites the first", async () => {
  const journal = await createTestJournal();

  const first = await (await startRecording(journal, 'first')).save();
  const second = await (await startRecording(journal, 'second')).save();

  expect(atob(await journal.files.readBase64(first.localPath))).toBe('first');
  expect(atob(await journal.files.readBase64(second.localPath))).toBe('second');
});

test('a clip that ends after its draft was discarded is still reachable', async () => {
  const journal = await createTestJournal();
  const {save} = await startRecording(journal);
  await discardDraft(journal, 'entry');

  await save();

  expect(await getDraft(journal, 'entry')).not.toBeNull();
});

test('discarding removes the file', async () => {
  const journal = await createTestJournal();

  await discardRecording(journal, (await startRecording(journal)).recording);

  expect(await journal.files.getUri(RECORDER_PATH)).toBeNull();
});

test('the next launch reports nothing after a saved and a discarded recording', async () => {
  const journal = await createTestJournal();
  await (await startRecording(journal)).save();
  await discardRecording(journal, (await startRecording(journal)).recording);

  await recoverPendingRecordings(journal, inspectAsReadable);

  expect(await readRecoveryResult(journal)).toBeNull();
});

test('after a kill, an unreadable file is reported and the draft is kept', async () => {
  const journal = await createTestJournal();
  await saveDraft(journal, 'entry', {body: 'The river'});
  await startRecording(journal);

  await recoverPendingRecordings(journal, inspectAsUnreadable);

  expect(await readRecoveryResult(journal)).toBe('lost');
  expect(await getDraft(journal, 'entry')).toMatchObject({
    fields: {body: 'The river'},
    mediaCount: 0,
  });
});

test('after a kill, a readable file is recovered although the documents directory moved', async () => {
  const oldDirectory = createTemporaryDirectory();
  const newDirectory = createTemporaryDirectory();
  const killedJournal = await createTestJournal(undefined, createJournalServices(oldDirectory));
  await startRecording(killedJournal);
  await killedJournal.database.close();
  renameSync(oldDirectory, newDirectory);
  const journal = await createTestJournal(undefined, createJournalServices(newDirectory));

  await recoverPendingRecordings(journal, inspectAsReadable);

  expect(await readRecoveryResult(journal)).toBe('recovered');
  expect(await listMedia(journal, 'entry')).toMatchObject([
    {durationSec: 40, uri: expect.stringContaining(newDirectory)},
  ]);
});

test('a recording whose row could not be written is recovered at the next launch', async () => {
  const journal = await createTestJournal();
  const {save} = await startRecording(journal);
  jest.spyOn(journal.database, 'write').mockRejectedValueOnce(new Error('disk is full'));
  await expect(save()).rejects.toThrow('disk is full');

  await recoverPendingRecordings(journal, inspectAsReadable);

  expect(await listMedia(journal, 'entry')).toMatchObject([{uri: expect.any(String)}]);
});
