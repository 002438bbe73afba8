import {type ReactElement, useEffect, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {SkeletonCards} from '@/components/ui/Skeleton';
import {useIsOnline} from '@/context/services';
import {useSession} from '@/context/session';
import {useAction} from '@/context/useAction';

// The Firestore SDK keeps retrying an unreachable server and reports no error.
const LOAD_TIMEOUT_MS = 15_000;

interface AccountLoadingScreenProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Shown after the first sign-in on a phone, until the server says whether a profile exists. */
export function AccountLoadingScreen({
  hasFailed,
  onRetry,
}: AccountLoadingScreenProps): ReactElement {
  const isOnline = useIsOnline();
  const signOut = useAction(useSession().end);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (hasTimedOut) return;
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTimedOut]);

  function handleRetry(): void {
    setHasTimedOut(false);
    onRetry();
  }

  return (
    <Screen>
      <ScreenHeader overline="Hitherto" title="One moment" />
      <ScreenScrollView>
        {isOnline && !hasFailed && !hasTimedOut ? (
          <SkeletonCards />
        ) : (
          <EmptyState
            icon="cloud-offline"
            title={isOnline ? 'We can’t reach your account' : "You're offline"}
            message="Connect once to finish signing in. After that, your journal works offline."
          >
            <Button label="Retry" icon="refresh" onPress={handleRetry} />
            <Button label="Sign out" variant="text" onPress={signOut.run} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
