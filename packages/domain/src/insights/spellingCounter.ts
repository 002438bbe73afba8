/** How one entry writes a term. */
export interface Spelling {
  key: string;
  text: string;
}

export interface SpellingCount {
  text: string;
  entryCount: number;
}

/** Counts the entries that use each spelling of a term. A spelling belongs to one key. */
export class SpellingCounter {
  private readonly countByText = new Map<string, SpellingCount>();
  private readonly countsByKey = new Map<string, SpellingCount[]>();

  addSpellings(spellings: Spelling[]): void {
    for (const {key, text} of spellings) {
      const count = this.countByText.get(text);
      if (count) count.entryCount++;
      else this.addFirstUse(key, text);
    }
  }

  listCounts(key: string): SpellingCount[] {
    return this.countsByKey.get(key) ?? [];
  }

  private addFirstUse(key: string, text: string): void {
    const count = {text, entryCount: 1};
    this.countByText.set(text, count);
    this.countsByKey.set(key, this.listCounts(key).concat(count));
  }
}
