import {createBlankEntryFields} from '@hitherto/domain/entries/entryFields';
import {useLocalSearchParams} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {useJournal, useToday} from '@/context/journal';
import {EarlierDraftNotice} from './DraftNotices';
import {EntryEditor} from './EntryEditor';

export function NewEntryScreen(): ReactElement {
  const {collectionId = null} = useLocalSearchParams<{collectionId?: string}>();
  const today = useToday();
  // Each new entry has its own id from the start, so its draft never overwrites another.
  const [entryId] = useState(useJournal().createId);

  return (
    <EntryEditor
      entryId={entryId}
      initialFields={{...createBlankEntryFields(today), collectionId}}
      savedFields={null}
      notice={<EarlierDraftNotice />}
    />
  );
}
