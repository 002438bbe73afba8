import {randomUUID} from 'node:crypto';
import {
  addPhoto,
  addSampleJournal,
  chooseOption,
  fillField,
  getButton,
  getText,
  openDevTools,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('sign-in and onboarding', async ({page, context}) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'auth-sign-in');
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth-invalid');

  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', 'a long passphrase');
  await context.setOffline(true);
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth-offline');
  await context.setOffline(false);
  await pressButton(page, 'Retry');

  await fillField(page, 'Your name', 'Mary-Elizabeth Featherstonehaugh-Okonkwo');
  await captureScreen(page, 'onboarding-name');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-reminders');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-disclaimer');
  await pressButton(page, 'Open my journal');
  await expect(getText(page, 'Your journal is empty.')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await openTab(page, 'Collections');
  await captureScreen(page, 'collections-empty');
  await page.goto('/entries/missing');
  await expect(getText(page, 'We couldn’t find that')).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('journal', async ({page}) => {
  await signInAsNewAccount(page);
  await addSampleJournal(page);
  await expect(getText(page, 'Sample journal added')).toBeHidden();
  await captureScreen(page, 'home');
  await pressButton(page, 'Filter by tag');
  await captureScreen(page, 'home-filter-tags');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Filter by status');
  await captureScreen(page, 'home-filter');
  await chooseOption(page, 'In progress');
  await pressButton(page, /^Be still, Scripture/);
  await captureScreen(page, 'entry');
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-filtered');

  await openTab(page, 'Collections');
  await captureScreen(page, 'collections');
  await pressButton(page, 'Family');
  await captureScreen(page, 'collection');

  await pressButton(page, 'Add an entry to this collection');
  await captureScreen(page, 'editor-empty');
  await chooseOption(page, 'Dream');
  await fillField(
    page,
    'Title',
    'The river that ran under the front door of the house I grew up in, and turned everything it touched green',
  );
  await fillField(
    page,
    'Entry text',
    'I was in the house I grew up in. A river ran under the front door. Nobody was afraid of it.',
  );
  await addPhoto(page);
  await pressButton(page, 'Tag');
  await pressButton(page, 'Add water');
  await captureScreen(page, 'editor-tags');
  await pressButton(page, 'Done');
  await pressButton(page, 'Date: Today');
  await captureScreen(page, 'editor-date');
  await pressButton(page, 'Close sheet');
  await captureScreen(page, 'editor');
  await pressButton(page, 'Close');
  await captureScreen(page, 'editor-leave');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit entry')).toBeVisible();
  await captureScreen(page, 'entry-long-title');
  await pressButton(page, 'View photo 1');
  await captureScreen(page, 'entry-photo');
});

test('long names and titles', async ({page}) => {
  const collectionName = 'Words over the Featherstonehaugh-Okonkwo family, 2019 onward';
  const title =
    'The river that ran under the front door of the house I grew up in, and turned everything that it touched a deep green';
  await signInAsNewAccount(page, {displayName: 'Oluwadamilola-Elizabeth Okonkwo'});
  await openTab(page, 'Collections');
  await pressButton(page, 'New collection');
  await fillField(page, 'Collection name', collectionName);
  await captureScreen(page, 'collection-new');
  await pressButton(page, 'Create');
  await pressButton(page, collectionName);
  await captureScreen(page, 'collection-empty');

  await pressButton(page, 'Add an entry to this collection');
  await chooseOption(page, 'Scripture');
  await fillField(page, 'Title', title);
  await fillField(page, 'Entry text', 'Nobody in the house was afraid of it. '.repeat(4));
  await pressButton(page, 'Given by');
  await fillField(page, 'Name', 'Pastor Mary-Elizabeth Featherstonehaugh of Grace Chapel');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit entry')).toBeVisible();
  await captureScreen(page, 'entry-long-names');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openDevTools(page);
  await pressButton(page, '+20 days');
  await pressButton(page, 'Close sheet');
  await openTab(page, 'Home');
  await expect(getButton(page, /^Remembrance: /)).toBeVisible();
  await captureScreen(page, 'home-long-names');
  await pressButton(page, /^Remembrance: /);
  await captureScreen(page, 'remembrance-prompt-long');
  await pressButton(page, 'Close');
  await pressButton(page, 'Filter by kind');
  await chooseOption(page, 'Dream');
  await getButton(page, 'Clear filters').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-no-results');
});
