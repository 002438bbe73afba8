import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {Chip} from '@/components/ui/Chip';
import {ChipRow} from '@/components/ui/ChipRow';
import {Row} from '@/components/ui/Layout';
import {type DayMarker, MonthCalendar} from '@/components/ui/MonthCalendar';
import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useJournalQuery, useToday} from '@/context/journal';
import {useTheme} from '@/context/theme';
import {KIND_OPTIONS} from '@/features/entries/entryAppearance';
import {EntryList} from '@/features/entries/EntryList';
import {entries} from '@/lib/database/schema/journal';
import {formatEntryCount, formatLongDate, formatMonth} from '@/lib/formatting';
import type {ColorName} from '@/styles/colors';
import {spacing} from '@/styles/tokens';
import {listDayKinds, listYears} from './calendarRepository';

function Dot({color}: {color: ColorName}): ReactElement {
  const {colors} = useTheme();
  return <View style={[styles.dot, {backgroundColor: colors[color]}]} />;
}

function KindLegend(): ReactElement {
  return (
    <Row gap="md" isWrapping style={styles.legend}>
      {KIND_OPTIONS.map(({value, shortLabel, color}) => (
        <Row key={value} gap="xs">
          <Dot color={color} />
          <AppText variant="caption" color="textSecondary">
            {shortLabel}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

/** Lists the visible month's entries, or the selected day's. */
export function CalendarScreen(): ReactElement {
  const [visibleDate, setVisibleDate] = useState(useToday());
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const {data: years = []} = useJournalQuery(['years'], [entries], listYears);
  const {data: dayKinds = []} = useJournalQuery(['dayKinds', visibleDate], [entries], (journal) =>
    listDayKinds(journal, visibleDate),
  );

  function showMonth(date: CalendarDate): void {
    setVisibleDate(date);
    setSelectedDate(null);
  }

  function getDayMarker(date: CalendarDate): DayMarker | undefined {
    const kinds = KIND_OPTIONS.filter(({value}) =>
      dayKinds.some(({occurredAt, kind}) => occurredAt === date && kind === value),
    );
    if (kinds.length === 0) return undefined;
    return {
      description: kinds.map(({label}) => label).join(', '),
      content: (
        <Row style={styles.dots}>
          {kinds.map(({value, color}) => (
            <Dot key={value} color={color} />
          ))}
        </Row>
      ),
    };
  }

  return (
    <Screen>
      <ScreenHeader navigation="back" title="Calendar" isCompact />
      <EntryList
        filter={{datePrefix: selectedDate ?? visibleDate.slice(0, 7)}}
        header={
          <>
            <ChipRow>
              {years.map(({year, entryCount, lastDate}) => (
                <Chip
                  key={year}
                  text={year}
                  label={`${year}, ${formatEntryCount(entryCount)}`}
                  isSelected={visibleDate.startsWith(year)}
                  onPress={() => showMonth(lastDate ?? visibleDate)}
                />
              ))}
            </ChipRow>
            <Card style={styles.card}>
              <MonthCalendar
                visibleDate={visibleDate}
                onVisibleDateChange={showMonth}
                selectedDate={selectedDate}
                onSelect={(date) => setSelectedDate(date === selectedDate ? null : date)}
                getDayMarker={getDayMarker}
              />
              <KindLegend />
            </Card>
          </>
        }
        emptyState={
          <AppText color="textSecondary" isCentered style={styles.emptyText}>
            {selectedDate
              ? `Nothing recorded on ${formatLongDate(selectedDate)}. Choose a day with a dot.`
              : `Nothing recorded in ${formatMonth(visibleDate)}.`}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.xs, paddingTop: spacing.sm, gap: 0},
  dots: {gap: 2, marginTop: 1},
  dot: {width: 6, height: 6, borderRadius: 3},
  legend: {justifyContent: 'center'},
  emptyText: {paddingTop: spacing.lg},
});
