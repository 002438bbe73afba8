import {execFileSync} from 'node:child_process';
import {createWriteStream} from 'node:fs';
import {readFile, rm, writeFile} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {readBibleSentences, readDataFile, readJournalSentences, readWordClasses} from './corpus';
import {formatDictionary, parseDictionary, predictPronunciations} from './dictionary';
import {formatArpa} from './formatArpa';
import {interpolateModels} from './interpolateModels';
import {getVocabulary, type NgramModel, SENTENCE_END, SENTENCE_START} from './ngramModel';
import {readTrieModel} from './readTrieModel';
import {STOCK_DICTIONARY_PATH, STOCK_LANGUAGE_MODEL_PATH} from './speechPaths';
import {trainModel, type WordClasses} from './trainModel';

const STOCK_WEIGHT = 0.55;
const BIBLE_WEIGHT = 0.15;
const JOURNAL_WEIGHT = 0.3;

function convertToLowerCase(tokens: string[]): string[] {
  return tokens.map((token) => token.toLowerCase());
}

function readLowerCaseClasses(): WordClasses {
  return new Map(
    [...readWordClasses()].map(([name, words]) => [name.toLowerCase(), convertToLowerCase(words)]),
  );
}

async function buildLanguageModel(wordClasses: WordClasses): Promise<NgramModel> {
  const train = (sentences: string[][]): NgramModel =>
    trainModel(sentences.map(convertToLowerCase), wordClasses);
  return interpolateModels([
    {model: readTrieModel(await readFile(STOCK_LANGUAGE_MODEL_PATH)), weight: STOCK_WEIGHT},
    {model: train(readBibleSentences()), weight: BIBLE_WEIGHT},
    {model: train(readJournalSentences()), weight: JOURNAL_WEIGHT},
  ]);
}

async function writeLanguageModel(model: NgramModel, modelPath: string): Promise<void> {
  const arpaPath = `${modelPath}.arpa`;
  await pipeline(formatArpa(model), createWriteStream(arpaPath, {highWaterMark: 2 ** 20}));
  execFileSync('sphinx_lm_convert', ['-i', arpaPath, '-o', modelPath], {stdio: 'pipe'});
  await rm(arpaPath);
}

async function buildDictionary(vocabulary: Set<string>, wordClasses: WordClasses): Promise<string> {
  const stockPronunciations = parseDictionary(await readFile(STOCK_DICTIONARY_PATH, 'utf8'));
  const knownWords = new Set(stockPronunciations.map(([word]) => word));
  const unknownWords = [...vocabulary].filter((word) => !knownWords.has(word));
  // People often say a hard name as it is spelled, so the listed words get that variant too.
  const listedWords = [...wordClasses.values()].flat();

  const pronunciations = [
    ...stockPronunciations,
    ...parseDictionary(readDataFile('pronunciations.dict')),
    ...predictPronunciations([...unknownWords, ...listedWords]),
  ];
  return formatDictionary(pronunciations.filter(([word]) => vocabulary.has(word)));
}

/** Writes the stock language model and dictionary, extended with Bible and journal language. */
export async function adaptModel(languageModelPath: string, dictionaryPath: string): Promise<void> {
  const wordClasses = readLowerCaseClasses();
  const model = await buildLanguageModel(wordClasses);
  await writeLanguageModel(model, languageModelPath);

  const vocabulary = new Set(getVocabulary(model));
  vocabulary.delete(SENTENCE_START);
  vocabulary.delete(SENTENCE_END);
  await writeFile(dictionaryPath, await buildDictionary(vocabulary, wordClasses));
}
