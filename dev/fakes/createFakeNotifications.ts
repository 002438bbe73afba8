import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTrigger,
} from '@/lib/device/notifications';
import type {AdjustableClock} from './createAdjustableClock';

export interface FakeNotifications extends Notifications {
  /** Overrides the platform's permission. Requesting it or opening the settings grants it again. */
  setPermission(permission: NotificationPermission): void;
  listScheduled(): LocalNotification[];
  /** Moves the clock to the next due notification and returns it. */
  deliverNext(): LocalNotification | undefined;
  simulateTap(): void;
}

function getNextTriggerTime(trigger: NotificationTrigger, now: number): number {
  if (trigger.type === 'date') return trigger.time;
  const timeOfDay = {hours: trigger.hour, minutes: trigger.minute, seconds: 0, milliseconds: 0};
  for (let dayOffset = 0; ; dayOffset++) {
    const date = set(addDays(now, dayOffset), timeOfDay);
    const isMatchingDay = trigger.type === 'daily' || date.getDay() === trigger.weekday;
    if (isMatchingDay && date.getTime() > now) return date.getTime();
  }
}

/** Forwards to `platformNotifications`, and keeps a copy of the schedule to deliver on demand. */
export function createFakeNotifications(
  platformNotifications: Notifications,
  clock: AdjustableClock,
): FakeNotifications {
  let scheduled: LocalNotification[] = [];
  let permissionOverride: NotificationPermission | null = null;
  let tapListener: (() => void) | null = null;
  let hasPendingTap = false;

  return {
    getPermission: async () => permissionOverride ?? platformNotifications.getPermission(),
    async requestPermission() {
      if (permissionOverride === 'requestable') permissionOverride = null;
      await platformNotifications.requestPermission();
    },
    async openSettings() {
      permissionOverride = null;
      await platformNotifications.openSettings();
    },
    async schedule(notification) {
      await platformNotifications.schedule(notification);
      scheduled = [...scheduled, notification];
    },
    async cancelAll() {
      await platformNotifications.cancelAll();
      scheduled = [];
    },
    subscribeToTaps(listener) {
      const unsubscribe = platformNotifications.subscribeToTaps(listener);
      tapListener = listener;
      if (hasPendingTap) listener();
      hasPendingTap = false;
      return () => {
        tapListener = null;
        unsubscribe();
      };
    },
    setPermission(permission) {
      permissionOverride = permission;
    },
    listScheduled: () => scheduled,
    deliverNext() {
      const now = clock.getTime();
      const getDueTime = ({trigger}: LocalNotification): number => getNextTriggerTime(trigger, now);
      const [next] = [...scheduled].sort((left, right) => getDueTime(left) - getDueTime(right));
      if (!next) return undefined;
      clock.setTime(Math.max(now, getDueTime(next)));
      if (next.trigger.type === 'date') scheduled = scheduled.filter((other) => other !== next);
      return next;
    },
    simulateTap() {
      hasPendingTap = tapListener === null;
      tapListener?.();
    },
  };
}
