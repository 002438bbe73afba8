import {Stack} from 'expo-router';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useStoredValue} from '@/context/journal';
import {useTheme} from '@/context/theme';
import {AccountLoadingScreen} from '@/features/auth/AccountLoadingScreen';
import {OnboardingScreen} from '@/features/auth/OnboardingScreen';
import {storedProfile, storedServerAccount} from '@/features/profile/profileRepository';
import {useUserDocumentWatcher} from '@/features/profile/useUserDocumentWatcher';
import {BackgroundTasks} from './BackgroundTasks';

// These open upward but are not native modals, which would cover the toast.
const UPWARD_ROUTES = ['entries/new', 'entries/[entryId]/edit', 'paywall', 'remembrance'];

function JournalStack(): ReactElement {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={({route}) => ({
        headerShown: false,
        contentStyle: {backgroundColor: colors.background},
        ...(UPWARD_ROUTES.includes(route.name) && {
          animation: 'slide_from_bottom',
          gestureEnabled: false,
        }),
        ...(isMotionReduced && {animation: 'none'}),
      })}
    />
  );
}

/** Routes render only once the profile and the server's account fields are stored locally. */
export function JournalNavigator(): ReactElement | null {
  const watcher = useUserDocumentWatcher();
  const profile = useStoredValue(storedProfile);
  const serverAccount = useStoredValue(storedServerAccount);

  if (profile.isLoadingError) throw profile.error;
  if (serverAccount.isLoadingError) throw serverAccount.error;
  if (profile.isPending || serverAccount.isPending) return null;
  if (!serverAccount.data)
    return <AccountLoadingScreen hasFailed={watcher.hasFailed} onRetry={watcher.restart} />;
  if (!profile.data) return <OnboardingScreen />;
  return (
    <>
      <JournalStack />
      <BackgroundTasks />
    </>
  );
}
