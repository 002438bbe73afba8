import {type CalendarDate, parseCalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import type {EntryKind} from '@hitherto/domain/entries/entryTypes';
import {format} from 'date-fns/format';
import {useEffect, useRef} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useJournal} from '@/context/journal';
import {KIND_APPEARANCE} from '@/features/entries/entryAppearance';
import {getLastUsedKind} from '../clipRepository';

/** "Dream, January 10" */
function formatDefaultTitle(kind: EntryKind, occurredAt: CalendarDate): string {
  return `${KIND_APPEARANCE[kind].label}, ${format(parseCalendarDate(occurredAt), 'MMMM d')}`;
}

/**
 * Returns a function that fills in a missing kind and title, so that a recording can be saved as
 * it is. Until the user edits that title, it follows the kind and the date.
 */
export function useDefaultTitle(): () => Promise<void> {
  const journal = useJournal();
  const {control, getValues, setValue} = useFormContext<EntryFields>();
  const [kind, occurredAt] = useWatch({control, name: ['kind', 'occurredAt']});
  const defaultTitle = kind && formatDefaultTitle(kind, occurredAt);
  const previousDefaultTitle = useRef(defaultTitle);

  useEffect(() => {
    const hasChanged = defaultTitle !== previousDefaultTitle.current;
    if (defaultTitle && hasChanged && getValues('title') === previousDefaultTitle.current)
      setValue('title', defaultTitle);
    previousDefaultTitle.current = defaultTitle;
  }, [defaultTitle, getValues, setValue]);

  return async () => {
    const options = {shouldDirty: true, shouldValidate: true};
    const entryKind = getValues('kind') ?? (await getLastUsedKind(journal));
    setValue('kind', entryKind, options);
    if (getValues('title').trim() === '')
      setValue('title', formatDefaultTitle(entryKind, getValues('occurredAt')), options);
  };
}
