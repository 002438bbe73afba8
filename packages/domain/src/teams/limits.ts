export const MAX_TEAM_NAME_LENGTH = 60;
export const MAX_TEAM_MEMBER_COUNT = 50;
export const MAX_COMMENT_LENGTH = 2_000;
export const MAX_REPORT_NOTE_LENGTH = 500;

/** A user may enter this many unknown invite codes in one window. */
export const MAX_FAILED_JOIN_COUNT = 10;
export const FAILED_JOIN_WINDOW_MS = 60 * 60 * 1000;

export const FEED_PAGE_SIZE = 20;
