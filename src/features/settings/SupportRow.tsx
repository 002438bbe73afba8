import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {ListRow} from '@/components/ui/ListRow';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';

export function SupportRow(): ReactElement {
  const email = useServices().supportEmail;

  function composeEmail(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({message: `No mail app is set up. Write to ${email}.`, tone: 'error'}),
    );
  }
  return <ListRow icon="mail" title="Contact support" subtitle={email} onPress={composeEmail} />;
}
