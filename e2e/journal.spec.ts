import {randomUUID} from 'node:crypto';
import {adminAuth, adminFirestore} from '../dev/admin';
import {
  addPhoto,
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

test('acceptance 1: a new account saves a dream that needs prayer', async ({page}) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'a long passphrase');
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', 'Ruth');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Daily');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Open my journal');

  await createEntry(page, {title: 'The river'});
  await pressButton(page, 'Back');

  await expect(getButton(page, /^The river, Dream, Needs prayer/)).toBeVisible();
  const {uid} = await adminAuth.getUserByEmail(email);
  await expect
    .poll(async () => (await adminFirestore.doc(`users/${uid}`).get()).data())
    .toMatchObject({displayName: 'Ruth', reminderFrequency: 'daily'});
});

test('acceptance 2: the editor offers to restore a draft after the app is killed', async ({
  page,
}) => {
  await signInAsNewAccount(page);
  await pressButton(page, 'New entry');
  await fillField(page, 'Entry text', 'Lamps along the harbor wall');
  await expect(getText(page, 'Draft saved')).toBeVisible();

  await page.goto('/');
  await pressButton(page, 'New entry');
  await pressButton(page, 'Restore');

  await expect(page.getByRole('textbox', {name: 'Entry text'})).toHaveValue(
    'Lamps along the harbor wall',
  );
});

test('acceptance 8: a fulfilled entry has a status change and matches the filter', async ({
  page,
}) => {
  await signInAsNewAccount(page);
  await createEntry(page, {title: 'Still waiting'});
  await pressButton(page, 'Back');
  await createEntry(page, {title: 'The open door'});

  await pressButton(page, 'Status: Needs prayer');
  await chooseOption(page, 'Fulfilled');
  await pressButton(page, 'Mark fulfilled');
  await pressButton(page, 'Amen');
  await expect(getText(page, 'Moved to Fulfilled')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Filter by status');
  await chooseOption(page, 'Fulfilled');
  await expect(getButton(page, /^The open door, Dream, Fulfilled/)).toBeVisible();
  await expect(getButton(page, /^Still waiting/)).toBeHidden();
});

test('acceptance 11: an image saved offline is pending, then uploads', async ({page, context}) => {
  await signInAsNewAccount(page);
  await context.setOffline(true);
  await pressButton(page, 'New entry');
  await chooseOption(page, 'Vision');
  await fillField(page, 'Title', 'On the plane');
  await addPhoto(page);
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getText(page, '1 photo pending upload')).toBeVisible();

  await context.setOffline(false);

  await expect(getText(page, '1 photo pending upload')).toBeHidden();
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await expect(getText(page, 'Synced')).toBeVisible();
});

test('a date saved in Auckland is the same date in Los Angeles', async ({page, context}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', {timezoneId: 'Pacific/Auckland'});
  await page.clock.install({time: new Date('2023-01-01T09:00:00+13:00')});
  await signInAsNewAccount(page);
  await createEntry(page, {title: 'New Year'});

  await devTools.send('Emulation.setTimezoneOverride', {timezoneId: 'America/Los_Angeles'});
  await page.goto('/');
  await pressButton(page, 'New Year, Dream, Needs prayer, January 1, 2023');

  await expect(getText(page, 'Dream · January 1, 2023')).toBeVisible();
});
