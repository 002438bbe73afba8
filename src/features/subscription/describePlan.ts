import {toCalendarDate} from '@hitherto/domain/dates/calendarDate';
import {type Entitlement, getAccessExpiry} from '@hitherto/domain/subscription/entitlement';
import {TRIAL_DURATION_DAYS} from '@hitherto/domain/subscription/products';
import {millisecondsInDay} from 'date-fns/constants';
import {formatCount, formatLongDate} from '@/lib/formatting';

export interface PlanDescription {
  title: string;
  subtitle: string;
}

export function describePlan(entitlement: Entitlement, now: number): PlanDescription {
  const expiresAt = getAccessExpiry(entitlement);
  if (entitlement.premiumState === 'none') {
    return {title: 'Free plan', subtitle: 'See what Premium adds'};
  }
  if (expiresAt === null || expiresAt <= now) {
    return {
      title: 'Premium has ended',
      subtitle: 'Your entries, recordings and teams are all kept',
    };
  }

  const endDate = formatLongDate(toCalendarDate(expiresAt));
  if (entitlement.premiumState === 'active') {
    return {title: 'Premium', subtitle: `Yours through ${endDate}`};
  }
  // A phone clock that is behind the store's would otherwise count one day too many.
  const dayCount = Math.min(TRIAL_DURATION_DAYS, Math.ceil((expiresAt - now) / millisecondsInDay));
  return {
    title: 'Premium trial',
    subtitle: `${formatCount(dayCount, 'day')} left, until ${endDate}`,
  };
}
