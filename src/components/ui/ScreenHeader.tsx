import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {navigateBack} from '@/lib/navigation';
import {contentColumn, radii, spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {FocusedStatusBar} from './FocusedStatusBar';
import {HeaderGradient} from './HeaderGradient';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {IconTile} from './IconTile';
import {Column, Row} from './Layout';

const LONG_TITLE_LENGTH = 40;
// The header does not scroll, so large text must leave room for the content.
const MAX_FONT_MULTIPLIER = 1.3;

interface ScreenHeaderProps {
  title: string;
  overline?: string;
  overlineIcon?: IconName;
  icon?: IconName;
  /** Omit on a tab. */
  navigation?: 'back' | 'close';
  actions?: ReactNode;
  /** One line with the title centered, which leaves room for the keyboard. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  overlineIcon,
  icon,
  navigation,
  actions,
  isCompact,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const overlineText = overline ? (
    <Row>
      {overlineIcon && <Icon name={overlineIcon} size={15} color="onHeaderSecondary" />}
      <AppText
        variant={isCompact ? 'caption' : 'detailStrong'}
        color="onHeaderSecondary"
        maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
      >
        {overline}
      </AppText>
    </Row>
  ) : null;

  return (
    <HeaderGradient style={[styles.header, {paddingTop: insets.top + spacing.sm}]}>
      <FocusedStatusBar style="light" />
      <Column gap="xs" style={contentColumn}>
        {navigation && (
          <Row isSpaceBetween gap="none">
            <Row style={[styles.navigation, isCompact && styles.compactSide]}>
              <HeaderButton
                label={navigation === 'back' ? 'Back' : 'Close'}
                icon={navigation === 'back' ? 'arrow-back' : 'close'}
                onPress={navigateBack}
              />
            </Row>
            {isCompact && (
              <Column gap="none" isFlexible style={styles.compactTitle}>
                <AppText
                  role="heading"
                  variant="cardTitle"
                  color="onHeader"
                  numberOfLines={2}
                  isCentered
                  maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
                >
                  {title}
                </AppText>
                {overlineText}
              </Column>
            )}
            <Row gap="none" style={[styles.actions, isCompact && styles.compactSide]}>
              {actions}
            </Row>
          </Row>
        )}
        {!isCompact && (
          <Row gap="md" style={[styles.titleRow, !navigation && styles.tabTitleRow]}>
            {icon && <IconTile icon={icon} color="onHeader" size={48} />}
            <Column isFlexible style={styles.titleColumn}>
              {overlineText}
              <AppText
                role="heading"
                variant={title.length > LONG_TITLE_LENGTH ? 'sectionTitle' : 'screenTitle'}
                color="onHeader"
                maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
              >
                {title}
              </AppText>
            </Column>
            {!navigation && actions}
          </Row>
        )}
        {children}
      </Column>
    </HeaderGradient>
  );
}

export function HeaderButton(props: {
  label: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  return <IconButton color="onHeader" {...props} />;
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  navigation: {marginLeft: -spacing.md},
  actions: {marginRight: -spacing.sm, justifyContent: 'flex-end'},
  compactSide: {minWidth: 76},
  compactTitle: {alignItems: 'center'},
  titleColumn: {gap: 2},
  titleRow: {paddingBottom: spacing.sm},
  tabTitleRow: {paddingTop: spacing.sm},
});
