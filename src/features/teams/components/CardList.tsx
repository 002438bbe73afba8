import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column} from '@/components/ui/Layout';
import {contentColumn, spacing} from '@/styles/tokens';

interface CardListProps<Item> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  header: ReactNode;
  footer: ReactNode;
  onEndReached?: () => void;
}

export function CardList<Item extends {id: string}>({
  items,
  renderCard,
  header,
  footer,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={({id}) => id}
      renderItem={({item}) => (
        // The key keeps a recycled cell from handing its open dialog to another item.
        <View key={item.id} style={[contentColumn, styles.card]}>
          {renderCard(item)}
        </View>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: insets.bottom + spacing.xl}}
      ListHeaderComponent={<Column style={[contentColumn, styles.header]}>{header}</Column>}
      ListFooterComponent={<View style={contentColumn}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.md},
  card: {paddingBottom: spacing.md},
});
