// Lengths count UTF-16 code units, like `String.length` and `size()` in Firestore rules.
export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 20_000;
export const MAX_TAG_COUNT = 15;
export const MAX_TAG_LENGTH = 30;
export const MAX_IMAGE_COUNT = 6;
export const MAX_SCRIPTURE_REF_COUNT = 30;
export const MAX_SOURCE_NAME_LENGTH = 60;
export const MAX_FOLLOW_UP_LENGTH = 5_000;
export const MAX_COLLECTION_NAME_LENGTH = 60;
export const DELETED_ENTRY_RETENTION_DAYS = 30;
