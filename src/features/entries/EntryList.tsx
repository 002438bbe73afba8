import {FlashList} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column} from '@/components/ui/Layout';
import {QueryContent} from '@/components/ui/QueryContent';
import {SectionLabel} from '@/components/ui/Section';
import {formatMonth} from '@/lib/formatting';
import {contentColumn, spacing} from '@/styles/tokens';
import {EntryCard} from './EntryCard';
import {type EntryFilter, type EntrySummary, listEntries} from './entryListRepository';
import {useEntryPages} from './entryQueries';

// Leaves the last card clear of Home's floating control.
const END_PADDING = 84;

/** Returns the entries with a month heading, as a string, before each month's first. */
function insertMonthHeadings<Item extends EntrySummary>(entries: Item[]): (Item | string)[] {
  return entries.flatMap((entry, index) => {
    const isSameMonth = entries[index - 1]?.occurredAt.slice(0, 7) === entry.occurredAt.slice(0, 7);
    return isSameMonth ? [entry] : [formatMonth(entry.occurredAt), entry];
  });
}

interface ListProps {
  header?: ReactNode;
  emptyState: ReactNode;
  onScroll?: (offset: number) => void;
}

interface PagedEntryListProps<Item> extends ListProps {
  query: UseInfiniteQueryResult<Item[]>;
  renderCard: (entry: Item) => ReactElement;
}

export function PagedEntryList<Item extends EntrySummary>({
  query,
  renderCard,
  header,
  emptyState,
  onScroll,
}: PagedEntryListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();

  function renderItem({item}: {item: Item | string}): ReactElement {
    return (
      <View style={[contentColumn, typeof item === 'string' ? styles.heading : styles.card]}>
        {typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : renderCard(item)}
      </View>
    );
  }

  return (
    <FlashList
      data={insertMonthHeadings(query.data ?? [])}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({cancelRefetch: false});
      }}
      onEndReachedThreshold={1.5}
      onScroll={({nativeEvent}) => onScroll?.(nativeEvent.contentOffset.y)}
      // Anchoring to the first visible row would scroll a newly saved entry out of view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom: insets.bottom + END_PADDING}}
      ListHeaderComponent={<Column style={[contentColumn, styles.header]}>{header}</Column>}
      ListEmptyComponent={
        <View style={contentColumn}>
          <QueryContent query={query}>{() => emptyState}</QueryContent>
        </View>
      }
    />
  );
}

/** The entries that match `filter`, by month, paged from SQLite. */
export function EntryList({filter, ...listProps}: ListProps & {filter: EntryFilter}): ReactElement {
  const query = useEntryPages(['entryPages', filter], (journal, cursor) =>
    listEntries(journal, filter, cursor),
  );
  return (
    <PagedEntryList
      query={query}
      renderCard={(entry) => <EntryCard entry={entry} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: spacing.sm, paddingBottom: spacing.sm},
  heading: {paddingTop: spacing.sm, paddingBottom: spacing.md},
  card: {paddingBottom: spacing.md},
});
