import {BOOK_NAMES} from '@hitherto/domain/scripture/bookNames';
import {readBibleSentences, readDataFile, readJournalSentences, readWordClasses} from './corpus';

/** The share of a word's mid-sentence uses that must be capitalized for it to be a name. */
const MIN_CAPITALIZED_SHARE = 0.9;
const BOOK_ORDINALS: Record<string, string> = {1: 'First', 2: 'Second', 3: 'Third'};

/** Returns the words that are nearly always capitalized when they do not start a sentence. */
function findNames(sentences: string[][]): string[] {
  const spellingsByWord = new Map<string, string[]>();
  for (const spelling of sentences.flatMap((sentence) => sentence.slice(1))) {
    const spellings = spellingsByWord.get(spelling.toLowerCase()) ?? [];
    spellings.push(spelling);
    spellingsByWord.set(spelling.toLowerCase(), spellings);
  }
  return [...spellingsByWord.values()].flatMap((spellings) => {
    const capitalized = spellings.filter((spelling) => /^[A-Z]/.test(spelling));
    return capitalized.length >= MIN_CAPITALIZED_SHARE * spellings.length
      ? capitalized.slice(0, 1)
      : [];
  });
}

/** "Job", "Mark" and "Acts" are everyday words too, but in these contexts they name a book. */
function listBookPhrases(chapterNumbers: string[]): string[] {
  return Object.values(BOOK_NAMES).flatMap((bookName) => {
    const spokenName = bookName.replace(/^\d/, (digit) => BOOK_ORDINALS[digit] ?? digit);
    if (spokenName.includes(' ')) return [spokenName];
    const followingWords = ['chapter', 'says', ...chapterNumbers];
    return [`book of ${spokenName}`, ...followingWords.map((word) => `${spokenName} ${word}`)];
  });
}

function readCommaSeparatedList(fileName: string): string[] {
  return readDataFile(fileName)
    .trim()
    .split(/,\s*|\n+/);
}

/** Lists the words and phrases that a transcript capitalizes wherever they occur. */
export function listCapitalizedPhrases(): string[] {
  const wordClasses = readWordClasses();
  const listedNames = [...wordClasses.values()].flat().filter((word) => /^[A-Z]/.test(word));
  const names = [
    ...findNames([...readBibleSentences(), ...readJournalSentences()]),
    ...listedNames,
  ];
  const ambiguousNames = new Set(readCommaSeparatedList('ambiguousNames.txt'));
  const chapterNumbers = ['{number}', '{tens}'].flatMap((name) => wordClasses.get(name) ?? []);
  return [
    ...new Set([
      ...names.filter((name) => !ambiguousNames.has(name)),
      ...listBookPhrases(chapterNumbers),
      ...readCommaSeparatedList('capitalizedPhrases.txt'),
    ]),
  ];
}
