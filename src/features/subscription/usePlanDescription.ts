import {useJournal, useToday} from '@/context/journal';
import {useServerAccount} from '@/features/profile/useProfile';
import {describePlan, type PlanDescription} from './describePlan';

export function usePlanDescription(): PlanDescription {
  // Subscribing to the date recounts the days that are left.
  useToday();
  return describePlan(useServerAccount().entitlement, useJournal().clock.getTime());
}
