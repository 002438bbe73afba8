import {getLemmaInfo} from '@hitherto/domain/insights/lexicon';
import {joinTerms, type Token, tokenize} from './tokenize';
import type {Postings, VerseIndex} from './verseIndex';

const MAX_PHRASE_WORD_COUNT = 5;
const STOP_WORD_WEIGHT = 0.18;
const STOP_WORD_TOPIC_WEIGHT = 0.45;
const STOP_WORD_PHRASE_WEIGHT = 0.65;
const PHRASE_COMPONENT_WEIGHT = 0.55;
const RELATED_TERM_WEIGHT = 0.55;
const RARE_WORD_FREQUENCY = 2 ** -15;
const FREQUENCY_EXPONENT = 0.17;

/** These set the scene of most entries, so they say little about the subject of one. */
const SETTING_WORD_WEIGHT = 0.4;
const SETTING_TERMS = new Set(
  tokenize('Christian church dream God Jesus Lord pray prayer vision word worship').map(
    ({term}) => term,
  ),
);

export interface QueryTerm {
  /** The word or phrase as first written. */
  label: string;
  weight: number;
  postings: Postings;
  /** Only a keyword can suggest a verse. Stop words and related terms only affect the order. */
  isKeyword: boolean;
}

type Match = Omit<QueryTerm, 'postings'> & {term: string};

/** Words that are common in everyday English weigh less. */
function getWordWeight(index: VerseIndex, {lemma, term, isStopWord}: Token): number {
  const scale = SETTING_TERMS.has(term) ? SETTING_WORD_WEIGHT : 1;
  if (isStopWord) {
    return scale * (index.topicTerms.has(term) ? STOP_WORD_TOPIC_WEIGHT : STOP_WORD_WEIGHT);
  }
  const frequency = Math.max(RARE_WORD_FREQUENCY, getLemmaInfo(lemma)?.frequency ?? 0);
  return scale * (RARE_WORD_FREQUENCY / frequency) ** FREQUENCY_EXPONENT;
}

function matchWord(index: VerseIndex, token: Token, scale: number): Match[] {
  const {word: label, term, isStopWord} = token;
  const weight = scale * getWordWeight(index, token);
  const relatedMatches = (index.relatedTermsByTerm.get(term) ?? []).map((relatedTerm, _, all) => ({
    term: relatedTerm,
    label,
    weight: (weight * RELATED_TERM_WEIGHT) / Math.sqrt(all.length),
    isKeyword: false,
  }));
  const isKeyword = !isStopWord || index.topicTerms.has(term);
  return [{term, label, weight, isKeyword}, ...relatedMatches];
}

/** Returns the longest topic phrase that `tokens` starts with, or an empty array. */
function findLeadingPhrase(index: VerseIndex, tokens: Token[]): Token[] {
  if (tokens.length < 2) return [];
  if (index.topicTerms.has(joinTerms(tokens))) return tokens;
  return findLeadingPhrase(index, tokens.slice(0, -1));
}

function createPhraseMatch(phrase: Token[]): Match {
  return {
    term: joinTerms(phrase),
    label: phrase.map(({word}) => word).join(' '),
    weight: phrase.every(({isStopWord}) => isStopWord) ? STOP_WORD_PHRASE_WEIGHT : 1,
    isKeyword: true,
  };
}

function matchClause(index: VerseIndex, clause: string): Match[] {
  const tokens = tokenize(clause);
  let phraseEndIndex = 0;
  return tokens.flatMap((token, tokenIndex) => {
    const phrase = findLeadingPhrase(
      index,
      tokens.slice(tokenIndex, tokenIndex + MAX_PHRASE_WORD_COUNT),
    );
    phraseEndIndex = Math.max(phraseEndIndex, tokenIndex + phrase.length);
    const scale = tokenIndex < phraseEndIndex ? PHRASE_COMPONENT_WEIGHT : 1;
    const wordMatches = matchWord(index, token, scale);
    return phrase.length > 0 ? [createPhraseMatch(phrase), ...wordMatches] : wordMatches;
  });
}

/** Returns the distinct words and phrases of `queryText` that the index holds. */
export function extractQueryTerms(index: VerseIndex, queryText: string): QueryTerm[] {
  const matches = queryText.split(/[.,;:!?\n]/).flatMap((clause) => matchClause(index, clause));
  const queryTerms = new Map<string, QueryTerm>();
  for (const {term, label, weight, isKeyword} of matches) {
    const postings = index.postingsByTerm.get(term);
    if (!postings) continue;
    const previous = queryTerms.get(term);
    queryTerms.set(term, {
      postings,
      label: previous?.isKeyword ? previous.label : label,
      // The Euclidean norm makes each repetition add less.
      weight: Math.hypot(previous?.weight ?? 0, weight),
      isKeyword: isKeyword || previous?.isKeyword === true,
    });
  }
  return [...queryTerms.values()];
}
