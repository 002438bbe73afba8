import {type BibleVerse, getChapterId} from '@hitherto/domain/scripture/bibleText';
import {createToken, tokenize} from '../../functions/src/scripture/tokenize';
import type {Postings, VerseIndex} from '../../functions/src/scripture/verseIndex';
import {
  addNavesTerms,
  addSynonymWeights,
  computeBm25Weights,
  computeTopicWeights,
  countTextTerms,
} from './computeTermWeights';
import {computeVersePriors} from './computeVersePriors';
import {readBibleVerses} from './readBibleVerses';
import {readTopicalData, type TopicalData} from './readTopicalData';
import type {TermTable} from './TermTable';

/** An entry retells a story that spans verses, so a word also counts for the verses near it. */
const CONTEXT_WEIGHT_BY_DISTANCE = [0.77, 0.68, 0.6, 0.51, 0.43];
/** A word in more verses than this is near almost every verse, so its context is left out. */
const MAX_CONTEXT_VERSE_COUNT = 1500;
/** Weights are stored as 16-bit integers. */
const WEIGHT_SCALE = 100;

type Row = ReadonlyMap<number, number>;

function computeContextWeights(textRow: Row, chapterIds: string[]): Row {
  const contextRow = new Map<number, number>();
  if (textRow.size > MAX_CONTEXT_VERSE_COUNT) return contextRow;
  for (const [verseIndex, weight] of textRow) {
    CONTEXT_WEIGHT_BY_DISTANCE.forEach((scale, position) => {
      for (const neighbor of [verseIndex - position - 1, verseIndex + position + 1]) {
        if (chapterIds[neighbor] !== chapterIds[verseIndex]) continue;
        contextRow.set(neighbor, Math.max(contextRow.get(neighbor) ?? 0, weight * scale));
      }
    });
  }
  return contextRow;
}

function createPostings(rows: {direct: Row; topic: Row; context: Row}, priors: number[]): Postings {
  const directIndexes = new Set([...rows.direct.keys(), ...rows.topic.keys()]);
  const contextIndexes = [...rows.context.keys()].filter(
    (verseIndex) => !directIndexes.has(verseIndex),
  );
  const verseIndexes = Uint16Array.from([...directIndexes, ...contextIndexes]);
  const weights = verseIndexes.map((verseIndex) => {
    const wordWeight = Math.max(
      rows.direct.get(verseIndex) ?? 0,
      rows.context.get(verseIndex) ?? 0,
    );
    const weight = wordWeight + (rows.topic.get(verseIndex) ?? 0);
    return Math.ceil(weight * priors[verseIndex]! * WEIGHT_SCALE);
  });
  return {verseIndexes, weights, directCount: directIndexes.size};
}

function createPostingsByTerm(
  verses: BibleVerse[],
  data: TopicalData,
  topicWeights: TermTable,
): Map<string, Postings> {
  const frequencies = countTextTerms(verses);
  const textWeights = computeBm25Weights(frequencies, verses.length);
  addSynonymWeights(textWeights, data.modernWords);
  addNavesTerms(frequencies, data.navesTopics);
  const directWeights = computeBm25Weights(frequencies, verses.length);
  addSynonymWeights(directWeights, data.modernWords);

  const priors = computeVersePriors(verses, data);
  const chapterIds = verses.map(getChapterId);
  const terms = new Set([...directWeights.rows.keys(), ...topicWeights.rows.keys()]);
  return new Map(
    [...terms].map((term) => {
      const context = computeContextWeights(textWeights.getRow(term), chapterIds);
      const rows = {direct: directWeights.getRow(term), topic: topicWeights.getRow(term), context};
      return [term, createPostings(rows, priors)];
    }),
  );
}

export function createVerseIndex(): VerseIndex {
  const verses = readBibleVerses();
  const verseIndexByOsisId = new Map(verses.map(({osisId}, verseIndex) => [osisId, verseIndex]));
  const data = readTopicalData(verseIndexByOsisId);
  const topicWeights = computeTopicWeights(data.modernTopics);
  const topicTerms = new Set(topicWeights.rows.keys());
  const relatedTerms = data.relatedWords.map(
    ({word, biblicalWords}) =>
      [createToken(word).term, tokenize(biblicalWords).map(({term}) => term)] as const,
  );
  return {
    verses,
    verseIndexByOsisId,
    postingsByTerm: createPostingsByTerm(verses, data, topicWeights),
    topicTerms,
    relatedTermsByTerm: new Map(relatedTerms.filter(([term]) => !topicTerms.has(term))),
  };
}
