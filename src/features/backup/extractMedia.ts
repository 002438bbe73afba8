import {parsePath} from '@hitherto/domain/backup/archiveIndex';
import {
  fileExtensionSchema,
  getMediaFileName,
  type MediaRecord,
} from '@hitherto/domain/backup/backupFormat';
import type {ByteSource} from '@hitherto/domain/backup/byteSource';
import type {ImportPlan} from '@hitherto/domain/backup/importPlan';
import type {TaskMonitor} from '@hitherto/domain/backup/taskMonitor';
import {TransferError} from '@hitherto/domain/backup/transferError';
import type {ZipEntry} from '@hitherto/domain/backup/zipDirectory';
import {readZipEntry} from '@hitherto/domain/backup/zipReader';
import {media} from '@/lib/database/schema/journal';
import {getMediaDirectory, type Journal} from '@/lib/journal';

export interface AbsentMedia {
  record: MediaRecord;
  localPath: string;
  /** Undefined when the archive lacks the file too. */
  zipEntry: ZipEntry | undefined;
}

export interface ExtractionContext {
  journal: Journal;
  archive: ByteSource;
  monitor: TaskMonitor;
  /** Returns the URI of a re-encoded copy. Null keeps images byte for byte. */
  convertImage: ((uri: string) => Promise<string>) | null;
}

/** No part of a path in the archive is used, so nothing can be written outside the directory. */
export function getLocalPath(journal: Journal, record: MediaRecord): string {
  return `${getMediaDirectory(journal.uid)}/${getMediaFileName(record)}`;
}

/** Returns the plan's media that has no file on this phone, whether or not it has a row. */
export async function findAbsentMedia(journal: Journal, plan: ImportPlan): Promise<AbsentMedia[]> {
  const rows = await journal.database.read((db) =>
    db.select({id: media.id, localPath: media.localPath}).from(media),
  );
  const knownPaths = new Map(rows.map(({id, localPath}) => [id, localPath]));
  const absentById = new Map<string, AbsentMedia>();
  for (const record of plan.content.media) {
    const localPath = knownPaths.get(record.id) ?? getLocalPath(journal, record);
    if (await journal.files.getUri(localPath)) continue;
    absentById.set(record.id, {record, localPath, zipEntry: plan.mediaFiles.get(record.id)});
  }
  return [...absentById.values()];
}

/** Returns false if the file is damaged. It reaches `localPath` only when complete and verified. */
export async function extractMediaFile(
  {record, localPath}: AbsentMedia,
  zipEntry: ZipEntry,
  {journal: {files}, archive, monitor, convertImage}: ExtractionContext,
): Promise<boolean> {
  const extension = fileExtensionSchema.catch('bin').parse(parsePath(zipEntry.path).extension);
  const file = files.createTemporaryFile(`${record.id}.${extension}`);
  try {
    await readZipEntry(archive, zipEntry, (chunk) => {
      file.write(chunk);
      return monitor.advance(chunk.length);
    });
    const extractedUri = file.finish();
    const uri =
      convertImage && record.type === 'image'
        ? await convertImage(extractedUri).catch(() => null)
        : extractedUri;
    if (uri) await files.moveFile(uri, localPath);
    return uri !== null;
  } catch (error) {
    if (error instanceof TransferError) return false;
    throw error;
  } finally {
    file.remove();
  }
}
