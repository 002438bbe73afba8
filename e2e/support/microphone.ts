import {expect, type LaunchOptions, type Page} from '@playwright/test';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {synthesizeSpeech} from '../../dev/testing/synthesizeSpeech';
import {CACHE_DIRECTORY} from '../../scripts/paths';
import {getButton, pressButton} from './actions';

const SPEECH_PATH = path.join(CACHE_DIRECTORY, 'e2e', 'microphone.wav');

const SPOKEN_TEXT =
  'I was standing in the house where I grew up. A river ran under the front door, and everything ' +
  'it touched turned green. My brother was waiting in the garden with a lamp in his hand. ' +
  'We walked up the mountain together and prayed until the morning.';

/** Chromium plays SPOKEN_TEXT into each recording, in a loop. */
export const MICROPHONE_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH,
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-audio-capture=${SPEECH_PATH}`,
  ],
};

export async function prepareMicrophoneAudio(): Promise<void> {
  await mkdir(path.dirname(SPEECH_PATH), {recursive: true});
  await synthesizeSpeech(SPOKEN_TEXT, SPEECH_PATH);
}

export async function waitForRecordedTime(page: Page, durationSec: number): Promise<void> {
  const readSeconds = async (): Promise<number> =>
    Number((await page.getByRole('timer').innerText()).split(':')[1]);
  await expect.poll(readSeconds, {intervals: [100]}).toBeGreaterThanOrEqual(durationSec);
}

/** Presses Record, on Home or in the editor, and then Stop. */
export async function recordClip(page: Page, durationSec: number): Promise<void> {
  await pressButton(page, 'Record');
  await waitForRecordedTime(page, durationSec);
  await pressButton(page, 'Stop');
  await expect(getButton(page, 'Stop')).toBeHidden();
}
