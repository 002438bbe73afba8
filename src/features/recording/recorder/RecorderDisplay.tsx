import {CAP_WARNING_SEC, FREE_CLIP_COUNT} from '@hitherto/domain/recording/limits';
import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, Vibration} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import {Badge} from '@/components/ui/Badge';
import {Column} from '@/components/ui/Layout';
import {Notice} from '@/components/ui/Notice';
import {formatDuration} from '@/lib/formatting';
import type {ClipAllowance} from '../useClipAllowance';
import {Waveform} from '../Waveform';
import type {RecordingSession} from './RecordingSession';

const PHASE_BADGES = {
  starting: {text: 'Starting', icon: 'mic'},
  recording: {text: 'Recording', icon: 'radio-button-on', color: 'error'},
  paused: {text: 'Paused', icon: 'pause'},
  stopping: {text: 'Finishing', icon: 'checkmark'},
} as const;

const CAP_WARNING_TITLE = 'This clip is almost full';

/** The speaker may have their eyes closed, so the warning is also felt and announced. */
function CapWarning(): ReactElement {
  useEffect(() => {
    Vibration.vibrate();
    AccessibilityInfo.announceForAccessibility(CAP_WARNING_TITLE);
  }, []);
  return (
    <Notice
      icon="timer"
      color="word"
      title={CAP_WARNING_TITLE}
      message="It will stop and save by itself."
    />
  );
}

interface RecorderDisplayProps {
  session: RecordingSession;
  allowance: ClipAllowance;
}

/** The part of the sheet that changes ten times a second. */
export function RecorderDisplay({session, allowance}: RecorderDisplayProps): ReactElement {
  const phase = useStore(session.store, (state) => state.phase);
  const durationSec = useStore(session.store, (state) => Math.floor(state.durationSec));
  const liveLevels = useStore(session.store, (state) => state.liveLevels);
  const {maxDurationSec, freeClipNumber} = allowance;
  const remainingSec = Math.max(0, maxDurationSec - durationSec);
  const clipsText = freeClipNumber ? ` · clip ${freeClipNumber} of ${FREE_CLIP_COUNT} free` : '';

  return (
    <>
      <Column gap="none" style={styles.summary}>
        <Badge {...PHASE_BADGES[phase]} />
        <AppText
          role="timer"
          variant="screenTitle"
          maxFontSizeMultiplier={1.3}
          style={styles.timer}
        >
          {formatDuration(durationSec)}
        </AppText>
        <AppText variant="detail" color="textSecondary" isCentered style={styles.remainingTime}>
          {`${formatDuration(remainingSec)} left${clipsText}`}
        </AppText>
      </Column>
      <Waveform
        getLevels={(barCount) =>
          Array.from({length: barCount}, (_, index) => liveLevels.at(index - barCount) ?? 0)
        }
        height={88}
        filledFraction={phase === 'recording' ? 1 : 0}
      />
      {remainingSec <= CAP_WARNING_SEC && <CapWarning />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center'},
  timer: {marginTop: 10, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums']},
  remainingTime: {fontVariant: ['tabular-nums']},
});
