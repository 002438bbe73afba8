import {addCalendarDays} from '@hitherto/domain/dates/calendarDate';
import {format} from 'date-fns';
import {createAdjustableClock} from '../../../dev/fakes/createAdjustableClock';
import {createFakeNotifications} from '../../../dev/fakes/createFakeNotifications';
import {noOpNotifications} from '../../../dev/fakes/noOpNotifications';
import {setTimeZone} from '../../../dev/testing/setTimeZone';
import {cancelReminders, scheduleReminders} from './reminderScheduler';

let clock;
let notifications;

beforeEach(() => {
  setTimeZone('America/Los_Angeles');
  clock = createAdjustableClock();
  clock.setTime(new Date(2027, 2, 1, 12).getTime());
  notifications = createFakeNotifications(noOpNotifications, clock);
});

function schedule(frequency, dates = []) {
  const time = {weekday: 3, hour: 7, minute: 30};
  return scheduleReminders({notifications, clock}, {frequency, time, dates});
}

function listTriggers() {
  return notifications.listScheduled().map(({trigger}) => trigger);
}

function deliverReminders(reminderCount) {
  return Array.from(
    {length: reminderCount},
    () => notifications.deliverNext() && format(clock.getTime(), 'yyyy-MM-dd HH:mm'),
  );
}

function listDatesFromTomorrow(dayCount) {
  return Array.from({length: dayCount}, (_value, index) => addCalendarDays('2027-03-02', index));
}

test('delivers a daily reminder once a day for 30 days, across daylight saving, with no reschedule', async () => {
  await schedule('daily');
  expect(deliverReminders(30)).toEqual(listDatesFromTomorrow(30).map((date) => `${date} 07:30`));
});

test('delivers a weekly reminder on the chosen weekday', async () => {
  await schedule('weekly');
  expect(deliverReminders(2)).toEqual(['2027-03-03 07:30', '2027-03-10 07:30']);
});

test.each([
  ['weekly', ['weekly']],
  ['off', []],
])('leaves no daily trigger after a switch to %s', async (frequency, expectedTypes) => {
  await schedule('daily');
  await schedule(frequency);
  expect(listTriggers().map(({type}) => type)).toEqual(expectedTypes);
});

test('keeps only the last of overlapping reschedules', async () => {
  await Promise.all([schedule('daily', ['2027-04-01']), schedule('daily'), schedule('weekly')]);
  expect(listTriggers()).toEqual([{type: 'weekly', weekday: 3, hour: 7, minute: 30}]);
});

test('cancels a reschedule that is still in progress', async () => {
  await Promise.all([schedule('daily', ['2027-04-01']), cancelReminders(notifications)]);
  expect(listTriggers()).toEqual([]);
});

test('delivers a dated reminder once, even with repeating reminders off', async () => {
  await schedule('off', ['2027-03-14']);
  expect(deliverReminders(2)).toEqual(['2027-03-14 07:30', undefined]);
});

test('leaves out a date whose time has passed', async () => {
  await schedule('off', ['2027-03-01']);
  expect(listTriggers()).toEqual([]);
});

test('moves a dated reminder to the local hour after a time zone change', async () => {
  await schedule('off', ['2027-04-01']);
  setTimeZone('Europe/London');
  await schedule('off', ['2027-04-01']);
  expect(listTriggers()).toEqual([{type: 'date', time: Date.parse('2027-04-01T07:30+01:00')}]);
});

test('keeps the repeating reminder and the 63 soonest dates', async () => {
  await schedule('daily', listDatesFromTomorrow(100));
  const triggers = listTriggers();

  expect(triggers).toHaveLength(64);
  expect(triggers[0].type).toBe('daily');
  expect(format(triggers[63].time, 'yyyy-MM-dd')).toBe(addCalendarDays('2027-03-02', 62));
});

test('schedules nothing without permission', async () => {
  notifications.setPermission('blocked');
  await schedule('daily', ['2027-04-01']);
  expect(listTriggers()).toEqual([]);
});
