import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {router} from 'expo-router';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useJournal} from '@/context/journal';
import {useTheme} from '@/context/theme';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {saveEntry} from '@/features/entries/entryRepository';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {navigateBack} from '@/lib/navigation';
import {EditorContext} from './editorContext';
import {LeaveGuard} from './LeaveGuard';
import {useDraftAutosave} from './useDraftAutosave';

const DRAFT_STATUS_TEXTS = {unsaved: undefined, saved: 'Draft saved', failed: 'Draft not saved'};

interface EditorFrameProps {
  entryId: string;
  savedFields: EntryFields | null;
  /** The fields come in as children so that saving a draft re-renders none of them. */
  children: ReactNode;
}

export function EditorFrame({entryId, savedFields, children}: EditorFrameProps): ReactElement {
  const journal = useJournal();
  const {colors} = useTheme();
  const {handleSubmit} = useFormContext<EntryFields>();
  const autosave = useDraftAutosave(entryId, savedFields);
  const {saveDraftNow, isFinished} = autosave;
  const editor = useMemo(
    () => ({entryId, saveDraftNow, isFinished}),
    [entryId, saveDraftNow, isFinished],
  );

  async function saveAndLeave(fields: EntryFields): Promise<void> {
    if (isFinished()) return;
    await autosave.finishDraft(() => saveEntry(journal, entryId, fields));
    playSuccessHaptic();
    if (savedFields) navigateBack();
    else router.replace(`/entries/${entryId}`);
  }

  const save = useAction(
    // The field with the error may be scrolled out of view.
    handleSubmit(saveAndLeave, () =>
      showToast({message: 'Not saved yet. Check the note in red.', tone: 'error'}),
    ),
    'This entry didn’t save, but your draft is still here. Your phone may be out of space.',
  );

  return (
    <EditorContext value={editor}>
      <View style={{flex: 1, backgroundColor: colors.background}}>
        <ScreenHeader
          navigation="close"
          title={savedFields ? 'Edit entry' : 'New entry'}
          overline={DRAFT_STATUS_TEXTS[autosave.status]}
          isCompact
          actions={
            <Button
              label="Save"
              variant="accent"
              isCompact
              isDisabled={save.isRunning}
              onPress={save.run}
            />
          }
        />
        {children}
        <LeaveGuard entryId={entryId} autosave={autosave} />
      </View>
    </EditorContext>
  );
}
