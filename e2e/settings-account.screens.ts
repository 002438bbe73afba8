import {adminFirestore} from '../dev/admin';
import {
  fillField,
  chooseOption,
  getButton,
  getText,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

const SUBPAGES = {
  'Privacy policy': 'settings-privacy',
  'Terms of use': 'settings-terms',
  'About Hitherto': 'settings-about',
};

test('settings, account deletion and the lock', async ({page}) => {
  await signInAsNewAccount(page, {displayName: 'Mary-Elizabeth Featherstonehaugh-Okonkwo'});
  await openTab(page, 'Settings');
  await expect(getText(page, 'Synced')).toBeVisible();
  await captureScreen(page, 'settings');
  for (const [label, name] of Object.entries(SUBPAGES)) {
    await pressButton(page, label);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete forever');
  await captureScreen(page, 'delete-account-confirm');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Back');

  await pressButton(page, 'App lock');
  await captureScreen(page, 'lock-options');
  page.once('dialog', (dialog) => dialog.accept());
  await chooseOption(page, 'As soon as I leave');
  await expect(getText(page, 'App lock is on')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'Your journal is locked')).toBeVisible();
  await captureScreen(page, 'lock');
});

test('sync states and signing in again', async ({page, context, consoleProblems}) => {
  const {uid} = await signInAsNewAccount(page);
  await openTab(page, 'Settings');
  await context.setOffline(true);
  await pressButton(page, 'Ruth');
  await fillField(page, 'Your name', 'Naomi');
  await captureScreen(page, 'settings-name');
  await pressButton(page, 'Save name');
  await expect(getText(page, '1 change waiting to sync')).toBeVisible();
  await captureScreen(page, 'settings-sync-offline');

  // The rules refuse every write of a uid that has this marker.
  await adminFirestore.doc(`deletedUsers/${uid}`).set({});
  await context.setOffline(false);
  await expect(getText(page, '1 change didn’t sync')).toBeVisible();
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('permission-denied')]);
  await captureScreen(page, 'settings-sync-failed');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await adminFirestore.doc(`deletedUsers/${uid}`).delete();

  await page.goto('/sign-in-again');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-again');
});
