import {
  BACKUP_JSON_PATH,
  countRecords,
  getMediaFileName,
  serializeBackup,
} from '@hitherto/domain/backup/backupFormat';
import {describeBackup, type LastBackup} from '@hitherto/domain/backup/backupReminder';
import {readChunks} from '@hitherto/domain/backup/byteSource';
import type {TaskMonitor} from '@hitherto/domain/backup/taskMonitor';
import {createZipWriter, type WriteBytes} from '@hitherto/domain/backup/zipWriter';
import type {Media} from '@/lib/database/schema/journal';
import type {FileStorage} from '@/lib/device/fileStorage';
import {getToday, type Journal} from '@/lib/journal';
import {assertFreeSpace} from './assertFreeSpace';
import {readJournalContent, toMediaRecord} from './readJournalContent';
import {withOpenFile} from './withOpenFile';

const JSON_CHUNK_LENGTH = 64 * 1024;

interface ExportedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface Backup extends ExportedFile {
  summary: LastBackup;
  /** Media whose file is no longer on this phone. */
  missingFileCount: number;
}

interface MediaFile {
  archivePath: string;
  uri: string;
  byteCount: number;
}

async function writeJson(
  pieces: Iterable<string>,
  write: WriteBytes,
  monitor: TaskMonitor,
): Promise<void> {
  const encoder = new TextEncoder();
  let pendingText = '';
  for (const piece of pieces) {
    pendingText += piece;
    if (pendingText.length >= JSON_CHUNK_LENGTH) {
      write(encoder.encode(pendingText));
      pendingText = '';
    }
    await monitor.advance();
  }
  write(encoder.encode(pendingText));
}

/** Returns the URI of the finished file, and leaves no file if `produce` rejects. */
async function writeTemporaryFile(
  files: FileStorage,
  name: string,
  produce: (write: WriteBytes) => Promise<void>,
): Promise<string> {
  const file = files.createTemporaryFile(name);
  try {
    await produce(file.write);
    return file.finish();
  } catch (error) {
    file.remove();
    throw error;
  }
}

async function findMediaFiles(files: FileStorage, rows: Media[]): Promise<MediaFile[]> {
  const mediaFiles: MediaFile[] = [];
  for (const row of rows) {
    const uri = await files.getUri(row.localPath);
    if (!uri) continue;
    const byteCount = await withOpenFile(files, uri, async (source) => source.byteCount);
    mediaFiles.push({archivePath: `media/${getMediaFileName(toMediaRecord(row))}`, uri, byteCount});
  }
  return mediaFiles;
}

function copyMediaFile(
  files: FileStorage,
  {uri}: MediaFile,
  write: WriteBytes,
  monitor: TaskMonitor,
): Promise<void> {
  return withOpenFile(files, uri, (source) =>
    readChunks(source, (chunk) => {
      write(chunk);
      return monitor.advance(chunk.length);
    }),
  );
}

/** Writes the journal, without its media files, as JSON. */
export async function exportJson(journal: Journal, monitor: TaskMonitor): Promise<ExportedFile> {
  const {content} = await readJournalContent(journal);
  const name = `hitherto-export-${getToday(journal)}.json`;
  monitor.startStage('writing', countRecords(content));
  const uri = await writeTemporaryFile(journal.files, name, (write) =>
    writeJson(serializeBackup(content, journal.clock.getTime()), write, monitor),
  );
  return {uri, name, mimeType: 'application/json'};
}

/** Writes a ZIP of the same JSON and every media file. */
export async function createBackup(journal: Journal, monitor: TaskMonitor): Promise<Backup> {
  const {files} = journal;
  await files.removeTemporaryFiles();
  const backedUpAt = journal.clock.getTime();
  const {content, mediaRows} = await readJournalContent(journal);
  const mediaFiles = await findMediaFiles(files, mediaRows);
  const mediaByteCount = mediaFiles.reduce((sum, {byteCount}) => sum + byteCount, 0);
  await assertFreeSpace(files, mediaByteCount);

  const name = `hitherto-backup-${getToday(journal)}.zip`;
  const uri = await writeTemporaryFile(files, name, async (writeOutput) => {
    const zip = createZipWriter(writeOutput);
    monitor.startStage('writing', countRecords(content));
    await zip.addFile(BACKUP_JSON_PATH, (write) =>
      writeJson(serializeBackup(content, backedUpAt), write, monitor),
    );
    monitor.startStage('copyingMedia', mediaByteCount);
    for (const file of mediaFiles) {
      await zip.addFile(file.archivePath, (write) => copyMediaFile(files, file, write, monitor));
    }
    zip.finish();
  });

  return {
    uri,
    name,
    mimeType: 'application/zip',
    summary: describeBackup(content, backedUpAt),
    missingFileCount: mediaRows.length - mediaFiles.length,
  };
}
