import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '@/styles/tokens';

/** One line of chips that scrolls to the edges of a padded screen. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -spacing.screen, flexGrow: 0, flexShrink: 0},
  content: {paddingHorizontal: spacing.screen, gap: spacing.sm},
});
