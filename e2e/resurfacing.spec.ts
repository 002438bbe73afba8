import {
  chooseOption,
  createEntry,
  fillField,
  getButton,
  getText,
  openDevTools,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('acceptance 7: a daily reminder opens a 20-day-old entry, and Prayed adds a follow-up', async ({
  page,
}) => {
  await signInAsNewAccount(page);
  await createEntry(page, {title: 'The river', body: 'It ran under the front door.'});
  await pressButton(page, 'Back');
  await expect(getText(page, /An entry will come back to you on/)).toBeVisible();

  await openTab(page, 'Settings');
  await pressButton(page, 'How often');
  await chooseOption(page, 'Daily');
  await openDevTools(page);
  await pressButton(page, '+20 days');
  await pressButton(page, 'Deliver the next reminder');
  await pressButton(page, 'Open reminder');

  await expect(getText(page, 'Has anything more been revealed?')).toBeVisible();
  await expect(getText(page, 'It ran under the front door.')).toBeVisible();
  await pressButton(page, 'Prayed');

  await openTab(page, 'Home');
  await expect(getText(page, 'Done for today')).toBeVisible();
  await pressButton(page, /^The river, Dream/);
  await expect(getText(page, 'Prayed once')).toBeVisible();
});

test('"Remind me on…" brings a new entry back on its day for a follow-up', async ({page}) => {
  await signInAsNewAccount(page);
  await createEntry(page, {title: 'The interview'});
  await pressButton(page, 'More actions');
  await pressButton(page, 'Remind me on…');
  await pressButton(page, 'In a week');
  await expect(getButton(page, /^Reminder · /)).toBeVisible();
  await pressButton(page, 'Back');

  await openDevTools(page);
  await pressButton(page, '+7 days');
  await pressButton(page, 'Close sheet');
  await openTab(page, 'Home');
  await pressButton(page, /^Remembrance: The interview/);
  await pressButton(page, 'Add follow-up');
  await fillField(page, 'Follow-up', 'They offered me the job.');
  await pressButton(page, 'Save follow-up');

  await expect(getText(page, 'Done for today')).toBeVisible();
  await pressButton(page, /^The interview, Dream/);
  await expect(getText(page, 'They offered me the job.')).toBeVisible();
});
