import type {Page} from '@playwright/test';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

const SUGGEST_VERSES_URL = '**/suggestVerses';

async function startEntry(page: Page, title: string): Promise<void> {
  await pressButton(page, 'New entry');
  await chooseOption(page, 'Dream');
  await fillField(page, 'Title', title);
  await pressButton(page, 'Scripture');
}

test('scripture picker and passage', async ({page}) => {
  await signInAsNewAccount(page);
  await startEntry(page, 'The river under the door');
  await fillField(page, 'Reference', 'j');
  await captureScreen(page, 'scripture-type-books');
  await fillField(page, 'Reference', '4 John 1:1');
  await pressButton(page, 'Attach');
  await captureScreen(page, 'scripture-type-error');
  await fillField(page, 'Reference', 'Acts 8:36-38');
  await expect(getText(page, 'they came to some water')).toBeVisible();
  await captureScreen(page, 'scripture-type-preview');
  await pressButton(page, 'Attach Acts 8:36–38');

  await pressButton(page, 'Scripture');
  await captureScreen(page, 'scripture-type-empty');
  await openTab(page, 'Browse');
  await captureScreen(page, 'scripture-browse-books');
  await pressButton(page, 'Ezekiel');
  await captureScreen(page, 'scripture-browse-chapters');
  await pressButton(page, 'Chapter 47');
  await page.getByRole('checkbox', {name: /^Verse 9\./}).click();
  await captureScreen(page, 'scripture-browse-verses');
  await pressButton(page, 'Attach Ezekiel 47:9');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit entry')).toBeVisible();
  await captureScreen(page, 'scripture-cards');

  await pressButton(page, /^Ezekiel 47:9\./);
  await captureScreen(page, 'scripture-passage');
  await openTab(page, 'Other entries');
  await captureScreen(page, 'scripture-passage-no-entries');
  await page.goto('/passages/Ezek.47.9');
  await openTab(page, 'Your entries · 1');
  await captureScreen(page, 'scripture-passage-entries');
  await page.goto('/passages/2Thess.3.16-18');
  await expect(getText(page, 'Lord of peace')).toBeVisible();
  await captureScreen(page, 'scripture-passage-long-name');

  await page.goto('/entries/new');
  await pressButton(page, 'Scripture');
  await openTab(page, 'Suggest');
  await expect(getText(page, 'Hitherto Premium')).toBeVisible();
  await pressButton(page, 'Close');
  await captureScreen(page, 'scripture-suggest-locked');
});

test('scripture suggestions', async ({page, context}) => {
  await signInAsNewAccount(page, {premiumState: 'active'});
  await startEntry(page, '');
  await openTab(page, 'Suggest');
  await captureScreen(page, 'scripture-suggest-empty');
  await pressButton(page, 'Keep writing');

  await fillField(page, 'Entry text', 'A river ran under the door, and the dry garden bloomed.');
  await context.setOffline(true);
  await pressButton(page, 'Scripture');
  await openTab(page, 'Suggest');
  await captureScreen(page, 'scripture-suggest-offline');

  await page.route(SUGGEST_VERSES_URL, (route) => route.abort());
  await context.setOffline(false);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'scripture-suggest-failed');

  await page.unroute(SUGGEST_VERSES_URL);
  await pressButton(page, 'Retry');
  await page
    .getByRole('checkbox', {name: /Matched: /})
    .first()
    .click();
  await captureScreen(page, 'scripture-suggest');
});
