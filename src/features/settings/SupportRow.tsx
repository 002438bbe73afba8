import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {ListRow} from '@/components/ui/ListRow';
import {showToast} from '@/context/toast';

export const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;

export function SupportRow({email}: {email: string}): ReactElement {
  function composeEmail(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({message: `No mail app is set up. Write to ${email}.`, tone: 'error'}),
    );
  }
  return <ListRow icon="mail" title="Contact support" subtitle={email} onPress={composeEmail} />;
}
