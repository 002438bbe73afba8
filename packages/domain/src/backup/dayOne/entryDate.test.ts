import {toCalendarDate} from '../../dates/calendarDate';
import {getEntryDate} from './entryDate';

test.each([
  ['2024-04-16T23:00:00Z', 'Europe/Dublin', '2024-04-17'],
  ['2024-01-16T23:00:00Z', 'Europe/Dublin', '2024-01-16'],
  ['2022-12-31T11:30:00Z', 'Pacific/Auckland', '2023-01-01'],
  ['2024-04-16T18:45:00Z', 'GMT+0530', '2024-04-17'],
  ['2024-04-16T03:00:00Z', 'GMT-8', '2024-04-15'],
  ['2019-01-01T23:00:00-08:00', undefined, '2019-01-01'],
])('dates %s in %s as %s', (creationDate, timeZone, expected) => {
  expect(getEntryDate({creationDate, timeZone})).toBe(expected);
});

test('uses the phone’s zone when the entry’s is unknown', () => {
  const creationDate = '2024-04-16T23:00:00Z';

  expect(getEntryDate({creationDate, timeZone: 'Nowhere/Else'})).toBe(
    toCalendarDate(Date.parse(creationDate)),
  );
});
