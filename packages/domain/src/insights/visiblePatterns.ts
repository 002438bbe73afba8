import type {CalendarDate} from '../dates/calendarDate';
import type {DateCluster, Patterns, TermUsage, Theme} from './computePatterns';
import {
  MAX_VISIBLE_THEME_COUNT,
  MIN_DATE_CLUSTER_ENTRY_COUNT,
  MIN_THEME_ENTRY_COUNT,
} from './limits';

export interface VisibleDateCluster {
  /** Stays the same when a deletion moves `startDate`. */
  key: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  themeLabels: string[];
  entryIndexes: number[];
}

/** Every count on the screen is the length of an `entryIndexes`, so it equals its list. */
export interface VisiblePatterns extends Pick<Patterns, 'entryIds' | 'entryDates'> {
  entryCount: number;
  themes: Theme[];
  recurringWords: TermUsage[];
  dateClusters: VisibleDateCluster[];
  scriptures: TermUsage[];
}

interface PatternFilter {
  existingEntryIds: Set<string>;
  hiddenTermKeys: Set<string>;
}

const MAX_VISIBLE_WORD_COUNT = 15;
const MAX_VISIBLE_SCRIPTURE_COUNT = 5;
const MAX_THEME_LABEL_COUNT = 3;

function sortByEntryCount<Usage extends TermUsage>(usages: Usage[]): Usage[] {
  return usages.sort((left, right) => right.entryIndexes.length - left.entryIndexes.length);
}

/** Removes deleted entries and hidden themes from a stored result, without a recompute. */
export function selectVisiblePatterns(
  {entryIds, entryDates, themes, recurringWords, dateClusters, scriptures}: Patterns,
  {existingEntryIds, hiddenTermKeys}: PatternFilter,
): VisiblePatterns {
  const isExisting = entryIds.map((entryId) => existingEntryIds.has(entryId));
  const entryCount = isExisting.filter(Boolean).length;
  const keepExisting = (entryIndexes: number[]): number[] =>
    entryCount === entryIds.length
      ? entryIndexes
      : entryIndexes.filter((index) => isExisting[index]);

  const selectUsages = <Usage extends TermUsage>(usages: Usage[], maxCount: number): Usage[] =>
    usages
      .filter(({key}) => !hiddenTermKeys.has(key))
      .map((usage) => ({...usage, entryIndexes: keepExisting(usage.entryIndexes)}))
      .filter(({entryIndexes}) => entryIndexes.length >= MIN_THEME_ENTRY_COUNT)
      .slice(0, maxCount);

  const selectDateCluster = ({first, last, leadingThemes}: DateCluster): VisibleDateCluster[] => {
    const entryIndexes = keepExisting(
      Array.from({length: last - first + 1}, (_, offset) => first + offset),
    );
    if (entryIndexes.length < MIN_DATE_CLUSTER_ENTRY_COUNT) return [];
    const startDate = entryDates[entryIndexes[0]!]!;
    const endDate = entryDates[entryIndexes.at(-1)!]!;
    const themeLabels = selectUsages(leadingThemes, MAX_THEME_LABEL_COUNT).map(({label}) => label);
    return [{key: `${first}-${last}`, startDate, endDate, themeLabels, entryIndexes}];
  };

  return {
    entryIds,
    entryDates,
    entryCount,
    themes: selectUsages(themes, MAX_VISIBLE_THEME_COUNT),
    recurringWords: sortByEntryCount(selectUsages(recurringWords, MAX_VISIBLE_WORD_COUNT)),
    dateClusters: dateClusters.flatMap(selectDateCluster),
    scriptures: sortByEntryCount(selectUsages(scriptures, MAX_VISIBLE_SCRIPTURE_COUNT)),
  };
}
