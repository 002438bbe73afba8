import {
  createPredictor,
  ensureDistribution,
  type NgramModel,
  SENTENCE_END,
  SENTENCE_START,
  shortenHistory,
} from './ngramModel';

/** The words that each placeholder, such as "{book}", stands for with equal probability. */
export type WordClasses = Map<string, string[]>;

type NgramCounts = Map<string, number>;

interface HistoryCounts {
  totalCount: number;
  discountedCounts: Map<string, number>;
}

const DISCOUNT = 0.8;

function addCount(counts: Map<string, number>, key: string, count: number): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

/** Returns unigram, bigram and trigram counts. The lower two are Kneser-Ney continuation counts. */
function countNgrams(sentences: string[][]): NgramCounts[] {
  const unigrams: NgramCounts = new Map();
  const bigrams: NgramCounts = new Map();
  const trigrams: NgramCounts = new Map();
  for (const sentence of sentences) {
    const tokens = [SENTENCE_START, ...sentence, SENTENCE_END];
    addCount(bigrams, tokens.slice(0, 2).join(' '), 1);
    for (let index = 0; index + 3 <= tokens.length; index++) {
      addCount(trigrams, tokens.slice(index, index + 3).join(' '), 1);
    }
  }
  for (const trigram of trigrams.keys()) addCount(bigrams, shortenHistory(trigram), 1);
  for (const bigram of bigrams.keys()) addCount(unigrams, shortenHistory(bigram), 1);
  return [unigrams, bigrams, trigrams];
}

function expandPlaceholders(tokens: string[], wordClasses: WordClasses): string[][] {
  return tokens.reduce<string[][]>(
    (prefixes, token) =>
      prefixes.flatMap((prefix) =>
        (wordClasses.get(token) ?? [token]).map((word) => [...prefix, word]),
      ),
    [[]],
  );
}

/** Discounts before expanding, so that a placeholder is one observation whatever its class size. */
function groupByHistory(
  counts: NgramCounts,
  discount: number,
  wordClasses: WordClasses,
): Map<string, HistoryCounts> {
  const groups = new Map<string, HistoryCounts>();
  for (const [ngram, count] of counts) {
    const expansions = expandPlaceholders(ngram.split(' '), wordClasses);
    for (const words of expansions) {
      const history = words.slice(0, -1).join(' ');
      const group = groups.get(history) ?? {totalCount: 0, discountedCounts: new Map()};
      groups.set(history, group);
      group.totalCount += count / expansions.length;
      addCount(group.discountedCounts, words.at(-1) ?? '', (count - discount) / expansions.length);
    }
  }
  return groups;
}

function addHistory(model: NgramModel, history: string, counts: HistoryCounts): void {
  const {totalCount, discountedCounts} = counts;
  const predictShorter = createPredictor(model, shortenHistory(history));
  const retainedCount = [...discountedCounts.values()].reduce((sum, count) => sum + count, 0);
  const backoffWeight = history === '' ? 0 : 1 - retainedCount / totalCount;

  const distribution = ensureDistribution(model, history);
  distribution.backoffWeight = backoffWeight;
  for (const [word, count] of discountedCounts) {
    distribution.probabilities.set(word, count / totalCount + backoffWeight * predictShorter(word));
  }
}

/** Trains an interpolated Kneser-Ney trigram model. */
export function trainModel(sentences: string[][], wordClasses: WordClasses): NgramModel {
  const model: NgramModel = new Map();
  countNgrams(sentences).forEach((counts, historyLength) => {
    const groups = groupByHistory(counts, historyLength === 0 ? 0 : DISCOUNT, wordClasses);
    for (const [history, historyCounts] of groups) addHistory(model, history, historyCounts);
  });
  return model;
}
