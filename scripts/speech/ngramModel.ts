export const SENTENCE_START = '<s>';
export const SENTENCE_END = '</s>';

/** The words that were seen after one history. Any other word backs off to a shorter history. */
export interface Distribution {
  probabilities: Map<string, number>;
  backoffWeight: number;
}

/** A backoff trigram model, keyed by history: "", "one" or "one two". */
export type NgramModel = Map<string, Distribution>;

export function shortenHistory(history: string): string {
  const spaceIndex = history.indexOf(' ');
  return spaceIndex < 0 ? '' : history.slice(spaceIndex + 1);
}

/** Returns the histories of the unigrams, of the bigrams and of the trigrams. */
export function groupByOrder(histories: string[]): string[][] {
  return [
    [''],
    histories.filter((history) => history !== '' && !history.includes(' ')),
    histories.filter((history) => history.includes(' ')),
  ];
}

/** Returns the distribution of `history`, adding an empty one if `model` has none. */
export function ensureDistribution(model: NgramModel, history: string): Distribution {
  const existingDistribution = model.get(history);
  if (existingDistribution) return existingDistribution;
  const distribution = {probabilities: new Map<string, number>(), backoffWeight: 1};
  model.set(history, distribution);
  return distribution;
}

/** Returns P(word | history) as a function of the word. It is 0 outside the vocabulary. */
export function createPredictor(model: NgramModel, history: string): (word: string) => number {
  const predictShorter = history === '' ? () => 0 : createPredictor(model, shortenHistory(history));
  const distribution = model.get(history);
  if (!distribution) return predictShorter;
  const {probabilities, backoffWeight} = distribution;
  return (word) => probabilities.get(word) ?? backoffWeight * predictShorter(word);
}

export function getVocabulary(model: NgramModel): string[] {
  return [...(model.get('')?.probabilities.keys() ?? [])];
}
