import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView, useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '@/context/theme';
import {contentColumn, spacing} from '@/styles/tokens';

/** The root of a screen. It shrinks above the keyboard, so a footer stays visible. */
export function Screen({children}: {children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1, backgroundColor: colors.background}}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScreenScrollView({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentColumn,
        styles.content,
        {paddingBottom: insets.bottom + spacing.xl},
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** The padding that keeps pinned controls above the home bar, or just above the keyboard. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.md);
}

export function ScreenFooter({children}: {children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={[
        styles.footer,
        {backgroundColor: colors.card, borderColor: colors.border, paddingBottom},
      ]}
    >
      <View style={[contentColumn, styles.footerContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingTop: spacing.lg, gap: spacing.lg},
  footer: {borderTopWidth: 1, paddingTop: spacing.sm},
  footerContent: {gap: spacing.sm},
});
