import {router} from 'expo-router';
import type {EntrySelector} from './entrySelection';

export function openInsightEntries(selector: EntrySelector): void {
  router.navigate({pathname: '/insights/entries', params: selector});
}
