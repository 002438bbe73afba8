export const ENTRY_KINDS = ['dream', 'vision', 'word', 'scripture'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const ENTRY_STATUSES = ['needs_prayer', 'in_progress', 'fulfilled'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const FOLLOW_UP_KINDS = ['note', 'prayed', 'status_change'] as const;
export type FollowUpKind = (typeof FOLLOW_UP_KINDS)[number];
