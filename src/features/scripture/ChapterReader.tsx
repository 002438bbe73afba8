import {
  containsVerse,
  createChapterPassage,
  getPassageId,
} from '@hitherto/domain/scripture/passages';
import type {Passage} from '@hitherto/domain/scripture/scriptureRef';
import {type ReactElement, useRef} from 'react';
import {type LayoutChangeEvent, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {QueryContent} from '@/components/ui/QueryContent';
import {contentColumn, spacing} from '@/styles/tokens';
import {usePassageVerses} from './usePassageVerses';
import {TranslationCredit, VerseRow} from './VerseRow';

/** Leaves the end of the previous verse in view. */
const SCROLL_MARGIN = 96;

/** The chapter of `passage`, opened at the passage and with its verses highlighted. */
export function ChapterReader({passage}: {passage: Passage}): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const chapterPassage = createChapterPassage(passage.book, passage.chapter);
  const isWholeChapter = getPassageId(passage) === getPassageId(chapterPassage);
  const query = usePassageVerses(chapterPassage);

  function scrollToVerse({nativeEvent}: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - SCROLL_MARGIN);
    // Android clamps the offset to the old content size until this layout is mounted.
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({y, animated: false}));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[contentColumn, {paddingBottom: insets.bottom + spacing.md}]}
    >
      <QueryContent query={query}>
        {(verses) =>
          verses.map((verse) => (
            <VerseRow
              key={verse.verse}
              {...verse}
              isHighlighted={!isWholeChapter && containsVerse(passage, verse.verse)}
              onLayout={verse.verse === passage.verseStart ? scrollToVerse : undefined}
            />
          ))
        }
      </QueryContent>
      <TranslationCredit />
    </ScrollView>
  );
}
