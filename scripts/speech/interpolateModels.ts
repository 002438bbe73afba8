import {
  createPredictor,
  type Distribution,
  groupByOrder,
  type NgramModel,
  SENTENCE_START,
  shortenHistory,
} from './ngramModel';

interface WeightedModel {
  model: NgramModel;
  weight: number;
}

/** At 0 the weights are fixed; at 1 they are the Bayesian posteriors given the history. */
const HISTORY_EXPONENT = 0.5;
/** Keeps a model in the mixture after a word that it does not know. */
const MIN_HISTORY_PROBABILITY = 1e-14;
/** Rounding can leave no probability mass, or less than none, for the words that back off. */
const MIN_BACKOFF_MASS = 1e-6;

function getHistoryProbability(model: NgramModel, history: string): number {
  const [firstWord = '', secondWord] = history.split(' ');
  const isStart = firstWord === '' || firstWord === SENTENCE_START;
  const firstProbability = isStart ? 1 : createPredictor(model, '')(firstWord);
  return firstProbability * (secondWord ? createPredictor(model, firstWord)(secondWord) : 1);
}

/** Favors the models that find `history` likely: after "thus says", the Bible's counts most. */
function createMixturePredictor(
  components: WeightedModel[],
  history: string,
): (word: string) => number {
  const predictors = components.map(({model, weight}) => ({
    weight:
      weight *
      (getHistoryProbability(model, history) + MIN_HISTORY_PROBABILITY) ** HISTORY_EXPONENT,
    predict: createPredictor(model, history),
  }));
  const totalWeight = predictors.reduce((sum, {weight}) => sum + weight, 0);
  return (word) =>
    predictors.reduce((sum, {weight, predict}) => sum + weight * predict(word), 0) / totalWeight;
}

function interpolateHistory(
  components: WeightedModel[],
  history: string,
  predictShorter: (word: string) => number,
): Distribution {
  const predict = createMixturePredictor(components, history);
  const probabilities = new Map<string, number>();
  let backoffMass = 1;
  let shorterBackoffMass = 1;
  for (const {model} of components) {
    for (const word of model.get(history)?.probabilities.keys() ?? []) {
      if (probabilities.has(word)) continue;
      const probability = predict(word);
      probabilities.set(word, probability);
      backoffMass -= probability;
      shorterBackoffMass -= predictShorter(word);
    }
  }
  const backoffWeight =
    Math.max(backoffMass, MIN_BACKOFF_MASS) / Math.max(shorterBackoffMass, MIN_BACKOFF_MASS);
  return {probabilities, backoffWeight};
}

/** Mixes `components` into one backoff model that holds every n-gram of each. */
export function interpolateModels(components: WeightedModel[]): NgramModel {
  const histories = [...new Set(components.flatMap(({model}) => [...model.keys()]))];
  const mixture: NgramModel = new Map();
  // A backoff weight depends on the finished distribution of the shorter history.
  for (const history of groupByOrder(histories).flat()) {
    const predictShorter = createPredictor(mixture, shortenHistory(history));
    mixture.set(history, interpolateHistory(components, history, predictShorter));
  }
  return mixture;
}
