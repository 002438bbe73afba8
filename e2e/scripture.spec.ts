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

test('acceptance 5: John 3:99 is refused, and John 3:16 attaches and opens', async ({page}) => {
  await signInAsNewAccount(page);
  await createEntry(page, {title: 'So loved'});
  await pressButton(page, 'Edit entry');
  await pressButton(page, 'Scripture');

  await fillField(page, 'Reference', 'John 3:99');
  await pressButton(page, 'Attach');
  await expect(getText(page, 'John 3 has 36 verses.')).toBeVisible();

  await fillField(page, 'Reference', 'John 3:16');
  await expect(getText(page, 'For God so loved the world')).toBeVisible();
  await pressButton(page, 'Attach John 3:16');
  await pressButton(page, 'Save');

  await pressButton(page, /^John 3:16\. For God so loved the world/);
  await expect(getText(page, 'For God didn’t send his Son')).toBeInViewport();
});

test('acceptance 6: Suggest opens the Paywall for a free user', async ({page}) => {
  await signInAsNewAccount(page);
  await pressButton(page, 'New entry');
  await pressButton(page, 'Scripture');
  await openTab(page, 'Suggest');

  await expect(getText(page, 'Hitherto Premium')).toBeVisible();
});

test('acceptance 6: Suggest shows a premium user five verses to attach', async ({page}) => {
  await signInAsNewAccount(page, {premiumState: 'active'});
  await pressButton(page, 'New entry');
  await chooseOption(page, 'Dream');
  await fillField(page, 'Title', 'The shepherd');
  await fillField(page, 'Entry text', 'He led me to a green pasture and told me to rest.');
  await pressButton(page, 'Scripture');
  await openTab(page, 'Suggest');

  await page.getByRole('checkbox', {name: /^Psalm 23:2\./}).click();
  await expect(page.getByRole('checkbox', {name: /Matched: /})).toHaveCount(5);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Psalm 23:2\. He makes me lie down/)).toBeVisible();
});
