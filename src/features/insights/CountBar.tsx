import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {Row} from '@/components/ui/Layout';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Touchable} from '@/components/ui/Touchable';
import {formatEntryCount} from '@/lib/formatting';
import type {ColorName} from '@/styles/colors';
import {MIN_TOUCH_SIZE, spacing} from '@/styles/tokens';

const BAR_GAP = 6;
const THEME_COLORS = ['vision', 'word', 'dream', 'scripture', 'needsPrayer'] as const;

export function getThemeColor(themeIndex: number): ColorName {
  return THEME_COLORS[themeIndex % THEME_COLORS.length]!;
}

interface CountBarProps {
  title: string;
  detail?: string;
  entryCount: number;
  /** The count that fills the bar. */
  maxCount: number;
  color: ColorName;
  onPress: () => void;
}

export function CountBar({
  title,
  detail,
  entryCount,
  maxCount,
  color,
  onPress,
}: CountBarProps): ReactElement {
  const countText = formatEntryCount(entryCount);
  return (
    <Touchable
      label={`${title}, ${countText}`}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
    >
      <Row>
        <Row isWrapping isSpaceBetween style={styles.titleRow}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="captionStrong" color="textTertiary">
            {countText}
          </AppText>
        </Row>
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </Row>
      {detail && (
        <AppText variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
      <View aria-hidden>
        <ProgressBar label={title} fraction={entryCount / maxCount} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, gap: BAR_GAP, paddingVertical: spacing.xs},
  titleRow: {flex: 1, rowGap: 0},
  detail: {marginTop: -BAR_GAP},
});
