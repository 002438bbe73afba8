import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useEntryCounts, useEntryPages} from '@/features/entries/entryQueries';
import {PagedCardList} from '@/features/entries/PagedCardList';
import {entries, followUps} from '@/lib/database/schema/journal';
import {formatEntryCount} from '@/lib/formatting';
import {navigateBack} from '@/lib/navigation';
import {FulfilledEntryCard} from './FulfilledEntryCard';
import {listFulfilledEntries} from './fulfilledEntryRepository';

export function FulfilledEntryListScreen(): ReactElement {
  const query = useEntryPages(['fulfilledEntries'], [entries, followUps], listFulfilledEntries);
  const fulfilledCount = useEntryCounts().data?.fulfilledCount;

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="sparkles"
        overline={fulfilledCount ? `${formatEntryCount(fulfilledCount)} fulfilled` : undefined}
        title="Testimonies"
      />
      <PagedCardList
        query={query}
        renderCard={(entry) => <FulfilledEntryCard entry={entry} />}
        emptyState={
          <EmptyState
            icon="sparkles"
            title="No testimonies yet"
            message="When you mark an entry fulfilled, it is kept here beside what came of it."
          >
            <Button label="Back to my journal" onPress={navigateBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
