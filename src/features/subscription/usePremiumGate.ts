import {hasPremiumAccess} from '@hitherto/domain/subscription/entitlement';
import {router} from 'expo-router';
import {useJournal, useToday} from '@/context/journal';
import {useServerAccount} from '@/features/profile/useProfile';

export type PremiumFeature = 'recording' | 'transcription' | 'insights' | 'suggestions' | 'teams';

export function openPaywall(feature?: PremiumFeature): void {
  router.navigate({pathname: '/paywall', params: {feature}});
}

export function useHasPremiumAccess(): boolean {
  // Subscribing to the date re-evaluates the expiry at least daily.
  useToday();
  return hasPremiumAccess(useServerAccount().entitlement, useJournal().clock.getTime());
}

/** Returns a function that runs `action` with premium access, and otherwise opens the Paywall. */
export function usePremiumGate(): (feature: PremiumFeature, action: () => void) => void {
  const isPremium = useHasPremiumAccess();
  return (feature, action) => (isPremium ? action() : openPaywall(feature));
}
