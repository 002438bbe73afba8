import {isBackupReminderDue} from '@hitherto/domain/backup/backupReminder';
import {createTaskMonitor} from '@hitherto/domain/backup/taskMonitor';
import {millisecondsInDay} from 'date-fns/constants';
import {createBackupBytes, importBytes} from '../../../dev/testing/backupFixtures';
import {createDayOneEntry, createDayOneJson} from '../../../dev/testing/dayOneFixtures';
import {createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {dismissBackupReminder, getBackupStatus, recordNewBackup} from './backupStatusRepository';
import {createBackup} from './createBackup';

async function createJournal(entryCount) {
  const journal = await createTestJournal();
  for (let index = 0; index < entryCount; index++) await createTestEntry(journal);
  return journal;
}

async function saveBackup(journal) {
  const {summary} = await createBackup(journal, createTaskMonitor());
  await recordNewBackup(journal, summary);
}

async function checkReminderDue(journal, daysFromNow = 0) {
  const now = journal.clock.getTime() + daysFromNow * millisecondsInDay;
  return isBackupReminderDue(await getBackupStatus(journal), now);
}

test.each([
  [9, false],
  [10, true],
])('with %i entries and no backup, the reminder being due is %s', async (entryCount, expected) => {
  expect(await checkReminderDue(await createJournal(entryCount))).toBe(expected);
});

test('a backup ends the reminder', async () => {
  const journal = await createJournal(10);
  await saveBackup(journal);

  expect(await checkReminderDue(journal)).toBe(false);
});

test('a dismissed reminder returns after 30 days', async () => {
  const journal = await createJournal(10);
  await dismissBackupReminder(journal);

  expect([await checkReminderDue(journal, 29), await checkReminderDue(journal, 30)]).toEqual([
    false,
    true,
  ]);
});

test('entries that were just restored count as backed up', async () => {
  const journal = await createTestJournal();
  await importBytes(journal, await createBackupBytes(await createJournal(10)));

  expect(await getBackupStatus(journal)).toMatchObject({newEntryCount: 0});
});

test('an imported entry counts as new, although its date is before the backup', async () => {
  const journal = await createJournal(2);
  await saveBackup(journal);
  await importBytes(journal, createDayOneJson([createDayOneEntry()]));

  expect(await getBackupStatus(journal)).toMatchObject({newEntryCount: 1});
});

test('a new backup replaces one that was made under a clock set ahead', async () => {
  const journal = await createJournal(1);
  journal.clock.setTime(Date.parse('2040-01-01'));
  await saveBackup(journal);
  journal.clock.setTime(Date.parse('2027-01-10'));
  await saveBackup(journal);

  const {lastBackup} = await getBackupStatus(journal);
  expect(lastBackup.backedUpAt).toBeLessThan(Date.parse('2027-01-11'));
});
