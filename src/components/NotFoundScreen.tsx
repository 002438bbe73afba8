import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {Button} from './ui/Button';
import {EmptyState} from './ui/EmptyState';
import {Screen, ScreenScrollView} from './ui/Screen';
import {ScreenHeader} from './ui/ScreenHeader';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader navigation="back" title="Not found" isCompact />
      <ScreenScrollView>
        <EmptyState
          icon="compass"
          title="We couldn’t find that"
          message="It may have been deleted, or the link may be out of date."
        >
          <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
