import {hide as hideSplashScreen} from 'expo-splash-screen';
import {type ReactElement, useEffect} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {NewerDatabaseError} from '@/lib/database/migrate';

/** Shown for a render error, and for a journal that would not open. */
export function RecoveryScreen({
  error,
  retry,
}: {
  error: unknown;
  retry: () => unknown;
}): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  const message =
    error instanceof NewerDatabaseError
      ? 'Your journal was saved by a newer version of Hitherto. Update the app to open it.'
      : 'Your journal and any draft are still on this phone.';

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon="bandage" title="Something went wrong" message={message}>
          <Button label="Try again" icon="refresh" onPress={retry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
