import type {RankedTerm} from './rankTerms';

/** Awaited between short steps of a computation, so that the caller can let the screen update. */
export type YieldControl = () => Promise<void> | void;

const ENTRIES_PER_STEP = 200;
const MIN_SHARED_ENTRY_COUNT = 3;
/** Heaps' law: the number of distinct words grows more slowly than the length. */
const VOCABULARY_GROWTH_EXPONENT = 0.75;

/** Returns the ascending indexes into `terms` of the terms of each entry. */
async function listTermsByEntry(
  terms: RankedTerm[],
  entryCount: number,
  yieldControl: YieldControl,
): Promise<number[][]> {
  const termsByEntry = Array.from({length: entryCount}, (): number[] => []);
  for (const [termIndex, {entryIndexes}] of terms.entries()) {
    for (const entryIndex of entryIndexes) termsByEntry[entryIndex]!.push(termIndex);
    await yieldControl();
  }
  return termsByEntry;
}

function countPairs(pairCounts: Uint32Array[], termIndexes: number[]): void {
  for (let right = 1; right < termIndexes.length; right++) {
    const row = pairCounts[termIndexes[right]!]!;
    for (let left = 0; left < right; left++) row[termIndexes[left]!]!++;
  }
}

/** Returns how much more often any two terms meet merely because some entries are long. */
function getLengthBias(entryWordCounts: number[]): number {
  let sum = 0;
  let squareSum = 0;
  for (const wordCount of entryWordCounts) {
    const vocabularySize = (wordCount + 1) ** VOCABULARY_GROWTH_EXPONENT;
    sum += vocabularySize;
    squareSum += vocabularySize * vocabularySize;
  }
  return (squareSum * entryWordCounts.length) / sum ** 2;
}

/** Returns normalized pointwise mutual information, or 0 where the evidence is too thin. */
function getAssociation(sharedCount: number, expectedCount: number, entryCount: number): number {
  if (sharedCount <= expectedCount || sharedCount === entryCount) return 0;
  const mutualInformation = Math.log(sharedCount / expectedCount);
  const otherCount = entryCount - sharedCount;
  const logLikelihoodRatio =
    sharedCount * mutualInformation +
    otherCount * Math.log(otherCount / (entryCount - expectedCount));
  // A longer journal has more pairs that meet by chance, so it needs stronger evidence.
  if (logLikelihoodRatio < Math.log(entryCount)) return 0;
  return mutualInformation / Math.log(entryCount / sharedCount);
}

/** Two indexes into the ranked terms, and how strongly they share entries, from 0 to 1. */
export interface TermPair {
  left: number;
  right: number;
  association: number;
}

/** Returns the pairs of `terms` that share more entries than chance explains; `left < right`. */
export async function findAssociatedPairs(
  terms: RankedTerm[],
  entryWordCounts: number[],
  yieldControl: YieldControl,
): Promise<TermPair[]> {
  const entryCount = entryWordCounts.length;
  const termsByEntry = await listTermsByEntry(terms, entryCount, yieldControl);
  const pairCounts = terms.map((_, termIndex) => new Uint32Array(termIndex));
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    countPairs(pairCounts, termsByEntry[entryIndex]!);
    if (entryIndex % ENTRIES_PER_STEP === 0) await yieldControl();
  }

  const chanceFactor = getLengthBias(entryWordCounts) / entryCount;
  const termCounts = terms.map((term) => term.entryIndexes.length);
  const pairs: TermPair[] = [];
  for (const [right, row] of pairCounts.entries()) {
    for (let left = 0; left < right; left++) {
      if (row[left]! < MIN_SHARED_ENTRY_COUNT) continue;
      const expectedCount = termCounts[left]! * termCounts[right]! * chanceFactor;
      const association = getAssociation(row[left]!, expectedCount, entryCount);
      if (association > 0) pairs.push({left, right, association});
    }
    await yieldControl();
  }
  return pairs;
}
