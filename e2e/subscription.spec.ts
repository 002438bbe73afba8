import type {Page} from '@playwright/test';
import {adminFirestore} from '../dev/admin';
import {
  createEntry,
  getButton,
  getText,
  openDevTools,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {expect, test} from './support/fixtures';

async function readPremiumState(uid: string): Promise<string> {
  return (await adminFirestore.doc(`users/${uid}`).get()).get('premiumState');
}

async function openPaywallFromTeams(page: Page): Promise<void> {
  await openTab(page, 'Teams');
  await pressButton(page, 'Create a team');
  await expect(getText(page, 'Gather your team')).toBeVisible();
}

test('acceptance 12: a trial that ends unpaid lapses, keeps the entries and gates Create team', async ({
  page,
}) => {
  const {uid} = await signInAsNewAccount(page);
  await createEntry(page, {title: 'The river'});
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'Free plan');
  await pressButton(page, 'Start 14-day trial');
  await pressButton(page, 'Continue');
  await expect(getText(page, /^14 days left/)).toBeVisible();

  await adminFirestore.doc(`users/${uid}`).update({trialEndsAt: new Date(Date.now() - 1_000)});

  await expect.poll(() => readPremiumState(uid)).toBe('lapsed');
  await expect(getButton(page, 'Premium has ended')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getButton(page, /^The river, Dream/)).toBeVisible();
  await openPaywallFromTeams(page);
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});

test('a trial continues to Create team, becomes active when paid, and ends with a refund', async ({
  page,
}) => {
  const {uid} = await signInAsNewAccount(page);
  await openPaywallFromTeams(page);
  await pressButton(page, 'Start 14-day trial');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('textbox', {name: 'Team name'})).toBeVisible();
  await pressButton(page, 'Close sheet');

  await openDevTools(page);
  await pressButton(page, 'Renew');
  await expect(getText(page, 'The subscription is active')).toBeVisible();
  await expect(getText(page, /^Yours through/)).toBeVisible();

  await pressButton(page, 'Refund');
  await expect.poll(() => readPremiumState(uid)).toBe('lapsed');
});
