import type {TermPair} from './cooccurrence';
import type {RankedTerm} from './rankTerms';

export interface TermCluster {
  /** Most distinctive first. */
  terms: [RankedTerm, ...RankedTerm[]];
  score: number;
  /** The entries that have any of `terms`, ascending. */
  entryIndexes: number[];
}

const MAX_CLUSTER_SIZE = 6;
const MIN_MEAN_ASSOCIATION = 0.21;
/** Each further term adds this share of its score, so that size alone does not lift a cluster. */
const RELATED_TERM_WEIGHT = 0.5;

function mergeAscending(left: number[], right: number[]): number[] {
  const merged: number[] = [];
  let rightIndex = 0;
  for (const value of left) {
    while (rightIndex < right.length && right[rightIndex]! < value) {
      merged.push(right[rightIndex++]!);
    }
    if (right[rightIndex] === value) rightIndex++;
    merged.push(value);
  }
  return merged.concat(right.slice(rightIndex));
}

export function createCluster(terms: TermCluster['terms']): TermCluster {
  const [leadTerm, ...relatedTerms] = terms;
  return {
    terms,
    score: relatedTerms.reduce((sum, {score}) => sum + RELATED_TERM_WEIGHT * score, leadTerm.score),
    entryIndexes: terms.map((term) => term.entryIndexes).reduce(mergeAscending),
  };
}

/** The user chose to keep two tags apart, so a group holds at most one. */
function isValidGroup(group: number[], terms: RankedTerm[]): boolean {
  const tagCount = group.filter((termIndex) => terms[termIndex]!.isTag).length;
  return group.length <= MAX_CLUSTER_SIZE && tagCount <= 1;
}

/**
 * Groups `terms` by average linkage, strongest pair first. Unlike community detection it needs no
 * random seed, and a chain of weak pairs cannot join unrelated words.
 */
export function groupTerms(terms: RankedTerm[], pairs: TermPair[]): TermCluster['terms'][] {
  const getPairKey = (left: number, right: number): number =>
    Math.min(left, right) * terms.length + Math.max(left, right);
  const associations = new Map(
    pairs.map(({left, right, association}) => [getPairKey(left, right), association]),
  );
  const getMeanAssociation = (leftGroup: number[], rightGroup: number[]): number =>
    leftGroup
      .flatMap((left) => rightGroup.map((right) => associations.get(getPairKey(left, right)) ?? 0))
      .reduce((sum, association) => sum + association) /
    (leftGroup.length * rightGroup.length);

  const groupByTerm = terms.map((_, termIndex) => [termIndex]);
  const strongPairs = pairs
    .filter(({association}) => association >= MIN_MEAN_ASSOCIATION)
    .sort((first, second) => second.association - first.association);
  for (const {left, right} of strongPairs) {
    const [leftGroup, rightGroup] = [groupByTerm[left]!, groupByTerm[right]!];
    if (leftGroup === rightGroup) continue;
    const group = [...leftGroup, ...rightGroup].sort((first, second) => first - second);
    if (!isValidGroup(group, terms)) continue;
    if (getMeanAssociation(leftGroup, rightGroup) < MIN_MEAN_ASSOCIATION) continue;
    for (const termIndex of group) groupByTerm[termIndex] = group;
  }
  return [...new Set(groupByTerm)].map(
    (group) => group.map((termIndex) => terms[termIndex]) as TermCluster['terms'],
  );
}
