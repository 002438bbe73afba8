import {type CalendarDate, parseCalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {ReminderFrequency} from '@hitherto/domain/profile/profile';
import {Mutex} from 'async-mutex';
import {set} from 'date-fns/set';
import type {LocalNotification, Notifications} from '@/lib/device/notifications';
import type {AppServices} from '@/lib/services';

/** iOS drops pending notifications above this count. */
const MAX_PENDING_COUNT = 64;
/** iOS rejects a date that has passed by the time it is scheduled. */
const MIN_LEAD_TIME_MS = 5_000;

// These appear on the lock screen, so they name nothing from the journal.
const REPEATING_CONTENT = {
  title: 'A moment to remember',
  body: 'Look back on something you wrote down, and pray over it.',
};
const DATED_CONTENT = {
  title: 'You asked to be reminded',
  body: 'An entry is waiting for you today.',
};

export interface ReminderTime {
  /** From 0 (Sunday) to 6. Only weekly reminders use it. */
  weekday: number;
  hour: number;
  minute: number;
}

interface ReminderPlan {
  frequency: ReminderFrequency;
  time: ReminderTime;
  /** Soonest first. */
  dates: CalendarDate[];
}

// Two interleaved runs would both cancel and then both schedule.
const schedulingMutex = new Mutex();

function createRepeatingNotifications({frequency, time}: ReminderPlan): LocalNotification[] {
  const {weekday, hour, minute} = time;
  if (frequency === 'off') return [];
  if (frequency === 'daily')
    return [{...REPEATING_CONTENT, trigger: {type: 'daily', hour, minute}}];
  return [{...REPEATING_CONTENT, trigger: {type: 'weekly', weekday, hour, minute}}];
}

function createDatedNotifications({time, dates}: ReminderPlan, now: number): LocalNotification[] {
  return dates
    .map((date) => set(parseCalendarDate(date), {hours: time.hour, minutes: time.minute}).getTime())
    .filter((dueTime) => dueTime > now + MIN_LEAD_TIME_MS)
    .map((dueTime) => ({...DATED_CONTENT, trigger: {type: 'date', time: dueTime}}));
}

/** Replaces everything scheduled. Dates over the limit are scheduled by a later call. */
export function scheduleReminders(
  {notifications, clock}: Pick<AppServices, 'notifications' | 'clock'>,
  plan: ReminderPlan,
): Promise<void> {
  return schedulingMutex.runExclusive(async () => {
    const permission = await notifications.getPermission();
    await notifications.cancelAll();
    if (permission !== 'granted') return;

    const planned = [
      ...createRepeatingNotifications(plan),
      ...createDatedNotifications(plan, clock.getTime()),
    ];
    for (const notification of planned.slice(0, MAX_PENDING_COUNT))
      await notifications.schedule(notification);
  });
}

/** Runs after any scheduling in progress. */
export function cancelReminders(notifications: Notifications): Promise<void> {
  return schedulingMutex.runExclusive(() => notifications.cancelAll());
}
