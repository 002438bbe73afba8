import {normalizeLine} from '../text/textSchemas';
import type {Spelling} from './spellingCounter';
import {splitWords} from './splitWords';
import {getTagKey, getWordKey} from './termKeys';

export interface EntryText {
  title: string;
  body: string;
  tags: string[];
  transcripts: string[];
}

/** What theme extraction needs of one entry. It holds keys, so a recompute needs no lemma lookup. */
export interface EntryTerms {
  /** The length of the text in words, with stop words. */
  wordCount: number;
  /** Distinct. */
  wordKeys: string[];
  /** The `wordKeys` that occur more than once. */
  repeatedKeys: string[];
  /** The first spelling of each word, unless it equals the key. */
  wordSpellings: Spelling[];
  tagSpellings: Spelling[];
}

interface WordUsage extends Spelling {
  count: number;
}

function countWords(words: string[]): Map<string, WordUsage> {
  const usageByKey = new Map<string, WordUsage>();
  for (const word of words) {
    const key = getWordKey(word);
    if (key === undefined) continue;
    const usage = usageByKey.get(key);
    if (usage) usage.count++;
    else usageByKey.set(key, {key, text: word, count: 1});
  }
  return usageByKey;
}

export function extractEntryTerms({title, body, tags, transcripts}: EntryText): EntryTerms {
  const writtenWords = splitWords(`${body}\n${title}`);
  const spokenWords = splitWords(transcripts.join('\n'));

  // A transcript is usually also appended to the body, so the two counts are not added.
  const usageByKey = countWords(writtenWords);
  for (const [key, spoken] of countWords(spokenWords)) {
    const written = usageByKey.get(key) ?? spoken;
    usageByKey.set(key, {...written, count: Math.max(written.count, spoken.count)});
  }

  const usages = [...usageByKey.values()];
  return {
    wordCount: Math.max(writtenWords.length, spokenWords.length),
    wordKeys: [...usageByKey.keys()],
    repeatedKeys: usages.filter(({count}) => count > 1).map(({key}) => key),
    wordSpellings: usages.filter(({key, text}) => text !== key).map(({key, text}) => ({key, text})),
    tagSpellings: tags
      .map(normalizeLine)
      .filter(Boolean)
      .map((text) => ({key: getTagKey(text), text})),
  };
}
