import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useJournal, useJournalQuery} from '@/context/journal';
import {entries, type Entry, entryTags, media} from '@/lib/database/schema/journal';
import {
  countEntries,
  ENTRY_PAGE_SIZE,
  type EntryCounts,
  type EntryCursor,
  type EntryFilter,
  type EntrySummary,
  listEntries,
  listTags,
} from './entryListRepository';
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

export function useEntryPages(filter: EntryFilter): UseInfiniteQueryResult<EntrySummary[]> {
  const journal = useJournal();
  return useInfiniteQuery({
    queryKey: ['entryPages', filter],
    queryFn: ({pageParam}) => listEntries(journal, filter, pageParam),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (page) => (page.length === ENTRY_PAGE_SIZE ? page.at(-1) : null),
    select: ({pages}) => pages.flat(),
    // Keeping the last rows stops the list from flashing a skeleton when the filter changes.
    placeholderData: (previousData) => previousData,
    meta: {tables: [entries, media]},
  });
}
