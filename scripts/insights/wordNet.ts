import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {WordClass} from '@hitherto/domain/insights/lexicon';

export const WORDNET_DIRECTORY = '/usr/share/wordnet';

// Lexicographer file numbers, from lexnames(5WN): animal, artifact, body, event, feeling, food,
// object, person, phenomenon, plant and substance.
const CONCRETE_NOUN_FILES = new Set([5, 6, 8, 11, 12, 13, 17, 18, 19, 20, 27]);
const CLASS_BY_SYNSET_TYPE: Record<string, WordClass> = {
  1: 'abstractNoun',
  2: 'verb',
  3: 'adjective',
  4: 'adverb',
  5: 'adjective',
};

/** The weight of each class of one lemma: its tagged occurrences, plus a little per sense. */
type ClassWeights = Map<WordClass, number>;

export function readRows(fileName: string): string[][] {
  const lines = readFileSync(path.join(WORDNET_DIRECTORY, fileName), 'utf8').split('\n');
  return lines.filter((line) => /^\S/.test(line)).map((line) => line.trim().split(' '));
}

/** Returns `offset:lemma` for each noun that its synset spells with a capital. */
function readProperNounKeys(): Set<string> {
  const keys = readRows('data.noun').flatMap(([offset, , , hexWordCount = '', ...fields]) =>
    fields
      .slice(0, 2 * parseInt(hexWordCount, 16))
      .filter((field) => /^[A-Z]/.test(field) && !fields.includes(field.toLowerCase()))
      .map((word) => `${offset}:${word.toLowerCase()}`),
  );
  return new Set(keys);
}

export function readClassWeights(): Map<string, ClassWeights> {
  const properNounKeys = readProperNounKeys();
  const weightsByLemma = new Map<string, ClassWeights>();
  for (const [senseKey = '', offset, senseNumber, tagCount] of readRows('index.sense')) {
    const [lemma = '', synsetType = '', fileNumber] = senseKey.split(/[%:]/);
    let wordClass = CLASS_BY_SYNSET_TYPE[synsetType]!;
    if (CONCRETE_NOUN_FILES.has(Number(fileNumber))) wordClass = 'concreteNoun';
    if (synsetType === '1' && properNounKeys.has(`${offset}:${lemma}`)) wordClass = 'name';

    const weights: ClassWeights = weightsByLemma.get(lemma) ?? new Map();
    const senseWeight = Number(tagCount) + 0.5 / Number(senseNumber);
    weightsByLemma.set(lemma, weights.set(wordClass, (weights.get(wordClass) ?? 0) + senseWeight));
  }
  return weightsByLemma;
}

/** Returns the lemma of each irregular noun and verb form. */
export function readIrregularForms(): Map<string, string> {
  const rows = [...readRows('verb.exc'), ...readRows('noun.exc')];
  return new Map(rows.map(([form = '', lemma = '']) => [form, lemma]));
}
