import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column} from '@/components/ui/Layout';
import {QueryContent} from '@/components/ui/QueryContent';
import {SectionLabel} from '@/components/ui/Section';
import {formatMonth} from '@/lib/formatting';
import {contentColumn, spacing} from '@/styles/tokens';

// Leaves the last card clear of Home's floating control.
const END_PADDING = 84;

interface DatedItem {
  id: string;
  occurredAt: string;
}

/** Returns the items with a month heading, as a string, before each month's first. */
function insertMonthHeadings<Item extends DatedItem>(items: Item[]): (Item | string)[] {
  return items.flatMap((item, index) => {
    const isSameMonth = items[index - 1]?.occurredAt.slice(0, 7) === item.occurredAt.slice(0, 7);
    return isSameMonth ? [item] : [formatMonth(item.occurredAt), item];
  });
}

export interface ListLayoutProps {
  header?: ReactNode;
  emptyState: ReactNode;
  onScroll?: (offset: number) => void;
}

interface PagedCardListProps<Item> extends ListLayoutProps {
  query: UseInfiniteQueryResult<Item[]>;
  /** Cards are recycled, so they must keep no state. */
  renderCard: (item: Item) => ReactElement;
  /** For items that are ordered by `occurredAt`. */
  hasMonthHeadings?: boolean;
  /** A new value scrolls the list back to the top. */
  contentKey?: string;
}

export function PagedCardList<Item extends DatedItem>({
  query,
  renderCard,
  hasMonthHeadings,
  contentKey,
  header,
  emptyState,
  onScroll,
}: PagedCardListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const items = query.data ?? [];
  const listRef = useRef<FlashListRef<Item | string>>(null);
  useEffect(() => listRef.current?.scrollToTop({animated: false}), [contentKey]);

  function renderItem({item}: {item: Item | string}): ReactElement {
    return (
      <View style={[contentColumn, typeof item === 'string' ? styles.heading : styles.card]}>
        {typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : renderCard(item)}
      </View>
    );
  }

  return (
    <FlashList<Item | string>
      ref={listRef}
      data={hasMonthHeadings ? insertMonthHeadings(items) : items}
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
