import {MAX_ARCHIVE_BYTE_COUNT, MAX_IMPORT_ENTRY_COUNT} from '@hitherto/domain/backup/limits';
import {createTaskMonitor} from '@hitherto/domain/backup/taskMonitor';
import {strFromU8, unzipSync} from 'fflate';
import {readdirSync} from 'node:fs';
import {
  createBackupBytes,
  importBytes,
  readJournalState,
} from '../../../dev/testing/backupFixtures';
import {createDayOneJson, createZip} from '../../../dev/testing/dayOneFixtures';
import {createTemporaryDirectory, createTemporaryFile} from '../../../dev/testing/temporaryFiles';
import {
  addTestMedia,
  createJournalServices,
  createTestEntry,
  createTestJournal,
} from '../../../dev/testing/testJournal';
import {previewImport} from './previewImport';

const PHOTO_CONTENTS = 'the pixels of a photo';

let source, backupBytes, jsonText, photoPath;
let journal, documentsDirectory, emptyState;

beforeAll(async () => {
  source = await createTestJournal();
  await addTestMedia(source, 'river', {sourceUri: createTemporaryFile(PHOTO_CONTENTS)});
  await createTestEntry(source, {body: 'Ésaïe\n河流'}, 'river');
  await createTestEntry(source, {title: 'The harvest'}, 'harvest');
  backupBytes = await createBackupBytes(source);
  const files = unzipSync(backupBytes);
  jsonText = strFromU8(files['journal.json']);
  photoPath = Object.keys(files).find((path) => path.startsWith('media/'));
});

beforeEach(async () => {
  documentsDirectory = createTemporaryDirectory();
  journal = await createTestJournal(undefined, createJournalServices(documentsDirectory));
  emptyState = await readJournalState(journal);
});

function editJson(edit) {
  const json = JSON.parse(jsonText);
  edit(json);
  return JSON.stringify(json);
}

function replaceInBackup(text, replacement) {
  return Buffer.from(backupBytes.toString('latin1').replace(text, replacement), 'latin1');
}

/** Overwrites a field of the central directory header of journal.json. */
function patchDirectory(fieldOffset, bytes) {
  const patched = Buffer.from(backupBytes);
  patched.set(bytes, patched.indexOf('PK\x01\x02') + fieldOffset);
  return patched;
}

function listPhotoFiles() {
  return readdirSync(documentsDirectory, {recursive: true}).filter((path) => /\.jpg$/.test(path));
}

