import {useDebouncedCallback} from 'use-debounce';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAppStateChange} from '@/lib/device/useAppStateChange';
import {
  type FollowUpDraftId,
  type FollowUpValues,
  saveFollowUpDraft,
} from './followUpDraftRepository';

const AUTOSAVE_INTERVAL_MS = 1_000;

interface FollowUpDraftAutosave {
  /** Null removes the draft. */
  scheduleSave: (values: FollowUpValues | null) => void;
  /** Call before a write that removes the draft, so that a pending save cannot restore it. */
  flushSave: () => void;
}

/** Stores the draft during typing, on unmount and when the app leaves the foreground. */
export function useFollowUpDraftAutosave(draftId: FollowUpDraftId): FollowUpDraftAutosave {
  const journal = useJournal();
  const scheduleSave = useDebouncedCallback(
    (values: FollowUpValues | null) =>
      saveFollowUpDraft(journal, draftId, values).catch(() =>
        showToast({message: 'Your unsaved words couldn’t be kept.', tone: 'error'}),
      ),
    AUTOSAVE_INTERVAL_MS,
    {maxWait: AUTOSAVE_INTERVAL_MS, flushOnExit: true},
  );

  useAppStateChange((appState) => {
    if (appState !== 'active') scheduleSave.flush();
  });
  return {scheduleSave, flushSave: scheduleSave.flush};
}
