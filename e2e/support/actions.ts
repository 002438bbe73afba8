import {expect, type Locator, type Page} from '@playwright/test';
import type {AccountOptions} from '../../dev/admin';
import {TEST_PASSWORD} from '../../dev/emulatorSettings';
import {createTestAccount} from '../../dev/testing/testAccounts';

// Screens stay mounted under the current one, and under a sheet, so the last visible match is meant.

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true}).last();
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({visible: true}).last();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', {name, exact: true}).last().click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', {name: label, exact: true}).last().fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name, exact: true}).last().click();
}

export async function signIn(page: Page, email: string, path = '/'): Promise<void> {
  await page.goto(path);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
}

/** Signs in as a new, onboarded account with an empty journal, and waits for Home. */
export async function signInAsNewAccount(
  page: Page,
  overrides: Partial<AccountOptions> = {},
): Promise<AccountOptions> {
  const account = await createTestAccount(overrides);
  await signIn(page, account.email);
  await expect(getText(page, 'Your journal is empty.')).toBeVisible();
  return account;
}

/** From Home, saves an entry and stays on its detail screen. */
export async function createEntry(
  page: Page,
  {kind = 'Dream', title, body = ''}: {kind?: string; title: string; body?: string},
): Promise<void> {
  await pressButton(page, 'New entry');
  await chooseOption(page, kind);
  await fillField(page, 'Title', title);
  await fillField(page, 'Entry text', body);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit entry')).toBeVisible();
}

/** From any tab, opens the dev tools sheet. */
export async function openDevTools(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Dev tools');
}

/** From any tab, adds the two-year sample journal and goes to Home. */
export async function addSampleJournal(page: Page): Promise<void> {
  await openDevTools(page);
  await pressButton(page, 'Add the sample journal');
  await expect(getText(page, 'Sample journal added')).toBeVisible({timeout: 90_000});
  await pressButton(page, 'Close sheet');
  await openTab(page, 'Home');
}

/** From the editor, picks the app icon as a photo. */
export async function addPhoto(page: Page, filePath = 'assets/icon.png'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Photo');
  await (await fileChooser).setFiles(filePath);
}
