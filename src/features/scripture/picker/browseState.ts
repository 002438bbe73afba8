import {createChapterPassage} from '@hitherto/domain/scripture/passages';
import type {Passage} from '@hitherto/domain/scripture/scriptureRef';
import {getChapterCount} from '@hitherto/domain/scripture/versification';

export type BrowseState =
  | {step: 'book'}
  | {step: 'chapter'; book: string}
  | {step: 'verse'; book: string; chapter: number; selection: Passage | null};

export function openChapter(book: string, chapter: number): BrowseState {
  return {step: 'verse', book, chapter, selection: null};
}

export function openBook(book: string): BrowseState {
  return getChapterCount(book) === 1 ? openChapter(book, 1) : {step: 'chapter', book};
}

export function getPreviousState(state: BrowseState): BrowseState {
  const hasChapterStep = state.step === 'verse' && getChapterCount(state.book) > 1;
  return hasChapterStep ? {step: 'chapter', book: state.book} : {step: 'book'};
}

/** With no verse selected, the open chapter is the passage. */
export function getBrowsedPassage(state: BrowseState): Passage | null {
  if (state.step !== 'verse') return null;
  return state.selection ?? createChapterPassage(state.book, state.chapter);
}