test.each([
  ['an empty file', 'emptyFile', () => ''],
  ['a blank file', 'emptyFile', () => ' \r\n'],
  ['plain text', 'foreignFile', () => 'Dear diary'],
  ['another app’s JSON', 'foreignFile', () => '{"notes": []}'],
  ['a ZIP of other files', 'foreignFile', () => createZip({'letter.txt': 'Hello'})],
  ['a ZIP of no files', 'foreignFile', () => createZip({})],
  ['a JPEG', 'foreignFile', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['UTF-16 JSON', 'notUtf8', () => Buffer.from(`\uFEFF${jsonText}`, 'utf16le')],
  ['a truncated ZIP', 'truncatedArchive', () => backupBytes.subarray(0, -30)],
  ['truncated JSON', 'damagedJson', () => jsonText.slice(0, -30)],
  ['JSON without its entries', 'damagedJson', () => editJson((json) => delete json.entries)],
  ['a ZIP with altered text', 'damagedArchive', () => replaceInBackup('harvest', 'harvext')],
  ['a ZIP that understates a size', 'damagedArchive', () => patchDirectory(24, [1, 0])],
  ['an encrypted ZIP', 'encryptedArchive', () => patchDirectory(8, [1])],
  ['an LZMA ZIP', 'unsupportedCompression', () => patchDirectory(10, [14])],
  ['a ZIP with 256 MB of JSON', 'jsonTooLarge', () => patchDirectory(24, [0, 0, 0, 16])],
  ['a newer version', 'newerVersion', () => '{"format": "hitherto-journal", "version": 2}'],
  ['a Day One export without entries', 'noEntries', () => createDayOneJson([])],
  [
    'too many entries',
    'tooManyEntries',
    () => createDayOneJson(Array(MAX_IMPORT_ENTRY_COUNT + 1).fill({})),
  ],
])('refuses %s as %s and leaves the journal unchanged', async (_name, reason, createContents) => {
  await expect(importBytes(journal, createContents())).rejects.toMatchObject({reason});

  expect(await readJournalState(journal)).toEqual(emptyState);
});

test('refuses an oversized archive before reading it', async () => {
  const document = {uri: 'file:///absent', name: 'a.zip', byteCount: MAX_ARCHIVE_BYTE_COUNT + 1};

  await expect(previewImport(journal, document, createTaskMonitor())).rejects.toMatchObject({
    reason: 'archiveTooLarge',
  });
});

test.each([
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['reformatted JSON', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
])('%s gives the same journal', async (_name, rewrite) => {
  await importBytes(
    journal,
    createZip({'journal.json': rewrite(jsonText), [photoPath]: PHOTO_CONTENTS}),
  );

  expect(await readJournalState(journal)).toEqual(await readJournalState(source));
});

test.each([
  ['macOS', (path) => `backup/${path}`],
  ['Windows', (path) => `backup/${path}`.replaceAll('/', '\\')],
])('a backup that was zipped again on %s gives the same journal', async (_name, rewritePath) => {
  const files = {
    '__MACOSX/backup/._journal.json': new Uint8Array([0, 5, 0xff]),
    [rewritePath('journal.json')]: jsonText,
    [rewritePath(photoPath)]: PHOTO_CONTENTS,
  };

  await importBytes(journal, createZip(files));

  expect(await readJournalState(journal)).toEqual(await readJournalState(source));
});

test('one invalid entry does not block the rest', async () => {
  const report = await importBytes(
    journal,
    editJson(({entries}) => (entries.find(({id}) => id === 'harvest').kind = 'recipe')),
  );

  expect(report.addedEntryCount).toBe(1);
  expect(report.skippedItems).toContainEqual({reason: 'invalidEntry'});
});

test('a damaged photo is reported and not stored, and the entries come in', async () => {
  const report = await importBytes(journal, replaceInBackup('pixels', 'pixelz'));

  expect(report).toMatchObject({addedEntryCount: 2, skippedItems: [{reason: 'damagedFile'}]});
  expect(listPhotoFiles()).toEqual([]);
});

test.each([
  ['id', {id: '../../escaped'}],
  ['fileExtension', {fileExtension: 'x/../../../escaped.jpg'}],
])('a media %s cannot leave the media directory', async (_name, overrides) => {
  const files = {
    'journal.json': editJson(({media}) => Object.assign(media[0], overrides)),
    'media/../../escaped.jpg': PHOTO_CONTENTS,
    [photoPath]: PHOTO_CONTENTS,
  };

  const report = await importBytes(journal, createZip(files));

  expect(report.skippedItems).toEqual([{reason: 'invalidRecord'}]);
  expect(listPhotoFiles()).toEqual([]);
});

test.each(['reading', 'checking', 'copyingMedia', 'saving', 'indexing'])(
  'cancelling while %s leaves no row and no file',
  async (cancelledStage) => {
    const controller = new AbortController();
    const monitor = createTaskMonitor({
      signal: controller.signal,
      onProgress: ({stage}) => stage === cancelledStage && controller.abort(),
    });

    await expect(importBytes(journal, backupBytes, monitor)).rejects.toThrow('aborted');

    expect(await readJournalState(journal)).toEqual(emptyState);
    expect(listPhotoFiles()).toEqual([]);
  },
);

test('a full disk fails the restore instead of skipping a photo', async () => {
  journal.files.moveFile = () => Promise.reject(new Error('ENOSPC'));

  await expect(importBytes(journal, backupBytes)).rejects.toThrow('ENOSPC');

  expect(await readJournalState(journal)).toEqual(emptyState);
});

test('an entry that the file repeats comes in once', async () => {
  const report = await importBytes(
    journal,
    editJson(({entries}) => entries.push(entries[0])),
  );

  expect(report.addedEntryCount).toBe(2);
});
