import {
  MAX_QUERY_LENGTH,
  suggestVersesRequestSchema,
  type SuggestVersesResponse,
} from '@hitherto/domain/scripture/suggestionContract';
import type {CallableFunction} from 'firebase-functions/https';
import {createRefusal, defineCallable} from '../lib/callable';
import {assertPremiumAccess} from '../lib/premiumAccess';
import {loadVerseIndex, type VerseIndex} from './verseIndex';

/** The request is journal text: it must not be stored, logged or quoted in an error. */
export function defineSuggestVerses(
  indexDirectory: string,
): CallableFunction<unknown, Promise<SuggestVersesResponse>> {
  let index: VerseIndex | undefined;

  return defineCallable(
    suggestVersesRequestSchema,
    async ({queryText}, uid) => {
      await assertPremiumAccess(uid);
      if (queryText.length > MAX_QUERY_LENGTH) {
        throw createRefusal(
          'invalid-argument',
          'query_too_long',
          `queryText length ${queryText.length} exceeds MAX_QUERY_LENGTH ${MAX_QUERY_LENGTH}`,
        );
      }
      // Every function's process loads this module, so the ranker and its index load on first use.
      const {rankVerses} = await import('./rankVerses');
      index ??= loadVerseIndex(indexDirectory);
      return {verses: rankVerses(index, queryText)};
    },
    // The process peaks near 200 MB, which leaves the default 256 MiB no room for concurrent calls.
    {memory: '512MiB'},
  );
}
