import {
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@hitherto/domain/dates/calendarDate';
import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {startOfMonth} from 'date-fns/startOfMonth';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@/context/theme';
import {formatLongDate} from '@/lib/formatting';
import {MIN_TOUCH_SIZE, radii} from '@/styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

/** What to draw under a day's number, with its description for screen readers. */
export interface DayMarker {
  description: string;
  content: ReactNode;
}

interface MonthCalendarProps {
  /** Any day of the month to show. */
  visibleDate: CalendarDate;
  onVisibleDateChange: (date: CalendarDate) => void;
  selectedDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  getDayMarker?: (date: CalendarDate) => DayMarker | undefined;
}

export function MonthCalendar({
  visibleDate,
  onVisibleDateChange,
  selectedDate,
  onSelect,
  minDate = '0001-01-01',
  maxDate = '9999-12-31',
  getDayMarker,
}: MonthCalendarProps): ReactElement {
  const {colors} = useTheme();
  const monthStart = startOfMonth(parseCalendarDate(visibleDate));
  const days = eachDayOfInterval({start: monthStart, end: endOfMonth(monthStart)});
  const moveMonths = (monthCount: number): void =>
    onVisibleDateChange(toCalendarDate(addMonths(monthStart, monthCount)));

  return (
    <Column gap="xs">
      <Row gap="none">
        <IconButton
          label="Previous year"
          icon="play-back-outline"
          onPress={() => moveMonths(-12)}
        />
        <IconButton label="Previous month" icon="chevron-back" onPress={() => moveMonths(-1)} />
        <AppText variant="bodyStrong" isCentered aria-live="polite" style={styles.monthName}>
          {format(monthStart, 'MMM yyyy')}
        </AppText>
        <IconButton label="Next month" icon="chevron-forward" onPress={() => moveMonths(1)} />
        <IconButton label="Next year" icon="play-forward-outline" onPress={() => moveMonths(12)} />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="captionStrong"
            color="textTertiary"
            isCentered
            style={styles.cell}
          >
            {initial}
          </AppText>
        ))}
      </Row>
      <Row gap="none" isWrapping style={styles.grid}>
        {Array.from({length: monthStart.getDay()}, (_value, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {days.map((day) => {
          const date = toCalendarDate(day);
          const isSelected = date === selectedDate;
          const marker = getDayMarker?.(date);
          return (
            <Touchable
              key={date}
              label={
                marker ? `${formatLongDate(date)}, ${marker.description}` : formatLongDate(date)
              }
              accessibilityState={{selected: isSelected}}
              disabled={date < minDate || date > maxDate}
              onPress={() => onSelect(date)}
              style={[styles.cell, styles.day]}
            >
              <View style={[styles.dayNumber, isSelected && {backgroundColor: colors.primary}]}>
                <AppText
                  variant="detailStrong"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={1.4}
                >
                  {day.getDate()}
                </AppText>
              </View>
              {marker?.content}
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  monthName: {flex: 1},
  // Six rows in every month keep the month buttons from moving between taps.
  grid: {minHeight: MIN_TOUCH_SIZE * 6, alignContent: 'flex-start'},
  cell: {width: '14.28%'},
  day: {height: MIN_TOUCH_SIZE, alignItems: 'center'},
  dayNumber: {
    width: 30,
    height: 30,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
