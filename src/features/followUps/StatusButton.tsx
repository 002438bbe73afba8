import type {EntryStatus} from '@hitherto/domain/entries/entryTypes';
import {type ReactElement, useState} from 'react';
import {BadgeButton} from '@/components/ui/Badge';
import {OptionSheet} from '@/components/ui/OptionSheet';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {STATUS_APPEARANCE, STATUS_OPTIONS} from '@/features/entries/entryAppearance';
import type {Entry} from '@/lib/database/schema/journal';
import {changeStatus} from './followUpRepository';

export function StatusButton({entry}: {entry: Entry}): ReactElement {
  const journal = useJournal();
  const [isOpen, setIsOpen] = useState(false);
  const change = useAction((status: EntryStatus) => changeStatus(journal, entry.id, status));
  const {label, icon, color} = STATUS_APPEARANCE[entry.status];

  return (
    <>
      <BadgeButton
        label={`Status: ${label}`}
        text={label}
        icon={icon}
        trailingIcon="chevron-down"
        color={color}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Update status"
          options={STATUS_OPTIONS}
          selectedValue={entry.status}
          onSelect={change.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
