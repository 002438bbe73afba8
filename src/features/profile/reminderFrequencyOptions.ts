import type {ReminderFrequency} from '@hitherto/domain/profile/profile';
import type {Option} from '@/components/ui/OptionSheet';

export const REMINDER_FREQUENCY_OPTIONS: Option<ReminderFrequency>[] = [
  {value: 'daily', label: 'Daily', subtitle: 'One entry to pray over each day', icon: 'sunny'},
  {value: 'weekly', label: 'Weekly', subtitle: 'One gentle reminder a week', icon: 'calendar'},
  {
    value: 'off',
    label: 'Off',
    subtitle: 'Entries still come back on Home',
    icon: 'notifications-off',
  },
];
