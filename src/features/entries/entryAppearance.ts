import type {EntryKind, EntryStatus} from '@hitherto/domain/entries/entryTypes';
import type {IconName} from '@/components/ui/Icon';
import type {ColorName} from '@/styles/colors';

interface Appearance<Value> {
  value: Value;
  label: string;
  icon: IconName;
  color: ColorName;
}

export const KIND_APPEARANCE: Record<EntryKind, Appearance<EntryKind> & {shortLabel: string}> = {
  dream: {value: 'dream', label: 'Dream', shortLabel: 'Dream', icon: 'moon', color: 'dream'},
  vision: {value: 'vision', label: 'Vision', shortLabel: 'Vision', icon: 'eye', color: 'vision'},
  word: {value: 'word', label: 'Prophetic word', shortLabel: 'Word', icon: 'flame', color: 'word'},
  scripture: {
    value: 'scripture',
    label: 'Scripture revelation',
    shortLabel: 'Scripture',
    icon: 'book',
    color: 'scripture',
  },
};

export const STATUS_APPEARANCE: Record<EntryStatus, Appearance<EntryStatus>> = {
  needs_prayer: {
    value: 'needs_prayer',
    label: 'Needs prayer',
    icon: 'heart-outline',
    color: 'needsPrayer',
  },
  in_progress: {
    value: 'in_progress',
    label: 'In progress',
    icon: 'leaf-outline',
    color: 'inProgress',
  },
  fulfilled: {value: 'fulfilled', label: 'Fulfilled', icon: 'checkmark-circle', color: 'fulfilled'},
};

export const KIND_OPTIONS = Object.values(KIND_APPEARANCE);
export const STATUS_OPTIONS = Object.values(STATUS_APPEARANCE);
