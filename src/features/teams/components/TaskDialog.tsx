import {type ReactElement, useState} from 'react';
import {Dialog} from '@/components/ui/Dialog';
import type {IconName} from '@/components/ui/Icon';
import {Notice} from '@/components/ui/Notice';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {getFailureMessage} from '../hooks/useTeamFunctions';

export interface ConfirmedTask {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  run: () => Promise<unknown>;
  successMessage?: string;
}

/** Asks before `run`, and stays open with the cause when it fails. */
export function TaskDialog({
  run,
  successMessage,
  onClose,
  ...dialogProps
}: ConfirmedTask & {onClose: () => void}): ReactElement {
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const task = useAction(
    async () => {
      await run();
      onClose();
      if (successMessage) showToast({message: successMessage});
    },
    (error) => setFailureMessage(getFailureMessage(error)),
  );
  return (
    <Dialog {...dialogProps} isLoading={task.isRunning} onConfirm={task.run} onClose={onClose}>
      {failureMessage && <Notice icon="alert-circle" color="error" title={failureMessage} />}
    </Dialog>
  );
}
