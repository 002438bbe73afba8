import {ensureDistribution, type NgramModel} from './ngramModel';

// sphinx_lm_convert aborts on Debian's en-us.lm.bin, whose header overstates the bigram count,
// so this module reads the format of sphinxbase's lm_trie.c. The trie is reversed: its root
// level is the predicted word, and each deeper level is one word further back in the history.

const SIGNATURE = 'Trie Language Model';
const TRIGRAM_ORDER = 3;
const LOG_BASE = 1.0001;
const QUANTIZATION_BIT_COUNT = 16;
const QUANTIZATION_TABLE_SIZE = 4 * 2 ** QUANTIZATION_BIT_COUNT;
const UNIGRAM_SIZE = 12;

interface TrieNode {
  word: string;
  probability: number;
  backoffWeight: number;
  firstChildIndex: number;
}

interface Trie {
  unigramCount: number;
  readUnigram(index: number): TrieNode;
  readBigram(index: number): TrieNode;
  readTrigram(index: number): Pick<TrieNode, 'word' | 'probability'>;
}

function getBitWidth(maxValue: number): number {
  return 32 - Math.clz32(maxValue);
}

function getPackedArraySize(entryCount: number, entryBitCount: number): number {
  return Math.ceil(((entryCount + 1) * entryBitCount) / 8) + 8;
}

function openTrie(file: Buffer): Trie {
  const countsOffset = SIGNATURE.length + 1;
  const unigramCount = file.readUInt32LE(countsOffset);
  const bigramCount = file.readUInt32LE(countsOffset + 4);
  const trigramCount = file.readUInt32LE(countsOffset + 8);

  const wordBitCount = getBitWidth(unigramCount);
  const childBitCount = getBitWidth(trigramCount);
  const bigramBitCount = wordBitCount + 2 * QUANTIZATION_BIT_COUNT + childBitCount;
  const trigramBitCount = wordBitCount + QUANTIZATION_BIT_COUNT;

  const tablesOffset = countsOffset + 16;
  const unigramsOffset = tablesOffset + 3 * QUANTIZATION_TABLE_SIZE;
  const bigramsOffset = unigramsOffset + (unigramCount + 1) * UNIGRAM_SIZE;
  const trigramsOffset = bigramsOffset + getPackedArraySize(bigramCount, bigramBitCount);
  const wordsOffset = trigramsOffset + getPackedArraySize(trigramCount, trigramBitCount) + 4;
  const words = file.toString('utf8', wordsOffset).split('\0');

  const readWeight = (offset: number): number => LOG_BASE ** file.readFloatLE(offset);
  const readBits = (bitOffset: number, bitCount: number): number =>
    (file.readUInt32LE(Math.floor(bitOffset / 8)) >>> (bitOffset % 8)) & ((1 << bitCount) - 1);
  const readWord = (bitOffset: number): string => words[readBits(bitOffset, wordBitCount)] ?? '';
  const readQuantizedWeight = (tableIndex: number, bitOffset: number): number =>
    readWeight(
      tablesOffset +
        tableIndex * QUANTIZATION_TABLE_SIZE +
        4 * readBits(bitOffset, QUANTIZATION_BIT_COUNT),
    );

  return {
    unigramCount,
    readUnigram(index) {
      const offset = unigramsOffset + index * UNIGRAM_SIZE;
      return {
        word: words[index] ?? '',
        probability: readWeight(offset),
        backoffWeight: readWeight(offset + 4),
        firstChildIndex: file.readUInt32LE(offset + 8),
      };
    },
    readBigram(index) {
      const bitOffset = 8 * bigramsOffset + index * bigramBitCount;
      const weightsBitOffset = bitOffset + wordBitCount;
      return {
        word: readWord(bitOffset),
        backoffWeight: readQuantizedWeight(1, weightsBitOffset),
        probability: readQuantizedWeight(0, weightsBitOffset + QUANTIZATION_BIT_COUNT),
        firstChildIndex: readBits(weightsBitOffset + 2 * QUANTIZATION_BIT_COUNT, childBitCount),
      };
    },
    readTrigram(index) {
      const bitOffset = 8 * trigramsOffset + index * trigramBitCount;
      return {
        word: readWord(bitOffset),
        probability: readQuantizedWeight(2, bitOffset + wordBitCount),
      };
    },
  };
}

function addNgram(model: NgramModel, history: string, word: string, node: TrieNode): void {
  ensureDistribution(model, history).probabilities.set(word, node.probability);
  if (node.backoffWeight !== 1) {
    ensureDistribution(model, `${history} ${word}`.trimStart()).backoffWeight = node.backoffWeight;
  }
}

function addBigramSubtree(model: NgramModel, trie: Trie, word: string, bigramIndex: number): void {
  const bigram = trie.readBigram(bigramIndex);
  addNgram(model, bigram.word, word, bigram);
  const endIndex = trie.readBigram(bigramIndex + 1).firstChildIndex;
  for (let index = bigram.firstChildIndex; index < endIndex; index++) {
    const trigram = trie.readTrigram(index);
    const {probabilities} = ensureDistribution(model, `${trigram.word} ${bigram.word}`);
    probabilities.set(word, trigram.probability);
  }
}

/** Parses a trigram model in the binary format of sphinxbase. */
export function readTrieModel(file: Buffer): NgramModel {
  const signature = file.toString('latin1', 0, SIGNATURE.length);
  if (signature !== SIGNATURE || file[SIGNATURE.length] !== TRIGRAM_ORDER) {
    throw new Error(`file is not a "${SIGNATURE}" of order ${TRIGRAM_ORDER}`);
  }

  const trie = openTrie(file);
  const model: NgramModel = new Map();
  for (let unigramIndex = 0; unigramIndex < trie.unigramCount; unigramIndex++) {
    const unigram = trie.readUnigram(unigramIndex);
    addNgram(model, '', unigram.word, unigram);
    const endIndex = trie.readUnigram(unigramIndex + 1).firstChildIndex;
    for (let index = unigram.firstChildIndex; index < endIndex; index++) {
      addBigramSubtree(model, trie, unigram.word, index);
    }
  }
  return model;
}
