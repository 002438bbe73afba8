import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Dialog} from '@/components/ui/Dialog';
import {formatSkippedCount} from './transferText';
import {TransferSheet} from './TransferSheet';
import type {BackupAction} from './useCreateBackup';

/** Shows a backup's progress, then asks whether the file was saved. */
export function BackupOverlay({backup}: {backup: BackupAction}): ReactElement {
  if (!backup.unconfirmedBackup) {
    return <TransferSheet title="Making your backup" transfer={backup.transfer} />;
  }

  const {missingFileCount} = backup.unconfirmedBackup;
  return (
    <Dialog
      icon="archive"
      title="Is your backup saved?"
      message="Keep it somewhere private, away from this phone. Anyone who has the file can read it."
      cancelLabel="Not yet"
      confirmLabel="Yes, it’s saved"
      onConfirm={backup.confirm}
      onClose={backup.dismiss}
    >
      {missingFileCount > 0 && (
        <AppText variant="detailStrong" color="word" isCentered>
          It leaves out {formatSkippedCount('missingFile', missingFileCount)} that this phone no
          longer has, so keep your older backups too.
        </AppText>
      )}
      <Button
        label="Choose where to save it"
        icon="share-outline"
        variant="text"
        isCompact
        onPress={backup.shareAgain}
      />
    </Dialog>
  );
}
