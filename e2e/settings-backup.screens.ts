import {createDayOneEntry, createDayOneZip} from '../dev/testing/dayOneFixtures';
import {
  addSampleJournal,
  getButton,
  getText,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {chooseFile, createSampleDayOneExport, downloadBackup} from './support/backupActions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('backup, restore and import', async ({page}) => {
  await signInAsNewAccount(page);
  await addSampleJournal(page);
  await getButton(page, 'Back up').scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-reminder');

  const backupBytes = await downloadBackup(page);
  await captureScreen(page, 'backup-confirmation');
  await pressButton(page, 'Yes, it’s saved');
  await getButton(page, 'Import from Day One').scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-settings');

  await pressButton(page, 'Restore a backup');
  await captureScreen(page, 'restore-instructions');
  await chooseFile(page, 'hitherto-backup.zip', backupBytes.subarray(0, 100));
  await expect(getText(page, 'This file was cut short')).toBeVisible();
  await captureScreen(page, 'restore-failure');
  await chooseFile(page, 'hitherto-backup-2027-01-10.zip', backupBytes);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'restore-preview');
  await pressButton(page, 'Back');

  await pressButton(page, 'Import from Day One');
  await captureScreen(page, 'import-instructions');
  await chooseFile(page, 'Day One.zip', createSampleDayOneExport());
  await expect(getButton(page, 'Import')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Import');
  await expect(getText(page, 'Your entries are here')).toBeVisible();
  await captureScreen(page, 'import-report');
  await pressButton(page, 'Back');

  await pressButton(page, 'Import from Day One');
  const entries = Array.from({length: 20_000}, (_value, index) =>
    createDayOneEntry({uuid: `${index}`}),
  );
  await chooseFile(page, 'Day One.zip', createDayOneZip(entries));
  await pressButton(page, 'Import');
  await expect(getText(page, 'Saving entries')).toBeVisible();
  await captureScreen(page, 'import-progress');
  await pressButton(page, 'Cancel');
  await expect(getButton(page, 'Cancel')).toBeHidden();
});
