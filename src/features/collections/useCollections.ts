import type {UseQueryResult} from '@tanstack/react-query';
import {useJournalQuery} from '@/context/journal';
import {collections, entries} from '@/lib/database/schema/journal';
import {type CollectionSummary, listCollections} from './collectionRepository';

export function useCollections(): UseQueryResult<CollectionSummary[]> {
  return useJournalQuery(['collections'], [collections, entries], listCollections);
}
