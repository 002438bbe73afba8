import {createContext, use} from 'react';

export interface Editor {
  /** For a new entry, the id that it will be saved under. */
  entryId: string;
  /** Resolves to whether it was stored. Call it before opening a picker or the recorder. */
  saveDraftNow: () => Promise<boolean>;
  /** True once Save or Discard has started. Later changes to the form are not stored. */
  isFinished: () => boolean;
}

/** The fields are in react-hook-form's context: `useFormContext<EntryFields>()`. */
export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor was called outside EditorContext');
  return editor;
}
