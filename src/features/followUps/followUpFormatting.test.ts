import {formatDateRange, formatElapsedTime} from './followUpFormatting';

test.each([
  ['2026-05-11', null],
  ['2026-05-12', null],
  ['2026-05-13', '1 day'],
  ['2026-06-01', '20 days'],
  ['2026-06-02', '3 weeks'],
  ['2026-07-12', '2 months'],
  ['2027-05-11', '11 months'],
  ['2027-05-12', '1 year'],
  ['2028-06-20', '2 years, 1 month'],
])('formats the time from 2026-05-12 to %s as %p', (endDate, expected) => {
  expect(formatElapsedTime('2026-05-12', endDate)).toBe(expected);
});

test.each([
  ['2026-11-02', '2026-11-02', 'Today'],
  ['2026-10-03', '2026-10-19', 'Oct 3 – 19'],
  ['2026-06-03', '2026-10-19', 'Jun – Oct'],
  ['2025-06-03', '2025-10-19', 'Jun – Oct 2025'],
  ['2025-10-03', '2026-10-19', '2025 – 2026'],
])('formats the range %s to %s as %p', (firstDate, lastDate, expected) => {
  expect(formatDateRange(firstDate, lastDate, '2026-11-02')).toBe(expected);
});
