import type {Entitlement, PremiumState} from '@hitherto/domain/subscription/entitlement';
import {TRIAL_DURATION_DAYS} from '@hitherto/domain/subscription/products';
import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import type {StoreSubscription} from './stores/storeClient';

/** An account has one trial: a later one never moves the end of the first. */
function getTrialEnd(current: Entitlement, subscriptions: StoreSubscription[]): number | null {
  const endTimes = subscriptions.flatMap(({trialStartedAt, expiresAt}) =>
    trialStartedAt === null || expiresAt === null
      ? []
      : [trialStartedAt + TRIAL_DURATION_DAYS * millisecondsInDay, expiresAt],
  );
  if (current.trialEndsAt !== null) endTimes.push(current.trialEndsAt);
  return endTimes.length > 0 ? Math.min(...endTimes) : null;
}

function getInactiveState(current: Entitlement, subscriptions: StoreSubscription[]): PremiumState {
  const hasStarted = subscriptions.some(({expiresAt}) => expiresAt !== null);
  return current.premiumState === 'none' && !hasStarted ? 'none' : 'lapsed';
}

/** Computes an account's entitlement from all of its subscriptions. */
export function deriveEntitlement(
  current: Entitlement,
  subscriptions: StoreSubscription[],
  now: number,
): Entitlement {
  const trialEndsAt = getTrialEnd(current, subscriptions);
  const entitled = subscriptions.filter(({status}) => status === 'entitled');
  const paid = entitled.filter(({trialStartedAt}) => trialStartedAt === null);

  const premiumExpiresAt = Math.max(0, ...paid.map(({expiresAt}) => expiresAt ?? 0));
  if (now < premiumExpiresAt) return {premiumState: 'active', trialEndsAt, premiumExpiresAt};

  const isInTrial = entitled.length > paid.length && trialEndsAt !== null && now < trialEndsAt;
  const premiumState = isInTrial ? 'trial' : getInactiveState(current, subscriptions);
  return {premiumState, trialEndsAt, premiumExpiresAt: null};
}

/**
 * Returns when the scheduled job next asks the store, always later than `now`, or null for never.
 * It asks daily, which finds refunds and recovered payments, and on every run from an hour before
 * the expiry until a day after it, when the renewal is charged.
 */
export function getNextRefreshTime(subscription: StoreSubscription, now: number): number | null {
  const {status, expiresAt, needsAcknowledgement} = subscription;
  const nextRun = now + millisecondsInMinute;
  const nextDay = now + millisecondsInDay;
  if (status === 'ended') return null;
  if (needsAcknowledgement) return nextRun;
  if (expiresAt === null || expiresAt < now - millisecondsInDay) return nextDay;
  return Math.max(nextRun, Math.min(nextDay, expiresAt - millisecondsInHour));
}
