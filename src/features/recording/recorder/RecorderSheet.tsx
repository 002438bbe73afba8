import {useKeepAwake} from 'expo-keep-awake';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import {Dialog} from '@/components/ui/Dialog';
import {Sheet} from '@/components/ui/Sheet';
import {useAction} from '@/context/useAction';
import type {ClipAllowance} from '../useClipAllowance';
import type {RecordingOutcome} from './recordClip';
import {RecorderControls} from './RecorderControls';
import {RecorderDisplay} from './RecorderDisplay';
import {useRecordingSession} from './useRecordingSession';

/** Keeps the screen on while it is mounted. */
function ForegroundOnlyNote(): ReactElement {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      Locking your phone will stop and save this recording. Allow notifications to record with the
      screen off.
    </AppText>
  );
}

interface RecorderSheetProps {
  entryId: string;
  allowance: ClipAllowance;
  onEnd: (outcome: RecordingOutcome) => void;
}

/** Records from mount. Keep it mounted until `onEnd`: unmounting releases the recorder. */
export function RecorderSheet({entryId, allowance, onEnd}: RecorderSheetProps): ReactElement {
  const session = useRecordingSession(entryId, allowance.maxDurationSec, onEnd);
  const isForegroundOnly = useStore(session.store, (state) => state.isForegroundOnly);
  const phase = useStore(session.store, (state) => state.phase);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const stopAndKeep = (): void => session.stop('user');
  const togglePause = useAction(
    async () => (phase === 'paused' ? session.resume() : session.pause()),
    () => session.stop('interruption'),
  );

  return (
    <>
      <Sheet
        title="Recorder"
        isTitleHidden
        onClose={stopAndKeep}
        footer={
          <RecorderControls
            isPaused={phase === 'paused'}
            isDisabled={phase === 'starting' || phase === 'stopping'}
            onDiscard={() => setIsConfirmingDiscard(true)}
            onStop={stopAndKeep}
            onTogglePause={togglePause.run}
          />
        }
      >
        <RecorderDisplay session={session} allowance={allowance} />
        {isForegroundOnly && <ForegroundOnlyNote />}
      </Sheet>
      {isConfirmingDiscard && (
        <Dialog
          icon="trash"
          title="Discard this recording?"
          message="What you’ve recorded so far can’t be brought back."
          cancelLabel="Keep it"
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => session.stop('discard')}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
