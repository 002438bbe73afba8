import {
  addSampleJournal,
  chooseOption,
  createEntry,
  fillField,
  getText,
  openDevTools,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('a new journal and reminder settings', async ({page}) => {
  await signInAsNewAccount(page);
  await createEntry(page, {title: 'The river'});
  await pressButton(page, 'Back');
  await captureScreen(page, 'remembrance-card-waiting');
  await pressButton(page, /^Testimonies/);
  await captureScreen(page, 'testimonies-empty');
  await pressButton(page, 'Back');

  await openDevTools(page);
  await pressButton(page, 'Deliver the next reminder');
  await pressButton(page, 'Open reminder');
  await captureScreen(page, 'remembrance-waiting');
  await pressButton(page, 'Close');

  await pressButton(page, 'Dev tools');
  await pressButton(page, 'Revoke notification permission');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Time');
  await captureScreen(page, 'reminders-time');
  await pressButton(page, 'Close sheet');
  await getText(page, 'Allow in phone settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-refused');
});

test('the prompt, fulfillment and the timeline', async ({page}) => {
  await signInAsNewAccount(page);
  await addSampleJournal(page);
  await expect(getText(page, 'Sample journal added')).toBeHidden();
  await captureScreen(page, 'remembrance-card');
  await pressButton(page, /^Remembrance: /);
  await captureScreen(page, 'remembrance-prompt');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'remembrance-menu');
  await pressButton(page, 'Remind me on…');
  await captureScreen(page, 'remembrance-remind');
  await pressButton(page, 'Close sheet');

  await pressButton(page, 'Update status');
  await chooseOption(page, 'Fulfilled');
  await fillField(
    page,
    'What happened? (optional)',
    'My brother called for the first time in years.',
  );
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Update status');
  await chooseOption(page, 'Fulfilled');
  await captureScreen(page, 'fulfillment-outcome');
  await pressButton(page, 'Mark fulfilled');
  await expect(getText(page, /of waiting$/)).toBeVisible();
  await captureScreen(page, 'fulfillment-celebration');
  await pressButton(page, 'Amen');
  await captureScreen(page, 'remembrance-card-done');

  await pressButton(page, /^Testimonies/);
  await captureScreen(page, 'testimonies');
  await page
    .getByRole('button', {name: / later, /})
    .nth(1)
    .click();
  await pressButton(page, 'Add follow-up');
  await pressButton(page, 'Save follow-up');
  await captureScreen(page, 'follow-up-invalid');
  await fillField(page, 'Follow-up', 'We told the story at dinner, and everyone went quiet.');
  await pressButton(page, 'Save follow-up');
  await pressButton(page, /^Prayed 3 times/);
  await expect(getText(page, 'Follow-up saved')).toBeHidden();
  await getText(page, / recorded$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'follow-up-timeline');
});
