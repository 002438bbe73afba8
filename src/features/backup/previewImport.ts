import type {ImportPlan} from '@hitherto/domain/backup/importPlan';
import {MAX_ARCHIVE_BYTE_COUNT} from '@hitherto/domain/backup/limits';
import {planImport} from '@hitherto/domain/backup/planImport';
import type {TaskMonitor} from '@hitherto/domain/backup/taskMonitor';
import {assertAtMost} from '@hitherto/domain/backup/transferError';
import {entries} from '@/lib/database/schema/journal';
import type {PickedDocument} from '@/lib/device/documents';
import type {Journal} from '@/lib/journal';
import {assertFreeSpace} from './assertFreeSpace';
import {withOpenFile} from './withOpenFile';

export interface ImportPreview {
  fileName: string;
  /** The staged copy, which `plan.mediaFiles` point into. */
  uri: string;
  plan: ImportPlan;
  /** Entries of the plan that the journal already has. */
  knownEntryCount: number;
}

/** Reads and validates a picked file without changing the journal. */
export async function previewImport(
  journal: Journal,
  document: PickedDocument,
  monitor: TaskMonitor,
): Promise<ImportPreview> {
  const {files} = journal;
  assertAtMost(document.byteCount, MAX_ARCHIVE_BYTE_COUNT, 'archiveTooLarge');
  monitor.startStage('reading', document.byteCount);
  await files.removeTemporaryFiles();
  await assertFreeSpace(files, document.byteCount);
  const uri = await files.stageDocument(document.uri);
  const plan = await withOpenFile(files, uri, (source) => planImport(source, monitor));

  const rows = await journal.database.read((db) => db.select({id: entries.id}).from(entries));
  const knownIds = new Set(rows.map(({id}) => id));
  const knownEntryCount = plan.content.entries.filter(({id}) => knownIds.has(id)).length;
  return {fileName: document.name, uri, plan, knownEntryCount};
}
