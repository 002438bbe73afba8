import {type StoredValue, writeStoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';

/** How long the app may be in the background before it locks. Null while the lock is off. */
export const storedLockDelayMs: StoredValue<number | null> = {
  key: 'lockDelayMs',
  defaultValue: null,
};

export function saveLockDelay(journal: Journal, delayMs: number | null): Promise<void> {
  return journal.database.write((db) => writeStoredValue(db, storedLockDelayMs, delayMs));
}

/** A negative `backgroundDurationMs` means that the clock was set back, which must not unlock. */
export function isLockDue(backgroundDurationMs: number, delayMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= delayMs;
}
