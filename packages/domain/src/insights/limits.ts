/** A journal or a team has no patterns below this many entries. */
export const MIN_PATTERN_ENTRY_COUNT = 5;
export const MIN_THEME_ENTRY_COUNT = 2;
export const MIN_WORD_OCCURRENCE_COUNT = 3;
export const MIN_DATE_CLUSTER_ENTRY_COUNT = 4;
export const MAX_VISIBLE_THEME_COUNT = 12;

/** The shortest time between two computations on demand, for a journal or a team. */
export const MIN_RECOMPUTE_INTERVAL_MS = 60 * 60 * 1000;
