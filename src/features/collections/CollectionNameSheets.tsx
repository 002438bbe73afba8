import {collectionNameSchema} from '@hitherto/domain/entries/entryFields';
import {MAX_COLLECTION_NAME_LENGTH} from '@hitherto/domain/entries/limits';
import type {ReactElement} from 'react';
import {TextPromptSheet} from '@/components/ui/TextPromptSheet';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {type CollectionSummary, createCollection, renameCollection} from './collectionRepository';
import {useCollections} from './useCollections';

interface CollectionNameSheetProps {
  /** The collection being renamed. */
  collection?: CollectionSummary;
  saveName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

function CollectionNameSheet({
  collection,
  saveName,
  onClose,
}: CollectionNameSheetProps): ReactElement {
  const {data: collections = []} = useCollections();
  const save = useAction((name: string) => saveName(name).then(onClose));
  const isNameFree = (name: string): boolean =>
    save.isRunning ||
    !collections.some(
      (other) => other.id !== collection?.id && other.name.toLowerCase() === name.toLowerCase(),
    );

  return (
    <TextPromptSheet
      title={collection ? 'Rename collection' : 'New collection'}
      label="Collection name"
      placeholder="Family, Calling, Our church…"
      initialValue={collection?.name}
      schema={collectionNameSchema.refine(
        isNameFree,
        'You already have a collection with this name.',
      )}
      maxLength={MAX_COLLECTION_NAME_LENGTH}
      submitLabel={collection ? 'Rename' : 'Create'}
      isLoading={save.isRunning}
      onSubmit={save.run}
      onClose={onClose}
    />
  );
}

export function NewCollectionSheet({
  onCreated,
  onClose,
}: {
  onCreated?: (collectionId: string) => void;
  onClose: () => void;
}): ReactElement {
  const journal = useJournal();
  return (
    <CollectionNameSheet
      saveName={(name) => createCollection(journal, name).then(onCreated)}
      onClose={onClose}
    />
  );
}

export function RenameCollectionSheet({
  collection,
  onClose,
}: {
  collection: CollectionSummary;
  onClose: () => void;
}): ReactElement {
  const journal = useJournal();
  return (
    <CollectionNameSheet
      collection={collection}
      saveName={(name) => renameCollection(journal, collection.id, name)}
      onClose={onClose}
    />
  );
}
