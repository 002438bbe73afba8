import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useJournal, useJournalQuery} from '@/context/journal';
import {entries, type Entry, entryTags, media} from '@/lib/database/schema/journal';
import {searchDocuments} from '@/lib/database/schema/search';
import type {Journal} from '@/lib/journal';
import {
  countEntries,
  ENTRY_PAGE_SIZE,
  type EntryCounts,
  type EntryCursor,
  type EntrySummary,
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

export function useEntryPages<Item extends EntrySummary>(
  queryKey: QueryKey,
  loadPage: (journal: Journal, cursor: EntryCursor | null) => Promise<Item[]>,
): UseInfiniteQueryResult<Item[]> {
  const journal = useJournal();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => loadPage(journal, pageParam),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (page) => (page.length === ENTRY_PAGE_SIZE ? page.at(-1) : null),
    select: ({pages}) => pages.flat(),
    // Keeping the last rows stops the list from flashing a skeleton when the filter changes.
    placeholderData: (previousData) => previousData,
    meta: {tables: [entries, media, searchDocuments]},
  });
}
