import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {type ReactElement, useEffect} from 'react';
import {useFormContext} from 'react-hook-form';
import {useEditor} from '@/features/editor/editorContext';
import {useEditorMedia} from '@/features/editor/useEditorMedia';
import {ClipList} from './player/ClipList';
import {registerBodyEditor} from './transcription/bodyUpdates';

/** The editor's clips. While it is mounted, their transcripts go into the form. */
export function EditorClips(): ReactElement {
  const {entryId, isFinished} = useEditor();
  const {getValues, setValue} = useFormContext<EntryFields>();
  const {items, removeItem} = useEditorMedia('audio');

  useEffect(
    () =>
      registerBodyEditor(entryId, {
        isFinished,
        getBody: () => getValues('body'),
        setBody: (body) => setValue('body', body, {shouldDirty: true}),
      }),
    [entryId, isFinished, getValues, setValue],
  );

  return <ClipList clips={items} onDelete={removeItem} />;
}
