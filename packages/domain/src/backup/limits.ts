export const BYTES_PER_MB = 1024 * 1024;
export const BYTES_PER_GB = 1024 * BYTES_PER_MB;

export const MAX_ARCHIVE_BYTE_COUNT = 32 * BYTES_PER_GB;
export const MAX_ARCHIVE_FILE_COUNT = 200_000;
/** For all the JSON of one import together, which is parsed in memory. */
export const MAX_JSON_BYTE_COUNT = 128 * BYTES_PER_MB;
export const MAX_IMPORT_ENTRY_COUNT = 100_000;
