import {millisecondsInMinute} from 'date-fns/constants';
import {type ReactElement, useState} from 'react';
import {Platform} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {ListRow} from '@/components/ui/ListRow';
import {type Option, OptionSheet} from '@/components/ui/OptionSheet';
import {useJournal, useStoredValue} from '@/context/journal';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {saveLockDelay, storedLockDelayMs} from './lockSettings';

const DELAY_OPTIONS: Option<number | null>[] = [
  {value: null, label: 'Off', icon: 'lock-open'},
  {value: 0, label: 'As soon as I leave', icon: 'lock-closed'},
  {value: millisecondsInMinute, label: 'After 1 minute away', icon: 'time'},
  {value: 5 * millisecondsInMinute, label: 'After 5 minutes away', icon: 'time'},
];

const EXPLANATION =
  Platform.OS === 'android'
    ? 'Your fingerprint, face or screen lock opens your journal. It’s hidden in the app switcher, and screenshots are blocked.'
    : 'Face ID, Touch ID or your passcode opens your journal. It’s hidden in the app switcher.';

export function LockSettingsRow(): ReactElement {
  const journal = useJournal();
  const {deviceLock} = useServices();
  const {data: delayMs = null} = useStoredValue(storedLockDelayMs);
  const [isChoosing, setIsChoosing] = useState(false);

  const changeDelay = useAction(async (nextDelayMs: number | null) => {
    if (nextDelayMs === delayMs) return;
    const result = await deviceLock.authenticate('Change the app lock');
    if (result === 'failure') {
      showToast({message: 'The app lock wasn’t changed.', tone: 'error'});
    } else if (result === 'unavailable' && nextDelayMs !== null) {
      showToast({message: 'Set a passcode in your phone’s settings first.', tone: 'error'});
    } else {
      await saveLockDelay(journal, nextDelayMs);
      showToast({message: nextDelayMs === null ? 'App lock is off' : 'App lock is on'});
    }
  });

  return (
    <>
      <ListRow
        icon="lock-closed"
        title="App lock"
        subtitle={DELAY_OPTIONS.find(({value}) => value === delayMs)?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title="App lock"
          options={DELAY_OPTIONS}
          selectedValue={delayMs}
          footer={
            <AppText variant="detail" color="textSecondary">
              {EXPLANATION}
            </AppText>
          }
          onSelect={changeDelay.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
