import {getEntry} from '@/features/entries/entryRepository';
import type {Media} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';
import {updateStoredBody} from './transcriptRepository';
import type {BodyChange} from './transcriptText';

interface BodyEditor {
  getBody: () => string;
  setBody: (body: string) => void;
  /** True from Save or Discard on, when the form's values are no longer stored. */
  isFinished: () => boolean;
}

const editorsByEntryId = new Map<string, BodyEditor>();

/** Returns the function that unregisters `editor`. */
export function registerBodyEditor(entryId: string, editor: BodyEditor): () => void {
  editorsByEntryId.set(entryId, editor);
  return () => {
    if (editorsByEntryId.get(entryId) === editor) editorsByEntryId.delete(entryId);
  };
}

/** Reads the entry's open editor, and otherwise the saved entry. */
export async function getBody(journal: Journal, entryId: string): Promise<string> {
  const editor = editorsByEntryId.get(entryId);
  if (editor && !editor.isFinished()) return editor.getBody();
  return (await getEntry(journal, entryId))?.body ?? '';
}

/**
 * Applies `change` to the body of the clip's entry: in its open editor, and otherwise in the
 * database. A transcription can outlast the screen that started it.
 */
export async function updateBody<Change extends BodyChange>(
  journal: Journal,
  clip: Pick<Media, 'id' | 'entryId'>,
  change: (body: string) => Change,
): Promise<Change> {
  const editor = editorsByEntryId.get(clip.entryId);
  if (!editor || editor.isFinished()) return updateStoredBody(journal, clip.id, change);
  const result = change(editor.getBody());
  editor.setBody(result.body);
  return result;
}
