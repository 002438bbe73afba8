import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {QueryContent} from '@/components/ui/QueryContent';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useJournalQuery} from '@/context/journal';
import {entries, followUps} from '@/lib/database/schema/journal';
import {formatEntryCount} from '@/lib/formatting';
import {navigateBack} from '@/lib/navigation';
import {contentColumn, spacing} from '@/styles/tokens';
import {FulfilledEntryCard} from './FulfilledEntryCard';
import {type FulfilledEntry, listFulfilledEntries} from './fulfilledEntryRepository';

function FulfilledEntryList({items}: {items: FulfilledEntry[]}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={({id}) => id}
      renderItem={({item}) => (
        <View style={[contentColumn, {paddingBottom: spacing.md}]}>
          <FulfilledEntryCard entry={item} />
        </View>
      )}
      contentContainerStyle={{paddingTop: spacing.lg, paddingBottom: insets.bottom + spacing.md}}
    />
  );
}

export function FulfilledEntryListScreen(): ReactElement {
  const query = useJournalQuery(['fulfilledEntries'], [entries, followUps], listFulfilledEntries);
  const items = query.data ?? [];

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="sparkles"
        overline={items.length > 0 ? `${formatEntryCount(items.length)} fulfilled` : undefined}
        title="Testimonies"
      />
      {items.length > 0 ? (
        <FulfilledEntryList items={items} />
      ) : (
        <ScreenScrollView>
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon="sparkles"
                title="No testimonies yet"
                message="When you mark an entry fulfilled, it is kept here beside what came of it."
              >
                <Button label="Back to my journal" onPress={navigateBack} />
              </EmptyState>
            )}
          </QueryContent>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
