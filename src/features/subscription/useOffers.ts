import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useIsOnline} from '@/context/services';
import {useServerAccount} from '@/features/profile/useProfile';
import type {Billing, Offer} from '@/lib/billing/billing';

/** An offer includes the trial only when the store allows it and the account has not had one. */
export function useOffers(billing: Billing): UseQueryResult<Offer[]> {
  const hasHadTrial = useServerAccount().entitlement.trialEndsAt !== null;
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    enabled: useIsOnline(),
    select: (offers) =>
      offers.map((offer) => ({...offer, isTrialEligible: offer.isTrialEligible && !hasHadTrial})),
  });
}
