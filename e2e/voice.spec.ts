import {adminFirestore} from '../dev/admin';
import {fillField, getButton, getText, pressButton, signInAsNewAccount} from './support/actions';
import {expect, test} from './support/fixtures';
import {
  MICROPHONE_LAUNCH_OPTIONS,
  prepareMicrophoneAudio,
  recordClip,
  waitForRecordedTime,
} from './support/microphone';

test.use({launchOptions: MICROPHONE_LAUNCH_OPTIONS});
test.beforeAll(prepareMicrophoneAudio);

test('acceptance 3: with 10 saved clips, Record opens the Paywall', async ({page}) => {
  const {uid} = await signInAsNewAccount(page);
  for (let clipIndex = 0; clipIndex < 10; clipIndex++) await recordClip(page, 0);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Play recording 10')).toBeVisible();
  await expect
    .poll(async () => (await adminFirestore.doc(`users/${uid}`).get()).get('audioClipCount'))
    .toBe(10);
  await pressButton(page, 'Back');

  await pressButton(page, 'Record');

  await expect(getText(page, 'Hitherto Premium')).toBeVisible();
});

test('acceptance 4: a trial user transcribes a 20-second clip into the body', async ({page}) => {
  await signInAsNewAccount(page, {premiumState: 'trial'});
  await recordClip(page, 20);

  await pressButton(page, 'Transcribe');
  await fillField(page, 'Entry text', 'Typed meanwhile.');

  await expect(getText(page, 'Text added')).toBeVisible({timeout: 120_000});
  await expect(page.getByRole('textbox', {name: 'Entry text'})).toHaveValue(
    /^Typed meanwhile\.\n\n[A-Z].*river.*brother.*garden.*mountain/s,
  );
});

test('a clip recorded offline plays and seeks after a restart', async ({page, context}) => {
  await signInAsNewAccount(page);
  await context.setOffline(true);
  await recordClip(page, 4);
  await pressButton(page, 'Save');
  await expect(getText(page, '1 recording pending upload')).toBeVisible();
  await context.setOffline(false);
  await page.reload();

  const slider = page.getByRole('slider', {name: 'Position in recording 1'});
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await pressButton(page, 'Play recording 1');

  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await expect(getButton(page, 'Play recording 1')).toBeVisible();
});

test('a kill during a recording is reported, and the draft is restored', async ({page}) => {
  await signInAsNewAccount(page);
  await pressButton(page, 'New entry');
  await fillField(page, 'Entry text', 'Lamps along the harbor wall');
  await pressButton(page, 'Record');
  await waitForRecordedTime(page, 1);

  await page.goto('/');

  await expect(getText(page, 'Your last recording was lost')).toBeVisible();
  await pressButton(page, 'Restore');
  await expect(page.getByRole('textbox', {name: 'Entry text'})).toHaveValue(
    'Lamps along the harbor wall',
  );
});
