import {getLastVerse} from '@hitherto/domain/scripture/passages';
import type {Passage} from '@hitherto/domain/scripture/scriptureRef';
import {and, isNull, sql} from 'drizzle-orm/sql';
import {entries} from '@/lib/database/schema/journal';
import type {Journal} from '@/lib/journal';

/** Returns the ids of the entries with a reference that shares a verse with `passage`. */
export async function listPassageEntryIds(journal: Journal, passage: Passage): Promise<string[]> {
  // SQLite selects a partial index only for a literal, not for a bound parameter.
  const hasRefs = sql`${entries.scriptureRefs} <> '[]'`;
  const hasOverlappingRef = sql`exists (
    select 1 from json_each(${entries.scriptureRefs})
    where value ->> 'book' = ${passage.book}
      and value ->> 'chapter' = ${passage.chapter}
      and value ->> 'verseStart' <= ${getLastVerse(passage)}
      and coalesce(value ->> 'verseEnd', value ->> 'verseStart') >= ${passage.verseStart})`;
  const rows = await journal.database.read((db) =>
    db
      .select({id: entries.id})
      .from(entries)
      .where(and(isNull(entries.deletedAt), hasRefs, hasOverlappingRef)),
  );
  return rows.map(({id}) => id);
}
