import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Chip} from '@/components/ui/Chip';
import {Row} from '@/components/ui/Layout';
import {Section} from '@/components/ui/Section';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {useServerAccount} from '@/features/profile/useProfile';
import {purchaseSubscription, requestVerification} from '@/features/subscription/purchaseService';
import {useHasPremiumAccess} from '@/features/subscription/usePremiumGate';
import {
  CHECKOUT_OUTCOMES,
  type CustomerSettings,
  STORE_EVENTS,
  type StoreEvent,
} from '../store/fakeStoreProtocol';
import {useDevServices} from './useDevServices';

const EVENT_LABELS: Record<StoreEvent, string> = {
  approve_payment: 'Approve payment',
  renew: 'Renew',
  cancel: 'Cancel renewal',
  start_grace_period: 'Start grace period',
  fail_payment: 'Fail payment',
  pause: 'Pause',
  expire: 'End trial or period',
  refund: 'Refund',
};

function showError(error: unknown): void {
  showToast({message: String(error), tone: 'error'});
}

function StoreEventTools(): ReactElement {
  const {billing, firebase} = useDevServices();
  const {premiumState} = useServerAccount().entitlement;
  const isPremium = useHasPremiumAccess();

  const applyEvent = useAction(async (event: StoreEvent) => {
    // A seeded login has Premium without a purchase for the event to apply to.
    if (isPremium && (await billing.restore()).length === 0) {
      await purchaseSubscription(firebase.functions, billing, {
        productId: 'premium_monthly',
        includesTrial: premiumState === 'trial',
      });
    }
    await billing.store.applyEvent(event);
    const [purchase] = await billing.store.listPurchases();
    const response = await requestVerification(firebase.functions, purchase);
    showToast({message: `The subscription is ${response.premiumState}`});
  }, showError);

  return (
    <Section title={`Subscription · ${premiumState}`}>
      <Row isWrapping>
        {STORE_EVENTS.map((event) => (
          <Chip key={event} text={EVENT_LABELS[event]} onPress={() => applyEvent.run(event)} />
        ))}
      </Row>
    </Section>
  );
}

function StoreSettingsTools(): ReactElement {
  const {store} = useDevServices().billing;
  const {data: settings, refetch} = useQuery({
    queryKey: ['fakeStoreSettings'],
    queryFn: store.getSettings,
  });
  const updateSettings = useAction(async (changes: Partial<CustomerSettings>) => {
    await store.updateSettings(changes);
    await refetch();
  }, showError);

  return (
    <Section title="Fake store">
      <Row isWrapping>
        {CHECKOUT_OUTCOMES.map((checkoutOutcome) => (
          <Chip
            key={checkoutOutcome}
            text={`Checkout: ${checkoutOutcome}`}
            isSelected={settings?.checkoutOutcome === checkoutOutcome}
            onPress={() => updateSettings.run({checkoutOutcome})}
          />
        ))}
        <Chip
          text="Store outage"
          isSelected={settings?.hasOutage}
          onPress={() => updateSettings.run({hasOutage: !settings?.hasOutage})}
        />
      </Row>
    </Section>
  );
}

export function SubscriptionTools(): ReactElement {
  return (
    <>
      <StoreEventTools />
      <StoreSettingsTools />
    </>
  );
}
