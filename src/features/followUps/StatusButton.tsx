import {type ReactElement, useState} from 'react';
import {BadgeButton} from '@/components/ui/Badge';
import {useJournal} from '@/context/journal';
import {STATUS_APPEARANCE} from '@/features/entries/entryAppearance';
import type {Entry} from '@/lib/database/schema/journal';
import {changeStatus} from './followUpRepository';
import {StatusSheets} from './StatusSheets';

export function StatusButton({entry}: {entry: Entry}): ReactElement {
  const journal = useJournal();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheets = (): void => setIsOpen(false);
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
        <StatusSheets
          entry={entry}
          saveStatus={(status, content) => changeStatus(journal, entry.id, status, content)}
          onDone={closeSheets}
          onCancel={closeSheets}
        />
      )}
    </>
  );
}
