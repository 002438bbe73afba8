import type {CalendarDate} from '../dates/calendarDate';
import type {Passage} from '../scripture/scriptureRef';
import type {Citation} from './citedScriptures';
import type {EntryTerms} from './extractEntryTerms';
import {SpellingCounter, type SpellingCount} from './spellingCounter';

export interface DatedEntryTerms {
  id: string;
  occurredAt: CalendarDate;
  terms: EntryTerms;
  scriptureRefs?: Passage[];
}

/** A word with all its forms, together with the tag of the same name. */
export interface Term {
  key: string;
  /** Ascending indexes into `TermIndex.entryIds`. */
  entryIndexes: number[];
  /** The number of entries that use the word. */
  wordEntryCount: number;
  /** The number of entries that use the word more than once. */
  repeatedEntryCount: number;
  /** The other entries that use the word spell it as `key`. */
  wordSpellings: SpellingCount[];
  tagSpellings: SpellingCount[];
}

function incrementCount(countByKey: Map<string, number>, key: string): void {
  countByKey.set(key, (countByKey.get(key) ?? 0) + 1);
}

/** An inverted index of a journal, or of a team's shared entries. */
export class TermIndex {
  readonly entryIds: string[] = [];
  readonly entryDates: CalendarDate[] = [];
  readonly entryWordCounts: number[] = [];
  readonly citations: Citation[] = [];
  wordCount = 0;
  private readonly entryIndexesByKey = new Map<string, number[]>();
  private readonly repeatedEntryCountByKey = new Map<string, number>();
  private readonly tagOnlyEntryCountByKey = new Map<string, number>();
  private readonly wordSpellings = new SpellingCounter();
  private readonly tagSpellings = new SpellingCounter();

  /** Entries must be added in ascending order of `occurredAt`. */
  addEntry({id, occurredAt, terms, scriptureRefs = []}: DatedEntryTerms): void {
    const entryIndex = this.entryIds.push(id) - 1;
    this.entryDates.push(occurredAt);
    this.entryWordCounts.push(terms.wordCount);
    this.wordCount += terms.wordCount;

    this.addPostings(terms.wordKeys, entryIndex);
    for (const key of terms.repeatedKeys) incrementCount(this.repeatedEntryCountByKey, key);
    this.wordSpellings.addSpellings(terms.wordSpellings);
    this.tagSpellings.addSpellings(terms.tagSpellings);
    for (const {key} of terms.tagSpellings) this.addTagPosting(key, entryIndex);
    for (const passage of scriptureRefs) this.citations.push({entryIndex, passage});
  }

  /** Returns the terms of at least `minEntryCount` entries, in order of first use. */
  listTerms(minEntryCount: number): Term[] {
    const terms: Term[] = [];
    this.entryIndexesByKey.forEach((entryIndexes, key) => {
      if (entryIndexes.length < minEntryCount) return;
      terms.push({
        key,
        entryIndexes,
        wordEntryCount: entryIndexes.length - (this.tagOnlyEntryCountByKey.get(key) ?? 0),
        repeatedEntryCount: this.repeatedEntryCountByKey.get(key) ?? 0,
        wordSpellings: this.wordSpellings.listCounts(key),
        tagSpellings: this.tagSpellings.listCounts(key),
      });
    });
    return terms;
  }

  /** Runs once per word of the journal, so it allocates nothing for a known key. */
  private addPostings(keys: string[], entryIndex: number): void {
    const {entryIndexesByKey} = this;
    for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
      const entryIndexes = entryIndexesByKey.get(keys[keyIndex]!);
      if (entryIndexes) entryIndexes.push(entryIndex);
      else entryIndexesByKey.set(keys[keyIndex]!, [entryIndex]);
    }
  }

  private addTagPosting(key: string, entryIndex: number): void {
    if (this.entryIndexesByKey.get(key)?.at(-1) === entryIndex) return;
    this.addPostings([key], entryIndex);
    incrementCount(this.tagOnlyEntryCountByKey, key);
  }
}
