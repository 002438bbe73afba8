import {getRecordingPermissionsAsync, requestRecordingPermissionsAsync} from 'expo-audio';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {Vibration} from 'react-native';
import {Dialog} from '@/components/ui/Dialog';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {useEditor} from '@/features/editor/editorContext';
import {ToolButton} from '@/features/editor/EditorToolbar';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {pauseAllClips} from '../player/useClipPlayback';
import {useTranscribeClip} from '../transcription/useTranscribeClip';
import {type ClipAllowance, useClipAllowance} from '../useClipAllowance';
import {START_FAILURE_MESSAGE, useIsRecordingRequested} from '../useRecordNewEntry';
import type {RecordingOutcome} from './recordClip';
import type {RecorderProblem} from './RecorderNotice';
import {RecorderSheet} from './RecorderSheet';
import {useDefaultTitle} from './useDefaultTitle';

async function requestMicrophone(): Promise<boolean> {
  if ((await getRecordingPermissionsAsync()).granted) return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

interface RecordToolProps {
  /** Called with null when an earlier problem no longer applies. */
  onProblem: (problem: RecorderProblem | null) => void;
}

/** The toolbar's Record button, the recorder that it opens, and what follows a recording. */
export function RecordTool({onProblem}: RecordToolProps): ReactElement {
  const {entryId, saveDraftNow} = useEditor();
  const isRecordingRequested = useIsRecordingRequested();
  const requestAllowance = useClipAllowance();
  const fillDefaultTitle = useDefaultTitle();
  const transcribe = useTranscribeClip();
  const [allowance, setAllowance] = useState<ClipAllowance | null>(null);
  const [reachedCapSec, setReachedCapSec] = useState<number | null>(null);

  const start = useAction(async () => {
    setReachedCapSec(null);
    const nextAllowance = await requestAllowance();
    if (!nextAllowance) return;
    if (!(await requestMicrophone())) return onProblem('permissionDenied');
    onProblem(null);
    pauseAllClips();
    setAllowance(nextAllowance);
    await fillDefaultTitle();
    await saveDraftNow();
  }, START_FAILURE_MESSAGE);

  const startIfRequested = useEffectEvent(() => {
    if (isRecordingRequested) void start.run();
  });
  useEffect(() => startIfRequested(), []);

  function handleEnd({type, clip}: RecordingOutcome, {maxDurationSec}: ClipAllowance): void {
    setAllowance(null);
    if (type === 'discard') return;
    if (type === 'user') {
      playSuccessHaptic();
      return showToast({
        message: 'Recording added',
        action: {label: 'Transcribe', onPress: () => transcribe(clip)},
      });
    }
    // The speaker may not be looking at the screen.
    Vibration.vibrate();
    if (type === 'cap') setReachedCapSec(maxDurationSec);
    else onProblem(type);
  }

  return (
    <>
      <ToolButton label="Record" icon="mic-outline" onPress={start.run} />
      {allowance && (
        <RecorderSheet
          entryId={entryId}
          allowance={allowance}
          onEnd={(outcome) => handleEnd(outcome, allowance)}
        />
      )}
      {reachedCapSec !== null && (
        <Dialog
          icon="timer"
          title={`That’s the ${reachedCapSec / 60}-minute limit`}
          message="Your recording is saved. If there’s more to tell, continue in a new clip."
          cancelLabel="Done"
          confirmLabel="Continue"
          onConfirm={start.run}
          onClose={() => setReachedCapSec(null)}
        />
      )}
    </>
  );
}
