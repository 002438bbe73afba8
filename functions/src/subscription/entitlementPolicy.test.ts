import {hasPremiumAccess, parseEntitlement} from '@hitherto/domain/subscription/entitlement';
import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import fc from 'fast-check';
import {deriveEntitlement, getNextRefreshTime} from './entitlementPolicy';

const NOW = Date.UTC(2027, 0, 10);
const FREE = parseEntitlement();

const createSubscription = (overrides) => ({
  status: 'entitled',
  expiresAt: NOW + 30 * DAY,
  trialStartedAt: null,
  needsAcknowledgement: false,
  ...overrides,
});

const timeArbitrary = fc.integer({min: NOW - 40 * DAY, max: NOW + 40 * DAY});
const subscriptionArbitrary = fc.record({
  status: fc.constantFrom('entitled', 'suspended', 'ended'),
  expiresAt: fc.option(timeArbitrary),
  trialStartedAt: fc.option(timeArbitrary),
  needsAcknowledgement: fc.boolean(),
});

describe('deriveEntitlement', () => {
  test.each([
    [30, 14],
    [3, 3],
  ])('ends a store trial of %i days after %i days', (storeDayCount, expectedDayCount) => {
    const trial = createSubscription({trialStartedAt: NOW, expiresAt: NOW + storeDayCount * DAY});
    expect(deriveEntitlement(FREE, [trial], NOW).trialEndsAt).toBe(NOW + expectedDayCount * DAY);
  });

  test('lapses at the expiry although the store still says active', () => {
    const subscription = createSubscription({expiresAt: NOW});
    expect(deriveEntitlement(FREE, [subscription], NOW).premiumState).toBe('lapsed');
  });

  test('takes the latest expiry among the entitled subscriptions', () => {
    const subscriptions = [
      createSubscription({expiresAt: NOW + DAY}),
      createSubscription({expiresAt: NOW + 2 * DAY}),
      createSubscription({expiresAt: NOW + 3 * DAY, status: 'ended'}),
    ];
    expect(deriveEntitlement(FREE, subscriptions, NOW).premiumExpiresAt).toBe(NOW + 2 * DAY);
  });

  test('never moves trialEndsAt later', () => {
    const property = fc.property(
      timeArbitrary,
      fc.array(subscriptionArbitrary),
      (trialEndsAt, subscriptions) =>
        deriveEntitlement({...FREE, trialEndsAt}, subscriptions, NOW).trialEndsAt <= trialEndsAt,
    );
    fc.assert(property, {seed: 7});
  });

  test('returns trial or active exactly when it grants access', () => {
    const property = fc.property(fc.array(subscriptionArbitrary), (subscriptions) => {
      const entitlement = deriveEntitlement(FREE, subscriptions, NOW);
      const isPremiumState = ['trial', 'active'].includes(entitlement.premiumState);
      return isPremiumState === hasPremiumAccess(entitlement, NOW);
    });
    fc.assert(property, {seed: 7});
  });
});

describe('getNextRefreshTime', () => {
  test.each([
    ['daily far from the expiry', {}, NOW + DAY],
    ['an hour before the expiry', {expiresAt: NOW + 5 * HOUR}, NOW + 4 * HOUR],
    ['on the next run just after the expiry', {expiresAt: NOW - HOUR}, NOW + MINUTE],
    ['daily during billing retry', {status: 'suspended', expiresAt: NOW - 2 * DAY}, NOW + DAY],
    ['on the next run until it is acknowledged', {needsAcknowledgement: true}, NOW + MINUTE],
    ['never once it has ended', {status: 'ended'}, null],
  ])('refreshes %s', (_description, overrides, expectedTime) => {
    expect(getNextRefreshTime(createSubscription(overrides), NOW)).toBe(expectedTime);
  });

  test('never makes a purchase due again in the same run', () => {
    const property = fc.property(
      subscriptionArbitrary,
      (subscription) => (getNextRefreshTime(subscription, NOW) ?? Infinity) > NOW,
    );
    fc.assert(property, {seed: 7});
  });
});
