import type {CalendarDate} from '../dates/calendarDate';
import {rankCitedScriptures} from './citedScriptures';
import {createCluster, groupTerms, type TermCluster} from './clusterTerms';
import {findAssociatedPairs, type YieldControl} from './cooccurrence';
import {type EntryRange, findDateClusters} from './dateClusters';
import {MIN_THEME_ENTRY_COUNT} from './limits';
import {type RankedTerm, rankTerms} from './rankTerms';
import type {TermIndex} from './termIndex';

interface TermLabel {
  key: string;
  label: string;
}

export interface TermUsage extends TermLabel {
  /** Ascending indexes into `Patterns.entryIds`. */
  entryIndexes: number[];
}

/** `key` is that of the leading term. An entry counts if it has any of `terms`. */
export interface Theme extends TermUsage {
  terms: TermLabel[];
}

export interface DateCluster extends EntryRange {
  /** The themes that stand out in the range, each with its entries there. */
  leadingThemes: TermUsage[];
}

/** JSON-serializable. Entries are referenced by index, which keeps a stored result small. */
export interface Patterns {
  /** Oldest first. */
  entryIds: string[];
  entryDates: CalendarDate[];
  themes: Theme[];
  recurringWords: TermUsage[];
  dateClusters: DateCluster[];
  scriptures: TermUsage[];
}

const MAX_CLUSTERED_TERM_COUNT = 250;
// More than a screen shows, so that a hidden theme is replaced without a recompute.
const MAX_THEME_COUNT = 24;
const MAX_RECURRING_WORD_COUNT = 36;
const MAX_LEADING_THEME_COUNT = 5;
/** The second term joins a theme's label from this share of the first term's score. */
const MIN_SECOND_LABEL_SCORE_RATIO = 0.5;

function toTermUsage({key, label, entryIndexes}: RankedTerm): TermUsage {
  return {key, label, entryIndexes};
}

function toTheme({terms, entryIndexes}: TermCluster): Theme {
  const [first, second] = terms;
  const isPair = second && second.score >= first.score * MIN_SECOND_LABEL_SCORE_RATIO;
  const label = isPair ? `${first.label} and ${second.label}` : first.label;
  return {
    key: first.key,
    label: label.replace(/^./u, (initial) => initial.toUpperCase()),
    terms: terms.map(({key, label}) => ({key, label})),
    entryIndexes,
  };
}

/** Returns the first index of ascending `values` whose value is at least `minValue`. */
function findLowerBound(values: number[], minValue: number): number {
  let [low, high] = [0, values.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle]! < minValue) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Ranks terms by their score within `range`, weighted by how far they exceed their usual share. */
function toDateCluster(range: EntryRange, terms: RankedTerm[], entryCount: number): DateCluster {
  const rangeShare = (range.last - range.first + 1) / entryCount;
  const leadingThemes = terms
    .map(({key, label, score, entryIndexes: allIndexes}) => {
      const entryIndexes = allIndexes.slice(
        findLowerBound(allIndexes, range.first),
        findLowerBound(allIndexes, range.last + 1),
      );
      const termShare = entryIndexes.length / allIndexes.length;
      const weight = score * termShare * Math.log(termShare / rangeShare);
      return {weight, theme: {key, label, entryIndexes}};
    })
    .filter(({theme}) => theme.entryIndexes.length >= MIN_THEME_ENTRY_COUNT)
    .sort((left, right) => right.weight - left.weight)
    .slice(0, MAX_LEADING_THEME_COUNT)
    .map(({theme}) => theme);
  return {...range, leadingThemes};
}

async function findClusters(
  terms: RankedTerm[],
  entryWordCounts: number[],
  yieldControl: YieldControl,
): Promise<TermCluster[]> {
  const pairs = await findAssociatedPairs(terms, entryWordCounts, yieldControl);
  const clusters: TermCluster[] = [];
  for (const group of groupTerms(terms, pairs)) {
    await yieldControl();
    clusters.push(createCluster(group));
  }
  return clusters.sort((left, right) => right.score - left.score);
}

/** The result depends only on the entries in `index`, never on the clock or the time zone. */
export async function computePatterns(
  index: TermIndex,
  yieldControl: YieldControl = () => {},
): Promise<Patterns> {
  const {entryIds, entryDates} = index;
  const terms = rankTerms(index).slice(0, MAX_CLUSTERED_TERM_COUNT);
  await yieldControl();
  const clusters = await findClusters(terms, index.entryWordCounts, yieldControl);
  const ranges = await findDateClusters(entryDates, clusters, yieldControl);
  await yieldControl();
  return {
    entryIds,
    entryDates,
    themes: clusters.slice(0, MAX_THEME_COUNT).map(toTheme),
    recurringWords: terms
      .filter((term) => term.isWord)
      .slice(0, MAX_RECURRING_WORD_COUNT)
      .map(toTermUsage),
    dateClusters: ranges.map((range) => toDateCluster(range, terms, entryIds.length)),
    scriptures: rankCitedScriptures(index.citations),
  };
}
