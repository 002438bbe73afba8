import type {SkipReason} from '@hitherto/domain/backup/importPlan';
import {
  BYTES_PER_GB,
  BYTES_PER_MB,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_FILE_COUNT,
  MAX_IMPORT_ENTRY_COUNT,
  MAX_JSON_BYTE_COUNT,
} from '@hitherto/domain/backup/limits';
import type {TaskStage} from '@hitherto/domain/backup/taskMonitor';
import {TransferError, type TransferFailureReason} from '@hitherto/domain/backup/transferError';
import {formatCount, formatEntryCount} from '@/lib/formatting';

export interface FailureText {
  title: string;
  message: string;
}

export const STAGE_LABELS: Record<TaskStage, string> = {
  preparing: 'Getting ready',
  writing: 'Gathering your entries',
  reading: 'Reading the file',
  checking: 'Checking the entries',
  copyingMedia: 'Copying photos and recordings',
  saving: 'Saving entries',
  indexing: 'Making entries searchable',
};

const TRY_ORIGINAL = 'Choose the file just as it was exported.';
const TRY_AGAIN = 'Download or export it again, then choose the new copy.';
const TRY_SMALLER = 'Export one journal or a few years at a time.';

const FAILURE_TEXTS: Record<TransferFailureReason, FailureText> = {
  emptyFile: {title: 'This file is empty', message: TRY_AGAIN},
  foreignFile: {
    title: 'This isn’t a journal file',
    message: 'Choose a Hitherto backup or export, or a Day One export in JSON format.',
  },
  notUtf8: {title: 'This file’s text isn’t saved as UTF-8', message: TRY_ORIGINAL},
  truncatedArchive: {title: 'This file was cut short', message: `Its end is missing. ${TRY_AGAIN}`},
  damagedArchive: {title: 'This ZIP file is damaged', message: TRY_AGAIN},
  damagedJson: {title: 'This file is incomplete or damaged', message: TRY_AGAIN},
  encryptedArchive: {title: 'This ZIP file has a password', message: TRY_ORIGINAL},
  unsupportedCompression: {
    title: 'This ZIP file uses an unusual compression',
    message: TRY_ORIGINAL,
  },
  newerVersion: {
    title: 'This file is from a newer Hitherto',
    message: 'Update the app, then choose the file again.',
  },
  noEntries: {title: 'This export has no entries', message: 'Export a journal that has some.'},
  archiveTooLarge: {
    title: 'This file is too large',
    message: `The limit is ${MAX_ARCHIVE_BYTE_COUNT / BYTES_PER_GB} GB. ${TRY_SMALLER}`,
  },
  jsonTooLarge: {
    title: 'This file is too large',
    message: `The limit is ${MAX_JSON_BYTE_COUNT / BYTES_PER_MB} MB of text. ${TRY_SMALLER}`,
  },
  tooManyFiles: {
    title: 'This ZIP holds too many files',
    message: `The limit is ${formatCount(MAX_ARCHIVE_FILE_COUNT, 'file')}. ${TRY_SMALLER}`,
  },
  tooManyEntries: {
    title: 'This file holds too many entries',
    message: `The limit is ${formatEntryCount(MAX_IMPORT_ENTRY_COUNT)}. ${TRY_SMALLER}`,
  },
  insufficientSpace: {
    title: 'Your phone needs more free space',
    message: 'Free some up, then try again.',
  },
};

export function getFailureText(error: unknown): FailureText {
  if (error instanceof TransferError) return FAILURE_TEXTS[error.reason];
  return {
    title: 'That didn’t finish',
    message: 'Your phone may be out of space. Please try again.',
  };
}

interface SkipText {
  singular: string;
  plural: string;
  explanation: string;
}

const ENTRY_NOUNS = {singular: 'entry', plural: 'entries'};
const MEDIA_NOUNS = {singular: 'photo or recording', plural: 'photos or recordings'};

export const SKIP_TEXTS: Record<SkipReason, SkipText> = {
  invalidEntry: {...ENTRY_NOUNS, explanation: 'The date or text couldn’t be read.'},
  emptyEntry: {...ENTRY_NOUNS, explanation: 'No text, and no photo or recording to bring in.'},
  invalidRecord: {
    singular: 'other item',
    plural: 'other items',
    explanation: 'Damaged in the file.',
  },
  missingFile: {
    ...MEDIA_NOUNS,
    explanation: 'Not in this file. A ZIP that has them can be added later.',
  },
  emptyFile: {...MEDIA_NOUNS, explanation: 'Exported as an empty file.'},
  damagedFile: {...MEDIA_NOUNS, explanation: 'Damaged, or in a format this phone can’t open.'},
  unsupportedAttachment: {
    singular: 'video or PDF',
    plural: 'videos or PDFs',
    explanation: 'Hitherto keeps photos and recordings only.',
  },
};

/** "2 photos or recordings" */
export function formatSkippedCount(reason: SkipReason, count: number): string {
  const {singular, plural} = SKIP_TEXTS[reason];
  return formatCount(count, singular, plural);
}
