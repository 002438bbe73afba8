/** When each field was last edited, in epoch milliseconds. A missing field was never edited. */
export type FieldTimestamps = Record<string, number>;

interface Versioned {
  fieldUpdatedAt: FieldTimestamps;
}

/** Returns the fields of `changes` whose JSON value differs from the one in `current`. */
export function getChangedFields<Fields extends object>(
  current: Fields,
  changes: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(changes).filter(
    ([name, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(current[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** Stamps the fields of `changes`, always later than before, even if the clock was set back. */
export function stampFields(
  timestamps: FieldTimestamps,
  changes: object,
  now: number,
): FieldTimestamps {
  const stamped = {...timestamps};
  for (const name of Object.keys(changes))
    stamped[name] = Math.max(now, (timestamps[name] ?? 0) + 1);
  return stamped;
}

/** Last write wins per field. On a tie, `base` keeps its value. */
export function mergeByField<Row extends Versioned>(base: Row, other: Row): Row {
  const merged = {...base, fieldUpdatedAt: {...base.fieldUpdatedAt}};
  for (const [name, updatedAt] of Object.entries(other.fieldUpdatedAt)) {
    if (!(name in base) || updatedAt <= (base.fieldUpdatedAt[name] ?? 0)) continue;
    Object.assign(merged, {[name]: other[name as keyof Row]});
    merged.fieldUpdatedAt[name] = updatedAt;
  }
  return merged;
}
