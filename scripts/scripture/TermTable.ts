/** A sparse table of one value per term and verse index. */
export class TermTable {
  readonly rows = new Map<string, Map<number, number>>();

  getRow(term: string): ReadonlyMap<number, number> {
    return this.rows.get(term) ?? new Map();
  }

  addValue(term: string, verseIndex: number, value: number): void {
    const row = this.ensureRow(term);
    row.set(verseIndex, (row.get(verseIndex) ?? 0) + value);
  }

  /** Keeps the greater of `value` and the stored value. */
  raiseValue(term: string, verseIndex: number, value: number): void {
    const row = this.ensureRow(term);
    if (value > (row.get(verseIndex) ?? 0)) row.set(verseIndex, value);
  }

  private ensureRow(term: string): Map<number, number> {
    if (!this.rows.has(term)) this.rows.set(term, new Map());
    return this.rows.get(term)!;
  }
}
