import {shortenText} from '@hitherto/domain/backup/splitText';
import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {normalizeLine} from '@hitherto/domain/text/textSchemas';
import {type Href, router} from 'expo-router';
import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {Notice} from '@/components/ui/Notice';
import {useJournalQuery} from '@/context/journal';
import {RecoveryNotice} from '@/features/recording/RecoveryNotice';
import {drafts, entries, media} from '@/lib/database/schema/journal';
import {type DraftSummary, listDrafts} from './draftRepository';
import {useEditor} from './editorContext';

const PREVIEW_LENGTH = 40;

function useDrafts(): DraftSummary[] {
  return useJournalQuery(['drafts'], [drafts, entries, media], listDrafts).data ?? [];
}

function getDraftPreview({fields, entryTitle}: DraftSummary): string {
  const text = entryTitle ?? (fields.title?.trim() || fields.body?.trim() || 'Untitled');
  return shortenText(normalizeLine(text), PREVIEW_LENGTH);
}

function DraftNotice({
  draft,
  navigate,
}: {
  draft: DraftSummary;
  navigate: (href: Href) => void;
}): ReactElement {
  return (
    <Notice
      icon="document-text"
      title={draft.entryTitle === null ? 'Unsaved draft' : 'Unsaved changes'}
      message={getDraftPreview(draft)}
      action={{
        label: 'Restore',
        onPress: () => navigate(`/entries/${draft.entryId}/edit?isRestoring=true`),
      }}
    />
  );
}

/** Every draft, for Home. */
export function DraftNotices(): ReactElement {
  return (
    <>
      <RecoveryNotice />
      {useDrafts().map((draft) => (
        <DraftNotice key={draft.entryId} draft={draft} navigate={router.navigate} />
      ))}
    </>
  );
}

/** Offers the latest other draft in a new entry's editor, until the user starts writing. */
export function EarlierDraftNotice(): ReactElement | null {
  const {entryId} = useEditor();
  const {isDirty} = useFormState<EntryFields>();
  const draft = useDrafts().find((other) => other.entryTitle === null && other.entryId !== entryId);
  return draft && !isDirty ? <DraftNotice draft={draft} navigate={router.replace} /> : null;
}
