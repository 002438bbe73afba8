import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {MonthBucket} from '@hitherto/domain/insights/monthlyCounts';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {AppText} from '@/components/ui/AppText';
import {Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import {formatEntryCount, formatMonth} from '@/lib/formatting';
import type {ColorName} from '@/styles/colors';
import {spacing} from '@/styles/tokens';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
/** The tallest bar reaches full height only from this count. */
const MIN_SCALE_COUNT = 3;
const BAR_RADIUS = 5;
/** Bars from this share of the tallest one take the full color. */
const PEAK_FRACTION = 0.66;

interface MonthBarProps {
  month: MonthBucket;
  maxCount: number;
  color: ColorName;
  onSelect: (monthStart: CalendarDate) => void;
}

function MonthBar({month, maxCount, color, onSelect}: MonthBarProps): ReactElement {
  const {colors} = useTheme();
  const entryCount = month.entryIndexes.length;
  const monthName = formatMonth(month.monthStart);
  const scaleCount = Math.max(maxCount, MIN_SCALE_COUNT);
  const height = Math.max(MIN_BAR_HEIGHT, (entryCount / scaleCount) * MAX_BAR_HEIGHT);
  const label = `${monthName}, ${formatEntryCount(entryCount)}`;

  // Twelve columns leave no room to scale the text; the list view scales instead.
  const textProps = {variant: 'caption', color: 'textSecondary', allowFontScaling: false} as const;
  const content = (
    <>
      <AppText {...textProps} numberOfLines={1} ellipsizeMode="clip">
        {entryCount > 0 ? entryCount : ''}
      </AppText>
      <Svg width="76%" height={height}>
        <Rect
          width="100%"
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={colors[color]}
          opacity={entryCount / maxCount >= PEAK_FRACTION ? 1 : 0.4}
        />
      </Svg>
      <AppText {...textProps}>{monthName[0]}</AppText>
    </>
  );

  return entryCount > 0 ? (
    <Touchable label={label} onPress={() => onSelect(month.monthStart)} style={styles.column}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.column}>
      {content}
    </View>
  );
}

export function MonthBars({
  months,
  ...barProps
}: {months: MonthBucket[]} & Pick<MonthBarProps, 'color' | 'onSelect'>): ReactElement {
  const maxCount = Math.max(1, ...months.map(({entryIndexes}) => entryIndexes.length));
  return (
    <Row gap="none">
      {months.map((month) => (
        <MonthBar key={month.monthStart} month={month} maxCount={maxCount} {...barProps} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    height: MAX_BAR_HEIGHT + 44,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
