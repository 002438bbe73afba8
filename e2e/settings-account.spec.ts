import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../dev/emulatorSettings';
import {findDocumentsContaining} from '../dev/testing/findDocumentsContaining';
import {createTestAccount} from '../dev/testing/testAccounts';
import {
  chooseOption,
  createEntry,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {expect, test} from './support/fixtures';

// In the browser a confirm dialog stands for the phone's prompt; Playwright dismisses it by default.
test('the lock keeps a linked entry hidden until the prompt is accepted', async ({page}) => {
  await signInAsNewAccount(page);
  await createEntry(page, {title: 'The river'});
  const entryUrl = page.url();
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'App lock');
  page.once('dialog', (dialog) => dialog.accept());
  await chooseOption(page, 'As soon as I leave');
  await expect(getText(page, 'App lock is on')).toBeVisible();

  const firstPrompt = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.goto(entryUrl, {waitUntil: 'commit'});
  await firstPrompt;
  await expect(getText(page, 'Your journal is locked')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'The river'})).toHaveCount(0);

  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('heading', {name: 'The river'})).toBeVisible();
});

test('deleting the account erases it from the server and from the phone', async ({page}) => {
  const account = await signInAsNewAccount(page, {displayName: randomUUID()});
  await createEntry(page, {title: 'The river'});
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await expect(getText(page, 'The store keeps billing')).toBeVisible();
  await pressButton(page, 'Delete my account');
  await page.getByLabel('Password', {exact: true}).fill(TEST_PASSWORD);
  await pressButton(page, 'Delete forever');

  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await findDocumentsContaining(account.uid)).toEqual([`deletedUsers/${account.uid}`]);
  expect(await findDocumentsContaining(account.displayName)).toEqual([]);

  // Signing in under the same uid would open any journal that was left on the phone.
  await createTestAccount(account);
  await fillField(page, 'Email', account.email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(getText(page, 'Your journal is empty.')).toBeVisible();
});
