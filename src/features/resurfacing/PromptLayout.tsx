import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@/components/ui/AppText';
import {FocusedStatusBar} from '@/components/ui/FocusedStatusBar';
import {HeaderGradient} from '@/components/ui/HeaderGradient';
import type {IconName} from '@/components/ui/Icon';
import {Column, Row} from '@/components/ui/Layout';
import {HeaderButton} from '@/components/ui/ScreenHeader';
import {AccentEmblem} from '@/features/followUps/AccentEmblem';
import {navigateBack} from '@/lib/navigation';
import {contentColumn, spacing} from '@/styles/tokens';

const SHORT_WINDOW_HEIGHT = 700;

interface PromptLayoutProps {
  icon?: IconName;
  overline?: string;
  title: string;
  /** At the top, opposite Close. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** Replaces `children` with one centered sentence. */
  message?: string;
  children?: ReactNode;
}

export function PromptLayout({
  icon = 'hourglass',
  overline = 'Remembrance',
  title,
  actions,
  footer,
  message,
  children,
}: PromptLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT && !message;
  const paddingBottom = Math.max(insets.bottom, spacing.lg);

  return (
    <HeaderGradient style={{flex: 1, paddingTop: insets.top + spacing.sm, paddingBottom}}>
      <FocusedStatusBar style="light" />
      <Row isSpaceBetween style={[contentColumn, styles.topBar]}>
        <HeaderButton label="Close" icon="close" onPress={navigateBack} />
        <Row gap="none">{actions}</Row>
      </Row>
      <ScrollView
        // Otherwise the first tap in a child sheet only dismisses the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentColumn, styles.content, message ? styles.centered : null]}
      >
        <Column gap="sm" style={styles.heading}>
          {!isCompact && <AccentEmblem icon={icon} size={84} />}
          <AppText variant="label" color="accent" isCentered>
            {overline}
          </AppText>
          <AppText
            role="heading"
            variant={isCompact ? 'entryTitle' : 'screenTitle'}
            color="onHeader"
            maxFontSizeMultiplier={1.3}
            isCentered
          >
            {title}
          </AppText>
        </Column>
        {message ? (
          <AppText color="onHeaderSecondary" isCentered>
            {message}
          </AppText>
        ) : (
          children
        )}
      </ScrollView>
      <Column style={[contentColumn, styles.footer]}>{footer}</Column>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  topBar: {paddingHorizontal: spacing.sm},
  content: {gap: spacing.lg, paddingBottom: spacing.sm},
  centered: {flexGrow: 1, justifyContent: 'center'},
  heading: {alignItems: 'center'},
  footer: {paddingTop: spacing.md},
});
