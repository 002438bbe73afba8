import {type BibleVerse, getChapterId} from '@hitherto/domain/scripture/bibleText';
import {
  MAX_SUGGESTION_COUNT,
  type SuggestedVerse,
} from '@hitherto/domain/scripture/suggestionContract';
import {extractCitationTerms, removeCitations} from './extractCitationTerms';
import {extractQueryTerms, type QueryTerm} from './extractQueryTerms';
import type {VerseIndex} from './verseIndex';

const MAX_VERSES_PER_CHAPTER = 2;
const MAX_MATCHED_WORD_COUNT = 4;
/** A word is reported only if it adds at least this share of the strongest word's score. */
const MIN_MATCHED_WORD_SHARE = 0.25;

interface ScoredVerse extends BibleVerse {
  verseIndex: number;
  score: number;
}

/** Returns the score of each verse that matches a keyword directly, and 0 for the others. */
function scoreVerses(verseCount: number, queryTerms: QueryTerm[]): Float32Array {
  const scores = new Float32Array(verseCount);
  const keywordFlags = new Uint8Array(verseCount);
  for (const {postings, weight, isKeyword} of queryTerms) {
    const {verseIndexes, weights, directCount} = postings;
    for (let postingIndex = 0; postingIndex < verseIndexes.length; postingIndex++) {
      const verseIndex = verseIndexes[postingIndex]!;
      scores[verseIndex]! += weight * weights[postingIndex]!;
      if (isKeyword && postingIndex < directCount) keywordFlags[verseIndex] = 1;
    }
  }
  for (let verseIndex = 0; verseIndex < verseCount; verseIndex++) {
    scores[verseIndex]! *= keywordFlags[verseIndex]!;
  }
  return scores;
}

function insertVerse(topVerses: ScoredVerse[], verse: ScoredVerse): ScoredVerse[] {
  const sortedVerses = [...topVerses, verse].sort((left, right) => right.score - left.score);
  const chapterVerses = sortedVerses.filter((other) => getChapterId(other) === getChapterId(verse));
  const excessVerse = chapterVerses[MAX_VERSES_PER_CHAPTER];
  return sortedVerses.filter((other) => other !== excessVerse).slice(0, MAX_SUGGESTION_COUNT);
}

function selectTopVerses(verses: BibleVerse[], scores: Float32Array): ScoredVerse[] {
  let topVerses: ScoredVerse[] = [];
  let thresholdScore = 0;
  for (let verseIndex = 0; verseIndex < scores.length; verseIndex++) {
    const score = scores[verseIndex]!;
    if (score <= thresholdScore) continue;
    topVerses = insertVerse(topVerses, {...verses[verseIndex]!, verseIndex, score});
    thresholdScore = topVerses[MAX_SUGGESTION_COUNT - 1]?.score ?? 0;
  }
  return topVerses;
}

function listMatchedWords(verseIndex: number, queryTerms: QueryTerm[]): string[] {
  const matches = queryTerms
    .filter(({isKeyword}) => isKeyword)
    .map(({label, weight, postings}) => ({
      label,
      score: weight * (postings.weights[postings.verseIndexes.indexOf(verseIndex)] ?? 0),
    }))
    .sort((left, right) => right.score - left.score);
  const minScore = (matches[0]?.score ?? 0) * MIN_MATCHED_WORD_SHARE;
  const labels = matches.filter(({score}) => score >= minScore).map(({label}) => label);
  const phraseWords = labels.flatMap((label) => (label.includes(' ') ? label.split(' ') : []));
  return labels.filter((label) => !phraseWords.includes(label)).slice(0, MAX_MATCHED_WORD_COUNT);
}

/** Returns the best verses for `queryText`, best first. Each matches at least one keyword. */
export function rankVerses(index: VerseIndex, queryText: string): SuggestedVerse[] {
  const queryTerms = [
    ...extractCitationTerms(index, queryText),
    ...extractQueryTerms(index, removeCitations(queryText)),
  ];
  const scores = scoreVerses(index.verses.length, queryTerms);
  return selectTopVerses(index.verses, scores).map(({osisId, text, verseIndex}) => ({
    osisId,
    verseText: text,
    matchedWords: listMatchedWords(verseIndex, queryTerms),
  }));
}
