import {getLemmaInfo} from '@hitherto/domain/insights/lexicon';
import {existsSync, writeFileSync} from 'node:fs';
import {createToken, tokenize} from '../../functions/src/scripture/tokenize';
import {readRows, WORDNET_DIRECTORY} from '../insights/wordNet';
import {exitWithMessage, runScript} from '../processes';
import {RELATED_WORDS_PATH} from './dataPaths';
import {readBibleVerses} from './readBibleVerses';

/** A word that occurs in the Bible more often needs no substitute. */
const MAX_BIBLE_OCCURRENCE_COUNT = 10;
const MAX_BROADER_WORD_COUNT = 2;
// Hypernym and "similar to", from wninput(5WN).
const BROADER_POINTER_SYMBOLS = ['@', '&'];

interface Synset {
  words: string[];
  broaderOffsets: string[];
}

/** Parses a data file, whose format is in wndb(5WN). */
function readSynsets(partOfSpeech: string): Map<string, Synset> {
  return new Map(
    readRows(`data.${partOfSpeech}`).map(([offset = '', , , hexWordCount = '', ...fields]) => {
      const wordFields = fields.slice(0, 2 * parseInt(hexWordCount, 16));
      const pointerFields = fields.slice(wordFields.length, fields.indexOf('|'));
      const words = wordFields
        .filter((_, position) => position % 2 === 0)
        .map((word) => word.replace(/\(.*/, ''));
      const broaderOffsets = pointerFields.filter((_, position) =>
        BROADER_POINTER_SYMBOLS.includes(pointerFields[position - 1] ?? ''),
      );
      return [offset, {words, broaderOffsets}];
    }),
  );
}

/** Pairs each lemma with the synonyms and broader words of its most frequent sense. */
function readRelations(partOfSpeech: string): {lemma: string; words: string[]}[] {
  const synsets = readSynsets(partOfSpeech);
  return readRows(`index.${partOfSpeech}`).map(([lemma = '', , senseCount, ...fields]) => {
    const {words, broaderOffsets} = synsets.get(fields.at(-Number(senseCount))!)!;
    const broaderWords = broaderOffsets.flatMap((offset) =>
      synsets.get(offset)!.words.slice(0, MAX_BROADER_WORD_COUNT),
    );
    return {lemma, words: [...words, ...broaderWords].filter((word) => /^[a-z]+$/.test(word))};
  });
}

function countBibleTerms(): Map<string, number> {
  const counts = new Map<string, number>();
  for (const {term, isStopWord} of readBibleVerses().flatMap(({text}) => tokenize(text))) {
    if (!isStopWord) counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

runScript(async () => {
  if (!existsSync(WORDNET_DIRECTORY)) exitWithMessage('Missing prerequisite: wordnet-base.');
  const bibleTermCounts = countBibleTerms();
  const relatedWordsByLemma = new Map<string, Set<string>>();

  for (const {lemma, words} of ['noun', 'verb', 'adj'].flatMap(readRelations)) {
    const {term, isStopWord} = createToken(lemma);
    const isCommonInBible = (bibleTermCounts.get(term) ?? 0) > MAX_BIBLE_OCCURRENCE_COUNT;
    if (isStopWord || isCommonInBible || (getLemmaInfo(lemma)?.wordClass ?? 'name') === 'name')
      continue;
    for (const token of words.map(createToken)) {
      if (token.isStopWord || token.term === term || !bibleTermCounts.has(token.term)) continue;
      relatedWordsByLemma.set(
        lemma,
        (relatedWordsByLemma.get(lemma) ?? new Set<string>()).add(token.word),
      );
    }
  }

  const rows = [...relatedWordsByLemma].map(
    ([lemma, words]) => `${lemma}\t${[...words].join(' ')}`,
  );
  writeFileSync(RELATED_WORDS_PATH, `${rows.sort().join('\n')}\n`);
  console.log(`Wrote ${rows.length} words to ${RELATED_WORDS_PATH}.`);
  return 0;
});
