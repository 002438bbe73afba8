import {z} from 'zod';
import {hiddenThemeSchema} from '../insights/hiddenTheme';
import type {FindMediaFile} from './archiveIndex';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  collectionRecordSchema,
  countRecords,
  entryRecordSchema,
  followUpRecordSchema,
  type JournalContent,
  mediaRecordSchema,
  profileRecordSchema,
} from './backupFormat';
import type {ImportPlan, SkippedItem, SkipReason} from './importPlan';
import {MAX_IMPORT_ENTRY_COUNT} from './limits';
import type {TaskMonitor} from './taskMonitor';
import {assertAtMost, TransferError} from './transferError';
import type {ZipEntry} from './zipDirectory';

const markerSchema = z.object({format: z.literal(BACKUP_FORMAT)});
const versionSchema = z.object({version: z.int().positive()});
const recordListSchema = z.array(z.unknown());

const documentSchema = versionSchema.extend({
  exportedAt: z.number(),
  profile: profileRecordSchema.nullable().catch(null),
  hiddenThemes: recordListSchema,
  collections: recordListSchema,
  entries: recordListSchema,
  followUps: recordListSchema,
  media: recordListSchema,
});
type BackupDocument = z.infer<typeof documentSchema>;

export function isBackupJson(json: unknown): boolean {
  return markerSchema.safeParse(json).success;
}

function parseDocument(json: unknown): BackupDocument {
  // The version comes first, because a newer document may have any other shape.
  assertAtMost(versionSchema.safeParse(json).data?.version ?? 0, BACKUP_VERSION, 'newerVersion');
  const {data, error} = documentSchema.safeParse(json);
  if (error) throw new TransferError('damagedJson', z.prettifyError(error));
  assertAtMost(data.entries.length, MAX_IMPORT_ENTRY_COUNT, 'tooManyEntries');
  return data;
}

/** Each record is validated alone, so that one invalid record does not block the rest. */
async function parseContent(
  document: BackupDocument,
  skippedItems: SkippedItem[],
  monitor: TaskMonitor,
): Promise<JournalContent> {
  async function parseRecords<Record>(
    values: unknown[],
    schema: z.ZodType<Record>,
    reason: SkipReason = 'invalidRecord',
  ): Promise<Record[]> {
    const records: Record[] = [];
    for (const value of values) {
      const result = schema.safeParse(value);
      if (result.success) records.push(result.data);
      else skippedItems.push({reason});
      await monitor.advance();
    }
    return records;
  }

  const collections = await parseRecords(document.collections, collectionRecordSchema);
  const collectionIds = new Set<string | null>(collections.map(({id}) => id));
  const entries = await parseRecords(document.entries, entryRecordSchema, 'invalidEntry');
  for (const entry of entries) {
    if (!collectionIds.has(entry.collectionId)) entry.collectionId = null;
  }
  const entryIds = new Set(entries.map(({id}) => id));
  const hasEntry = ({entryId}: {entryId: string}): boolean => entryIds.has(entryId);

  return {
    profile: document.profile,
    hiddenThemes: await parseRecords(document.hiddenThemes, hiddenThemeSchema),
    collections,
    entries,
    followUps: await parseRecords(document.followUps, followUpRecordSchema.refine(hasEntry)),
    media: await parseRecords(document.media, mediaRecordSchema.refine(hasEntry)),
  };
}

/** `findMediaFile` is null for a JSON export, which holds no files. */
export async function planRestore(
  json: unknown,
  findMediaFile: FindMediaFile | null,
  monitor: TaskMonitor,
): Promise<ImportPlan> {
  const document = parseDocument(json);
  monitor.startStage('checking', countRecords(document));
  const skippedItems: SkippedItem[] = [];
  const content = await parseContent(document, skippedItems, monitor);

  const mediaFiles = new Map<string, ZipEntry>();
  for (const {id} of content.media) {
    const file = findMediaFile?.('media', id);
    if (file) mediaFiles.set(id, file);
  }
  const backedUpAt = findMediaFile ? document.exportedAt : null;
  return {format: 'backup', content, mediaFiles, skippedItems, continuationCount: 0, backedUpAt};
}
