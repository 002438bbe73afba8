import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppLogo} from '@/components/ui/AppLogo';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {HeaderGradient} from '@/components/ui/HeaderGradient';
import {Column} from '@/components/ui/Layout';
import {useServices} from '@/context/services';
import {useSession} from '@/context/session';
import {LegalLinks} from '@/features/settings/legal/LegalLinks';
import {contentColumn, radii, spacing} from '@/styles/tokens';
import {AuthForm} from './AuthForm';

// Keeps the submit button visible under the focused field.
const KEYBOARD_OFFSET = 96;

export function SignInScreen(): ReactElement {
  const {FooterExtension} = useServices();
  const insets = useSafeAreaInsets();
  const session = useSession();

  return (
    <HeaderGradient style={[styles.screen, {paddingTop: insets.top}]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          contentColumn,
          styles.content,
          {paddingBottom: insets.bottom + spacing.xl},
        ]}
      >
        <Column gap="xs" style={styles.brand}>
          <AppLogo size={64} />
          <AppText role="heading" variant="screenTitle" color="onHeader">
            Hitherto
          </AppText>
          <AppText
            variant="quotation"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={1.3}
            isCentered
          >
            {'Keep what God shows you,\nand pray it through.'}
          </AppText>
        </Column>
        <Card style={styles.card}>
          <AuthForm
            otherModes={['createAccount', 'resetPassword']}
            initialEmail=""
            onAuthenticated={session.start}
          />
          {FooterExtension && <FooterExtension />}
        </Card>
        <LegalLinks message="By continuing, you agree to our terms and privacy policy." />
      </KeyboardAwareScrollView>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    maxWidth: 460,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xl,
  },
  brand: {alignItems: 'center'},
  card: {padding: spacing.screen, paddingBottom: spacing.md, borderRadius: radii.featured},
});
