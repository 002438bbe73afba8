import type {CalendarDate} from '../dates/calendarDate';
import type {Passage} from '../scripture/scriptureRef';
import type {Citation} from './citedScriptures';
import type {EntryTerms} from './extractEntryTerms';
import {getTagKey, getWordKey} from './termKeys';

export interface DatedEntryTerms {
  id: string;
  occurredAt: CalendarDate;
  terms: EntryTerms;
  scriptureRefs?: Passage[];
}

/** One spelling of a term, as a word or as a tag. */
export interface TermForm {
  text: string;
  entryCount: number;
  term: Term;
}

/** A word with all its forms, together with the tag of the same name. */
export interface Term {
  key: string;
  /** Ascending indexes into `TermIndex.entryIds`. */
  entryIndexes: number[];
  /** The number of entries that use the word more than once. */
  repeatedEntryCount: number;
  wordForms: TermForm[];
  tagForms: TermForm[];
}

/** An inverted index of a journal, or of a team's shared entries. */
export class TermIndex {
  readonly entryIds: string[] = [];
  readonly entryDates: CalendarDate[] = [];
  readonly entryWordCounts: number[] = [];
  readonly termsByKey = new Map<string, Term>();
  readonly citations: Citation[] = [];
  wordCount = 0;
  private readonly wordForms = new Map<string, TermForm>();
  private readonly tagForms = new Map<string, TermForm>();

  /** Entries must be added in ascending order of `occurredAt`. */
  addEntry({id, occurredAt, terms, scriptureRefs = []}: DatedEntryTerms): void {
    const entryIndex = this.entryIds.push(id) - 1;
    this.entryDates.push(occurredAt);
    this.entryWordCounts.push(terms.wordCount);
    this.wordCount += terms.wordCount;

    this.addWords(terms.singleWords, entryIndex, 0);
    this.addWords(terms.repeatedWords, entryIndex, 1);
    for (const tag of terms.tags) this.addTag(tag, entryIndex);
    for (const passage of scriptureRefs) this.citations.push({entryIndex, passage});
  }

  /** Takes most of a recompute's time. An entry has one word per term, so none is a duplicate. */
  private addWords(words: string[], entryIndex: number, repetitionCount: 0 | 1): void {
    const {wordForms} = this;
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const form = wordForms.get(words[wordIndex]!) ?? this.addWordForm(words[wordIndex]!);
      form.entryCount++;
      form.term.entryIndexes.push(entryIndex);
      form.term.repeatedEntryCount += repetitionCount;
    }
  }

  private addTag(tag: string, entryIndex: number): void {
    const form = this.tagForms.get(tag) ?? this.addTagForm(tag);
    form.entryCount++;
    if (form.term.entryIndexes.at(-1) !== entryIndex) form.term.entryIndexes.push(entryIndex);
  }

  private addWordForm(text: string): TermForm {
    const form = {text, entryCount: 0, term: this.getTerm(getWordKey(text) ?? text)};
    form.term.wordForms.push(form);
    this.wordForms.set(text, form);
    return form;
  }

  private addTagForm(text: string): TermForm {
    const form = {text, entryCount: 0, term: this.getTerm(getTagKey(text))};
    form.term.tagForms.push(form);
    this.tagForms.set(text, form);
    return form;
  }

  private getTerm(key: string): Term {
    let term = this.termsByKey.get(key);
    if (!term) {
      term = {key, entryIndexes: [], repeatedEntryCount: 0, wordForms: [], tagForms: []};
      this.termsByKey.set(key, term);
    }
    return term;
  }
}
