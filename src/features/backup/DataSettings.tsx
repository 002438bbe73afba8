import type {BackupStatus} from '@hitherto/domain/backup/backupReminder';
import {toCalendarDate} from '@hitherto/domain/dates/calendarDate';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {Column} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {ListGroup} from '@/components/ui/Section';
import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {useAction} from '@/context/useAction';
import {formatCount, formatLongDate} from '@/lib/formatting';
import {BackupOverlay} from './BackupOverlay';
import {exportJson} from './createBackup';
import {TransferSheet} from './TransferSheet';
import {useBackupStatus} from './useBackupStatus';
import {showTransferFailure, useCreateBackup} from './useCreateBackup';
import {useTransfer} from './useTransfer';

function formatBackupStatus({lastBackup, newEntryCount}: BackupStatus): string {
  if (!lastBackup) return 'No backup yet';
  const dateText = `Last backup: ${formatLongDate(toCalendarDate(lastBackup.backedUpAt))}`;
  if (newEntryCount === 0) return dateText;
  return `${dateText}\n${formatCount(newEntryCount, 'new entry', 'new entries')} since then`;
}

export function DataSettings(): ReactElement {
  const journal = useJournal();
  const {documents} = useServices();
  const {data: status} = useBackupStatus();
  const backup = useCreateBackup();
  const exportTransfer = useTransfer();
  const exportAction = useAction(async () => {
    const file = await exportTransfer.run((monitor) => exportJson(journal, monitor));
    if (file) await documents.shareDocument(file);
  }, showTransferFailure);

  return (
    <Column gap="none">
      <ListGroup title="Your data">
        <ListRow
          icon="archive"
          title="Back up now"
          subtitle={status && formatBackupStatus(status)}
          onPress={backup.run}
        />
        <ListRow
          icon="refresh"
          title="Restore a backup"
          subtitle="Adds to what is already here"
          onPress={() => router.navigate('/restore')}
        />
        <ListRow
          icon="share"
          title="Export as JSON"
          subtitle="Your words, without photos or recordings"
          onPress={exportAction.run}
        />
        <ListRow
          icon="download"
          title="Import from Day One"
          subtitle="With photos and recordings"
          onPress={() => router.navigate('/import')}
        />
      </ListGroup>
      <BackupOverlay backup={backup} />
      <TransferSheet title="Making your export" transfer={exportTransfer} />
    </Column>
  );
}
