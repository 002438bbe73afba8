import {str as computeCrc} from 'crc-32';
import type {EntryKind} from '../../entries/entryTypes';
import {MAX_COLLECTION_NAME_LENGTH, MAX_IMAGE_COUNT} from '../../entries/limits';
import {normalizeLine} from '../../text/textSchemas';
import type {FindMediaFile} from '../archiveIndex';
import type {CollectionRecord, EntryRecord} from '../backupFormat';
import type {ImportPlan} from '../importPlan';
import {MAX_IMPORT_ENTRY_COUNT} from '../limits';
import {shortenText} from '../splitText';
import type {TaskMonitor} from '../taskMonitor';
import {assertAtMost, TransferError} from '../transferError';
import {type Attachment, collectAttachments} from './attachments';
import {dayOneDateSchema, type DayOneEntry, dayOneEntrySchema} from './dayOneFormat';
import {getEntryDate} from './entryDate';
import {splitIntoParts} from './entryParts';
import {convertToPlainText} from './markdown';

interface DayOneJournal {
  name: string;
  entries: unknown[];
}

interface Conversion {
  plan: ImportPlan;
  collectionId: string | null;
  findMediaFile: FindMediaFile | null;
  /** The text hash of each entry id so far. */
  textHashes: Map<string, string>;
}

// Ids come from the export alone and no field has a timestamp, so importing again finds the same
// rows and never wins a merge.
const NEW_ENTRY_FIELDS = {
  kind: 'dream',
  status: 'needs_prayer',
  sourceName: '',
  deletedAt: null,
  lastResurfacedAt: null,
  resurfaceCount: 0,
  isResurfacingDisabled: false,
  reminderDate: null,
} as const;

function hashText(text: string): string {
  return (computeCrc(text) >>> 0).toString(16);
}

/** Two entries that share a `uuid` but not their text both come in. */
function assignEntryId(source: DayOneEntry, text: string, textHashes: Map<string, string>): string {
  const textHash = hashText(text);
  const id = `dayone-${source.uuid ?? `${Date.parse(source.creationDate)}-${textHash}`}`;
  if (!textHashes.has(id)) textHashes.set(id, textHash);
  return textHashes.get(id) === textHash ? id : `${id}-${textHash}`;
}

function getPartId(entryId: string, partIndex: number): string {
  return partIndex === 0 ? entryId : `${entryId}-part${partIndex + 1}`;
}

function addMedia(
  plan: ImportPlan,
  firstPart: Pick<EntryRecord, 'id' | 'createdAt'>,
  attachments: Attachment[],
): void {
  attachments.forEach(({key, file, ...fields}, index) => {
    const id = `${firstPart.id}-${key}`;
    // Images come first in `attachments`, so `index` counts images.
    const partIndex = fields.type === 'image' ? Math.floor(index / MAX_IMAGE_COUNT) : 0;
    plan.content.media.push({
      ...fields,
      id,
      entryId: getPartId(firstPart.id, partIndex),
      isImported: true,
      waveform: null,
      createdAt: firstPart.createdAt + index,
    });
    if (file) plan.mediaFiles.set(id, file);
  });
}

function addEntry(source: DayOneEntry, conversion: Conversion): void {
  const {plan, collectionId, findMediaFile, textHashes} = conversion;
  const occurredAt = getEntryDate(source);
  const text = convertToPlainText(source.text ?? '');
  const {attachments, skipReasons} = collectAttachments(source, findMediaFile);
  for (const reason of skipReasons) plan.skippedItems.push({reason, occurredAt});

  const tags = source.tags ?? [];
  if (!text && attachments.length === 0 && tags.length === 0) {
    plan.skippedItems.push({reason: 'emptyEntry', occurredAt});
    return;
  }

  const createdAt = Date.parse(source.creationDate);
  const entryId = assignEntryId(source, text, textHashes);
  const imageCount = attachments.filter(({type}) => type === 'image').length;
  const parts = splitIntoParts({text, tags, imageCount}).map((part, partIndex): EntryRecord => ({
    ...NEW_ENTRY_FIELDS,
    ...part,
    id: getPartId(entryId, partIndex),
    occurredAt,
    collectionId,
    scriptureRefs: [],
    // Lists put the newest first, so this keeps the parts in reading order.
    createdAt: createdAt - partIndex,
    updatedAt: Date.parse(source.modifiedDate ?? source.creationDate),
    fieldUpdatedAt: {},
  }));
  for (const part of parts) plan.content.entries.push(part);
  plan.continuationCount += parts.length - 1;
  addMedia(plan, {id: entryId, createdAt}, attachments);
}

function addValue(value: unknown, conversion: Conversion): void {
  const {data: entry} = dayOneEntrySchema.safeParse(value);
  if (entry) return addEntry(entry, conversion);
  const {data: date} = dayOneDateSchema.safeParse(value);
  const occurredAt = date && getEntryDate(date);
  conversion.plan.skippedItems.push({reason: 'invalidEntry', occurredAt});
}

function createCollection(journalName: string): CollectionRecord {
  const name = shortenText(normalizeLine(journalName), MAX_COLLECTION_NAME_LENGTH) || 'Day One';
  return {id: `dayone-${hashText(name)}`, name, createdAt: 0, fieldUpdatedAt: {}};
}

/** Converts Day One journals to records. Of several journals, each becomes a collection. */
export async function planDayOneImport(
  allJournals: DayOneJournal[],
  findMediaFile: FindMediaFile | null,
  monitor: TaskMonitor,
): Promise<ImportPlan> {
  const journals = allJournals.filter(({entries}) => entries.length > 0);
  const entryCount = journals.reduce((sum, {entries}) => sum + entries.length, 0);
  if (entryCount === 0) throw new TransferError('noEntries', 'entryCount is 0');
  assertAtMost(entryCount, MAX_IMPORT_ENTRY_COUNT, 'tooManyEntries');

  const collections = journals.length > 1 ? journals.map(({name}) => createCollection(name)) : [];
  const plan: ImportPlan = {
    format: 'dayOne',
    content: {profile: null, hiddenThemes: [], collections, entries: [], followUps: [], media: []},
    mediaFiles: new Map(),
    skippedItems: [],
    continuationCount: 0,
    backedUpAt: null,
  };

  monitor.startStage('checking', entryCount);
  const textHashes = new Map<string, string>();
  for (const [index, {entries}] of journals.entries()) {
    const collectionId = collections[index]?.id ?? null;
    for (const value of entries) {
      addValue(value, {plan, collectionId, findMediaFile, textHashes});
      await monitor.advance();
    }
  }
  return plan;
}

/** Returns `plan` with every entry of the kind that the user chose. */
export function assignKind(plan: ImportPlan, kind: EntryKind): ImportPlan {
  const entries = plan.content.entries.map((entry) => ({...entry, kind}));
  return {...plan, content: {...plan.content, entries}};
}
