import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppLogo} from '@/components/ui/AppLogo';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {HeaderGradient} from '@/components/ui/HeaderGradient';
import {Column} from '@/components/ui/Layout';
import {spacing} from '@/styles/tokens';

/** Without `onUnlock` it only hides the content. */
export function LockScreen({onUnlock}: {onUnlock?: () => void}): ReactElement {
  return (
    <HeaderGradient style={styles.screen}>
      <StatusBar style="light" />
      <AppLogo size={96} />
      {onUnlock && (
        <Column gap="xl" style={styles.prompt}>
          <AppText role="heading" variant="sectionTitle" color="onHeader" isCentered>
            Your journal is locked
          </AppText>
          <Button label="Unlock" icon="lock-open" variant="accent" onPress={onUnlock} />
        </Column>
      )}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.screen,
  },
  prompt: {width: '100%', maxWidth: 280},
});
