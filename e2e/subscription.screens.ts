import type {Route} from '@playwright/test';
import {getFakeStoreUrl} from '../dev/functions/fakeStoreClients';
import {createFakeStoreClient} from '../dev/store/fakeStoreClient';
import {getButton, getText, openTab, pressButton, signInAsNewAccount} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('paywall', async ({page, context}) => {
  const {uid} = await signInAsNewAccount(page);
  const store = createFakeStoreClient(getFakeStoreUrl(), async () => uid);
  const captureAfter = async (text: string, name: string): Promise<void> => {
    await expect(getText(page, text)).toBeVisible();
    await captureScreen(page, name);
  };

  await page.goto('/paywall?feature=insights');
  await captureAfter('Start 14-day trial', 'paywall');
  await pressButton(page, 'Terms');
  await captureAfter('Your journal is yours', 'paywall-terms');
  await pressButton(page, 'Close sheet');
  await store.updateSettings({checkoutOutcome: 'cancelled'});
  await pressButton(page, 'Start 14-day trial');
  await captureAfter('Purchase canceled', 'paywall-cancelled');
  await store.updateSettings({checkoutOutcome: 'failed'});
  await pressButton(page, 'Start 14-day trial');
  await captureAfter('The purchase didn’t go through', 'paywall-failed');
  await context.setOffline(true);
  await pressButton(page, 'Restore');
  await captureAfter('Connect to restore', 'paywall-offline');
  await context.setOffline(false);

  await store.updateSettings({checkoutOutcome: 'purchased', hasOutage: true});
  await pressButton(page, 'Start 14-day trial');
  await captureAfter('We couldn’t confirm', 'paywall-unverified');
  await store.updateSettings({hasOutage: false});
  await pressButton(page, 'Check again');
  await captureAfter('Welcome to Premium', 'paywall-success');

  await pressButton(page, 'Continue');
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Premium trial')).toBeVisible();
  await captureScreen(page, 'settings-trial');
});

test('paywall after a lapse', async ({page}) => {
  const {uid} = await signInAsNewAccount(page, {premiumState: 'lapsed'});
  const store = createFakeStoreClient(getFakeStoreUrl(), async () => uid);
  await store.updateSettings({checkoutOutcome: 'pending'});
  const offersRoute = new Promise<Route>((resolve) => page.route('**/offers', resolve, {times: 1}));

  await openTab(page, 'Settings');
  await pressButton(page, 'Premium has ended');
  await captureScreen(page, 'paywall-loading');
  await (await offersRoute).continue();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await captureScreen(page, 'paywall-lapsed');
  await pressButton(page, 'Subscribe');
  await expect(getText(page, 'Your payment is pending')).toBeVisible();
  await captureScreen(page, 'paywall-pending');
});
