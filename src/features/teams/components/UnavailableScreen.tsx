import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import type {IconName} from '@/components/ui/Icon';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';

interface UnavailableScreenProps {
  icon: IconName;
  title: string;
  message: string;
}

export function UnavailableScreen(props: UnavailableScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader navigation="back" title="Teams" isCompact />
      <ScreenScrollView>
        <EmptyState {...props}>
          <Button label="Go to Teams" onPress={() => router.dismissTo('/teams')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

export function OfflineScreen({message}: {message: string}): ReactElement {
  return <UnavailableScreen icon="cloud-offline" title="You're offline" message={message} />;
}
