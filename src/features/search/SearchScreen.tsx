import {normalizeLine} from '@hitherto/domain/text/textSchemas';
import {useLocalSearchParams} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {IconButton} from '@/components/ui/IconButton';
import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {TextField} from '@/components/ui/TextField';
import {EntryCard} from '@/features/entries/EntryCard';
import {EntryFilterChips, NoFilterResults} from '@/features/entries/EntryFilterChips';
import {type EntryFilter, hasActiveFilter} from '@/features/entries/entryListRepository';
import {useEntryPages} from '@/features/entries/entryQueries';
import {PagedCardList} from '@/features/entries/PagedCardList';
import {entries, media} from '@/lib/database/schema/journal';
import {searchDocuments} from '@/lib/database/schema/search';
import {HighlightedText} from './HighlightedText';
import {searchEntries, type SearchResult} from './searchRepository';
import type {SearchField} from './searchSources';

const FIELD_PREFIXES: Record<SearchField, string> = {
  title: '',
  body: '',
  transcripts: 'Recording: ',
  followUps: 'Follow-up: ',
  tags: 'Tags: ',
  sourceName: 'Given by ',
  references: 'Scripture: ',
};

function SearchResultCard({
  result,
  queryText,
}: {
  result: SearchResult;
  queryText: string;
}): ReactElement {
  return (
    <EntryCard
      entry={result}
      title={<HighlightedText text={result.title} queryText={queryText} />}
      excerpt={
        <>
          {FIELD_PREFIXES[result.matchedField]}
          <HighlightedText text={normalizeLine(result.excerpt)} queryText={queryText} />
        </>
      }
    />
  );
}

interface EmptyResultsProps {
  queryText: string;
  /** Omitted when no filter is set. */
  onClearFilters?: () => void;
}

function EmptyResults({queryText, onClearFilters}: EmptyResultsProps): ReactElement {
  if (queryText.trim() !== '') {
    return (
      <EmptyState
        icon="search"
        title="No results"
        message="Check the spelling, or try fewer words."
      >
        {onClearFilters && (
          <Button label="Clear filters" variant="outline" onPress={onClearFilters} />
        )}
      </EmptyState>
    );
  }
  if (onClearFilters) return <NoFilterResults onClear={onClearFilters} />;
  return (
    <EmptyState
      icon="search"
      title="Search your whole journal"
      message="Find a word, a name, a tag or a verse, in entries, recordings and follow-ups."
    />
  );
}

/** The route's `tag` parameter sets the initial filter. */
export function SearchScreen(): ReactElement {
  const {tag} = useLocalSearchParams<{tag?: string}>();
  const [queryText, setQueryText] = useState('');
  const [filter, setFilter] = useState<EntryFilter>({tag});
  const query = useEntryPages<SearchResult>(
    ['search', queryText, filter],
    [entries, media, searchDocuments],
    (journal, cursor) => searchEntries(journal, queryText, filter, cursor),
  );
  // Earlier results stay on screen while a keystroke's search runs, and keep their own query text.
  const [resultQueryText, setResultQueryText] = useState('');
  if (!query.isPlaceholderData && resultQueryText !== queryText) setResultQueryText(queryText);

  return (
    <Screen>
      <ScreenHeader navigation="back" title="Search" isCompact>
        <TextField
          label="Search your journal"
          isLabelHidden
          placeholder="Search your journal"
          value={queryText}
          onChangeText={setQueryText}
          autoFocus={!tag}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            queryText !== '' && (
              <IconButton
                label="Clear search"
                icon="close-circle"
                onPress={() => setQueryText('')}
              />
            )
          }
        />
      </ScreenHeader>
      <PagedCardList
        query={query}
        renderCard={(result) => <SearchResultCard result={result} queryText={resultQueryText} />}
        hasMonthHeadings
        contentKey={resultQueryText}
        header={<EntryFilterChips filter={filter} onChange={setFilter} />}
        emptyState={
          <EmptyResults
            queryText={resultQueryText}
            onClearFilters={hasActiveFilter(filter) ? () => setFilter({}) : undefined}
          />
        }
      />
    </Screen>
  );
}
