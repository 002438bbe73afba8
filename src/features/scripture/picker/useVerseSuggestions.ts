import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import {
  buildQueryText,
  MAX_QUERY_LENGTH,
  type SuggestedVerse,
  type SuggestVersesResponse,
} from '@hitherto/domain/scripture/suggestionContract';
import {useQuery} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import {useIsOnline, useServices} from '@/context/services';
import {useEditor} from '@/features/editor/editorContext';
import {useMedia} from '@/features/media/useMedia';
import {useHasPremiumAccess} from '@/features/subscription/usePremiumGate';
import {callFunction, getRefusalReason} from '@/lib/firebase/callFunction';

const REQUEST_TIMEOUT_MS = 30_000;

export type VerseSuggestions =
  | {status: 'locked' | 'tooLong' | 'offline' | 'loading'}
  | {status: 'failed'; retry: () => void}
  | {status: 'ready'; verses: SuggestedVerse[]};

function useQueryText(): string {
  const [title, body, tags, removedMediaIds] = useWatch<
    EntryFields,
    ['title', 'body', 'tags', 'removedMediaIds']
  >({
    name: ['title', 'body', 'tags', 'removedMediaIds'],
  });
  const clips = useMedia(useEditor().entryId, 'audio');
  const transcripts = clips.flatMap(({id, transcript}) =>
    transcript && !removedMediaIds.includes(id) ? transcript : [],
  );
  return buildQueryText({title, body, tags}, transcripts);
}

/** The entry's text leaves the phone only while `isRequested` is true. */
export function useVerseSuggestions(isRequested: boolean): VerseSuggestions {
  const {functions} = useServices().firebase;
  const isPremium = useHasPremiumAccess();
  const isOnline = useIsOnline();
  const queryText = useQueryText();
  const isTooLong = queryText.length > MAX_QUERY_LENGTH;

  const query = useQuery({
    queryKey: ['verseSuggestions', queryText],
    queryFn: () =>
      callFunction<SuggestVersesResponse>(
        functions,
        'suggestVerses',
        {queryText},
        REQUEST_TIMEOUT_MS,
      ),
    enabled: isRequested && isPremium && isOnline && queryText !== '' && !isTooLong,
  });

  if (!isPremium) return {status: 'locked'};
  if (isTooLong) return {status: 'tooLong'};
  if (queryText === '') return {status: 'ready', verses: []};
  if (query.data) return {status: 'ready', verses: query.data.verses};
  if (!isOnline) return {status: 'offline'};
  if (!query.isError || query.isFetching) return {status: 'loading'};
  if (getRefusalReason(query.error) === 'premium_required') return {status: 'locked'};
  return {status: 'failed', retry: () => void query.refetch()};
}
