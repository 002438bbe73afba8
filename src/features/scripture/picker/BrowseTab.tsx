import {BOOK_NAMES, getBookName} from '@hitherto/domain/scripture/bookNames';
import {formatChapter} from '@hitherto/domain/scripture/formatScriptureRef';
import {
  containsVerse,
  createChapterPassage,
  createPassage,
  selectVerse,
} from '@hitherto/domain/scripture/passages';
import {getChapterCount} from '@hitherto/domain/scripture/versification';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {IconButton} from '@/components/ui/IconButton';
import {Column, Row} from '@/components/ui/Layout';
import {QueryContent} from '@/components/ui/QueryContent';
import {Section} from '@/components/ui/Section';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import {radii, spacing} from '@/styles/tokens';
import {type PassageVerse, usePassageVerses} from '../usePassageVerses';
import {TranslationCredit, VerseRow} from '../VerseRow';
import {BookChips} from './BookChips';
import {type BrowseState, getPreviousState, openBook, openChapter} from './browseState';

const BOOKS = Object.keys(BOOK_NAMES);
const TESTAMENTS = [
  {title: 'Old Testament', books: BOOKS.slice(0, BOOKS.indexOf('Matt'))},
  {title: 'New Testament', books: BOOKS.slice(BOOKS.indexOf('Matt'))},
];

interface StepProps<Step = BrowseState['step']> {
  state: Extract<BrowseState, {step: Step}>;
  onChange: (state: BrowseState) => void;
}

function ChapterGrid({state: {book}, onChange}: StepProps<'chapter'>): ReactElement {
  const {colors} = useTheme();
  const chapters = Array.from({length: getChapterCount(book)}, (_, index) => index + 1);
  return (
    <Row gap="none" isWrapping style={styles.grid}>
      {chapters.map((chapter) => (
        <Touchable
          key={chapter}
          label={`Chapter ${chapter}`}
          onPress={() => onChange(openChapter(book, chapter))}
          style={styles.cell}
        >
          <Column style={[styles.tile, {backgroundColor: colors.inset}]}>
            <AppText variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4}>
              {chapter}
            </AppText>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

function VerseList({state, onChange}: StepProps<'verse'>): ReactElement {
  const query = usePassageVerses(createChapterPassage(state.book, state.chapter));

  function renderVerse(passageVerse: PassageVerse): ReactElement {
    const {verse, text, isEmpty} = passageVerse;
    const isSelected = state.selection !== null && containsVerse(state.selection, verse);
    const row = <VerseRow key={verse} {...passageVerse} isHighlighted={isSelected} />;
    if (isEmpty) return row;
    return (
      <Touchable
        key={verse}
        role="checkbox"
        label={`Verse ${verse}. ${text}`}
        aria-checked={isSelected}
        onPress={() =>
          onChange({...state, selection: selectVerse(state.selection, createPassage(state, verse))})
        }
      >
        {row}
      </Touchable>
    );
  }

  return (
    <Column gap="none">
      <QueryContent query={query}>{(verses) => verses.map(renderVerse)}</QueryContent>
      <TranslationCredit />
    </Column>
  );
}

/** Names the open book or chapter, and leads one step back. */
export function BrowseHeader({state, onChange}: StepProps): ReactElement | null {
  if (state.step === 'book') return null;
  const previousState = getPreviousState(state);
  return (
    <Row gap="none" style={styles.header}>
      <IconButton
        label={`Back to ${previousState.step}s`}
        icon="chevron-back"
        color="primary"
        onPress={() => onChange(previousState)}
      />
      <Column gap="none" isFlexible>
        <AppText role="heading" variant="cardTitle">
          {state.step === 'verse'
            ? formatChapter(state.book, state.chapter)
            : getBookName(state.book)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {state.step === 'verse' ? 'Tap a verse, then another for a range' : 'Choose a chapter'}
        </AppText>
      </Column>
    </Row>
  );
}

export function BrowseTab({state, onChange}: StepProps): ReactElement {
  if (state.step === 'chapter') return <ChapterGrid state={state} onChange={onChange} />;
  if (state.step === 'verse') return <VerseList state={state} onChange={onChange} />;
  return (
    <Column gap="xl">
      {TESTAMENTS.map(({title, books}) => (
        <Section key={title} title={title}>
          <BookChips books={books} onSelect={(book) => onChange(openBook(book))} />
        </Section>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {marginLeft: -spacing.md},
  grid: {margin: -spacing.xs},
  cell: {width: '20%', padding: spacing.xs},
  tile: {minHeight: 48, justifyContent: 'center', borderRadius: radii.input},
});
