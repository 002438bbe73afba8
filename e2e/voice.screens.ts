import type {Page} from '@playwright/test';
import {fillField, getButton, getText, pressButton, signInAsNewAccount} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';
import {
  MICROPHONE_LAUNCH_OPTIONS,
  prepareMicrophoneAudio,
  recordClip,
  waitForRecordedTime,
} from './support/microphone';

test.use({launchOptions: MICROPHONE_LAUNCH_OPTIONS});
test.beforeAll(prepareMicrophoneAudio);

/** The browser's recorder measures its duration with Date.now. */
function advanceRecordedTime(page: Page, offsetSec: number): Promise<void> {
  return page.evaluate((offsetMs) => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, offsetSec * 1000);
}

async function captureClip(page: Page, name: string): Promise<void> {
  await page.setViewportSize({width: 320, height: 640});
  await getButton(page, 'Delete recording 1').evaluate((button) =>
    button.scrollIntoView({block: 'center'}),
  );
  await captureScreen(page, name);
}

test('recorder', async ({page}) => {
  await signInAsNewAccount(page);
  await pressButton(page, 'Record');
  await waitForRecordedTime(page, 7);
  await captureScreen(page, 'voice-recording');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'voice-paused');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'voice-discard');
  await pressButton(page, 'Keep it');

  const [minutes = 0, seconds = 0] = (await page.getByRole('timer').innerText())
    .split(':')
    .map(Number);
  await pressButton(page, 'Resume');
  await waitForRecordedTime(page, seconds + 1);
  await advanceRecordedTime(page, 160 - minutes * 60 - seconds);
  await pressButton(page, 'Pause');
  await captureScreen(page, 'voice-cap-warning');
  await pressButton(page, 'Resume');
  await expect(getText(page, 'That’s the 3-minute limit')).toBeVisible();
  await captureScreen(page, 'voice-cap');
  await pressButton(page, 'Done');
  await captureClip(page, 'voice-editor');

  await pressButton(page, 'Record');
  await waitForRecordedTime(page, 1);
  await page.goto('/');
  await expect(getText(page, 'Your last recording was lost')).toBeVisible();
  await captureScreen(page, 'voice-lost');
});

test('microphone refused', async ({page}) => {
  await signInAsNewAccount(page);
  await page.evaluate(() => {
    navigator.permissions.query = async () => ({state: 'denied'}) as PermissionStatus;
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('NotAllowedError'));
  });
  await pressButton(page, 'Record');
  await expect(getText(page, 'The microphone is off')).toBeVisible();
  await captureScreen(page, 'voice-refused');
});

test('transcription', async ({page, context}) => {
  await signInAsNewAccount(page, {premiumState: 'trial'});
  await recordClip(page, 14);
  await fillField(page, 'Entry text', 'Woke at three with this.');
  await context.setOffline(true);
  await pressButton(page, 'Transcribe');
  await expect(getText(page, 'Recording added')).toBeHidden();
  await captureClip(page, 'voice-offline');
  await context.setOffline(false);

  // The request is held until its screen has been captured.
  await page.route('**/transcribeAudio', async (route) => {
    await captureClip(page, 'voice-transcribing');
    await route.continue();
  });
  await pressButton(page, 'Retry');
  await expect(getText(page, 'Text added')).toBeVisible({timeout: 180_000});
  await expect(getText(page, 'Your transcript is ready')).toBeHidden();
  await captureClip(page, 'voice-transcribed');

  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit entry')).toBeVisible();
  await page.getByRole('slider').last().click();
  await captureClip(page, 'voice-entry');
  await pressButton(page, 'View transcript');
  await captureScreen(page, 'voice-transcript');
  await expect(getButton(page, 'Add to entry text')).toBeHidden();
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Delete recording 1');
  await captureScreen(page, 'voice-delete');
});
