import {collectionNameSchema} from '@hitherto/domain/entries/entryFields';
import {stampFields} from '@hitherto/domain/sync/fieldTimestamps';
import {and, count, eq, isNull} from 'drizzle-orm/sql';
import {collections, entries, entryTags} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';

export interface CollectionSummary {
  id: string;
  name: string;
  entryCount: number;
}

/** Returns the collections in alphabetical order. */
export async function listCollections(journal: Journal): Promise<CollectionSummary[]> {
  const summaries = await journal.database.read((db) =>
    db
      .select({id: collections.id, name: collections.name, entryCount: count(entries.id)})
      .from(collections)
      .leftJoin(entries, and(eq(entries.collectionId, collections.id), isNull(entries.deletedAt)))
      .groupBy(collections.id),
  );
  // SQLite's collations would put "Église" after "Zion".
  return summaries.sort((left, right) => left.name.localeCompare(right.name));
}

/** Returns the new id. */
export async function createCollection(journal: Journal, typedName: string): Promise<string> {
  const name = collectionNameSchema.parse(typedName);
  const id = journal.createId();
  const createdAt = journal.clock.getTime();
  await journal.database.write((db) =>
    db
      .insert(collections)
      .values({id, name, createdAt, fieldUpdatedAt: stampFields({}, {name}, createdAt)}),
  );
  return id;
}

export async function renameCollection(
  journal: Journal,
  collectionId: string,
  typedName: string,
): Promise<void> {
  const name = collectionNameSchema.parse(typedName);
  await journal.database.write(async (db) => {
    const collection = await db
      .select()
      .from(collections)
      .where(eq(collections.id, collectionId))
      .get();
    if (!collection) throw new Error(`collectionId ${collectionId} does not exist`);
    const fieldUpdatedAt = stampFields(collection.fieldUpdatedAt, {name}, journal.clock.getTime());
    await db
      .update(collections)
      .set({name, fieldUpdatedAt})
      .where(eq(collections.id, collectionId));
  });
}

/** The collection's entries stay in the journal. */
export function deleteCollection(journal: Journal, collectionId: string): Promise<void> {
  return journal.database.write(async (db) => {
    await db
      .update(entries)
      .set({collectionId: null})
      .where(eq(entries.collectionId, collectionId));
    await db
      .update(entryTags)
      .set({collectionId: null})
      .where(eq(entryTags.collectionId, collectionId));
    await db.delete(collections).where(eq(collections.id, collectionId));
  });
}
