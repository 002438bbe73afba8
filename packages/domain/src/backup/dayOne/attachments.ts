import {normalizeParagraphs} from '../../text/textSchemas';
import {type FindMediaFile, parsePath} from '../archiveIndex';
import {fileExtensionSchema, type MediaRecord} from '../backupFormat';
import type {SkipReason} from '../importPlan';
import type {ZipEntry} from '../zipDirectory';
import type {DayOneAttachment, DayOneEntry} from './dayOneFormat';

export interface Attachment extends Pick<
  MediaRecord,
  'type' | 'fileExtension' | 'durationSec' | 'transcript'
> {
  /** The same in every export of the entry. */
  key: string;
  file: ZipEntry | undefined;
}

const DIRECTORY_NAMES = {image: 'photos', audio: 'audios'};

function sortByOrder(items: DayOneAttachment[] | null | undefined): DayOneAttachment[] {
  return [...(items ?? [])].sort(
    (left, right) => (left.orderInEntry ?? 0) - (right.orderInEntry ?? 0),
  );
}

function createAttachment(
  {identifier, md5, duration, transcription = ''}: DayOneAttachment,
  type: Attachment['type'],
  findMediaFile: FindMediaFile | null,
): Attachment {
  const file = findMediaFile?.(DIRECTORY_NAMES[type], md5 ?? identifier ?? '');
  // The file's own extension is right where it differs from the item's `format`.
  const audioExtension = fileExtensionSchema
    .catch('m4a')
    .parse(parsePath(file?.path ?? '').extension);
  return {
    type,
    key: `${type}-${identifier ?? md5 ?? ''}`,
    file,
    // Photos are converted to JPEG as they are copied.
    fileExtension: type === 'image' ? 'jpg' : audioExtension,
    durationSec: type === 'audio' ? (duration ?? null) : null,
    transcript: normalizeParagraphs(transcription) || null,
  };
}

/** Returns the entry's photos and recordings that can come in, and a reason for each that cannot. */
export function collectAttachments(
  {photos, audios, videos, pdfAttachments}: DayOneEntry,
  findMediaFile: FindMediaFile | null,
): {attachments: Attachment[]; skipReasons: SkipReason[]} {
  const candidates = [
    ...sortByOrder(photos).map((item) => createAttachment(item, 'image', findMediaFile)),
    ...sortByOrder(audios).map((item) => createAttachment(item, 'audio', findMediaFile)),
  ];
  const skipReasons = [...(videos ?? []), ...(pdfAttachments ?? [])].map(
    (): SkipReason => 'unsupportedAttachment',
  );

  const attachments: Attachment[] = [];
  for (const candidate of candidates) {
    if (candidate.file?.byteCount) attachments.push(candidate);
    // A transcript is the writer's words, so it comes in even without its recording.
    else if (candidate.transcript) attachments.push({...candidate, file: undefined});
    else skipReasons.push(candidate.file ? 'emptyFile' : 'missingFile');
  }
  return {attachments, skipReasons};
}
