import type {BibleVerse} from '@hitherto/domain/scripture/bibleText';
import {createToken, findWords, joinTerms, tokenize} from '../../functions/src/scripture/tokenize';
import type {TopicalData, VerseIndexes} from './readTopicalData';
import {TermTable} from './TermTable';

const BM25_K1 = 1.2;
const BM25_B = 0.4;
/** Added to each document frequency, so that one rare word cannot decide a ranking. */
const DOCUMENT_FREQUENCY_OFFSET = 20;
/** Terms in a greater share of the verses, such as "the", are left out. */
const MAX_VERSE_SHARE = 0.25;
const SYNONYM_WEIGHT = 0.8;

const NAVES_TOPIC_WEIGHT = 0.8;
const NAVES_SUBTOPIC_WEIGHT = 0.3;
const NAVES_PASSAGE_LENGTH_EXPONENT = 0.7;

const TOPIC_WORD_WEIGHT = 8;
const TOPIC_PHRASE_WEIGHT = 12;
const KEYWORD_RANK_DECAY = 0.05;
const PASSAGE_RANK_DECAY = 0.08;
const VERSE_OFFSET_DECAY = 0.16;

/** Returns term frequencies, normalized for verse length as in BM25F. */
export function countTextTerms(verses: BibleVerse[]): TermTable {
  const wordsByVerse = verses.map(({text}) => findWords(text));
  const allWords = wordsByVerse.flat();
  const termByWord = new Map([...new Set(allWords)].map((word) => [word, createToken(word).term]));
  const meanLength = allWords.length / verses.length;

  const frequencies = new TermTable();
  wordsByVerse.forEach((words, verseIndex) => {
    const frequency = 1 / (1 - BM25_B + (BM25_B * words.length) / meanLength);
    for (const word of words) frequencies.addValue(termByWord.get(word)!, verseIndex, frequency);
  });
  return frequencies;
}

function addHeading(
  frequencies: TermTable,
  terms: string[],
  passages: VerseIndexes[],
  weight: number,
): void {
  for (const passage of passages) {
    const frequency = weight / passage.length ** NAVES_PASSAGE_LENGTH_EXPONENT;
    for (const verseIndex of passage) {
      for (const term of terms) frequencies.addValue(term, verseIndex, frequency);
    }
  }
}

/** Counts each of Nave's headings as extra words of the verses that it cites. */
export function addNavesTerms(frequencies: TermTable, topics: TopicalData['navesTopics']): void {
  for (const {topic, subtopic, passages} of topics) {
    const topicTerms = tokenize(topic).map(({term}) => term);
    const subtopicTerms = tokenize(subtopic).flatMap(({term, isStopWord}) =>
      isStopWord ? [] : term,
    );
    addHeading(frequencies, topicTerms, passages, NAVES_TOPIC_WEIGHT);
    addHeading(frequencies, subtopicTerms, passages, NAVES_SUBTOPIC_WEIGHT);
  }
}

export function computeBm25Weights(frequencies: TermTable, verseCount: number): TermTable {
  const weights = new TermTable();
  for (const [term, row] of frequencies.rows) {
    const documentFrequency = [...row.values()].reduce((sum, value) => sum + Math.min(1, value), 0);
    if (documentFrequency > verseCount * MAX_VERSE_SHARE) continue;
    const inverseFrequency = Math.log(verseCount / (documentFrequency + DOCUMENT_FREQUENCY_OFFSET));
    for (const [verseIndex, frequency] of row) {
      const saturatedFrequency = (frequency * (BM25_K1 + 1)) / (frequency + BM25_K1);
      weights.addValue(term, verseIndex, inverseFrequency * saturatedFrequency);
    }
  }
  return weights;
}

/** Makes each modern word match the verses of its biblical equivalents. */
export function addSynonymWeights(
  weights: TermTable,
  modernWords: TopicalData['modernWords'],
): void {
  // All rows are copied before any is changed, so that synonyms do not chain.
  const synonyms = modernWords.flatMap(({words, biblicalWords}) => {
    const cells = tokenize(biblicalWords).flatMap(({term}) => [...weights.getRow(term)]);
    return words.map((word) => ({term: createToken(word).term, cells}));
  });
  for (const {term, cells} of synonyms) {
    for (const [verseIndex, weight] of cells) {
      weights.raiseValue(term, verseIndex, weight * SYNONYM_WEIGHT);
    }
  }
}

/** The earlier a keyword and a passage stand in their topic's row, the greater the weight. */
export function computeTopicWeights(topics: TopicalData['modernTopics']): TermTable {
  const weights = new TermTable();
  for (const {keywords, passages} of topics) {
    const cells = passages.flatMap((passage, passageRank) =>
      passage.map((verseIndex, offset) => ({
        verseIndex,
        scale: 1 / (1 + PASSAGE_RANK_DECAY * passageRank + VERSE_OFFSET_DECAY * offset),
      })),
    );
    keywords.map(tokenize).forEach((tokens, keywordRank) => {
      const baseWeight = tokens.length > 1 ? TOPIC_PHRASE_WEIGHT : TOPIC_WORD_WEIGHT;
      const weight = baseWeight / (1 + KEYWORD_RANK_DECAY * keywordRank);
      for (const {verseIndex, scale} of cells)
        weights.raiseValue(joinTerms(tokens), verseIndex, weight * scale);
    });
  }
  return weights;
}
