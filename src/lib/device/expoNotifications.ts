import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  IosAuthorizationStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  type SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import type {NotificationPermission, Notifications, NotificationTrigger} from './notifications';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

/** Android lets the user turn one channel off while the app keeps its permission. */
async function isChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  const {status, granted, canAskAgain, ios} = await getPermissionsAsync();
  if (status === 'granted' || ios?.status === IosAuthorizationStatus.PROVISIONAL)
    return (await isChannelDisabled()) ? 'blocked' : 'granted';
  // Android 13 reports `denied` before the first request, and with `granted` when the permission is
  // held but notifications are switched off, which no prompt can change.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

function toExpoTrigger(trigger: NotificationTrigger): SchedulableNotificationTriggerInput {
  const {DAILY, WEEKLY, DATE} = SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'daily':
      return {...trigger, type: DAILY, channelId: CHANNEL_ID};
    case 'weekly':
      // Expo counts weekdays from 1 (Sunday).
      return {...trigger, type: WEEKLY, weekday: trigger.weekday + 1, channelId: CHANNEL_ID};
    case 'date':
      return {type: DATE, date: trigger.time, channelId: CHANNEL_ID};
  }
}

function subscribeToTaps(listener: () => void): () => void {
  let lastTapKey: string | undefined;

  function handleResponse({notification}: NotificationResponse): void {
    clearLastNotificationResponse();
    // A launch can report one tap twice, and a repeating notification reuses its identifier.
    const tapKey = `${notification.request.identifier}/${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    listener();
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const pendingResponse = getLastNotificationResponse();
  if (pendingResponse) handleResponse(pendingResponse);
  return () => subscription.remove();
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createChannel();
      await requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}, android: {}});
    },
    openSettings: () => Linking.openSettings(),
    async schedule({title, body, trigger}) {
      await createChannel();
      await scheduleNotificationAsync({
        content: {title, body, sound: true},
        trigger: toExpoTrigger(trigger),
      });
    },
    cancelAll: cancelAllScheduledNotificationsAsync,
    subscribeToTaps,
  };
}
