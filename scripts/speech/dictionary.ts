import {execFileSync} from 'node:child_process';

/** A word and its phones, such as ["amen", "EY M EH N"]. A word may have several. */
type Pronunciation = [word: string, phones: string];

const WORDS_PER_FLITE_CALL = 200;
/** The phones that Flite has and the acoustic model lacks. */
const PHONE_REPLACEMENTS: Record<string, string> = {AX: 'AH', AXR: 'ER'};

export function parseDictionary(text: string): Pronunciation[] {
  return [...text.matchAll(/^([^\s(]+)(?:\(\d+\))? (.+)$/gm)].map(([, word = '', phones = '']) => [
    word,
    phones,
  ]);
}

/** Drops duplicates and numbers the variants as PocketSphinx expects: "word", "word(2)". */
export function formatDictionary(pronunciations: Pronunciation[]): string {
  const variantsByWord = new Map<string, Set<string>>();
  for (const [word, phones] of pronunciations) {
    variantsByWord.set(word, (variantsByWord.get(word) ?? new Set<string>()).add(phones));
  }
  return [...variantsByWord]
    .flatMap(([word, variants]) =>
      [...variants].map(
        (phones, index) => `${word}${index > 0 ? `(${index + 1})` : ''} ${phones}\n`,
      ),
    )
    .join('');
}

function convertFlitePhones(flitePhones: string): string {
  const phones = flitePhones.toUpperCase().match(/[A-Z]+/g) ?? [];
  return phones.map((phone) => PHONE_REPLACEMENTS[phone] ?? phone).join(' ');
}

function runLetterToSound(words: string[]): Pronunciation[] {
  // Flite prints "pau" at both ends and at each comma.
  const output = execFileSync('t2p', [words.join(', ')], {encoding: 'utf8'});
  const phoneGroups = output.split('pau').slice(1, -1);
  if (phoneGroups.length !== words.length) {
    throw new Error(`t2p returned ${phoneGroups.length} pronunciations for ${words.length} words`);
  }
  return words.map((word, index) => [word, convertFlitePhones(phoneGroups[index] ?? '')]);
}

/** Predicts pronunciations from spelling, with Flite's letter-to-sound rules. */
export function predictPronunciations(words: string[]): Pronunciation[] {
  const pronunciations: Pronunciation[] = [];
  for (let index = 0; index < words.length; index += WORDS_PER_FLITE_CALL) {
    pronunciations.push(...runLetterToSound(words.slice(index, index + WORDS_PER_FLITE_CALL)));
  }
  return pronunciations;
}
