import {type ReactElement, useState} from 'react';
import {Badge, BadgeButton} from '@/components/ui/Badge';
import {Row} from '@/components/ui/Layout';
import {useToday} from '@/context/journal';
import type {Entry} from '@/lib/database/schema/journal';
import {formatShortDate} from '@/lib/formatting';
import {MIN_TOUCH_SIZE} from '@/styles/tokens';
import {ReminderDateSheet} from './ReminderDateSheet';
import {useResurfacingPreference} from './useResurfacingPreference';

/** Shows an entry's reminder date, or that it is kept out of resurfacing. */
export function ResurfacingBadge({entry}: {entry: Entry}): ReactElement | null {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {setReminderDate} = useResurfacingPreference(entry);

  if (entry.isResurfacingDisabled) {
    // As tall as the badge buttons beside it.
    return (
      <Row style={{minHeight: MIN_TOUCH_SIZE}}>
        <Badge text="Won’t come back" icon="eye-off" />
      </Row>
    );
  }
  if (!entry.reminderDate) return null;
  const text = `Reminder · ${formatShortDate(entry.reminderDate, today)}`;
  return (
    <>
      <BadgeButton label={text} text={text} icon="alarm" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReminderDateSheet
          currentDate={entry.reminderDate}
          onSelect={setReminderDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
