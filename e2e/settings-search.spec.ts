import {
  addSampleJournal,
  chooseOption,
  fillField,
  getButton,
  getText,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('search finds a follow-up by a prefix, and combines with a filter', async ({page}) => {
  await signInAsNewAccount(page);
  await addSampleJournal(page);
  await pressButton(page, 'Search');

  await fillField(page, 'Search your journal', 'BAPTIZ');
  await expect(getText(page, 'Nine people were baptized on Sunday.')).toBeVisible();

  await pressButton(page, 'Filter by kind');
  await chooseOption(page, 'Vision');
  await expect(getText(page, 'No results')).toBeVisible();
  await pressButton(page, 'Clear filters');
  await expect(getButton(page, /^Rain on the church roof/)).toBeVisible();
});
