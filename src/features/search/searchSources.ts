import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import {sql} from 'drizzle-orm/sql';
import {entries, type Entry} from '@/lib/database/schema/journal';

export type SearchField =
  'title' | 'body' | 'transcripts' | 'followUps' | 'tags' | 'sourceName' | 'references';

/** Everything searchable about an entry. */
export interface SearchSource extends Pick<
  Entry,
  'id' | 'title' | 'body' | 'tags' | 'sourceName' | 'scriptureRefs'
> {
  transcripts: string;
  followUps: string;
}

export const searchSourceColumns = {
  id: entries.id,
  title: entries.title,
  body: entries.body,
  tags: entries.tags,
  sourceName: entries.sourceName,
  scriptureRefs: entries.scriptureRefs,
  transcripts: sql<string>`(
    select coalesce(group_concat(transcript, char(10)), '') from media
    where entry_id = entries.id and not is_draft)`,
  followUps: sql<string>`(
    select coalesce(group_concat(text, char(10)), '') from follow_ups
    where entry_id = entries.id and kind != 'prayed')`,
};

export function getSearchTexts(source: SearchSource): Record<SearchField, string> {
  const {title, body, transcripts, followUps, sourceName} = source;
  const tags = source.tags.join(', ');
  const references = source.scriptureRefs.map(formatScriptureRef).join(', ');
  return {title, body, transcripts, followUps, tags, sourceName, references};
}
