import {addCalendarDays, type CalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {EntryKind} from '@hitherto/domain/entries/entryTypes';
import type {Entry} from '@/lib/database/schema/journal';
import {formatLongDate} from '@/lib/formatting';
import type {IdleResurfacing} from './resurfacingRepository';

const QUESTIONS: Record<EntryKind, string> = {
  dream: 'Has anything more been revealed?',
  vision: 'What have you seen since then?',
  word: 'What has come of this word?',
  scripture: 'How does this read today?',
};

export function getPromptQuestion({kind, status}: Entry): string {
  return status === 'fulfilled' && kind !== 'dream' ? 'Remember, and give thanks' : QUESTIONS[kind];
}

export function hasEligibleEntry({nextDate}: IdleResurfacing, today: CalendarDate): boolean {
  return nextDate !== null && nextDate <= today;
}

export function getIdleTitle({isAnswered}: IdleResurfacing): string {
  return isAnswered ? 'Done for today' : 'Nothing to bring back yet';
}

export function getIdleMessage(resurfacing: IdleResurfacing, today: CalendarDate): string {
  const {nextDate} = resurfacing;
  if (nextDate === null) return 'What you record will come back here after two weeks.';
  if (hasEligibleEntry(resurfacing, today)) return 'Rest here, or look back on one more.';
  const isTomorrow = nextDate === addCalendarDays(today, 1);
  const dateText = isTomorrow ? 'tomorrow' : `on ${formatLongDate(nextDate)}`;
  return `An entry will come back to you ${dateText}.`;
}
