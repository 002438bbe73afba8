import {normalizeLine} from '@hitherto/domain/text/textSchemas';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {IconButton} from '@/components/ui/IconButton';
import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {TextField} from '@/components/ui/TextField';
import {EntryCard} from '@/features/entries/EntryCard';
import {EntryFilterChips, hasActiveFilter} from '@/features/entries/EntryFilterChips';
import {PagedEntryList} from '@/features/entries/EntryList';
import type {EntryFilter} from '@/features/entries/entryListRepository';
import {useEntryPages} from '@/features/entries/entryQueries';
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

export function SearchScreen(): ReactElement {
  const [queryText, setQueryText] = useState('');
  const [filter, setFilter] = useState<EntryFilter>({});
  const query = useEntryPages(['search', queryText, filter], (journal, cursor) =>
    searchEntries(journal, queryText, filter, cursor),
  );

  const emptyState =
    queryText.trim() === '' || query.isPlaceholderData ? (
      <EmptyState
        icon="search"
        title="Search your whole journal"
        message="Find a word, a name, a tag or a verse, in entries, recordings and follow-ups."
      />
    ) : (
      <EmptyState
        icon="search"
        title="No results"
        message="Check the spelling, or try fewer words."
      >
        {hasActiveFilter(filter) && (
          <Button label="Clear filters" variant="outline" onPress={() => setFilter({})} />
        )}
      </EmptyState>
    );

  return (
    <Screen>
      <ScreenHeader navigation="back" title="Search" isCompact>
        <TextField
          label="Search your journal"
          isLabelHidden
          placeholder="Search your journal"
          value={queryText}
          onChangeText={setQueryText}
          autoFocus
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
      <PagedEntryList
        query={query}
        renderCard={(result) => <SearchResultCard result={result} queryText={queryText} />}
        header={<EntryFilterChips filter={filter} onChange={setFilter} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
