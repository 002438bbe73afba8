import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {useFormContext, useWatch} from 'react-hook-form';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {deleteDraftMedia, type MediaItem} from '@/features/media/mediaRepository';
import {useMedia} from '@/features/media/useMedia';
import {useEditor} from './editorContext';

interface EditorMedia {
  items: MediaItem[];
  /** Deletes a draft's own media at once; saved media goes only when the edit is saved. */
  removeItem: (item: MediaItem) => void;
}

export function useEditorMedia(type: MediaItem['type']): EditorMedia {
  const journal = useJournal();
  const {entryId} = useEditor();
  const {control, setValue} = useFormContext<EntryFields>();
  const removedMediaIds = useWatch({control, name: 'removedMediaIds'});
  const items = useMedia(entryId, type).filter(({id}) => !removedMediaIds.includes(id));

  const removal = useAction(async ({id, isDraft}: MediaItem) => {
    if (isDraft) await deleteDraftMedia(journal, id);
    else setValue('removedMediaIds', [...removedMediaIds, id]);
  });
  return {items, removeItem: removal.run};
}
