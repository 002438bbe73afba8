import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {router} from 'expo-router';
import {useCallback, useEffect, useEffectEvent} from 'react';
import {useJournalQuery, useStoredValue} from '@/context/journal';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';
import {useProfile} from '@/features/profile/useProfile';
import {entries} from '@/lib/database/schema/journal';
import {useOnForeground} from '@/lib/device/useAppStateChange';
import {listReminderDates, storedReminderTime} from './reminderRepository';
import {scheduleReminders} from './reminderScheduler';
import {useNotificationPermission} from './useNotificationPermission';

const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';

function showSchedulingError(): void {
  showToast({message: 'Your reminders couldn’t be set.', tone: 'error'});
}

export function useReminderDates(): CalendarDate[] | undefined {
  return useJournalQuery(['reminderDates'], [entries], listReminderDates).data;
}

/** Asks once per installation: Android would let a revoked permission prompt at every launch. */
function useInitialPermissionRequest(): void {
  const {deviceStorage} = useServices();
  const {permission, requestPermission} = useNotificationPermission();
  const isNeeded = useProfile().reminderFrequency !== 'off' && permission !== undefined;

  const requestOnce = useEffectEvent(async () => {
    if (await deviceStorage.getItem(PERMISSION_REQUESTED_KEY)) return;
    await deviceStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    await requestPermission();
  });
  useEffect(() => {
    if (isNeeded) requestOnce().catch(showSchedulingError);
  }, [isNeeded]);
}

function useReminderScheduling(): void {
  const services = useServices();
  const {permission, refreshPermission} = useNotificationPermission();
  const frequency = useProfile().reminderFrequency;
  const {data: time} = useStoredValue(storedReminderTime);
  const dates = useReminderDates();

  const reschedule = useCallback(() => {
    if (!permission || !time || !dates) return;
    scheduleReminders(services, {frequency, time, dates}).catch(showSchedulingError);
  }, [services, permission, frequency, time, dates]);

  useEffect(reschedule, [reschedule]);
  // The time zone and the permission can change in the background.
  useOnForeground(() => {
    void refreshPermission();
    reschedule();
  });
}

/** Keeps the scheduled notifications current, and opens the prompt when one is tapped. */
export function useReminders(): void {
  const {notifications} = useServices();
  useInitialPermissionRequest();
  useReminderScheduling();
  useEffect(
    () => notifications.subscribeToTaps(() => router.navigate('/remembrance')),
    [notifications],
  );
}
