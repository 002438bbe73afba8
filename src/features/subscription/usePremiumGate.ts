import {hasPremiumAccess} from '@hitherto/domain/subscription/entitlement';
import {router} from 'expo-router';
import {useSyncExternalStore} from 'react';
import {useJournal} from '@/context/journal';
import {useServerAccount} from '@/features/profile/useProfile';
import {navigateBack} from '@/lib/navigation';

export type PremiumFeature = 'recording' | 'transcription' | 'insights' | 'suggestions' | 'teams';

const EXPIRY_POLL_INTERVAL_MS = 1_000;

// A function cannot be a route parameter.
let interruptedAction: (() => void) | undefined;

/** `action` runs when the user leaves the Paywall with premium access, with the values it closed over. */
export function openPaywall(feature?: PremiumFeature, action?: () => void): void {
  interruptedAction = action;
  router.navigate({pathname: '/paywall', params: {feature}});
}

export function discardInterruptedAction(): void {
  interruptedAction = undefined;
}

export function resumeInterruptedAction(): void {
  const action = interruptedAction;
  discardInterruptedAction();
  navigateBack();
  action?.();
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, EXPIRY_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Turns false when the expiry passes, also offline. */
export function useHasPremiumAccess(): boolean {
  const {entitlement} = useServerAccount();
  const {clock} = useJournal();
  return useSyncExternalStore(subscribeToClock, () =>
    hasPremiumAccess(entitlement, clock.getTime()),
  );
}

/** Returns a function that runs `action` with premium access, and otherwise opens the Paywall first. */
export function usePremiumGate(): (feature: PremiumFeature, action: () => void) => void {
  const isPremium = useHasPremiumAccess();
  return (feature, action) => (isPremium ? action() : openPaywall(feature, action));
}
