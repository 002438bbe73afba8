import {router, useLocalSearchParams} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {PendingScreen} from '@/components/PendingScreen';
import {Button} from '@/components/ui/Button';
import {Dialog} from '@/components/ui/Dialog';
import {EmptyState} from '@/components/ui/EmptyState';
import {MenuSheet} from '@/components/ui/MenuSheet';
import {Screen} from '@/components/ui/Screen';
import {HeaderButton, ScreenHeader} from '@/components/ui/ScreenHeader';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {EntryList} from '@/features/entries/EntryList';
import {formatEntryCount} from '@/lib/formatting';
import {navigateBack} from '@/lib/navigation';
import {RenameCollectionSheet} from './CollectionNameSheets';
import {type CollectionSummary, deleteCollection} from './collectionRepository';
import {useCollections} from './useCollections';

export function CollectionScreen(): ReactElement {
  const {collectionId} = useLocalSearchParams<{collectionId: string}>();
  const journal = useJournal();
  const query = useCollections();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const openEditor = (): void =>
    router.navigate({pathname: '/entries/new', params: {collectionId}});
  // The query loses the collection on deletion, while the screen is still animating out.
  const [deletingCollection, setDeletingCollection] = useState<CollectionSummary | null>(null);
  const remove = useAction(async (collection: CollectionSummary) => {
    setDeletingCollection(collection);
    await deleteCollection(journal, collectionId);
    closeOverlay();
    navigateBack();
    showToast({message: 'Collection deleted'});
  });

  if (!query.data) return <PendingScreen title="Collection" query={query} />;
  const collection = query.data.find(({id}) => id === collectionId) ?? deletingCollection;
  if (!collection) return <NotFoundScreen />;

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="albums"
        overline={formatEntryCount(collection.entryCount)}
        title={collection.name}
        actions={
          <>
            <HeaderButton label="Add an entry to this collection" icon="add" onPress={openEditor} />
            <HeaderButton
              label="More actions"
              icon="ellipsis-horizontal"
              onPress={() => setOpenOverlay('menu')}
            />
          </>
        }
      />
      <EntryList
        filter={{collectionId}}
        emptyState={
          <EmptyState
            icon="albums"
            title="Nothing here yet"
            message="Start an entry here, or choose this collection when you edit one."
          >
            <Button label="New entry" icon="create-outline" onPress={openEditor} />
          </EmptyState>
        }
      />
      {openOverlay === 'menu' && (
        <MenuSheet
          title="This collection"
          items={[
            {
              label: 'Rename collection',
              icon: 'create-outline',
              onPress: () => setOpenOverlay('rename'),
            },
            {
              label: 'Delete collection',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenOverlay('delete'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'rename' && (
        <RenameCollectionSheet collection={collection} onClose={closeOverlay} />
      )}
      {openOverlay === 'delete' && (
        <Dialog
          icon="trash"
          title="Delete this collection?"
          message="Its entries stay in your journal."
          confirmLabel="Delete"
          isDestructive
          isLoading={remove.isRunning}
          onConfirm={() => remove.run(collection)}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
