import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import type {MenuItem} from '@/components/ui/MenuSheet';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import type {Entry} from '@/lib/database/schema/journal';
import {formatLongDate} from '@/lib/formatting';
import {type ResurfacingPreference, setResurfacingPreference} from './resurfacingRepository';
import {useNotificationPermission} from './useNotificationPermission';

interface ResurfacingPreferenceActions {
  /** Null removes the reminder. Either way, the entry can resurface. */
  setReminderDate: (date: CalendarDate | null) => void;
  toggleResurfacing: () => void;
}

/** Each action confirms itself in a toast with Undo, after `onSaved` has run. */
export function useResurfacingPreference(
  entry: Entry,
  onSaved?: () => Promise<void>,
): ResurfacingPreferenceActions {
  const journal = useJournal();
  const {requestPermission} = useNotificationPermission();

  const undo = useAction((previous: ResurfacingPreference) =>
    setResurfacingPreference(journal, entry.id, previous),
  );
  async function savePreference(preference: ResurfacingPreference, message: string): Promise<void> {
    await setResurfacingPreference(journal, entry.id, preference);
    await onSaved?.();
    showToast({message, action: {label: 'Undo', onPress: () => undo.run(entry)}});
  }

  async function getReminderMessage(date: CalendarDate): Promise<string> {
    return (await requestPermission()) === 'granted'
      ? `We’ll remind you on ${formatLongDate(date)}`
      : `Notifications are off, so look for it on Home on ${formatLongDate(date)}`;
  }

  const setReminderDate = useAction(async (reminderDate: CalendarDate | null) =>
    savePreference(
      {isResurfacingDisabled: false, reminderDate},
      reminderDate ? await getReminderMessage(reminderDate) : 'Reminder removed',
    ),
  );
  const toggleResurfacing = useAction(() =>
    savePreference(
      {isResurfacingDisabled: !entry.isResurfacingDisabled, reminderDate: null},
      entry.isResurfacingDisabled ? 'This entry can come back again' : 'This entry won’t come back',
    ),
  );
  return {setReminderDate: setReminderDate.run, toggleResurfacing: toggleResurfacing.run};
}

export function getResurfacingMenuItems(
  entry: Entry,
  handlers: {onRemind: () => void; onToggle: () => void},
): MenuItem[] {
  const toggleItem: Omit<MenuItem, 'onPress'> = entry.isResurfacingDisabled
    ? {label: 'Let this come back', icon: 'hourglass-outline'}
    : {
        label: 'Don’t bring this back',
        subtitle: 'It stays in your journal, but not in Remembrance',
        icon: 'eye-off-outline',
      };
  return [
    {
      label: 'Remind me on…',
      subtitle: entry.reminderDate ? formatLongDate(entry.reminderDate) : undefined,
      icon: 'alarm-outline',
      onPress: handlers.onRemind,
    },
    {...toggleItem, onPress: handlers.onToggle},
  ];
}
