import {type CalendarDate, calendarDateSchema} from '@hitherto/domain/dates/calendarDate';
import type {Theme} from '@hitherto/domain/insights/computePatterns';
import {filterByMonth} from '@hitherto/domain/insights/monthlyCounts';
import type {IconName} from '@/components/ui/Icon';
import {STATUS_OPTIONS} from '@/features/entries/entryAppearance';
import type {EntryFilter} from '@/features/entries/entryListRepository';
import {formatMonth} from '@/lib/formatting';
import type {Insights} from './insightsRepository';
import {formatDateRange} from './insightsText';

/** Names a count on the Insights tab. It is also the parameters of the route that lists it. */
export type EntrySelector = {
  type: 'theme' | 'word' | 'dateCluster' | 'scripture' | 'status';
  /** The item's `key`, or a status. */
  id: string;
  /** Narrows a theme to one bar of its chart. */
  monthStart?: CalendarDate;
};

interface EntrySelection {
  title: string;
  icon: IconName;
  entryCount: number;
  filter: EntryFilter;
  /** Set when the selection is a whole theme. */
  theme?: Theme;
}

type Result = NonNullable<Insights['result']>;

function selectIndexes(
  {patterns}: Result,
  title: string,
  icon: IconName,
  entryIndexes: number[],
): EntrySelection {
  const entryIds = entryIndexes.map((entryIndex) => patterns.entryIds[entryIndex]!);
  return {title, icon, entryCount: entryIds.length, filter: {entryIds}};
}

function selectTheme(result: Result, {id, monthStart}: EntrySelector): EntrySelection | undefined {
  const theme = result.patterns.themes.find(({key}) => key === id);
  if (!theme) return undefined;
  // A link can carry any text as `monthStart`.
  if (!monthStart || !calendarDateSchema.safeParse(monthStart).success) {
    return {...selectIndexes(result, theme.label, 'sparkles', theme.entryIndexes), theme};
  }
  const entryIndexes = filterByMonth(theme.entryIndexes, result.patterns.entryDates, monthStart);
  const title = `${theme.label}, ${formatMonth(monthStart)}`;
  return selectIndexes(result, title, 'bar-chart', entryIndexes);
}

/** Returns undefined when the selector names nothing that the tab shows. */
export function selectEntries(
  {result, statusCounts}: Insights,
  selector: EntrySelector,
): EntrySelection | undefined {
  if (!result) return undefined;
  const {recurringWords, dateClusters, scriptures} = result.patterns;
  switch (selector.type) {
    case 'theme':
      return selectTheme(result, selector);
    case 'word': {
      const word = recurringWords.find(({key}) => key === selector.id);
      return word && selectIndexes(result, `“${word.label}”`, 'text', word.entryIndexes);
    }
    case 'dateCluster': {
      const cluster = dateClusters.find(({key}) => key === selector.id);
      if (!cluster) return undefined;
      const title = formatDateRange(cluster.startDate, cluster.endDate);
      return selectIndexes(result, title, 'partly-sunny', cluster.entryIndexes);
    }
    case 'scripture': {
      const scripture = scriptures.find(({key}) => key === selector.id);
      return scripture && selectIndexes(result, scripture.label, 'book', scripture.entryIndexes);
    }
    case 'status': {
      const option = STATUS_OPTIONS.find(({value}) => value === selector.id);
      if (!option) return undefined;
      const {value: status, label: title, icon} = option;
      return {title, icon, entryCount: statusCounts[status], filter: {status}};
    }
  }
}
