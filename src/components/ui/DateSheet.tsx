import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {type ReactElement, useState} from 'react';
import {MonthCalendar} from './MonthCalendar';
import {Sheet} from './Sheet';

interface DateSheetProps {
  title: string;
  selectedDate: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Picks one day and closes. */
export function DateSheet({
  title,
  onSelect,
  onClose,
  ...calendarProps
}: DateSheetProps): ReactElement {
  const [visibleDate, setVisibleDate] = useState(calendarProps.selectedDate);
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        {...calendarProps}
        visibleDate={visibleDate}
        onVisibleDateChange={setVisibleDate}
        onSelect={(date) => {
          onClose();
          onSelect(date);
        }}
      />
    </Sheet>
  );
}
