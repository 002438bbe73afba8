import {differenceInCalendarDays, subDays} from 'date-fns';
import fc from 'fast-check';
import {setTimeZone} from '../../../../dev/testing/setTimeZone';
import {parseCalendarDate} from '../dates/calendarDate';
import {ENTRY_KINDS, ENTRY_STATUSES} from '../entries/entryTypes';
import {getEligibleDate, selectResurfacedEntry} from './selectResurfacedEntry';

const NOW = new Date(2027, 0, 10, 12).getTime();
const SEED = 20270110;
const CHECK_IN = 0;
const GENERAL = 1;
const TIME_ZONES = [
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
];

const randomValueArbitrary = fc.nat(2 ** 30 - 1).map((value) => value / 2 ** 30);
const randomValues = fc.sample(randomValueArbitrary, {seed: SEED, numRuns: 10_000, unbiased: true});

function createCandidate(id, ageDays, {idleDays = null, ...overrides} = {}) {
  return {
    id,
    kind: 'word',
    status: 'needs_prayer',
    createdAt: subDays(NOW, ageDays).getTime(),
    lastResurfacedAt: idleDays === null ? null : subDays(NOW, idleDays).getTime(),
    ...overrides,
  };
}

function isSelectable(candidate, now = NOW) {
  return selectResurfacedEntry([candidate], {now, drawIndex: GENERAL, randomValue: 0}) !== null;
}

function measureShares(candidates, drawIndex) {
  const shares = {};
  for (const randomValue of randomValues) {
    const {id} = selectResurfacedEntry(candidates, {now: NOW, drawIndex, randomValue});
    shares[id] = (shares[id] ?? 0) + 1 / randomValues.length;
  }
  return shares;
}

function expectSharesToMatch(shares, weights) {
  const totalWeight = Object.values(weights).reduce((sum, weight) => sum + weight);
  expect(Object.keys(shares).sort()).toEqual(Object.keys(weights).sort());
  for (const [id, weight] of Object.entries(weights))
    expect(Math.abs(shares[id] - weight / totalWeight)).toBeLessThan(0.015);
}

describe('eligibility', () => {
  test.each([
    [14, null, false],
    [15, null, true],
    [400, 30, false],
    [400, 31, true],
    [400, -5, false],
    [-5, null, false],
  ])('created %p and resurfaced %p days ago: %p', (ageDays, idleDays, expected) => {
    expect(isSelectable(createCandidate('a', ageDays, {idleDays}))).toBe(expected);
  });

  test('picks an eligible entry whenever there is one, and never another', () => {
    const specification = fc.record({
      ageDays: fc.integer({min: -3, max: 120}),
      idleDays: fc.option(fc.integer({min: -3, max: 60}), {freq: 2}),
      kind: fc.constantFrom(...ENTRY_KINDS),
      status: fc.constantFrom(...ENTRY_STATUSES),
    });
    const isEligible = ({ageDays, idleDays}) => ageDays > 14 && (idleDays ?? Infinity) > 30;

    fc.assert(
      fc.property(
        fc.array(specification),
        fc.nat(),
        randomValueArbitrary,
        (items, drawIndex, randomValue) => {
          const candidates = items.map(({ageDays, ...rest}, index) =>
            createCandidate(index, ageDays, rest),
          );
          const picked = selectResurfacedEntry(candidates, {now: NOW, drawIndex, randomValue});
          expect(picked ? isEligible(items[picked.id]) : !items.some(isEligible)).toBe(true);
        },
      ),
      {seed: SEED, numRuns: 500},
    );
  });
});

describe('a general draw', () => {
  test('multiplies by 2, 1.5 and 0.5 for the three statuses', () => {
    const candidates = ENTRY_STATUSES.map((status) => createCandidate(status, 100, {status}));
    expectSharesToMatch(measureShares(candidates, GENERAL), {
      needs_prayer: 2,
      in_progress: 1.5,
      fulfilled: 0.5,
    });
  });

  test('weighs by days since the last resurfacing, or else since creation', () => {
    const candidates = [
      createCandidate('dream', 20, {kind: 'dream'}),
      createCandidate('old', 200),
      createCandidate('resurfaced', 900, {idleDays: 60}),
    ];
    expectSharesToMatch(measureShares(candidates, GENERAL), {dream: 20, old: 200, resurfaced: 60});
  });
});

describe('a check-in', () => {
  const word = createCandidate('word', 500);
  const fulfilledDream = createCandidate('fulfilled', 40, {kind: 'dream', status: 'fulfilled'});
  const oldDream = createCandidate('old', 91, {kind: 'dream'});

  test('draws by weight among the unfulfilled dreams of the last 90 days', () => {
    const recentDreams = [
      createCandidate('newest', 20, {kind: 'dream'}),
      createCandidate('oldest', 90, {kind: 'dream', status: 'in_progress'}),
    ];
    const shares = measureShares([word, fulfilledDream, oldDream, ...recentDreams], CHECK_IN);
    expectSharesToMatch(shares, {newest: 20 * 2, oldest: 90 * 1.5});
  });

  test('takes an older dream when no recent one is eligible', () => {
    const newDream = createCandidate('new', 3, {kind: 'dream'});
    expectSharesToMatch(measureShares([word, fulfilledDream, newDream, oldDream], CHECK_IN), {
      old: 1,
    });
  });

  test('falls back to the general draw when no unfulfilled dream is eligible', () => {
    expectSharesToMatch(measureShares([word, fulfilledDream], CHECK_IN), {
      word: 500 * 2,
      fulfilled: 40 * 0.5,
    });
  });
});

describe('day boundaries', () => {
  test.each([
    ['America/Los_Angeles', '2026-03-01T23:59-08:00', '2026-03-16T00:00-07:00'],
    ['America/Los_Angeles', '2026-10-25T00:00-07:00', '2026-11-09T00:00-08:00'],
    ['Pacific/Auckland', '2026-09-20T00:01+12:00', '2026-10-05T00:00+13:00'],
    ['Asia/Kathmandu', '2026-12-31T23:59+05:45', '2027-01-15T00:00+05:45'],
  ])('in %s, an entry created at %s is eligible from exactly %s', (timeZone, created, eligible) => {
    setTimeZone(timeZone);
    const candidate = createCandidate('a', 0, {createdAt: Date.parse(created)});
    expect(isSelectable(candidate, Date.parse(eligible) - 1)).toBe(false);
    expect(isSelectable(candidate, Date.parse(eligible))).toBe(true);
  });

  test.each(TIME_ZONES)(
    'in %s, eligibility starts at midnight of the announced date',
    (timeZone) => {
      setTimeZone(timeZone);
      const instant = fc.integer({min: Date.UTC(2026, 0), max: Date.UTC(2027, 0)});
      fc.assert(
        fc.property(instant, fc.option(instant, {freq: 2}), (createdAt, lastResurfacedAt) => {
          const candidate = createCandidate('a', 0, {createdAt, lastResurfacedAt});
          const midnight = parseCalendarDate(getEligibleDate(candidate)).getTime();
          expect([
            isSelectable(candidate, midnight - 1),
            isSelectable(candidate, midnight),
          ]).toEqual([false, true]);
          expect(differenceInCalendarDays(midnight, createdAt)).toBeGreaterThan(14);
        }),
        {seed: SEED, numRuns: 300, unbiased: true},
      );
    },
  );
});
