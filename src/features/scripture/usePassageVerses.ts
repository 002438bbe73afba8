import {parseBibleRows, splitBibleChapters} from '@hitherto/domain/scripture/bibleText';
import {
  containsVerse,
  createChapterPassage,
  createPassage,
  getPassageId,
  listVerseNumbers,
} from '@hitherto/domain/scripture/passages';
import type {Passage} from '@hitherto/domain/scripture/scriptureRef';
import {explainEmptyVerse} from '@hitherto/domain/scripture/validatePassage';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '@/context/services';
import bibleAsset from '../../../data/bible/worldEnglishBible.tsv';

export interface PassageVerse {
  verse: number;
  /** For a verse that is empty in this edition, the explanation. */
  text: string;
  isEmpty: boolean;
}

function listPassageVerses(rowsByChapterId: Map<string, string>, passage: Passage): PassageVerse[] {
  const {book, chapter} = passage;
  const chapterVerses = parseBibleRows(rowsByChapterId.get(`${book}.${chapter}`) ?? '');
  const textByOsisId = new Map(chapterVerses.map(({osisId, text}) => [osisId, text]));
  // Starting from the chapter bounds the work, whatever numbers a shared entry holds.
  return listVerseNumbers(createChapterPassage(book, chapter))
    .filter((verse) => containsVerse(passage, verse))
    .map((verse) => {
      const text = textByOsisId.get(getPassageId(createPassage(passage, verse)));
      return {verse, text: text ?? explainEmptyVerse(book, chapter, verse) ?? '', isEmpty: !text};
    });
}

/** Reads the bundled Bible on first use, and keeps it while the journal is open. */
export function usePassageVerses(passage: Passage): UseQueryResult<PassageVerse[]> {
  const {files} = useServices();
  return useQuery({
    queryKey: ['bibleText'],
    queryFn: async () => splitBibleChapters(await files.readAssetText(bibleAsset)),
    select: (rowsByChapterId) => listPassageVerses(rowsByChapterId, passage),
    gcTime: Infinity,
  });
}

export function joinVerseTexts(verses: PassageVerse[]): string {
  return verses.flatMap(({text, isEmpty}) => (isEmpty ? [] : text)).join(' ');
}
