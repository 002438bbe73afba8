import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {type QueryKey, useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Table} from 'drizzle-orm/table';
import {onIdTokenChanged} from 'firebase/auth';
import {createContext, use, useCallback, useSyncExternalStore} from 'react';
import {storedValues} from '@/lib/database/schema/storedValues';
import {readStoredValue, type StoredValue} from '@/lib/database/storedValue';
import type {Journal} from '@/lib/journal';
import {useServices} from './services';

export const JournalContext = createContext<Journal | null>(null);
export const TodayContext = createContext<CalendarDate>('');

export function useJournal(): Journal {
  const journal = use(JournalContext);
  if (!journal) throw new Error('useJournal was called outside JournalContext');
  return journal;
}

/** The local date. It updates at midnight and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  return use(TodayContext);
}

/** Whether Firebase Auth holds this journal's user. The journal stays open when it does not. */
export function useIsAuthenticated(): boolean {
  const {auth} = useServices().firebase;
  const {uid} = useJournal();
  const subscribe = useCallback((listener: () => void) => onIdTokenChanged(auth, listener), [auth]);
  return useSyncExternalStore(subscribe, () => auth.currentUser?.uid === uid);
}

/** Reads from the journal, and again after every write to one of `tables`. */
export function useJournalQuery<Data>(
  queryKey: QueryKey,
  tables: Table[],
  load: (journal: Journal) => Promise<Data>,
): UseQueryResult<Data> {
  const journal = useJournal();
  return useQuery({queryKey, queryFn: () => load(journal), meta: {tables}});
}

export function useStoredValue<Value>(storedValue: StoredValue<Value>): UseQueryResult<Value> {
  return useJournalQuery(['storedValue', storedValue.key], [storedValues], ({database}) =>
    database.read((db) => readStoredValue(db, storedValue)),
  );
}
