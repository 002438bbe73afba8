import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Dialog} from '@/components/ui/Dialog';
import {MenuSheet} from '@/components/ui/MenuSheet';
import {useJournal, useToday} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {STATUS_APPEARANCE} from '@/features/entries/entryAppearance';
import type {Entry, FollowUp} from '@/lib/database/schema/journal';
import {formatShortDate} from '@/lib/formatting';
import {deleteFollowUp, updateFollowUp} from './followUpRepository';
import {FollowUpSheet} from './FollowUpSheet';
import {TimelineRow} from './TimelineRow';

/** A note or a status change. Both can be edited; only a note can be deleted. */
export function FollowUpRow({entry, followUp}: {entry: Entry; followUp: FollowUp}): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const remove = useAction(() => deleteFollowUp(journal, followUp.id));

  const status = followUp.toStatus && STATUS_APPEARANCE[followUp.toStatus];
  const title = status ? `Moved to ${status.label}` : 'Follow-up';
  const dateText = formatShortDate(followUp.occurredAt, today);

  return (
    <>
      <TimelineRow
        icon={status?.icon ?? 'chatbubble'}
        color={status?.color ?? 'vision'}
        title={title}
        dateText={dateText}
        action={{
          label: `${title}, ${dateText}: options`,
          onPress: () => setOpenOverlay(status ? 'edit' : 'menu'),
        }}
      >
        {followUp.text !== '' && (
          <AppText variant="detail" color="textSecondary" selectable>
            {followUp.text}
          </AppText>
        )}
      </TimelineRow>
      {openOverlay === 'menu' && (
        <MenuSheet
          title="This follow-up"
          items={[
            {
              label: 'Edit follow-up',
              icon: 'create-outline',
              onPress: () => setOpenOverlay('edit'),
            },
            {
              label: 'Delete follow-up',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenOverlay('delete'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'edit' && (
        <FollowUpSheet
          entry={entry}
          kind={status ? 'status_change' : 'note'}
          title={status ? title : 'Edit follow-up'}
          followUp={followUp}
          onSubmit={async (values) => {
            await updateFollowUp(journal, followUp.id, values);
            closeOverlay();
          }}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'delete' && (
        <Dialog
          icon="trash"
          title="Delete this follow-up?"
          message="It is erased for good, here and in any team you shared it with."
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
