import {useStoredValue} from '@/context/journal';
import {
  type Profile,
  type ServerAccount,
  storedProfile,
  storedServerAccount,
} from './profileRepository';

// JournalNavigator renders no route until both values are loaded.

export function useProfile(): Profile {
  const {data} = useStoredValue(storedProfile);
  if (!data) throw new Error('useProfile was called before the profile loaded');
  return data;
}

export function useServerAccount(): ServerAccount {
  const {data} = useStoredValue(storedServerAccount);
  if (!data) throw new Error('useServerAccount was called before the account loaded');
  return data;
}
