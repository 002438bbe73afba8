import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column} from '@/components/ui/Layout';
import {QueryContent} from '@/components/ui/QueryContent';
import {SectionLabel} from '@/components/ui/Section';
import {formatMonth} from '@/lib/formatting';
import {contentColumn, spacing} from '@/styles/tokens';
import {EntryCard} from './EntryCard';
import type {EntryFilter, EntrySummary} from './entryListRepository';
import {useEntryPages} from './entryQueries';

// Leaves the last card clear of Home's floating control.
const END_PADDING = 84;

/** A string is a month heading. */
type ListItem = EntrySummary | string;

function insertMonthHeadings(entries: EntrySummary[]): ListItem[] {
  return entries.flatMap((entry, index) => {
    const isSameMonth = entries[index - 1]?.occurredAt.slice(0, 7) === entry.occurredAt.slice(0, 7);
    return isSameMonth ? [entry] : [formatMonth(entry.occurredAt), entry];
  });
}

function renderItem({item}: {item: ListItem}): ReactElement {
  return (
    <View style={[contentColumn, typeof item === 'string' ? styles.heading : styles.card]}>
      {typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : <EntryCard entry={item} />}
    </View>
  );
}

interface EntryListProps {
  filter: EntryFilter;
  header?: ReactNode;
  emptyState: ReactNode;
  onScroll?: (offset: number) => void;
}

/** The entries that match `filter`, by month, paged from SQLite. */
export function EntryList({filter, header, emptyState, onScroll}: EntryListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const query = useEntryPages(filter);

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

const styles = StyleSheet.create({
  header: {paddingTop: spacing.sm, paddingBottom: spacing.sm},
  heading: {paddingTop: spacing.sm, paddingBottom: spacing.md},
  card: {paddingBottom: spacing.md},
});
