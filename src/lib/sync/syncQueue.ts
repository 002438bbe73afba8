import {and, eq, inArray, min} from 'drizzle-orm/sql';
import type {Database, Queries} from '../database/database';
import {type SyncItem, syncItems} from '../database/schema/sync';

export interface SyncOperation<Payload = unknown> {
  orderingKey: string;
  type: string;
  payload: Payload;
}

/** Call inside the transaction that makes the local change. */
export async function appendSyncItem(db: Queries, operation: SyncOperation): Promise<void> {
  await db.insert(syncItems).values(operation);
}

export async function removeSyncItems(db: Queries, orderingKey: string): Promise<void> {
  await db.delete(syncItems).where(eq(syncItems.orderingKey, orderingKey));
}

/** Queues `operation` instead of its key's earlier items, so that no failed one blocks it. */
export async function replaceSyncItems(db: Queries, operation: SyncOperation): Promise<void> {
  await removeSyncItems(db, operation.orderingKey);
  await appendSyncItem(db, operation);
}

export function listSyncItems(database: Database): Promise<SyncItem[]> {
  return database.read((db) => db.select().from(syncItems).orderBy(syncItems.id));
}

/** Returns the oldest item of each key, unless it has failed. */
export function listSendableItems(database: Database): Promise<SyncItem[]> {
  return database.read((db) => {
    const oldestIds = db
      .select({id: min(syncItems.id)})
      .from(syncItems)
      .groupBy(syncItems.orderingKey);
    return db
      .select()
      .from(syncItems)
      .where(and(inArray(syncItems.id, oldestIds), eq(syncItems.state, 'pending')))
      .orderBy(syncItems.id);
  });
}

export async function completeSyncItem(database: Database, itemId: number): Promise<void> {
  await database.write((db) => db.delete(syncItems).where(eq(syncItems.id, itemId)));
}

export async function recordFailedAttempt(
  database: Database,
  item: SyncItem,
  isFinal: boolean,
): Promise<void> {
  await database.write((db) =>
    db
      .update(syncItems)
      .set({attemptCount: item.attemptCount + 1, state: isFinal ? 'failed' : 'pending'})
      .where(eq(syncItems.id, item.id)),
  );
}

export async function retrySyncItems(database: Database, orderingKey: string): Promise<void> {
  await database.write((db) =>
    db
      .update(syncItems)
      .set({state: 'pending', attemptCount: 0})
      .where(eq(syncItems.orderingKey, orderingKey)),
  );
}
