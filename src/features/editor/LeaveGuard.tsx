import {useNavigation} from 'expo-router';
import {type NavigationAction, usePreventRemove} from 'expo-router/react-navigation';
import {type ReactElement, useState} from 'react';
import {Dialog} from '@/components/ui/Dialog';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {discardDraft, getDraft} from './draftRepository';
import type {DraftAutosave} from './useDraftAutosave';

interface LeaveGuardProps {
  entryId: string;
  autosave: DraftAutosave;
}

/** Asks whether to keep the draft when Close or Android's Back would leave unsaved work. */
export function LeaveGuard({entryId, autosave}: LeaveGuardProps): ReactElement | null {
  const journal = useJournal();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const discard = useAction(async (action: NavigationAction) => {
    await autosave.finishDraft(() => discardDraft(journal, entryId));
    navigation.dispatch(action);
  });

  const requestLeave = useAction(async (action: NavigationAction) => {
    const isStored = await autosave.saveDraftNow();
    if (isStored && !(await getDraft(journal, entryId))) await discard.run(action);
    else setBlockedAction(action);
  });

  usePreventRemove(true, ({data: {action}}) => {
    if (autosave.isFinished()) navigation.dispatch(action);
    else void requestLeave.run(action);
  });

  if (!blockedAction) return null;
  if (autosave.status === 'failed') {
    return (
      <Dialog
        icon="warning"
        title="Your draft didn’t save"
        message="Your phone may be out of space. If you leave now, your latest changes are lost."
        cancelLabel="Keep writing"
        confirmLabel="Leave"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    );
  }
  return (
    <Dialog
      icon="document-text"
      title="Keep this draft?"
      message="A draft waits for you on Home. Discarding also removes its new photos and recordings."
      cancelLabel="Discard"
      onCancel={() => discard.run(blockedAction)}
      confirmLabel="Keep draft"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
