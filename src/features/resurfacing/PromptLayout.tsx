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
  children: ReactNode;
}

export function PromptLayout({
  icon = 'hourglass',
  overline = 'Remembrance',
  title,
  actions,
  footer,
  children,
}: PromptLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const paddingBottom = Math.max(insets.bottom, spacing.lg);

  return (
    <HeaderGradient style={{flex: 1, paddingTop: insets.top + spacing.sm, paddingBottom}}>
      <FocusedStatusBar style="light" />
      <Row isSpaceBetween style={[contentColumn, styles.topBar]}>
        <HeaderButton label="Close" icon="close" onPress={navigateBack} />
        <Row gap="none">{actions}</Row>
      </Row>
      <ScrollView contentContainerStyle={[contentColumn, styles.content]}>
        <Column gap="sm" style={styles.heading}>
          {!isShort && <AccentEmblem icon={icon} size={84} />}
          <AppText variant="label" color="accent" isCentered>
            {overline}
          </AppText>
          <AppText
            role="heading"
            variant={isShort ? 'entryTitle' : 'screenTitle'}
            color="onHeader"
            maxFontSizeMultiplier={1.3}
            isCentered
          >
            {title}
          </AppText>
        </Column>
        {children}
      </ScrollView>
      <Column style={[contentColumn, styles.footer]}>{footer}</Column>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  topBar: {paddingHorizontal: spacing.sm},
  content: {gap: spacing.lg, paddingBottom: spacing.sm},
  heading: {alignItems: 'center'},
  footer: {paddingTop: spacing.md},
});
