import type {BackupStatus} from '@hitherto/domain/backup/backupReminder';
import type {UseQueryResult} from '@tanstack/react-query';
import {useJournalQuery} from '@/context/journal';
import {entries} from '@/lib/database/schema/journal';
import {storedValues} from '@/lib/database/schema/storedValues';
import {getBackupStatus} from './backupStatusRepository';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useJournalQuery(['backupStatus'], [entries, storedValues], getBackupStatus);
}
