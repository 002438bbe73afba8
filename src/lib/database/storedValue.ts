import {eq} from 'drizzle-orm/sql';
import type {Queries} from './database';
import {storedValues} from './schema/storedValues';

/** A typed row of `stored_values`. Its key and shape are part of the database format. */
export interface StoredValue<Value> {
  key: string;
  defaultValue: Value;
}

export async function readStoredValue<Value>(
  db: Queries,
  {key, defaultValue}: StoredValue<Value>,
): Promise<Value> {
  const row = await db.select().from(storedValues).where(eq(storedValues.key, key)).get();
  return row ? (row.value as Value) : defaultValue;
}

/** Writing null restores the default. */
export async function writeStoredValue<Value>(
  db: Queries,
  {key}: StoredValue<Value>,
  value: Value,
): Promise<void> {
  if (value === null) {
    await db.delete(storedValues).where(eq(storedValues.key, key));
    return;
  }
  await db
    .insert(storedValues)
    .values({key, value})
    .onConflictDoUpdate({target: storedValues.key, set: {value}});
}
