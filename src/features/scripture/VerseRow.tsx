import type {ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Row} from '@/components/ui/Layout';
import {useTheme} from '@/context/theme';
import {getTint} from '@/styles/colors';
import {MIN_TOUCH_SIZE, spacing, typography} from '@/styles/tokens';
import type {PassageVerse} from './usePassageVerses';

interface VerseRowProps extends PassageVerse, Pick<ViewProps, 'onLayout'> {
  isHighlighted?: boolean;
}

export function VerseRow({
  verse,
  text,
  isEmpty,
  isHighlighted,
  onLayout,
}: VerseRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row
      onLayout={onLayout}
      style={[
        styles.row,
        isHighlighted && {
          backgroundColor: getTint(colors.scripture),
          borderColor: colors.scripture,
        },
      ]}
    >
      <AppText variant="captionStrong" color="scripture" style={styles.verseNumber}>
        {verse}
      </AppText>
      <AppText
        variant={isEmpty ? 'detail' : 'entryBody'}
        color={isEmpty ? 'textSecondary' : 'text'}
        style={styles.text}
      >
        {text}
      </AppText>
    </Row>
  );
}

export function TranslationCredit(): ReactElement {
  return (
    <AppText variant="caption" color="textTertiary" isCentered style={styles.credit}>
      World English Bible · public domain
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-start',
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderLeftWidth: 4,
    borderColor: 'transparent',
  },
  verseNumber: {minWidth: 22, flexShrink: 0, lineHeight: typography.entryBody.lineHeight},
  text: {flex: 1},
  credit: {paddingVertical: spacing.md},
});
