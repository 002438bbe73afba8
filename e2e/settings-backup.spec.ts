import type {Page} from '@playwright/test';
import {
  addPhoto,
  chooseOption,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
  signInAsNewAccount,
} from './support/actions';
import {chooseFile, createSampleDayOneExport, downloadBackup} from './support/backupActions';
import {expect, test} from './support/fixtures';

test.use({timezoneId: 'America/Los_Angeles'});

async function expectLoadedPhoto(page: Page): Promise<void> {
  const photo = page.locator('img[src^="blob:"]').filter({visible: true}).last();
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
}

async function importDayOneExport(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Import from Day One');
  await chooseFile(page, 'Day One.zip', createSampleDayOneExport());
  await expect(getText(page, /^2 entries$/)).toBeVisible();
  await pressButton(page, 'Dream');
  await chooseOption(page, 'Vision');
  await pressButton(page, 'Import');
}

test('a backup restores an entry and its photo on an empty install', async ({
  page,
  openSecondPage,
}) => {
  const {email} = await signInAsNewAccount(page);
  await pressButton(page, 'New entry');
  await chooseOption(page, 'Dream');
  await fillField(page, 'Title', 'The river');
  await fillField(page, 'Entry text', 'The water was clear.');
  await addPhoto(page);
  await expectLoadedPhoto(page);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit entry')).toBeVisible();
  await pressButton(page, 'Back');
  const backupBytes = await downloadBackup(page);
  await pressButton(page, 'Yes, it’s saved');
  await expect(getText(page, /^Last backup:/)).toBeVisible();

  const newPhone = await openSecondPage();
  await signIn(newPhone, email);
  await expect(getText(newPhone, 'Your journal is empty.')).toBeVisible();
  await openTab(newPhone, 'Settings');
  await pressButton(newPhone, 'Restore a backup');
  await chooseFile(newPhone, 'backup.zip', backupBytes);
  await pressButton(newPhone, 'Restore');
  await pressButton(newPhone, 'Open my journal');
  await pressButton(newPhone, /The river/);

  await expect(getText(newPhone, 'The water was clear.')).toBeVisible();
  await expectLoadedPhoto(newPhone);
});

test('a Day One import keeps dates and media, and a second one adds nothing', async ({page}) => {
  await signInAsNewAccount(page);
  await importDayOneExport(page);
  await expect(getText(page, '2 entries added')).toBeVisible();
  await expect(getText(page, '1 recording added')).toBeVisible();
  await expect(getText(page, '1 video or PDF')).toBeVisible();

  await pressButton(page, 'Open my journal');
  await pressButton(page, /The orchard/);
  await expect(getText(page, /March 29, 2020/)).toBeVisible();
  await expectLoadedPhoto(page);

  await pressButton(page, 'Back');
  await importDayOneExport(page);
  await expect(getText(page, 'Nothing new to add')).toBeVisible();
});
