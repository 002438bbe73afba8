import {type CalendarDate, parseCalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {Theme} from '@hitherto/domain/insights/computePatterns';
import {
  CHART_MONTH_COUNT,
  getChartEndDate,
  getMonthStart,
  groupByMonth,
  type MonthBucket,
} from '@hitherto/domain/insights/monthlyCounts';
import {format} from 'date-fns/format';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {Column, Row} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {OptionSheet} from '@/components/ui/OptionSheet';
import {Touchable} from '@/components/ui/Touchable';
import {useToday} from '@/context/journal';
import {formatEntryCount, formatMonth} from '@/lib/formatting';
import {MIN_TOUCH_SIZE, spacing} from '@/styles/tokens';
import {getThemeColor} from './CountBar';
import {MonthBars} from './MonthBars';
import {openInsightEntries} from './openInsightEntries';

interface MonthListProps {
  months: MonthBucket[];
  onSelect: (monthStart: CalendarDate) => void;
}

/** The chart's text alternative, with full-size touch targets. */
function MonthList({months, onSelect}: MonthListProps): ReactElement {
  const usedMonths = months.filter(({entryIndexes}) => entryIndexes.length > 0);
  return (
    <Column gap="none">
      {usedMonths.length === 0 && <ListRow title="No entries in these months" />}
      {usedMonths.map(({monthStart, entryIndexes}) => (
        <ListRow
          key={monthStart}
          title={formatMonth(monthStart)}
          subtitle={formatEntryCount(entryIndexes.length)}
          onPress={() => onSelect(monthStart)}
        />
      ))}
    </Column>
  );
}

function formatShortMonth(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'MMM yyyy');
}

interface ThemeChartProps {
  /** At least one. */
  themes: Theme[];
  entryDates: CalendarDate[];
}

export function ThemeChart({themes, entryDates}: ThemeChartProps): ReactElement {
  const [selection, setSelection] = useState({themeKey: '', yearsBack: 0});
  const [isListShown, setIsListShown] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const theme = themes.find(({key}) => key === selection.themeKey) ?? themes[0]!;
  // A refresh, a deletion or hiding can remove the selected theme.
  const yearsBack = theme.key === selection.themeKey ? selection.yearsBack : 0;
  const endDate = getChartEndDate(entryDates[theme.entryIndexes.at(-1)!]!, useToday());
  const lastMonth = getMonthStart(endDate, -CHART_MONTH_COUNT * yearsBack);
  const months = groupByMonth(theme.entryIndexes, entryDates, lastMonth);
  const firstMonth = months[0]!.monthStart;
  const hasEarlierEntries = entryDates[theme.entryIndexes[0]!]! < firstMonth;
  const openMonth = (monthStart: CalendarDate): void =>
    openInsightEntries({type: 'theme', id: theme.key, monthStart});

  return (
    <Card style={styles.card}>
      <Row style={styles.titleRow}>
        <Touchable
          label={`${theme.label}, month by month`}
          accessibilityHint="Chooses the theme to chart"
          onPress={() => setIsPickerOpen(true)}
          style={styles.titleButton}
        >
          <AppText variant="cardTitle">{theme.label}, month by month</AppText>
          <Icon name="chevron-down" size={16} color="textTertiary" />
        </Touchable>
        <IconButton
          label={isListShown ? 'Show as a chart' : 'Show as a list'}
          icon={isListShown ? 'bar-chart-outline' : 'list-outline'}
          onPress={() => setIsListShown(!isListShown)}
        />
      </Row>
      {isListShown ? (
        <MonthList months={months} onSelect={openMonth} />
      ) : (
        <MonthBars
          months={months}
          color={getThemeColor(themes.indexOf(theme))}
          onSelect={openMonth}
        />
      )}
      <Row isSpaceBetween style={styles.pager}>
        <IconButton
          label="Earlier months"
          icon="chevron-back"
          isDisabled={!hasEarlierEntries}
          onPress={() => setSelection({themeKey: theme.key, yearsBack: yearsBack + 1})}
        />
        <AppText
          variant="captionStrong"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1.5}
        >
          {formatShortMonth(firstMonth)} – {formatShortMonth(lastMonth)}
        </AppText>
        <IconButton
          label="Later months"
          icon="chevron-forward"
          isDisabled={yearsBack === 0}
          onPress={() => setSelection({themeKey: theme.key, yearsBack: yearsBack - 1})}
        />
      </Row>
      {isPickerOpen && (
        <OptionSheet
          title="Chart a theme"
          options={themes.map(({key, label, entryIndexes}) => ({
            value: key,
            label,
            subtitle: formatEntryCount(entryIndexes.length),
          }))}
          selectedValue={theme.key}
          onSelect={(themeKey) => setSelection({themeKey, yearsBack: 0})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.xs},
  titleRow: {marginRight: -spacing.sm},
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pager: {marginHorizontal: -spacing.md},
});
