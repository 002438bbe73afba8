import {groupByOrder, type NgramModel} from './ngramModel';

/** What ARPA writes for the logarithm of 0. */
const MIN_LOG_WEIGHT = -99;

function formatWeight(weight: number): string {
  return Math.max(Math.log10(weight), MIN_LOG_WEIGHT).toFixed(4);
}

function formatNgrams(model: NgramModel, history: string, hasBackoff: boolean): string {
  const lines = [...(model.get(history)?.probabilities ?? [])].map(([word, probability]) => {
    const ngram = `${history} ${word}`.trimStart();
    const backoff = hasBackoff ? ` ${formatWeight(model.get(ngram)?.backoffWeight ?? 1)}` : '';
    return `${formatWeight(probability)} ${ngram}${backoff}\n`;
  });
  return lines.join('');
}

/** Yields `model` in the ARPA text format, in chunks, because the whole is over 100 MB. */
export function* formatArpa(model: NgramModel): Generator<string> {
  const sections = groupByOrder([...model.keys()]).map((histories, index) => ({
    order: index + 1,
    histories,
  }));

  yield '\\data\\\n';
  for (const {order, histories} of sections) {
    const sizes = histories.map((history) => model.get(history)?.probabilities.size ?? 0);
    yield `ngram ${order}=${sizes.reduce((sum, size) => sum + size, 0)}\n`;
  }
  for (const {order, histories} of sections) {
    yield `\n\\${order}-grams:\n`;
    for (const history of histories) yield formatNgrams(model, history, order < sections.length);
  }
  yield '\n\\end\\\n';
}
