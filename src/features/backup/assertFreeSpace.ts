import {BYTES_PER_MB} from '@hitherto/domain/backup/limits';
import {assertAtMost} from '@hitherto/domain/backup/transferError';
import type {FileStorage} from '@/lib/device/fileStorage';

/** For the database and the JSON, whose sizes are not known in advance. */
const RESERVED_BYTE_COUNT = 50 * BYTES_PER_MB;

export async function assertFreeSpace(files: FileStorage, byteCount: number): Promise<void> {
  assertAtMost(
    byteCount + RESERVED_BYTE_COUNT,
    await files.getFreeByteCount(),
    'insufficientSpace',
  );
}
