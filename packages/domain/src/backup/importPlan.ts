import type {CalendarDate} from '../dates/calendarDate';
import type {JournalContent} from './backupFormat';
import type {ZipEntry} from './zipDirectory';

export type SkipReason =
  | 'invalidEntry'
  | 'emptyEntry'
  | 'invalidRecord'
  | 'missingFile'
  | 'emptyFile'
  | 'damagedFile'
  | 'unsupportedAttachment';

export interface SkippedItem {
  reason: SkipReason;
  /** The date of its entry, where that is known. */
  occurredAt?: CalendarDate;
}

/** A file's validated content. Making the plan changes nothing in the journal. */
export interface ImportPlan {
  format: 'backup' | 'dayOne';
  content: JournalContent;
  /** By media id. A media record may have no file. */
  mediaFiles: Map<string, ZipEntry>;
  skippedItems: SkippedItem[];
  /** Entries that exist only to hold what passed another entry's limits. */
  continuationCount: number;
  /** When the file was made, if it is a backup ZIP. */
  backedUpAt: number | null;
}
