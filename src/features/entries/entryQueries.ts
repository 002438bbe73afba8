import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Table} from 'drizzle-orm/table';
import {useJournal, useJournalQuery} from '@/context/journal';
import {entries, type Entry, entryTags} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {countEntries, ENTRY_PAGE_SIZE, type EntryCounts, listTags} from './entryListRepository';
import {getEntry} from './entryRepository';

export function useEntry(entryId: string): UseQueryResult<Entry | null> {
  return useJournalQuery(['entry', entryId], [entries], (journal) => getEntry(journal, entryId));
}

export function useEntryCounts(): UseQueryResult<EntryCounts> {
  return useJournalQuery(['entryCounts'], [entries], countEntries);
}

export function useTags(): UseQueryResult<{tag: string; entryCount: number}[]> {
  return useJournalQuery(['tags'], [entryTags], listTags);
}

/** Like `useJournalQuery`, a page at a time. `cursor` is the last item of the previous page. */
export function useEntryPages<Item>(
  queryKey: QueryKey,
  tables: Table[],
  loadPage: (journal: Journal, cursor: Item | null) => Promise<Item[]>,
): UseInfiniteQueryResult<Item[]> {
  const journal = useJournal();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => loadPage(journal, pageParam as Item | null),
    initialPageParam: null as Item | null,
    getNextPageParam: (page) => (page.length === ENTRY_PAGE_SIZE ? page.at(-1) : null),
    select: ({pages}) => pages.flat(),
    // Keeping the last rows stops the list from flashing a skeleton when the filter changes.
    placeholderData: (previousData) => previousData,
    meta: {tables},
  });
}
