import {millisecondsInDay} from 'date-fns/constants';
import type {CalendarDate} from '../dates/calendarDate';
import type {TermCluster} from './clusterTerms';
import type {YieldControl} from './cooccurrence';
import {type DenseRun, findDenseRuns} from './denseRuns';
import {MIN_DATE_CLUSTER_ENTRY_COUNT} from './limits';

/** All entries from one date to another, as inclusive entry indexes. */
export interface EntryRange {
  first: number;
  last: number;
}

const MAX_DATE_CLUSTER_COUNT = 8;
const MAX_DURATION_DAYS = 366;
/** A longer pause ends a run, and counts only this much toward the journal's usual rate. */
const MAX_GAP_DAYS = 60;
/** The raised rates that runs are tested for, as multiples of the usual rate or odds. */
const ENTRY_RATE_RATIO = 2.5;
const THEME_ODDS_RATIO = 6;

/** A date without a time parses as UTC, so every day has the same length. */
function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / millisecondsInDay;
}

/** A longer journal has more runs by chance, so it needs stronger evidence. */
function getMinScore(entryCount: number): number {
  return 1.15 * Math.log(entryCount);
}

/** Finds runs where entries come faster than usual (a Poisson model over days). */
function findEntryRuns(days: number[]): DenseRun[] {
  const gaps = days.map((day, index) => day - (days[index - 1] ?? day));
  const activeDayCount = gaps.reduce((sum, gap) => sum + Math.min(gap, MAX_GAP_DAYS), 1);
  const dayPenalty = ((ENTRY_RATE_RATIO - 1) * days.length) / activeDayCount;
  const penalties = gaps.map((gap) => (gap > MAX_GAP_DAYS ? Infinity : gap * dayPenalty));
  // The gaps inside a run cover all of its days but one.
  const minScore = getMinScore(days.length) + dayPenalty;
  return findDenseRuns(penalties, Math.log(ENTRY_RATE_RATIO), minScore);
}

/** Finds runs where a theme fills more entries than usual (a Bernoulli model over entries). */
function findThemeRuns(entryIndexes: number[], days: number[], minScore: number): DenseRun[] {
  const missPenalty = Math.log1p(((THEME_ODDS_RATIO - 1) * entryIndexes.length) / days.length);
  const penalties = entryIndexes.map((entryIndex, index) => {
    const previous = index > 0 ? entryIndexes[index - 1]! : entryIndex;
    const isPause = days[entryIndex]! - days[previous]! > MAX_GAP_DAYS;
    return isPause ? Infinity : (entryIndex - previous - 1) * missPenalty;
  });
  return findDenseRuns(penalties, Math.log(THEME_ODDS_RATIO) - missPenalty, minScore)
    .filter(({first, last}) => last - first + 1 >= MIN_DATE_CLUSTER_ENTRY_COUNT)
    .map(({first, last, score}) => ({
      first: entryIndexes[first]!,
      last: entryIndexes[last]!,
      score,
    }));
}

function extendToWholeDays({first, last}: EntryRange, days: number[]): EntryRange {
  return {first: days.indexOf(days[first]!), last: days.lastIndexOf(days[last]!)};
}

function isPlausible({first, last}: EntryRange, days: number[]): boolean {
  const entryCount = last - first + 1;
  const durationDays = days[last]! - days[first]!;
  const isPartOfJournal = entryCount >= MIN_DATE_CLUSTER_ENTRY_COUNT && entryCount < days.length;
  // Entries of one single day are usually a backlog that was typed in at once.
  return isPartOfJournal && durationDays > 0 && durationDays <= MAX_DURATION_DAYS;
}

function isMostlyShared(left: EntryRange, right: EntryRange): boolean {
  const sharedCount = Math.min(left.last, right.last) - Math.max(left.first, right.first) + 1;
  const smallerCount = Math.min(left.last - left.first, right.last - right.first) + 1;
  return sharedCount > smallerCount / 3;
}

/** Returns the strongest runs of dates where entries or one of `clusters` gather, newest first. */
export async function findDateClusters(
  entryDates: CalendarDate[],
  clusters: TermCluster[],
  yieldControl: YieldControl,
): Promise<EntryRange[]> {
  const days = entryDates.map(toDayNumber);
  await yieldControl();
  const runs = findEntryRuns(days);
  // Each further theme is another chance of a coincidence.
  const minThemeScore = getMinScore(days.length) + Math.log(clusters.length) / 2;
  for (const {entryIndexes} of clusters) {
    await yieldControl();
    runs.push(...findThemeRuns(entryIndexes, days, minThemeScore));
  }

  const ranges: EntryRange[] = [];
  for (const run of runs.sort((left, right) => right.score - left.score)) {
    if (ranges.length === MAX_DATE_CLUSTER_COUNT) break;
    if (!isPlausible(run, days) || ranges.some((range) => isMostlyShared(range, run))) continue;
    ranges.push(extendToWholeDays(run, days));
  }
  return ranges.sort((left, right) => right.last - left.last);
}
