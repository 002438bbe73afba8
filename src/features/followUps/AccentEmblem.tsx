import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '@/components/ui/Icon';
import {useTheme} from '@/context/theme';
import {radii} from '@/styles/tokens';

/** An accent-colored icon inside two tinted rings, for the header gradient. */
export function AccentEmblem({icon, size}: {icon: IconName; size: number}): ReactElement {
  const tint = {backgroundColor: `${useTheme().colors.accent}14`};
  return (
    <View style={[styles.ring, tint, {width: size, height: size}]}>
      <View style={[styles.ring, tint, {width: size * 0.76, height: size * 0.76}]}>
        <Icon name={icon} size={size * 0.38} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
