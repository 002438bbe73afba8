import {useFonts} from 'expo-font';
import {preventAutoHideAsync, hide as hideSplashScreen} from 'expo-splash-screen';
import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import {ToastHost} from '@/components/ui/ToastHost';
import {useSession, useSessionState} from '@/context/session';
import {useTheme} from '@/context/theme';
import {SignInScreen} from '@/features/auth/SignInScreen';
import {AppLockGate} from '@/features/lock/AppLockGate';
import {useCancelRemindersOnSignOut} from '@/features/resurfacing/useCancelRemindersOnSignOut';
import {fontAssets} from '@/styles/fonts';
import {JournalNavigator} from './JournalNavigator';
import {JournalProviders} from './JournalProviders';
import {RecoveryScreen} from './RecoveryScreen';

void preventAutoHideAsync();

/** Sign-in renders in place of the navigator, not as a route, so a link still opens after it. */
function SessionContent(): ReactElement | null {
  const session = useSession();
  const state = useSessionState();
  useCancelRemindersOnSignOut();

  if (state.status === 'loading') return null;
  if (state.status === 'signedOut') return <SignInScreen />;
  if (state.status === 'failed')
    return <RecoveryScreen error={state.error} retry={session.restore} />;
  return (
    <JournalProviders key={state.journal.uid} journal={state.journal}>
      <AppLockGate>
        <JournalNavigator />
      </AppLockGate>
    </JournalProviders>
  );
}

export function RootLayout(): ReactElement {
  const {colors} = useTheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionLoading = useSessionState().status === 'loading';
  const isReady = (areFontsLoaded || fontError !== null) && !isSessionLoading;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <View style={{flex: 1, backgroundColor: colors.background}}>
      {isReady && <SessionContent />}
      <ToastHost />
    </View>
  );
}
