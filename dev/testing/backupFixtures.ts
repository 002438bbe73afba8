import {createTaskMonitor, type TaskMonitor} from '@hitherto/domain/backup/taskMonitor';
import {readFileSync, statSync} from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';
import {applyImport, type ImportReport} from '@/features/backup/applyImport';
import {createBackup} from '@/features/backup/createBackup';
import {previewImport} from '@/features/backup/previewImport';
import {readJournalContent} from '@/features/backup/readJournalContent';
import type {PickedDocument} from '@/lib/device/documents';
import type {Journal} from '@/lib/journal';
import {createTemporaryFile} from './temporaryFiles';

export function describeDocument(uri: string): PickedDocument {
  const filePath = fileURLToPath(uri);
  return {uri, name: basename(filePath), byteCount: statSync(filePath).size};
}

export function readUri(uri: string): Buffer {
  return readFileSync(fileURLToPath(uri));
}

export async function createBackupBytes(journal: Journal): Promise<Buffer> {
  return readUri((await createBackup(journal, createTaskMonitor())).uri);
}

/** Stands in for the JPEG encoder: it marks its output, and rejects a file that says `corrupt`. */
async function convertImage(uri: string): Promise<string> {
  const contents = readUri(uri).toString();
  if (contents === 'corrupt') throw new Error('uri is not an image');
  return createTemporaryFile(`jpeg of ${contents}`);
}

export async function importUri(
  journal: Journal,
  uri: string,
  monitor = createTaskMonitor(),
): Promise<ImportReport> {
  const preview = await previewImport(journal, describeDocument(uri), monitor);
  return applyImport(journal, preview, {monitor, convertImage});
}

export function importBytes(
  journal: Journal,
  contents: string | Uint8Array,
  monitor?: TaskMonitor,
): Promise<ImportReport> {
  return importUri(journal, createTemporaryFile(contents), monitor);
}

/** Returns the journal's content, with each media record's `bytes` in Base64 or null. */
export async function readJournalState(journal: Journal): Promise<object> {
  const {content, mediaRows} = await readJournalContent(journal);
  const media = await Promise.all(
    mediaRows.map(async ({localPath}, index) => ({
      ...content.media[index],
      bytes: await journal.files.readBase64(localPath).catch(() => null),
    })),
  );
  return {...content, media};
}
