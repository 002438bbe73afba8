import type {ReminderFrequency} from '@hitherto/domain/profile/profile';
import {type ReactElement, useState} from 'react';
import {ListRow} from '@/components/ui/ListRow';
import {OptionSheet} from '@/components/ui/OptionSheet';
import {ListGroup} from '@/components/ui/Section';
import {useJournal, useStoredValue} from '@/context/journal';
import {useServices} from '@/context/services';
import {useAction} from '@/context/useAction';
import {saveProfile} from '@/features/profile/profileRepository';
import {REMINDER_FREQUENCY_OPTIONS} from '@/features/profile/reminderFrequencyOptions';
import {useProfile} from '@/features/profile/useProfile';
import {saveReminderTime, storedReminderTime} from './reminderRepository';
import type {ReminderTime} from './reminderScheduler';
import {formatTimeOfDay, ReminderTimeSheet} from './ReminderTimeSheet';
import {useNotificationPermission} from './useNotificationPermission';
import {useReminderDates} from './useReminders';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEKDAY_OPTIONS = WEEKDAYS.map((label, value) => ({label, value}));

function PermissionRow(): ReactElement {
  const {notifications} = useServices();
  const {permission, requestPermission} = useNotificationPermission();
  const isBlocked = permission === 'blocked';
  const allow = useAction(
    () => (isBlocked ? notifications.openSettings() : requestPermission()),
    'Open your phone’s settings to allow notifications for Hitherto.',
  );

  return (
    <ListRow
      icon="notifications-off"
      color="word"
      title={isBlocked ? 'Allow in phone settings' : 'Allow notifications'}
      subtitle="Reminders can’t reach you while notifications are off"
      onPress={allow.run}
    />
  );
}

export function ReminderSettings(): ReactElement {
  const journal = useJournal();
  const frequency = useProfile().reminderFrequency;
  const {data: time = storedReminderTime.defaultValue} = useStoredValue(storedReminderTime);
  const {permission = 'granted', requestPermission} = useNotificationPermission();
  const hasDatedReminders = Boolean(useReminderDates()?.length);
  const hasReminders = frequency !== 'off' || hasDatedReminders;
  const [openSheet, setOpenSheet] = useState<'frequency' | 'weekday' | 'time' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const changeFrequency = useAction(async (reminderFrequency: ReminderFrequency) => {
    await saveProfile(journal, {reminderFrequency});
    if (reminderFrequency !== 'off') await requestPermission();
  });
  const changeTime = useAction((changes: Partial<ReminderTime>) =>
    saveReminderTime(journal, {...time, ...changes}),
  );

  return (
    <>
      <ListGroup title="Reminders">
        {hasReminders && permission !== 'granted' && <PermissionRow />}
        <ListRow
          icon="notifications"
          title="How often"
          subtitle={REMINDER_FREQUENCY_OPTIONS.find(({value}) => value === frequency)?.label}
          onPress={() => setOpenSheet('frequency')}
        />
        {frequency === 'weekly' && (
          <ListRow
            icon="calendar"
            title="Day"
            subtitle={WEEKDAYS[time.weekday]}
            onPress={() => setOpenSheet('weekday')}
          />
        )}
        {hasReminders && (
          <ListRow
            icon="time"
            title="Time"
            subtitle={`Around ${formatTimeOfDay(time)}`}
            onPress={() => setOpenSheet('time')}
          />
        )}
      </ListGroup>
      {openSheet === 'frequency' && (
        <OptionSheet
          title="How often"
          options={REMINDER_FREQUENCY_OPTIONS}
          selectedValue={frequency}
          onSelect={changeFrequency.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'weekday' && (
        <OptionSheet
          title="Reminder day"
          options={WEEKDAY_OPTIONS}
          selectedValue={time.weekday}
          onSelect={(weekday) => changeTime.run({weekday})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'time' && (
        <ReminderTimeSheet initialTime={time} onSelect={changeTime.run} onClose={closeSheet} />
      )}
    </>
  );
}
