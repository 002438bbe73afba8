import {useDebouncedCallback} from 'use-debounce';
import {useAppStateChange} from '@/lib/device/useAppStateChange';
import {showToast} from './toast';

const AUTOSAVE_INTERVAL_MS = 1_000;

interface Autosave<Value> {
  scheduleSave: (value: Value) => void;
  /** Call before a write that removes the draft, so that a pending save cannot restore it. */
  flushSave: () => void;
}

/** Calls `saveDraft` during typing, on unmount and when the app leaves the foreground. */
export function useAutosave<Value>(saveDraft: (value: Value) => Promise<void>): Autosave<Value> {
  const scheduleSave = useDebouncedCallback(
    (value: Value) =>
      saveDraft(value).catch(() =>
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
