import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeaderGradient} from '@/components/ui/HeaderGradient';
import {IconButton} from '@/components/ui/IconButton';
import {useTheme} from '@/context/theme';
import {useRecordNewEntry} from '@/features/recording/useRecordNewEntry';
import {radii, spacing} from '@/styles/tokens';

/** Keeps Record and New entry within reach once the hero card has scrolled away. */
export function FloatingActions(): ReactElement {
  const {colors} = useTheme();
  const recordNewEntry = useRecordNewEntry();
  return (
    <HeaderGradient style={styles.control}>
      <IconButton
        label="Write an entry"
        icon="create-outline"
        color="onHeader"
        onPress={() => router.navigate('/entries/new')}
      />
      <View style={{borderRadius: radii.pill, backgroundColor: colors.accent}}>
        <IconButton label="Record an entry" icon="mic" color="onAccent" onPress={recordNewEntry} />
      </View>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.lg,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.pill,
    boxShadow: '0 6px 18px #0a081c59',
  },
});
