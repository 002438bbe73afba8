import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {createDayOneEntry, createDayOneZip} from '../../dev/testing/dayOneFixtures';
import {openTab, pressButton} from './actions';

/** From any tab, makes a backup and returns its bytes, leaving the confirmation open. */
export async function downloadBackup(page: Page): Promise<Uint8Array> {
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  return readFileSync(await (await download).path());
}

export async function chooseFile(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({name, mimeType: 'application/zip', buffer: Buffer.from(bytes)});
}

/** Two valid entries, one with a photo, a recording and a video, and one invalid entry. */
export function createSampleDayOneExport(): Uint8Array {
  const orchard = createDayOneEntry({
    creationDate: '2020-03-29T07:30:00Z',
    timeZone: 'America/Los_Angeles',
    photos: [{identifier: 'P1', md5: 'aa11'}],
    audios: [{identifier: 'A1', md5: 'bb22', duration: 4}],
    videos: [{identifier: 'V1'}],
  });
  return createDayOneZip(
    [
      orchard,
      createDayOneEntry({uuid: 'LAMP', text: 'A lamp in the window'}),
      createDayOneEntry({uuid: 'INVALID', text: {}}),
    ],
    {'photos/aa11.png': readFileSync('assets/icon.png'), 'audios/bb22.wav': createSilentWav(4)},
  );
}

/** 8-bit mono PCM at 8 kHz. */
function createSilentWav(durationSec: number): Uint8Array {
  const samples = Buffer.alloc(durationSec * 8000, 128);
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('1000000001000100401f0000401f000001000800', 16, 'hex');
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
