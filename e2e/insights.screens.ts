import type {Locator, Page} from '@playwright/test';
import {createThemeTeam} from '../dev/testing/testThemeTeam';
import {
  addSampleJournal,
  createEntry,
  getButton,
  getText,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

async function captureFrom(page: Page, topElement: Locator, name: string): Promise<void> {
  await topElement.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('insights without premium access', async ({page}) => {
  await signInAsNewAccount(page);
  await openTab(page, 'Insights');
  await expect(getButton(page, 'Unlock Insights')).toBeVisible();
  await captureScreen(page, 'insights-locked');
});

test('insights', async ({page}) => {
  await signInAsNewAccount(page, {premiumState: 'trial'});
  await createEntry(page, {title: 'The river'});
  await pressButton(page, 'Back');
  await openTab(page, 'Insights');
  await expect(getText(page, 'Add 4 more entries')).toBeVisible();
  await captureScreen(page, 'insights-too-few');

  await addSampleJournal(page);
  await openTab(page, 'Insights');
  await expect(getText(page, 'Top themes')).toBeVisible();
  await captureScreen(page, 'insights-themes');
  await captureFrom(page, getButton(page, /month by month/), 'insights-chart');
  await pressButton(page, /month by month/);
  await captureScreen(page, 'insights-chart-picker');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Show as a list');
  await captureScreen(page, 'insights-chart-list');
  await captureFrom(page, getText(page, /^Recurring words$/), 'insights-words');

  await pressButton(page, /^Doors.*, \d+ entries$/);
  await expect(getButton(page, 'Hide this theme')).toBeVisible();
  await captureScreen(page, 'insights-theme');
  await pressButton(page, 'Hide this theme');
  await captureFrom(page, getText(page, /^Hidden themes$/), 'insights-footer');
});

test('insights of a small journal', async ({page}) => {
  async function addEntries(titles: string[]): Promise<void> {
    await openTab(page, 'Home');
    for (const title of titles) {
      await createEntry(page, {title});
      await pressButton(page, 'Back');
    }
    await openTab(page, 'Insights');
  }

  await signInAsNewAccount(page, {premiumState: 'trial'});
  await addEntries(['The river', 'The lamp', 'The field', 'The gate', 'The tower']);
  await expect(getText(page, 'No themes yet')).toBeVisible();
  await captureScreen(page, 'insights-no-themes');

  await addEntries(Array(3).fill('A dream of Mephibosheth'));
  await expect(getText(page, '3 new entries not counted yet')).toBeVisible();
  await captureScreen(page, 'insights-uncounted');
  await pressButton(page, 'Count now');
  await expect(getButton(page, 'Mephibosheth, month by month')).toBeVisible();
  await captureScreen(page, 'insights-long-theme');
  await pressButton(page, 'Mephibosheth, 3 entries');
  await expect(getButton(page, 'Hide this theme')).toBeVisible();
  await captureScreen(page, 'insights-long-theme-entries');
});

test('team themes', async ({page, context}) => {
  const {uid} = await signInAsNewAccount(page);
  const team = await createThemeTeam(uid);
  await openTab(page, 'Teams');
  await pressButton(page, /Tuesday Prayer/);
  await context.setOffline(true);
  await openTab(page, 'Themes');
  await captureScreen(page, 'team-themes-offline');
  await context.setOffline(false);
  await expect(getText(page, 'Share 1 more entry')).toBeVisible({timeout: 90_000});
  await captureScreen(page, 'team-themes-too-few');

  await team.shareNextText();
  await expect(getButton(page, 'Water, 3 entries')).toBeVisible();
  await captureScreen(page, 'team-themes');
  await pressButton(page, 'Water, 3 entries');
  await expect(getText(page, 'Rain on dry ground')).toBeVisible();
  await captureScreen(page, 'team-theme');
});
