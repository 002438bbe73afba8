import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {router} from 'expo-router';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {type FieldErrors, useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useJournal} from '@/context/journal';
import {useTheme} from '@/context/theme';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {navigateBack} from '@/lib/navigation';
import {commitDraft} from './draftRepository';
import {EditorContext} from './editorContext';
import {LeaveGuard} from './LeaveGuard';
import {useDraftAutosave} from './useDraftAutosave';

const DRAFT_STATUS_TEXTS = {unsaved: undefined, saved: 'Draft saved', failed: 'Draft not saved'};

/** The field with the error may be scrolled out of view. */
function showFirstError(errors: FieldErrors<EntryFields>): void {
  const message = Object.values(errors)[0]?.message ?? 'Check this entry’s details.';
  showToast({message: `Not saved yet. ${message}`, tone: 'error'});
}

interface EditorFrameProps {
  entryId: string;
  savedFields: EntryFields | null;
  isSaveDisabled: boolean;
  /** The fields come in as children so that saving a draft re-renders none of them. */
  children: ReactNode;
}

export function EditorFrame({
  entryId,
  savedFields,
  isSaveDisabled,
  children,
}: EditorFrameProps): ReactElement {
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
    await autosave.finishDraft(() => commitDraft(journal, entryId, {fields, savedFields}));
    playSuccessHaptic();
    if (savedFields) navigateBack();
    else router.replace(`/entries/${entryId}`);
  }

  const save = useAction(
    handleSubmit(saveAndLeave, showFirstError),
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
              isDisabled={isSaveDisabled || save.isRunning}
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
