import {act, screen, waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {Linking, Platform} from 'react-native';
import {callFunction} from '@/lib/firebase/callFunction';
import {
  changeAppState,
  chooseOption,
  launchApp,
  launchSignedIn,
  pressControl,
} from '../../../dev/testing/renderApp';
import {purchaseSubscription} from './purchaseService';
import {openPaywall} from './usePremiumGate';

const OFFER = {productId: 'premium_monthly', includesTrial: true};
const STORE_TYPE = Platform.OS === 'android' ? 'google_play' : 'app_store';

const expectText = async (text) => expect(await screen.findByText(text)).toBeVisible();
const startTrial = (_journal, {firebase, billing}) =>
  purchaseSubscription(firebase.functions, billing, OFFER);

function launchPaywall(options) {
  return launchSignedIn({initialUrl: '/paywall', ...options});
}

test('starts a trial and continues the interrupted action', async () => {
  await launchSignedIn();
  await screen.findByText('Welcome, Ruth');
  const action = jest.fn();
  act(() => openPaywall('teams', action));
  await expectText('Gather your team');
  await pressControl('Start 14-day trial');
  await expectText(/^14 days left/);
  await pressControl('Continue');
  expect(action).toHaveBeenCalledTimes(1);
});

test('offers a lapsed account the selected price without a trial', async () => {
  await launchPaywall({account: {premiumState: 'lapsed'}});
  await chooseOption('Monthly, $4.99 a month');
  await expectText('$4.99 a month, starting today. Renews until you cancel.');
  await pressControl('Subscribe');
  await expectText(/^Yours through/);
});

test.each([
  ['pending', 'Your payment is pending'],
  ['cancelled', 'Purchase canceled'],
  ['failed', 'The purchase didn’t go through'],
])('explains a checkout that ends as %s', async (checkoutOutcome, expectedText) => {
  await launchPaywall({
    arrange: (_journal, {billing}) => billing.store.updateSettings({checkoutOutcome}),
  });
  await pressControl('Start 14-day trial');
  await expectText(expectedText);
});

test('verifies at the next launch a purchase that was paid during a store outage', async () => {
  const {services} = await launchPaywall({
    arrange: (_journal, {billing}) => billing.store.updateSettings({hasOutage: true}),
  });
  await pressControl('Start 14-day trial');
  await expectText('We couldn’t confirm your purchase yet');

  await services.billing.store.updateSettings({hasOutage: false});
  launchApp(services, '/settings');
  await expectText('Premium trial');
  await waitFor(async () =>
    expect(await services.billing.restore()).toMatchObject([{isFinished: true}]),
  );
});

test('restores a purchase that the server has not seen', async () => {
  const {services} = await launchPaywall();
  await pressControl('Restore');
  await expectText('Nothing to restore');

  const {accountToken} = await callFunction(services.firebase.functions, 'getAccountToken');
  await services.billing.store.checkOut(STORE_TYPE, {...OFFER, accountToken});
  await pressControl('Restore');
  await expectText('Welcome to Premium');
});

test('asks for a connection to restore while offline', async () => {
  const {services} = await launchPaywall();
  await screen.findByText('Start 14-day trial');
  await act(() => services.connectivity.setIsOffline(true));
  await pressControl('Restore');
  await expectText('Connect to restore your subscription.');
});

test('loads the prices on Retry after the store has failed', async () => {
  await launchPaywall({
    arrange: async (_journal, {billing}) =>
      jest.spyOn(billing, 'getOffers').mockRejectedValueOnce(new Error('store unavailable')),
  });
  await pressControl('Retry');
  await expectText('$39.99');
});

test('says that purchases are unavailable when no Billing is bound', async () => {
  await launchPaywall({
    arrange: async (_journal, services) => Object.assign(services, {billing: null}),
  });
  await expectText('Purchases are unavailable');
});

test('sends a subscriber to the store to manage the subscription', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchPaywall({account: {premiumState: 'active'}});
  await expectText('You have Premium');
  await pressControl('Manage/cancel');
  expect(new URL(openUrl.mock.lastCall[0]).host).toBe(
    Platform.OS === 'android' ? 'play.google.com' : 'apps.apple.com',
  );
});

test('asks the server for a refresh once the trial has expired', async () => {
  const {services} = await launchSignedIn({initialUrl: '/settings', arrange: startTrial});
  await expectText('Premium trial');
  await services.billing.store.applyEvent('renew');
  services.clock.setTime(Date.now() + 15 * millisecondsInDay);
  await expectText(/^Yours through/);
});

test('picks up an approved payment on returning to the app', async () => {
  const {services} = await launchPaywall({
    arrange: (_journal, {billing}) => billing.store.updateSettings({checkoutOutcome: 'pending'}),
  });
  await pressControl('Start 14-day trial');
  await expectText('Your payment is pending');
  await services.billing.store.applyEvent('approve_payment');
  await changeAppState('active');
  await expectText('Welcome to Premium');
});
