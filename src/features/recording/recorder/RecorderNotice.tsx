import {getRecordingPermissionsAsync} from 'expo-audio';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Column} from '@/components/ui/Layout';
import {Notice} from '@/components/ui/Notice';
import {useAction} from '@/context/useAction';
import {useOnForeground} from '@/lib/device/useAppStateChange';

const NOTICES = {
  permissionDenied: {
    icon: 'mic-off',
    color: 'word',
    title: 'The microphone is off',
    message: 'Hitherto needs it to record your voice. Turn it on in Settings, or type your entry.',
  },
  interruption: {
    icon: 'mic',
    color: 'word',
    title: 'Recording was interrupted',
    message: 'Everything up to then is saved below. Tap Record to go on.',
  },
  background: {
    icon: 'mic',
    color: 'word',
    title: 'Recording stopped when you left',
    message: 'Everything up to then is saved below. Tap Record to go on.',
  },
  startFailed: {
    icon: 'mic-off',
    color: 'error',
    title: 'Recording couldn’t start',
    message: 'A call or another app may be using the microphone, or your phone may be full.',
  },
  saveFailed: {
    icon: 'warning',
    color: 'error',
    title: 'Your recording isn’t saved yet',
    message: 'Your phone may be full. Free some space and restart Hitherto, and we’ll try again.',
  },
  lost: {
    icon: 'warning',
    color: 'error',
    title: 'That recording was lost',
    message: 'Your phone couldn’t finish the audio file. The rest of your draft is safe.',
  },
} as const;

export type RecorderProblem = keyof typeof NOTICES;

function OpenSettingsButton({onGranted}: {onGranted: () => void}): ReactElement {
  const openSettings = useAction(
    async () => Linking.openSettings(),
    'Open your phone’s Settings, and allow Hitherto to use the microphone.',
  );
  const checkPermission = useAction(async () => {
    if ((await getRecordingPermissionsAsync()).granted) onGranted();
  }, 'The microphone couldn’t be checked.');
  useOnForeground(checkPermission.run);

  return (
    <Button
      label="Open Settings"
      icon="settings-outline"
      variant="outline"
      isCompact
      onPress={openSettings.run}
    />
  );
}

interface RecorderNoticeProps {
  problem: RecorderProblem;
  onDismiss: () => void;
}

/** It stays until dismissed, because the screen may have been off when the problem occurred. */
export function RecorderNotice({problem, onDismiss}: RecorderNoticeProps): ReactElement {
  return (
    <Column gap="sm">
      <Notice {...NOTICES[problem]} onDismiss={onDismiss} />
      {problem === 'permissionDenied' && <OpenSettingsButton onGranted={onDismiss} />}
    </Column>
  );
}
