import {router} from 'expo-router';

/** Goes back, or Home when a link opened the current screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
