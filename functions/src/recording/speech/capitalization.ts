import type {RecognizedWord} from './speechEngine';

const MAX_PHRASE_WORD_COUNT = 4;
const POSSESSIVE_SUFFIX = /'s$/;
/** The dictionary spells letters and abbreviations with periods: "b.", "b.'s", "p.m.". */
const SPELLED_LETTER = /^[a-z]\.('s)?$/;

/** Returns a function that gives each of `phrases` its case, preferring the longest match. */
export function createCapitalizer(
  phrases: string[],
): (words: RecognizedWord[]) => RecognizedWord[] {
  const phrasesByLowerCase = new Map(phrases.map((phrase) => [phrase.toLowerCase(), phrase]));

  function matchPhrase(texts: string[]): string[] {
    const text = texts.join(' ');
    const baseText = text.replace(POSSESSIVE_SUFFIX, '');
    const phrase = phrasesByLowerCase.get(baseText);
    if (phrase) return `${phrase}${text.slice(baseText.length)}`.split(' ');
    if (texts.length > 1) return matchPhrase(texts.slice(0, -1));
    return [SPELLED_LETTER.test(text) ? text.charAt(0).toUpperCase() + text.slice(2) : text];
  }

  return (words) => {
    const texts = words.map(({text}) => text);
    const casedTexts: string[] = [];
    while (casedTexts.length < texts.length) {
      const index = casedTexts.length;
      casedTexts.push(...matchPhrase(texts.slice(index, index + MAX_PHRASE_WORD_COUNT)));
    }
    return words.map((word, index) => ({...word, text: casedTexts[index] ?? word.text}));
  };
}
