import {z} from 'zod';

export const MAX_QUERY_LENGTH = 60_000;
export const MAX_SUGGESTION_COUNT = 5;

/** The handler checks MAX_QUERY_LENGTH, so that its refusal has a reason of its own. */
export const suggestVersesRequestSchema = z.object({queryText: z.string()});

export interface SuggestedVerse {
  /** For example `John.3.16`. */
  osisId: string;
  verseText: string;
  /** The words and phrases of `queryText` that ranked this verse, strongest first. */
  matchedWords: string[];
}

export interface SuggestVersesResponse {
  verses: SuggestedVerse[];
}

/** Joins an entry's text, leaving out a transcript that was already appended to the body. */
export function buildQueryText(
  {title, body, tags}: {title: string; body: string; tags: string[]},
  transcripts: string[],
): string {
  const otherTranscripts = transcripts.filter((transcript) => !body.includes(transcript));
  return [title, body, ...tags, ...otherTranscripts].join('\n').trim();
}
