import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {EntryStatus} from '@hitherto/domain/entries/entryTypes';
import {type ReactElement, useState} from 'react';
import {OptionList} from '@/components/ui/OptionSheet';
import {Sheet} from '@/components/ui/Sheet';
import {useAction} from '@/context/useAction';
import {STATUS_OPTIONS} from '@/features/entries/entryAppearance';
import type {Entry} from '@/lib/database/schema/journal';
import type {FollowUpContent} from './followUpRepository';
import {FollowUpSheet} from './FollowUpSheet';
import {FulfillmentCelebration} from './FulfillmentCelebration';

interface StatusSheetsProps {
  entry: Entry;
  saveStatus: (status: EntryStatus, content?: FollowUpContent) => Promise<void>;
  /** Called after a status was saved and any celebration was dismissed. */
  onDone: () => void;
  onCancel: () => void;
}

/** Picks a status. A change to fulfilled first asks what happened, then celebrates. */
export function StatusSheets({
  entry,
  saveStatus,
  onDone,
  onCancel,
}: StatusSheetsProps): ReactElement {
  const [isAskingOutcome, setIsAskingOutcome] = useState(false);
  const [fulfilledAt, setFulfilledAt] = useState<CalendarDate | null>(null);

  const selectStatus = useAction(async (status: EntryStatus) => {
    if (status === 'fulfilled' && entry.status !== 'fulfilled') {
      setIsAskingOutcome(true);
      return;
    }
    await saveStatus(status);
    onDone();
  });

  if (fulfilledAt)
    return <FulfillmentCelebration entry={entry} fulfilledAt={fulfilledAt} onClose={onDone} />;
  if (isAskingOutcome) {
    return (
      <FollowUpSheet
        entry={entry}
        kind="status_change"
        title="How was it fulfilled?"
        submitLabel="Mark fulfilled"
        onSubmit={async (values) => {
          await saveStatus('fulfilled', values);
          setFulfilledAt(values.occurredAt);
        }}
        onClose={onCancel}
      />
    );
  }
  return (
    <Sheet title="Update status" onClose={onCancel}>
      <OptionList
        options={STATUS_OPTIONS}
        selectedValue={entry.status}
        onSelect={selectStatus.run}
      />
    </Sheet>
  );
}
