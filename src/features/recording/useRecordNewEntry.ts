import {router} from 'expo-router';
export function useRecordNewEntry(): () => void {
  return () => router.navigate('/entries/new');
}
