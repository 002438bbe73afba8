import {
  addSampleJournal,
  fillField,
  getText,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('search, calendar and Recently deleted', async ({page}) => {
  await signInAsNewAccount(page);
  await addSampleJournal(page);
  await pressButton(page, 'Search');
  await expect(getText(page, 'Sample journal added')).toBeHidden();
  await captureScreen(page, 'search-empty');
  await fillField(page, 'Search your journal', 'qqq');
  await captureScreen(page, 'search-no-results');
  await fillField(page, 'Search your journal', 'river');
  await captureScreen(page, 'search');
  await pressButton(page, 'Back');

  await pressButton(page, 'Calendar');
  await pressButton(page, 'Previous month');
  await captureScreen(page, 'calendar');
  await pressButton(page, 'Next year');
  await getText(page, /^Nothing recorded in/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-no-entries');
  await pressButton(page, 'Back');

  await pressButton(page, /^Keys for a door/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'entry-delete');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'home-undo');
  await openTab(page, 'Settings');
  await pressButton(page, 'Recently deleted');
  await expect(getText(page, 'Entry deleted')).toBeHidden();
  await captureScreen(page, 'recently-deleted');
  await pressButton(page, 'Delete for good');
  await captureScreen(page, 'recently-deleted-purge');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'Nothing deleted')).toBeVisible();
  await captureScreen(page, 'recently-deleted-empty');
});
