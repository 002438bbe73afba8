import {
  describeComputedAt,
  describeCountedWords,
  describeMissingEntries,
  describeOtherWords,
  formatDateRange,
} from './insightsText';

test.each([
  [3, 'Add 2 more entries to see patterns.'],
  [4, 'Add 1 more entry to see patterns.'],
])('asks for the entries missing from %i', (entryCount, expected) => {
  expect(describeMissingEntries(entryCount)).toBe(expected);
});

test.each([
  ['2026-05-03', '2026-07-20', 'May – July 2026'],
  ['2026-05-03', '2026-05-21', 'May 3 – May 21, 2026'],
  ['2025-11-03', '2026-02-01', 'November 2025 – February 2026'],
  ['2025-12-28', '2026-01-04', 'Dec 28, 2025 – Jan 4, 2026'],
])('formats the range %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Updated today at 8:05 AM'],
  ['2027-01-15', 'Updated Jan 10 at 8:05 AM'],
])('says on %s when a result was computed', (today, expected) => {
  expect(describeComputedAt(new Date(2027, 0, 10, 8, 5).getTime(), today)).toBe(expected);
});

test.each([
  [['door'], '“door”'],
  [['door', 'keys', 'gate'], '“door”, “keys” or “gate”'],
])('names the counted words %j', (words, expected) => {
  expect(describeCountedWords(words)).toBe(`Entries with ${expected} in their words or tags.`);
});

test.each([
  ['Water', ['water', 'river', 'boat'], 'with river, boat'],
  ['Doors and keys', ['doors', 'keys'], undefined],
])('names the words that the label %s leaves out', (label, words, expected) => {
  expect(describeOtherWords(label, words)).toBe(expected);
});
