import {normalizeLine} from '../text/textSchemas';
import {splitWords} from './splitWords';
import {getWordKey} from './termKeys';

export interface EntryText {
  title: string;
  body: string;
  tags: string[];
  transcripts: string[];
}

/** What theme extraction needs of one entry. The word lists hold one written form per word. */
export interface EntryTerms {
  /** The length of the text in words, with stop words. */
  wordCount: number;
  singleWords: string[];
  repeatedWords: string[];
  tags: string[];
}

interface WordUsage {
  form: string;
  count: number;
}

function countWords(words: string[]): Map<string, WordUsage> {
  const usageByKey = new Map<string, WordUsage>();
  for (const word of words) {
    const key = getWordKey(word);
    if (key === undefined) continue;
    const usage = usageByKey.get(key);
    if (usage) usage.count++;
    else usageByKey.set(key, {form: word, count: 1});
  }
  return usageByKey;
}

export function extractEntryTerms({title, body, tags, transcripts}: EntryText): EntryTerms {
  const writtenWords = splitWords(`${body}\n${title}`);
  const spokenWords = splitWords(transcripts.join('\n'));

  // A transcript is usually also appended to the body, so the two counts are not added.
  const usageByKey = countWords(writtenWords);
  for (const [key, {form, count}] of countWords(spokenWords)) {
    const written = usageByKey.get(key) ?? {form, count};
    usageByKey.set(key, {form: written.form, count: Math.max(written.count, count)});
  }

  const usages = [...usageByKey.values()];
  return {
    wordCount: Math.max(writtenWords.length, spokenWords.length),
    singleWords: usages.filter(({count}) => count === 1).map(({form}) => form),
    repeatedWords: usages.filter(({count}) => count > 1).map(({form}) => form),
    tags: tags.map(normalizeLine).filter(Boolean),
  };
}
