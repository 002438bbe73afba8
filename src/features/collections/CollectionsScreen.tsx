import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {ListRow} from '@/components/ui/ListRow';
import {QueryContent} from '@/components/ui/QueryContent';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {ListGroup} from '@/components/ui/Section';
import {formatCount, formatEntryCount} from '@/lib/formatting';
import {NewCollectionSheet} from './CollectionNameSheets';
import {useCollections} from './useCollections';

const TILE_COLORS = ['primary', 'vision', 'scripture', 'word', 'dream', 'needsPrayer'] as const;

export function CollectionsScreen(): ReactElement {
  const query = useCollections();
  const [isCreating, setIsCreating] = useState(false);
  const createButton = (
    <Button label="New collection" icon="add" onPress={() => setIsCreating(true)} />
  );

  return (
    <Screen>
      <ScreenHeader
        icon="albums"
        overline={
          query.data?.length
            ? formatCount(query.data.length, 'collection')
            : 'Keep related entries together'
        }
        title="Collections"
      />
      <ScreenScrollView>
        <QueryContent query={query}>
          {(collections) =>
            collections.length === 0 ? (
              <EmptyState
                icon="albums"
                title="No collections yet"
                message="Gather entries about a person, a calling or a season."
              >
                {createButton}
              </EmptyState>
            ) : (
              <>
                <ListGroup>
                  {collections.map(({id, name, entryCount}, index) => (
                    <ListRow
                      key={id}
                      icon="albums"
                      color={TILE_COLORS[index % TILE_COLORS.length]}
                      title={name}
                      subtitle={formatEntryCount(entryCount)}
                      onPress={() => router.navigate(`/collections/${id}`)}
                    />
                  ))}
                </ListGroup>
                {createButton}
              </>
            )
          }
        </QueryContent>
      </ScreenScrollView>
      {isCreating && <NewCollectionSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
