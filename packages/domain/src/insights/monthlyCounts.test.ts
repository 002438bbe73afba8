import {getChartEndDate, groupByMonth} from './monthlyCounts';

test('returns twelve months that end with the month of the end date', () => {
  const months = groupByMonth([], [], '2027-03-31').map(({monthStart}) => monthStart);
  expect([months.length, months[0], months[10], months[11]]).toEqual([
    12,
    '2026-04-01',
    '2027-02-01',
    '2027-03-01',
  ]);
});

test('puts the first and last day of a month in that month', () => {
  const dates = ['2022-12-31', '2023-01-01', '2023-01-15', '2023-01-31'];
  const [december, january] = groupByMonth([0, 1, 3], dates, '2023-01-31').slice(-2);
  expect([december.entryIndexes, january.entryIndexes]).toEqual([[0], [1, 3]]);
});

test.each([
  ['2026-02-01', '2027-01-10'],
  ['2026-01-31', '2026-01-31'],
  ['2027-02-01', '2027-02-01'],
])('on 2027-01-10, the chart of a theme last used on %s ends on %s', (entryDate, expectedDate) => {
  expect(getChartEndDate(entryDate, '2027-01-10')).toBe(expectedDate);
});
