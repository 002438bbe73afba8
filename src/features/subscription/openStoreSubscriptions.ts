import {Linking, Platform} from 'react-native';
import {showToast} from '@/context/toast';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export function openStoreSubscriptions(): void {
  Linking.openURL(SUBSCRIPTIONS_URL).catch(() =>
    showToast({message: 'Open Subscriptions in your app store to manage it.', tone: 'error'}),
  );
}
