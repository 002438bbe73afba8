import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@hitherto/domain/dates/calendarDate';
import {add} from 'date-fns/add';
import {type ReactElement, useState} from 'react';
import {DateSheet} from '@/components/ui/DateSheet';
import {Column} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {Sheet} from '@/components/ui/Sheet';
import {useToday} from '@/context/journal';
import {formatLongDate} from '@/lib/formatting';

const TITLE = 'Remind me on…';
const PRESETS = [
  {label: 'In a week', duration: {weeks: 1}},
  {label: 'In a month', duration: {months: 1}},
  {label: 'In a year', duration: {years: 1}},
];

interface ReminderDateSheetProps {
  currentDate: CalendarDate | null;
  /** Null removes the reminder. */
  onSelect: (date: CalendarDate | null) => void;
  onClose: () => void;
}

/** Closes, then reports the chosen date. */
export function ReminderDateSheet({
  currentDate,
  onSelect,
  onClose,
}: ReminderDateSheetProps): ReactElement {
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const tomorrow = addCalendarDays(today, 1);

  function selectDate(date: CalendarDate | null): void {
    onClose();
    onSelect(date);
  }

  if (isCalendarOpen) {
    return (
      <DateSheet
        title={TITLE}
        selectedDate={currentDate && currentDate > today ? currentDate : tomorrow}
        minDate={tomorrow}
        onSelect={onSelect}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <Column gap="none">
        {PRESETS.map(({label, duration}) => {
          const date = toCalendarDate(add(parseCalendarDate(today), duration));
          return (
            <ListRow
              key={label}
              icon="alarm-outline"
              title={label}
              subtitle={formatLongDate(date)}
              trailing={null}
              onPress={() => selectDate(date)}
            />
          );
        })}
        <ListRow
          icon="calendar-outline"
          title="Choose a date"
          onPress={() => setIsCalendarOpen(true)}
        />
        {currentDate && (
          <ListRow
            icon="close-circle-outline"
            color="error"
            title="Remove reminder"
            subtitle={formatLongDate(currentDate)}
            trailing={null}
            onPress={() => selectDate(null)}
          />
        )}
      </Column>
    </Sheet>
  );
}
