import {useState} from 'react';
import {useIsOnline, useServices} from '@/context/services';
import {useAction} from '@/context/useAction';
import type {Billing, Offer} from '@/lib/billing/billing';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {type PurchaseOutcome, purchaseSubscription, restorePurchases} from './purchaseService';

export type CheckoutResult =
  PurchaseOutcome | 'purchase_failed' | 'restore_failed' | 'restore_offline';

export interface Checkout {
  purchase: (offer: Offer) => void;
  restore: () => void;
  runningStep: 'purchase' | 'restore' | null;
  result: CheckoutResult | null;
}

/** Runs one purchase or restore at a time, and keeps how the last one ended. */
export function useCheckout(billing: Billing): Checkout {
  const {firebase} = useServices();
  const isOnline = useIsOnline();
  const [step, setStep] = useState<'purchase' | 'restore'>('purchase');
  const [result, setResult] = useState<CheckoutResult | null>(null);

  const action = useAction(async (nextStep: typeof step, task: () => Promise<CheckoutResult>) => {
    setStep(nextStep);
    setResult(null);
    const nextResult = await task().catch(() => `${nextStep}_failed` as const);
    if (nextResult === 'verified') playSuccessHaptic();
    setResult(nextResult);
  });

  return {
    purchase: ({productId, isTrialEligible}) =>
      action.run('purchase', () =>
        purchaseSubscription(firebase.functions, billing, {
          productId,
          includesTrial: isTrialEligible,
        }),
      ),
    restore: () =>
      action.run('restore', async () =>
        isOnline ? restorePurchases(firebase.functions, billing) : 'restore_offline',
      ),
    runningStep: action.isRunning ? step : null,
    result: result === 'restore_offline' && isOnline ? null : result,
  };
}
