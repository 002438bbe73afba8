import {DELETED_ENTRY_RETENTION_DAYS} from '@hitherto/domain/entries/limits';
import {type ReactElement, useState} from 'react';
import {Dialog} from '@/components/ui/Dialog';
import {MenuSheet} from '@/components/ui/MenuSheet';
import {HeaderButton} from '@/components/ui/ScreenHeader';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {ReminderDateSheet} from '@/features/resurfacing/ReminderDateSheet';
import {
  getResurfacingMenuItems,
  useResurfacingPreference,
} from '@/features/resurfacing/useResurfacingPreference';
import type {Entry} from '@/lib/database/schema/journal';
import {navigateBack} from '@/lib/navigation';
import {deleteEntry, restoreEntry} from './entryDeletionRepository';

interface EntryMenuButtonProps {
  entry: Entry;
  /** Called with true before the entry is deleted, and with false if that fails. */
  onDeletingChange: (isDeleting: boolean) => void;
}

export function EntryMenuButton({entry, onDeletingChange}: EntryMenuButtonProps): ReactElement {
  const journal = useJournal();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'reminder' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const {setReminderDate, toggleResurfacing} = useResurfacingPreference(entry);

  const restore = useAction(() => restoreEntry(journal, entry.id));
  const remove = useAction(async () => {
    onDeletingChange(true);
    try {
      await deleteEntry(journal, entry.id);
    } catch (error) {
      onDeletingChange(false);
      throw error;
    }
    navigateBack();
    showToast({message: 'Entry deleted', action: {label: 'Undo', onPress: restore.run}});
  });

  return (
    <>
      <HeaderButton
        label="More actions"
        icon="ellipsis-horizontal"
        onPress={() => setOpenOverlay('menu')}
      />
      {openOverlay === 'menu' && (
        <MenuSheet
          title="This entry"
          items={[
            ...getResurfacingMenuItems(entry, {
              onRemind: () => setOpenOverlay('reminder'),
              onToggle: toggleResurfacing,
            }),
            {
              label: 'Delete entry',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenOverlay('delete'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'reminder' && (
        <ReminderDateSheet
          currentDate={entry.reminderDate}
          onSelect={setReminderDate}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'delete' && (
        <Dialog
          icon="trash"
          title="Delete this entry?"
          message={`It leaves your journal and any team it was shared with, and is erased for good after ${DELETED_ENTRY_RETENTION_DAYS} days.`}
          confirmLabel="Delete"
          isDestructive
          isLoading={remove.isRunning}
          onConfirm={remove.run}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
