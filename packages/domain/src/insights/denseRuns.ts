export interface DenseRun {
  /** Inclusive indexes into the events. */
  first: number;
  last: number;
  /** The log-likelihood ratio of a raised rate against the usual rate. */
  score: number;
}

/**
 * Returns the maximal-scoring runs of events, where each event adds `eventScore` and
 * `gapPenalties[i]` is subtracted between events `i - 1` and `i`.
 */
export function findDenseRuns(
  gapPenalties: number[],
  eventScore: number,
  minScore: number,
): DenseRun[] {
  const runs: DenseRun[] = [];
  let first = 0;
  while (first < gapPenalties.length) {
    let score = eventScore;
    let bestScore = score;
    let last = first;
    let next = first + 1;
    for (; next < gapPenalties.length; next++) {
      score -= gapPenalties[next]!;
      // A fall of minScore from the peak ends the run, so that two bursts stay apart.
      if (score <= 0 || score < bestScore - minScore) break;
      score += eventScore;
      if (score > bestScore) {
        bestScore = score;
        last = next;
      }
    }
    if (bestScore >= minScore) runs.push({first, last, score: bestScore});
    first = next;
  }
  return runs;
}
