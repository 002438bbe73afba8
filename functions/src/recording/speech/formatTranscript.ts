import type {RecognizedWord} from './speechEngine';

interface Token {
  text: string;
  /** The silence after the word. */
  pauseSec: number;
}

const PARAGRAPH_PAUSE_SEC = 3;
const SENTENCE_PAUSE_SEC = 0.4;
const COMMA_PAUSE_SEC = 0.2;
/** A fast speaker's shorter pause ends a sentence that would otherwise run on. */
const RUN_ON_PAUSE_SEC = 0.05;
const RUN_ON_WORD_COUNT = 20;
const MIN_SPLIT_WORD_COUNT = 4;

/** A clause does not end in one of these, so a pause after it is a hesitation. */
const CONTINUATION_WORDS = new Set(
  'a an the and but or because if of my your our their i'.split(' '),
);

function measurePauses(words: RecognizedWord[]): Token[] {
  return words.map(({text, endSec}, index) => {
    const nextStartSec = words[index + 1]?.startSec ?? endSec;
    return {text, pauseSec: CONTINUATION_WORDS.has(text.toLowerCase()) ? 0 : nextStartSec - endSec};
  });
}

function splitAfterPauses(tokens: Token[], minPauseSec: number): Token[][] {
  const groups: Token[][] = [[]];
  for (const token of tokens) {
    groups.at(-1)?.push(token);
    if (token.pauseSec >= minPauseSec) groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

function splitRunOnSentence(tokens: Token[]): Token[][] {
  const candidatePauses = tokens
    .slice(MIN_SPLIT_WORD_COUNT - 1, -MIN_SPLIT_WORD_COUNT)
    .map(({pauseSec}) => pauseSec);
  const longestPauseSec = Math.max(...candidatePauses);
  if (tokens.length < RUN_ON_WORD_COUNT || longestPauseSec < RUN_ON_PAUSE_SEC) return [tokens];
  const splitIndex = MIN_SPLIT_WORD_COUNT + candidatePauses.indexOf(longestPauseSec);
  return [tokens.slice(0, splitIndex), tokens.slice(splitIndex)].flatMap(splitRunOnSentence);
}

function formatSentence(tokens: Token[]): string {
  const sentence = splitAfterPauses(tokens, COMMA_PAUSE_SEC)
    .map((clause) => clause.map(({text}) => text).join(' '))
    .join(', ')
    .replace(/[a-z]/i, (firstLetter) => firstLetter.toUpperCase());
  return sentence.endsWith('.') ? sentence : `${sentence}.`;
}

function formatParagraph(tokens: Token[]): string {
  return splitAfterPauses(tokens, SENTENCE_PAUSE_SEC)
    .flatMap(splitRunOnSentence)
    .map(formatSentence)
    .join(' ');
}

/** Turns each pause into a comma, a sentence break or a paragraph break, by its length. */
export function formatTranscript(words: RecognizedWord[]): string {
  return splitAfterPauses(measurePauses(words), PARAGRAPH_PAUSE_SEC)
    .map(formatParagraph)
    .join('\n\n');
}
