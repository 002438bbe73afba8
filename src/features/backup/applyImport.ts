import type {JournalContent} from '@hitherto/domain/backup/backupFormat';
import {describeBackup} from '@hitherto/domain/backup/backupReminder';
import type {ImportPlan, SkippedItem, SkipReason} from '@hitherto/domain/backup/importPlan';
import type {TaskMonitor} from '@hitherto/domain/backup/taskMonitor';
import {storedInsightsResult} from '@/features/insights/storedValues';
import {enqueueUploads, removeMediaFiles} from '@/features/media/mediaRepository';
import {enqueueClipCount} from '@/features/recording/enqueueClipCount';
import {writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';
import {assertFreeSpace} from './assertFreeSpace';
import {recordRestoredBackup} from './backupStatusRepository';
import {
  type AbsentMedia,
  type ExtractionContext,
  extractMediaFile,
  findAbsentMedia,
} from './extractMedia';
import {mergeContent, type MergeCounts} from './mergeContent';
import {mergeSettings} from './mergeSettings';
import type {ImportPreview} from './previewImport';
import {withOpenFile} from './withOpenFile';

export interface ImportReport extends MergeCounts {
  format: ImportPlan['format'];
  /** Files that were copied to this phone. */
  imageCount: number;
  clipCount: number;
  skippedItems: SkippedItem[];
}

interface ImportOptions {
  monitor: TaskMonitor;
  /** Applied to Day One's photos, which may be HEIC and carry a location. */
  convertImage: NonNullable<ExtractionContext['convertImage']>;
}

/** By media id. */
type MediaFailures = Map<string, SkipReason>;

async function extractAll(
  items: AbsentMedia[],
  context: ExtractionContext,
): Promise<MediaFailures> {
  const byteCount = items.reduce((sum, {zipEntry}) => sum + (zipEntry?.byteCount ?? 0), 0);
  await assertFreeSpace(context.journal.files, byteCount);
  context.monitor.startStage('copyingMedia', byteCount);

  const failures: MediaFailures = new Map();
  for (const item of items) {
    if (!item.zipEntry) failures.set(item.record.id, 'missingFile');
    else if (!(await extractMediaFile(item, item.zipEntry, context))) {
      failures.set(item.record.id, 'damagedFile');
    }
  }
  return failures;
}

/** A backup's row without its file is kept, so that a later restore can fill it. */
function selectContent({format, content}: ImportPlan, failures: MediaFailures): JournalContent {
  if (format === 'backup') return content;
  const media = content.media.filter(({id, transcript}) => transcript || !failures.has(id));
  return {...content, media};
}

function saveContent(
  journal: Journal,
  plan: ImportPlan,
  failures: MediaFailures,
  monitor: TaskMonitor,
): Promise<MergeCounts> {
  const content = selectContent(plan, failures);
  return journal.database.write(async (db) => {
    const counts = await mergeContent(db, journal, content, monitor);
    await mergeSettings(db, content);
    await enqueueUploads(db, journal);
    if (content.media.some(({type}) => type === 'audio')) await enqueueClipCount(db);
    if (counts.addedEntryCount + counts.updatedEntryCount > 0) {
      await writeStoredValue(db, storedInsightsResult, null);
    }
    if (plan.backedUpAt !== null) {
      await recordRestoredBackup(db, describeBackup(content, plan.backedUpAt));
    }
    return counts;
  });
}

function createReport(
  plan: ImportPlan,
  absentMedia: AbsentMedia[],
  failures: MediaFailures,
  counts: MergeCounts,
): ImportReport {
  const entryDates = new Map(plan.content.entries.map(({id, occurredAt}) => [id, occurredAt]));
  const skippedItems = [...plan.skippedItems];
  const copiedCounts = {image: 0, audio: 0};
  for (const {record} of absentMedia) {
    const reason = failures.get(record.id);
    if (reason) skippedItems.push({reason, occurredAt: entryDates.get(record.entryId)});
    else copiedCounts[record.type]++;
  }
  return {
    ...counts,
    format: plan.format,
    imageCount: copiedCounts.image,
    clipCount: copiedCounts.audio,
    skippedItems,
  };
}

/** Copies the media, then merges the rows in one transaction. If it rejects, nothing has changed. */
export async function applyImport(
  journal: Journal,
  {uri, plan}: Pick<ImportPreview, 'uri' | 'plan'>,
  {monitor, convertImage}: ImportOptions,
): Promise<ImportReport> {
  const absentMedia = await findAbsentMedia(journal, plan);
  try {
    const failures = await withOpenFile(journal.files, uri, (archive) =>
      extractAll(absentMedia, {
        journal,
        archive,
        monitor,
        convertImage: plan.format === 'dayOne' ? convertImage : null,
      }),
    );
    const counts = await saveContent(journal, plan, failures, monitor);
    return createReport(plan, absentMedia, failures, counts);
  } catch (error) {
    await removeMediaFiles(
      journal,
      absentMedia.map(({localPath}) => localPath),
    );
    throw error;
  }
}
