import {type FindMediaFile, indexMediaFiles, isContentFile, parsePath} from './archiveIndex';
import {type ByteSource, readChunks} from './byteSource';
import {getDayOneEntries} from './dayOne/dayOneFormat';
import {planDayOneImport} from './dayOne/planDayOneImport';
import type {ImportPlan} from './importPlan';
import {MAX_ARCHIVE_BYTE_COUNT, MAX_JSON_BYTE_COUNT} from './limits';
import {isBackupJson, planRestore} from './planRestore';
import {readJson} from './readJson';
import type {TaskMonitor} from './taskMonitor';
import {assertAtMost, TransferError} from './transferError';
import {isZipFile, readZipDirectory} from './zipDirectory';
import {readZipEntry} from './zipReader';

const OPENING_BYTE_COUNT = 8;

interface FileContents {
  documents: {name: string; json: unknown}[];
  findMediaFile: FindMediaFile | null;
}

/** Keeps a photo or a video from being refused for its encoding or its size. */
async function assertJsonObjectOpening(source: ByteSource): Promise<void> {
  const opening = new TextDecoder().decode(await source.read(0, OPENING_BYTE_COUNT));
  if (opening.trim() !== '' && !opening.includes('{')) {
    throw new TransferError('foreignFile', `first ${OPENING_BYTE_COUNT} bytes open no JSON object`);
  }
}

async function readJsonFile(source: ByteSource, monitor: TaskMonitor): Promise<FileContents> {
  await assertJsonObjectOpening(source);
  assertAtMost(source.byteCount, MAX_JSON_BYTE_COUNT, 'jsonTooLarge');
  monitor.startStage('reading', source.byteCount);
  const json = await readJson((consume) => readChunks(source, consume), monitor);
  return {documents: [{name: '', json}], findMediaFile: null};
}

async function readArchive(source: ByteSource, monitor: TaskMonitor): Promise<FileContents> {
  assertAtMost(source.byteCount, MAX_ARCHIVE_BYTE_COUNT, 'archiveTooLarge');
  const files = (await readZipDirectory(source)).filter(isContentFile);
  const jsonFiles = files.filter(({path}) => parsePath(path).extension === 'json');
  const jsonByteCount = jsonFiles.reduce((sum, {byteCount}) => sum + byteCount, 0);
  assertAtMost(jsonByteCount, MAX_JSON_BYTE_COUNT, 'jsonTooLarge');

  monitor.startStage('reading', jsonByteCount);
  const documents: FileContents['documents'] = [];
  for (const file of jsonFiles) {
    const json = await readJson((consume) => readZipEntry(source, file, consume), monitor);
    documents.push({name: parsePath(file.path).stem, json});
  }
  return {documents, findMediaFile: indexMediaFiles(files)};
}

/** Reads a Hitherto backup or export, or a Day One export. The content decides, not the name. */
export async function planImport(source: ByteSource, monitor: TaskMonitor): Promise<ImportPlan> {
  const readContents = (await isZipFile(source)) ? readArchive : readJsonFile;
  const {documents, findMediaFile} = await readContents(source, monitor);

  const backup = documents.find(({json}) => isBackupJson(json));
  if (backup) return planRestore(backup.json, findMediaFile, monitor);

  const journals = documents.flatMap(({name, json}) => {
    const entries = getDayOneEntries(json);
    return entries ? [{name, entries}] : [];
  });
  if (journals.length === 0) {
    throw new TransferError('foreignFile', `none of ${documents.length} documents is a journal`);
  }
  return planDayOneImport(journals, findMediaFile, monitor);
}
