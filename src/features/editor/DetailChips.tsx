import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {type ReactElement, useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {ChipRow} from '@/components/ui/ChipRow';
import {DateSheet} from '@/components/ui/DateSheet';
import {OptionSheet} from '@/components/ui/OptionSheet';
import {useToday} from '@/context/journal';
import {NewCollectionSheet} from '@/features/collections/CollectionNameSheets';
import {useCollections} from '@/features/collections/useCollections';
import {STATUS_APPEARANCE, STATUS_OPTIONS} from '@/features/entries/entryAppearance';
import {formatShortDate} from '@/lib/formatting';

/** The entry's date, status and collection. */
export function DetailChips(): ReactElement {
  const today = useToday();
  const {control, setValue} = useFormContext<EntryFields>();
  const [occurredAt, status, collectionId] = useWatch({
    control,
    name: ['occurredAt', 'status', 'collectionId'],
  });
  const {data: collections = []} = useCollections();
  const [openSheet, setOpenSheet] = useState<
    'date' | 'status' | 'collection' | 'newCollection' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);

  const dateText = formatShortDate(occurredAt, today);
  const {label: statusText, icon: statusIcon} = STATUS_APPEARANCE[status];
  const collectionName = collections.find(({id}) => id === collectionId)?.name;

  return (
    <>
      <ChipRow>
        <Chip
          text={dateText}
          label={`Date: ${dateText}`}
          icon="calendar-outline"
          onPress={() => setOpenSheet('date')}
        />
        <Chip
          text={statusText}
          label={`Status: ${statusText}`}
          icon={statusIcon}
          onPress={() => setOpenSheet('status')}
        />
        <Chip
          text={collectionName ?? 'Collection'}
          label={`Collection: ${collectionName ?? 'none'}`}
          icon="albums-outline"
          onPress={() => setOpenSheet('collection')}
        />
      </ChipRow>
      {openSheet === 'date' && (
        <DateSheet
          title="When did it happen?"
          selectedDate={occurredAt}
          maxDate={today}
          onSelect={(date) => setValue('occurredAt', date)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'status' && (
        <OptionSheet
          title="Status"
          options={STATUS_OPTIONS}
          selectedValue={status}
          onSelect={(value) => setValue('status', value)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'collection' && (
        <OptionSheet<string | null>
          title="Collection"
          options={[
            {value: null, label: 'No collection', icon: 'remove', color: 'textSecondary'},
            ...collections.map(({id, name}) => ({value: id, label: name, icon: 'albums' as const})),
          ]}
          selectedValue={collectionId}
          onSelect={(value) => setValue('collectionId', value)}
          onClose={closeSheet}
          footer={
            <Button
              label="New collection"
              icon="add"
              variant="outline"
              onPress={() => setOpenSheet('newCollection')}
            />
          }
        />
      )}
      {openSheet === 'newCollection' && (
        <NewCollectionSheet onCreated={(id) => setValue('collectionId', id)} onClose={closeSheet} />
      )}
    </>
  );
}
