import type {ReactElement} from 'react';
import {entries, media} from '@/lib/database/schema/journal';
import {EntryCard} from './EntryCard';
import {type EntryFilter, type EntrySummary, listEntries} from './entryListRepository';
import {useEntryPages} from './entryQueries';
import {type ListLayoutProps, PagedCardList} from './PagedCardList';

/** The entries that match `filter`, by month, paged from SQLite. */
export function EntryList({
  filter,
  ...layoutProps
}: ListLayoutProps & {filter: EntryFilter}): ReactElement {
  const query = useEntryPages<EntrySummary>(
    ['entryPages', filter],
    [entries, media],
    (journal, cursor) => listEntries(journal, filter, cursor),
  );
  return (
    <PagedCardList
      query={query}
      renderCard={(entry) => <EntryCard entry={entry} />}
      hasMonthHeadings
      {...layoutProps}
    />
  );
}
