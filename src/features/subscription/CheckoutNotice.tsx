import {type ComponentProps, type ReactElement, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Notice} from '@/components/ui/Notice';
import type {CheckoutResult} from './useCheckout';

const NOTICES: Record<CheckoutResult, ComponentProps<typeof Notice>> = {
  verified: {icon: 'checkmark-circle', color: 'fulfilled', title: 'Confirmed. Turning on Premium…'},
  pending: {
    icon: 'hourglass',
    color: 'word',
    title: 'Your payment is pending',
    message: 'Premium starts once the store approves it.',
  },
  cancelled: {icon: 'close-circle', title: 'Purchase canceled', message: 'You weren’t charged.'},
  purchase_failed: {
    icon: 'alert-circle',
    color: 'error',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  unverified: {
    icon: 'time',
    color: 'word',
    title: 'We couldn’t confirm your purchase yet',
    message: 'There’s no need to buy again. We’ll check each time you open Hitherto.',
  },
  trial_used: {
    icon: 'information-circle',
    color: 'word',
    title: 'This account has had its free trial',
    message: 'Premium starts with your first payment. You can cancel before then.',
  },
  purchase_in_use: {
    icon: 'people',
    color: 'error',
    title: 'This subscription belongs to another account',
    message: 'Sign in to the Hitherto account that bought it.',
  },
  invalid_purchase: {
    icon: 'alert-circle',
    color: 'error',
    title: 'The store didn’t recognize this purchase',
    message: 'If you were charged, contact us from Settings.',
  },
  nothing_to_restore: {
    icon: 'search',
    title: 'Nothing to restore',
    message: 'This phone’s store account has no current subscription.',
  },
  restore_failed: {
    icon: 'alert-circle',
    color: 'error',
    title: 'We couldn’t reach the store',
    message: 'Please try restoring again.',
  },
  restore_offline: {
    icon: 'cloud-offline',
    color: 'word',
    title: "You're offline",
    message: 'Connect to restore your subscription.',
  },
};

export function CheckoutNotice({result}: {result: CheckoutResult}): ReactElement {
  const notice = NOTICES[result];
  useEffect(() => AccessibilityInfo.announceForAccessibility(notice.title), [notice]);
  return <Notice {...notice} />;
}
