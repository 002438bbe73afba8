import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import type {ScriptureRef} from '@hitherto/domain/scripture/scriptureRef';
import {inArray, sql} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {entries} from '@/lib/database/schema/journal';

export type SearchField =
  'title' | 'body' | 'transcripts' | 'followUps' | 'tags' | 'sourceName' | 'references';

export interface SearchSource {
  entryId: string;
  texts: Record<SearchField, string>;
  scriptureRefs: ScriptureRef[];
}

/** Returns everything searchable about each of the entries. */
export async function listSearchSources(db: Queries, entryIds: string[]): Promise<SearchSource[]> {
  const rows = await db
    .select({
      id: entries.id,
      title: entries.title,
      body: entries.body,
      tags: entries.tags,
      sourceName: entries.sourceName,
      scriptureRefs: entries.scriptureRefs,
      transcripts: sql<
        string | null
      >`(select group_concat(transcript, ' ') from media where entry_id = entries.id and not is_draft)`,
      followUps: sql<
        string | null
      >`(select group_concat(text, ' ') from follow_ups where entry_id = entries.id)`,
    })
    .from(entries)
    .where(inArray(entries.id, entryIds));

  return rows.map(({id, title, body, tags, sourceName, scriptureRefs, transcripts, followUps}) => ({
    entryId: id,
    scriptureRefs,
    texts: {
      title,
      body,
      sourceName,
      transcripts: transcripts ?? '',
      followUps: followUps ?? '',
      tags: tags.join(', '),
      references: scriptureRefs.map(formatScriptureRef).join(', '),
    },
  }));
}
