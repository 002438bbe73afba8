import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import {parseScriptureRef} from '@hitherto/domain/scripture/parseScriptureRef';
import {listVerseOsisIds} from '@hitherto/domain/scripture/passages';
import type {Passage} from '@hitherto/domain/scripture/scriptureRef';
import type {QueryTerm} from './extractQueryTerms';
import type {VerseIndex} from './verseIndex';

// "met John 3 times" and "it is 3:16" cite nothing, so the pattern requires a verse number, and
// accepts only the two-letter abbreviations that are not words.
const CITATION_PATTERN =
  /\b(?:(?:(?:[1-3]|i{1,3}|1st|2nd|3rd) ?)?(?:songs? of )?(?:[a-z]{3,15}|ps|jn|mt|mk|lk)\.? ?\d{1,3}:\d{1,3}(?:[-–]\d{1,3})?(?!\d| ?[ap]\.?m\b)|psalms? \d{1,3}\b(?!:))/gi;
/** Higher than the score that keywords give a verse. */
const CITATION_WEIGHT = 1e6;

function parseCitation(citation: string): Passage[] {
  const result = parseScriptureRef(citation);
  if (result.status === 'valid') return [result.passage];
  // The pattern can take a preceding "I" or number for an ordinal, as in "day 2 Romans 8:28".
  const withoutOrdinal = parseScriptureRef(citation.replace(/^(?:[1-3]|i) /i, ''));
  return withoutOrdinal.status === 'valid' ? [withoutOrdinal.passage] : [];
}

function createCitationTerm(index: VerseIndex, passage: Passage): QueryTerm {
  const verseIndexes = Uint16Array.from(
    listVerseOsisIds(passage).flatMap((osisId) => index.verseIndexByOsisId.get(osisId) ?? []),
  );
  return {
    label: formatScriptureRef(passage),
    weight: CITATION_WEIGHT,
    postings: {verseIndexes, weights: verseIndexes.map(() => 1), directCount: verseIndexes.length},
    isKeyword: true,
  };
}

/** Returns one term for each distinct reference that `queryText` cites, such as "Isaiah 43:19". */
export function extractCitationTerms(index: VerseIndex, queryText: string): QueryTerm[] {
  const passages = (queryText.match(CITATION_PATTERN) ?? []).flatMap(parseCitation);
  const distinctPassages = new Map(
    passages.map((passage) => [formatScriptureRef(passage), passage]),
  );
  return [...distinctPassages.values()].map((passage) => createCitationTerm(index, passage));
}

/** Without this, "Isaiah 43:19" would also match the verses that name Isaiah. */
export function removeCitations(queryText: string): string {
  return queryText.replace(CITATION_PATTERN, (citation) =>
    parseCitation(citation).length > 0 ? '\n' : citation,
  );
}
