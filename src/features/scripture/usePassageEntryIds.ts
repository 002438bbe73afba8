import {getPassageId} from '@hitherto/domain/scripture/passages';
import type {Passage} from '@hitherto/domain/scripture/scriptureRef';
import type {UseQueryResult} from '@tanstack/react-query';
import {useJournalQuery} from '@/context/journal';
import {entries} from '@/lib/database/schema/journal';
import {listPassageEntryIds} from './passageEntryRepository';

export function usePassageEntryIds(
  passage: Passage,
  excludedEntryId?: string,
): UseQueryResult<string[]> {
  const queryKey = ['passageEntryIds', getPassageId(passage), excludedEntryId];
  return useJournalQuery(queryKey, [entries], async (journal) =>
    (await listPassageEntryIds(journal, passage)).filter((entryId) => entryId !== excludedEntryId),
  );
}
