// Scripts written without spaces: Thai, Lao, Myanmar, Khmer, kana, Han and Hangul syllables.
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
/** Apostrophes, combining accents and Hebrew and Arabic vowel marks do not affect a match. */
const IGNORED = "['\\u0300-\\u036f\\u0591-\\u05bd\\u05bf-\\u05c7\\u064b-\\u065f]";

const UNSPACED_RUN_PATTERN = new RegExp(`[${UNSPACED}]+`, 'g');
const IGNORED_PATTERN = new RegExp(IGNORED, 'g');
const WORD_PATTERN = /\d+:\d+|[\p{L}\p{N}\p{M}]+/gu;
const SYMBOL_PATTERN = /[^\p{L}\p{N}\p{M}\s]/gu;
const ELIDED_WORD_PATTERN = /'[\p{L}\p{M}]{3,}/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

// Characters that Unicode does not decompose into their plain form.
const PLAIN_FORMS: Record<string, string> = {
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

function foldCharacter(character: string): string {
  const lowercase = character.toLowerCase();
  const plain =
    PLAIN_FORMS[lowercase] ?? lowercase.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return plain.length === 1 ? plain : character;
}

/** Removes case and accents from NFC text and keeps its length, so offsets map back to it. */
function foldText(text: string): string {
  return text.replace(/[\u0080-\uffff]/g, foldCharacter).toLowerCase();
}

/** `河流过` gives `河流`, `流过` and `过`, so that any part of a run is a term's prefix. */
function splitIntoBigrams(run: string): string {
  return ` ${[...run].map((_character, index) => run.slice(index, index + 2)).join(' ')} `;
}

function splitText(text: string): {words: string[]; symbols: string[]} {
  const folded = foldText(text.normalize('NFC')).replace(IGNORED_PATTERN, '');
  return {
    words: [...new Set(folded.replace(UNSPACED_RUN_PATTERN, splitIntoBigrams).match(WORD_PATTERN))],
    symbols: [...new Set(folded.match(SYMBOL_PATTERN))],
  };
}

/** Returns the distinct terms under which `text` is indexed. */
export function extractSearchTerms(text: string): string[] {
  // "l’eau" and "O’Brien" are also found by the word after the apostrophe.
  const elidedWords = text.replace(/[’ʼ]/g, "'").match(ELIDED_WORD_PATTERN) ?? [];
  const {words, symbols} = splitText([text, ...elidedWords].join(' '));
  return [...words, ...symbols];
}

/** Each returned term must be a prefix of an indexed term. Symbols count only without words. */
export function parseSearchQuery(queryText: string): string[] {
  const {words, symbols} = splitText(queryText);
  return words.length > 0 ? words : symbols;
}

export interface MatchRange {
  start: number;
  end: number;
}

function createTermPattern(term: string): RegExp {
  const escapedCharacters = [...term].map((character) =>
    character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'),
  );
  return new RegExp(escapedCharacters.join(`${IGNORED}*`), 'g');
}

function isSpacedWordCharacter(character = ''): boolean {
  return WORD_CHARACTER_PATTERN.test(character.replace(UNSPACED_RUN_PATTERN, ''));
}

function findTermRanges(foldedText: string, term: string, pattern: RegExp): MatchRange[] {
  const mustStartWord = isSpacedWordCharacter(term[0]);
  return [...foldedText.matchAll(pattern)]
    .filter(({index}) => !mustStartWord || !isSpacedWordCharacter(foldedText[index - 1]))
    .map(({index, 0: match}) => ({start: index, end: index + match.length}));
}

/** Returns a function that finds where the query matches NFC text, in order and without overlap. */
export function createMatchFinder(queryText: string): (text: string) => MatchRange[] {
  const terms = parseSearchQuery(queryText).map((term) => ({
    term,
    pattern: createTermPattern(term),
  }));
  return (text) => {
    const foldedText = foldText(text);
    const ranges = terms.flatMap(({term, pattern}) => findTermRanges(foldedText, term, pattern));
    const mergedRanges: MatchRange[] = [];
    for (const range of ranges.sort((left, right) => left.start - right.start)) {
      const previous = mergedRanges.at(-1);
      if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
      else mergedRanges.push(range);
    }
    return mergedRanges;
  };
}
