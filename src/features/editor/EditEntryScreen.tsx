import {createBlankEntryFields, getEntryFields} from '@hitherto/domain/entries/entryFields';
import {useLocalSearchParams} from 'expo-router';
import {type ReactElement, useId, useState} from 'react';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {PendingScreen} from '@/components/PendingScreen';
import {Dialog} from '@/components/ui/Dialog';
import {useJournal, useJournalQuery, useToday} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {getEntry} from '@/features/entries/entryRepository';
import {navigateBack} from '@/lib/navigation';
import {discardDraft, getDraft} from './draftRepository';
import {EntryEditor} from './EntryEditor';

/** Edits a saved entry, or continues the draft of a new one. */
export function EditEntryScreen(): ReactElement {
  const {entryId, isRestoring} = useLocalSearchParams<{entryId: string; isRestoring?: string}>();
  const journal = useJournal();
  const today = useToday();
  const [isRestoreChosen, setIsRestoreChosen] = useState(Boolean(isRestoring));

  // Loaded once per visit, and not again when the editor itself writes.
  const query = useJournalQuery(['editor', entryId, useId()], [], async () => {
    const entry = await getEntry(journal, entryId);
    return {savedFields: entry && getEntryFields(entry), draft: await getDraft(journal, entryId)};
  });
  const discard = useAction(() => discardDraft(journal, entryId).then(() => query.refetch()));

  if (!query.data) return <PendingScreen title="Edit entry" query={query} />;
  const {savedFields, draft} = query.data;
  if (!savedFields && !draft) return <NotFoundScreen />;

  if (savedFields && draft && !isRestoreChosen) {
    return (
      <>
        <PendingScreen title="Edit entry" query={query} />
        <Dialog
          icon="document-text"
          title="Restore your unsaved changes?"
          message={
            draft.mediaCount > 0
              ? 'Discarding them also removes the photos and recordings you added.'
              : 'You were editing this entry and didn’t save.'
          }
          cancelLabel="Discard"
          onCancel={discard.run}
          confirmLabel="Restore"
          onConfirm={() => setIsRestoreChosen(true)}
          onClose={navigateBack}
        />
      </>
    );
  }
  const initialFields = {...(savedFields ?? createBlankEntryFields(today)), ...draft?.fields};
  return <EntryEditor entryId={entryId} initialFields={initialFields} savedFields={savedFields} />;
}
