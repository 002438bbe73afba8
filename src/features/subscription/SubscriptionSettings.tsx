import type {ReactElement} from 'react';
import {Icon} from '@/components/ui/Icon';
import {ListRow} from '@/components/ui/ListRow';
import {ListGroup} from '@/components/ui/Section';
import {useServerAccount} from '@/features/profile/useProfile';
import {openStoreSubscriptions} from './openStoreSubscriptions';
import {usePlanDescription} from './usePlanDescription';
import {openPaywall, useHasPremiumAccess} from './usePremiumGate';

export function SubscriptionSettings(): ReactElement {
  const {premiumState} = useServerAccount().entitlement;
  const isPremium = useHasPremiumAccess();
  return (
    <ListGroup title="Subscription">
      <ListRow
        icon={isPremium ? 'star' : 'star-outline'}
        color="word"
        {...usePlanDescription()}
        onPress={() => openPaywall()}
      />
      {premiumState !== 'none' && (
        <ListRow
          icon="card"
          title="Manage/cancel"
          subtitle="In the store where you subscribed"
          trailing={<Icon name="open-outline" size={18} color="textTertiary" />}
          onPress={openStoreSubscriptions}
        />
      )}
    </ListGroup>
  );
}
