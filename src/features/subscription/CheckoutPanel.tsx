import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Column, Row} from '@/components/ui/Layout';
import {Notice, OfflineNotice} from '@/components/ui/Notice';
import {SkeletonLine} from '@/components/ui/Skeleton';
import {useIsOnline} from '@/context/services';
import type {Billing} from '@/lib/billing/billing';
import {CheckoutNotice} from './CheckoutNotice';
import {OfferPicker} from './OfferPicker';
import {openStoreSubscriptions} from './openStoreSubscriptions';
import {type Checkout, type CheckoutResult, useCheckout} from './useCheckout';
import {useOffers} from './useOffers';

/** The phone is offline, or the store holds a purchase and the offers would invite a second. */
const RESULTS_WITHOUT_OFFERS: (CheckoutResult | null)[] = [
  'restore_offline',
  'verified',
  'pending',
  'unverified',
  'trial_used',
];

function OfferSection({billing, checkout}: {billing: Billing; checkout: Checkout}): ReactElement {
  const isOnline = useIsOnline();
  const {data: offers = [], isPending, isFetching, refetch} = useOffers(billing);
  const [defaultOffer] = offers;

  if (!isOnline) return <OfflineNotice message="Connect to see prices and subscribe." />;
  if (defaultOffer) {
    return <OfferPicker offers={offers} defaultOffer={defaultOffer} checkout={checkout} />;
  }
  if (isPending || isFetching) {
    return (
      <Column gap="sm" accessible role="progressbar" aria-label="Loading prices">
        <SkeletonLine width="100%" height={66} />
        <SkeletonLine width="100%" height={50} />
        <SkeletonLine width="100%" height={32} />
      </Column>
    );
  }
  return (
    <Notice
      icon="alert-circle"
      color="error"
      title="Prices didn’t load"
      message="The store isn’t answering."
      action={{label: 'Retry', onPress: refetch}}
    />
  );
}

export function ManageButton(): ReactElement {
  return (
    <Button label="Manage/cancel" variant="headerText" isCompact onPress={openStoreSubscriptions} />
  );
}

export function CheckoutPanel({billing}: {billing: Billing}): ReactElement {
  const checkout = useCheckout(billing);
  const {result, runningStep, restore} = checkout;

  return (
    <>
      {result && <CheckoutNotice result={result} />}
      {!RESULTS_WITHOUT_OFFERS.includes(result) && (
        <OfferSection billing={billing} checkout={checkout} />
      )}
      {result === 'unverified' && <Button label="Check again" variant="accent" onPress={restore} />}
      <Row gap="none" isWrapping style={{justifyContent: 'center'}}>
        <Button
          label="Restore"
          variant="headerText"
          isCompact
          isLoading={runningStep === 'restore'}
          isDisabled={runningStep !== null}
          onPress={restore}
        />
        <ManageButton />
      </Row>
    </>
  );
}
