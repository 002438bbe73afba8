import {router, useLocalSearchParams} from 'expo-router';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {useClipAllowance} from './useClipAllowance';

export const START_FAILURE_MESSAGE = 'Recording couldn’t start. Please try again.';

// Known only to this process, so that no link from outside the app can turn the microphone on.
let sessionToken: string | undefined;

function getSessionToken(createId: () => string): string {
  sessionToken ??= createId();
  return sessionToken;
}

/** Returns a function that opens a new entry with the recorder running. */
export function useRecordNewEntry(): () => void {
  const {createId} = useJournal();
  const requestAllowance = useClipAllowance();

  function openRecorder(): void {
    router.navigate({
      pathname: '/entries/new',
      params: {recordingToken: getSessionToken(createId)},
    });
  }

  return useAction(async () => {
    if (await requestAllowance(openRecorder)) openRecorder();
  }, START_FAILURE_MESSAGE).run;
}

/** Whether `useRecordNewEntry` opened the current screen. */
export function useIsRecordingRequested(): boolean {
  const {recordingToken} = useLocalSearchParams<{recordingToken?: string}>();
  return recordingToken !== undefined && recordingToken === sessionToken;
}
