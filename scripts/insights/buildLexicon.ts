import {existsSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {getBaseFormCandidates} from '@hitherto/domain/insights/inflection';
import type {LexiconData, WordClass} from '@hitherto/domain/insights/lexicon';
import {exitWithMessage} from '../processes';
import {INDEPENDENT_WORDS, LEMMA_OVERRIDES} from './lemmaOverrides';
import {readWordFrequencies, SPEECH_MODEL_DIRECTORY} from './wordFrequencies';
import {readClassWeights, readIrregularForms, WORDNET_DIRECTORY} from './wordNet';

const OUTPUT_PATH = 'packages/domain/src/insights/data/lexicon.json';
const MIN_LEMMA_FREQUENCY = 1.2e-6;
// Rarer verbs are kept too, because their forms merge only through the lexicon.
const MIN_VERB_FREQUENCY = 4e-7;
// A journal uses "fire" and "cross" as nouns more often than WordNet's tagged texts do.
const CLASS_PRIORS: Partial<Record<WordClass, number>> = {concreteNoun: 3, abstractNoun: 1.5};

if (![path.join(WORDNET_DIRECTORY, 'index.sense'), SPEECH_MODEL_DIRECTORY].every(existsSync)) {
  exitWithMessage('Missing prerequisite: wordnet-base, wordnet-sense-index, pocketsphinx-en-us.');
}
const wordFrequencies = readWordFrequencies();
const weightsByLemma = readClassWeights();
const irregularForms = readIrregularForms();

function getWeight(lemma: string, wordClasses: WordClass[]): number {
  const weights = weightsByLemma.get(lemma);
  return wordClasses.reduce((sum, wordClass) => sum + (weights?.get(wordClass) ?? 0), 0);
}

/** A word that WordNet lacks is treated as a name. */
function getWordClass(lemma: string): WordClass {
  const scores = [...(weightsByLemma.get(lemma) ?? [])].map(([wordClass, weight]) => ({
    wordClass,
    score: weight * (CLASS_PRIORS[wordClass] ?? 1),
  }));
  return scores.sort((left, right) => right.score - left.score)[0]?.wordClass ?? 'name';
}

/** "jared" is not a form of "jar", because "jarred" is. */
function requiresDoubledConsonant(baseForm: string, word: string): boolean {
  const doubledStem = baseForm + baseForm.slice(-1);
  const isUndoubled = word === `${baseForm}ed` || word === `${baseForm}ing`;
  const isOneSyllable = /^[^aeiou]*[aeiou][^aeiou]$/.test(baseForm);
  return isUndoubled && isOneSyllable && irregularForms.has(`${doubledStem}ed`);
}

function selectRegularLemma(word: string): string {
  const isPlural = word.endsWith('s');
  const baseClasses: WordClass[] = isPlural ? ['concreteNoun', 'abstractNoun', 'verb'] : ['verb'];
  const [baseForm] = getBaseFormCandidates(word)
    .filter((candidate) => getWeight(candidate, baseClasses) > 0)
    .filter((candidate) => candidate.length > 2 || ['go', 'do', 'be'].includes(candidate))
    .filter((candidate) => !requiresDoubledConsonant(candidate, word))
    .sort((left, right) => getWeight(right, baseClasses) - getWeight(left, baseClasses));
  if (!baseForm) return word;

  // "building", "wedding" and "seed" are nouns of their own; "healing" and "waters" are not.
  const ownWeight = isPlural
    ? getWeight(word, ['abstractNoun', 'adjective', 'adverb']) / 8
    : getWeight(word, ['concreteNoun']) * 12 + getWeight(word, ['verb']);
  return ownWeight > getWeight(baseForm, baseClasses) ? word : baseForm;
}

function selectLemma(word: string): string {
  if (INDEPENDENT_WORDS.has(word)) return word;
  return LEMMA_OVERRIDES.get(word) ?? irregularForms.get(word) ?? selectRegularLemma(word);
}

/** Follows "blessings" through "blessing" to "bless". */
function selectRootLemma(word: string): string {
  const lemma = selectLemma(word);
  return word.endsWith('ings') ? selectLemma(lemma) : lemma;
}

function sumLemmaFrequencies(): Map<string, number> {
  const frequencies = new Map<string, number>();
  for (const [word, frequency] of wordFrequencies) {
    const lemma = selectRootLemma(word);
    frequencies.set(lemma, (frequencies.get(lemma) ?? 0) + frequency);
  }
  return frequencies;
}

function selectLemmas(frequencies: Map<string, number>): Set<string> {
  const commonLemmas = new Set(
    [...frequencies].flatMap(([lemma, frequency]) => {
      const wordClass = getWordClass(lemma);
      const minFrequency = wordClass === 'verb' ? MIN_VERB_FREQUENCY : MIN_LEMMA_FREQUENCY;
      return wordClass !== 'name' && frequency >= minFrequency ? [lemma] : [];
    }),
  );
  // Words such as "jared" are listed only so that they are not read as a form of a common lemma.
  const falseInflections = [...frequencies].flatMap(([lemma, frequency]) =>
    frequency >= MIN_VERB_FREQUENCY &&
    getBaseFormCandidates(lemma).some((candidate) => commonLemmas.has(candidate))
      ? [lemma]
      : [],
  );
  const overriddenLemmas = [...INDEPENDENT_WORDS, ...LEMMA_OVERRIDES.values()];
  const lemmas = [...commonLemmas, ...falseInflections, ...overriddenLemmas];
  return new Set(lemmas.filter((lemma) => /^[a-z]+$/.test(lemma) && selectLemma(lemma) === lemma));
}

function groupLemmas(lemmas: Set<string>, frequencies: Map<string, number>): LexiconData['groups'] {
  const groups = new Map<string, LexiconData['groups'][number]>();
  for (const lemma of [...lemmas].sort()) {
    const wordClass = getWordClass(lemma);
    const log2Frequency = Math.round(2 * Math.log2(frequencies.get(lemma)!)) / 2;
    const groupKey = `${wordClass} ${log2Frequency}`;
    const group = groups.get(groupKey);
    if (group) group.lemmas += ` ${lemma}`;
    else groups.set(groupKey, {wordClass, log2Frequency, lemmas: lemma});
  }
  return [...groups.values()];
}

function listIrregularForms(lemmas: Set<string>): string {
  const pairs = [...wordFrequencies.keys()].sort().flatMap((word) => {
    const lemma = selectRootLemma(word);
    const regularLemma = getBaseFormCandidates(word).find((candidate) => lemmas.has(candidate));
    return lemmas.has(lemma) && word !== lemma && regularLemma !== lemma ? `${word}:${lemma}` : [];
  });
  return pairs.join(' ');
}

const lemmaFrequencies = sumLemmaFrequencies();
const selectedLemmas = selectLemmas(lemmaFrequencies);
const lexicon: LexiconData = {
  groups: groupLemmas(selectedLemmas, lemmaFrequencies),
  irregularForms: listIrregularForms(selectedLemmas),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(lexicon)}\n`);
console.log(`Wrote ${selectedLemmas.size} lemmas to ${OUTPUT_PATH}.`);
