import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {getChangedFields} from '@hitherto/domain/sync/fieldTimestamps';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useDebouncedCallback} from 'use-debounce';
import {useJournal} from '@/context/journal';
import {useAppStateChange} from '@/lib/device/useAppStateChange';
import {saveDraft} from './draftRepository';

const TYPING_PAUSE_MS = 1_000;
// Without a maximum wait, a debounce never fires during steady typing.
const MAX_DRAFT_AGE_MS = 3_000;

export interface DraftAutosave {
  status: 'unsaved' | 'saved' | 'failed';
  /** Resolves to whether the draft was stored; a failure also shows in `status`. */
  saveDraftNow: () => Promise<boolean>;
  /** Runs `task`, which removes the draft. Autosave stays off afterwards unless `task` fails. */
  finishDraft: (task: () => Promise<void>) => Promise<void>;
  isFinished: () => boolean;
}

/** `savedFields` is the saved entry's content, or null for a new entry. */
export function useDraftAutosave(entryId: string, savedFields: EntryFields | null): DraftAutosave {
  const journal = useJournal();
  const {getValues, subscribe} = useFormContext<EntryFields>();
  const [status, setStatus] = useState<DraftAutosave['status']>('unsaved');
  const isFinishedRef = useRef(false);
  const isFinished = useCallback(() => isFinishedRef.current, []);

  const saveDraftNow = useCallback(async () => {
    if (isFinishedRef.current) return false;
    // Storing only the changes keeps a restored draft from undoing a later status change.
    const fields = savedFields ? getChangedFields(savedFields, getValues()) : getValues();
    const isStored = await saveDraft(journal, entryId, fields).then(
      () => true,
      () => false,
    );
    setStatus(isStored ? 'saved' : 'failed');
    return isStored;
  }, [journal, entryId, savedFields, getValues]);

  const scheduleSave = useDebouncedCallback(saveDraftNow, TYPING_PAUSE_MS, {
    maxWait: MAX_DRAFT_AGE_MS,
  });

  useEffect(() => {
    const unsubscribe = subscribe({formState: {values: true}, callback: () => void scheduleSave()});
    return () => {
      unsubscribe();
      // An unmount without Save or Discard, as after a render error, keeps what was typed.
      scheduleSave.flush();
    };
  }, [subscribe, scheduleSave]);

  useAppStateChange((appState) => {
    if (appState !== 'active') scheduleSave.flush();
  });

  async function finishDraft(task: () => Promise<void>): Promise<void> {
    isFinishedRef.current = true;
    try {
      await task();
    } catch (error) {
      isFinishedRef.current = false;
      await saveDraftNow();
      throw error;
    }
  }

  return {status, saveDraftNow, finishDraft, isFinished};
}
