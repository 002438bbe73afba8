import {useState} from 'react';
import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';
import {type Action, useAction} from '@/context/useAction';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {recordNewBackup} from './backupStatusRepository';
import {type Backup, createBackup} from './createBackup';
import {getFailureText} from './transferText';
import {type Transfer, useTransfer} from './useTransfer';

/** Render a BackupOverlay with it. */
export interface BackupAction extends Action<[]> {
  transfer: Transfer;
  /** The share sheet does not report its outcome, so a backup counts once the user confirms it. */
  unconfirmedBackup: Backup | null;
  confirm: () => void;
  shareAgain: () => void;
  dismiss: () => void;
}

export function showTransferFailure(error: unknown): void {
  const {title, message} = getFailureText(error);
  showToast({message: `${title}. ${message}`, tone: 'error'});
}

export function useCreateBackup(): BackupAction {
  const journal = useJournal();
  const {documents} = useServices();
  const transfer = useTransfer();
  const [unconfirmedBackup, setUnconfirmedBackup] = useState<Backup | null>(null);

  async function shareBackup(backup: Backup | null): Promise<void> {
    if (!backup) return;
    // On iOS an open dialog would cover the share sheet.
    setUnconfirmedBackup(null);
    await documents.shareDocument(backup);
    setUnconfirmedBackup(backup);
  }

  const create = useAction(
    async () => shareBackup(await transfer.run((monitor) => createBackup(journal, monitor))),
    showTransferFailure,
  );
  const shareAgain = useAction(() => shareBackup(unconfirmedBackup), showTransferFailure);
  const confirm = useAction(async () => {
    if (!unconfirmedBackup) return;
    await recordNewBackup(journal, unconfirmedBackup.summary);
    setUnconfirmedBackup(null);
    playSuccessHaptic();
    showToast({message: 'Your journal is backed up', tone: 'success'});
  });

  return {
    ...create,
    transfer,
    unconfirmedBackup,
    confirm: confirm.run,
    shareAgain: shareAgain.run,
    dismiss: () => setUnconfirmedBackup(null),
  };
}
