import {isBackupReminderDue} from '@hitherto/domain/backup/backupReminder';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {IconTile} from '@/components/ui/IconTile';
import {Column, Row} from '@/components/ui/Layout';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {formatEntryCount} from '@/lib/formatting';
import {BackupOverlay} from './BackupOverlay';
import {dismissBackupReminder} from './backupStatusRepository';
import {useBackupStatus} from './useBackupStatus';
import {useCreateBackup} from './useCreateBackup';

export function BackupReminder(): ReactElement | null {
  const journal = useJournal();
  const {data: status} = useBackupStatus();
  const backup = useCreateBackup();
  const dismiss = useAction(() => dismissBackupReminder(journal));
  if (!status || !isBackupReminderDue(status, journal.clock.getTime())) return null;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="archive" />
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="bodyStrong">
            Keep your journal safe
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {formatEntryCount(status.newEntryCount)} aren’t in a backup yet.
          </AppText>
        </Column>
      </Row>
      <Row isWrapping>
        <Button label="Remind me later" variant="text" isCompact isFlexible onPress={dismiss.run} />
        <Button label="Back up" variant="outline" isCompact isFlexible onPress={backup.run} />
      </Row>
      <BackupOverlay backup={backup} />
    </Card>
  );
}
