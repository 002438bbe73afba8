import type {UseQueryResult} from '@tanstack/react-query';
import {useJournalQuery, useToday} from '@/context/journal';
import {entries} from '@/lib/database/schema/journal';
import {storedValues} from '@/lib/database/schema/storedValues';
import {loadResurfacing, type Resurfacing} from './resurfacingRepository';

export function useResurfacing(): UseQueryResult<Resurfacing> {
  return useJournalQuery(['resurfacing', useToday()], [entries, storedValues], loadResurfacing);
}
