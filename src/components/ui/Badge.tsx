import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@/context/theme';
import {type ColorName, getTint} from '@/styles/colors';
import {MIN_TOUCH_SIZE, radii} from '@/styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface BadgeProps {
  text: string;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ColorName;
}

export function Badge({
  text,
  icon,
  trailingIcon,
  color = 'textSecondary',
}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: getTint(colors[color])}]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="captionStrong" color={color} numberOfLines={1}>
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={13} color={color} />}
    </View>
  );
}

/** A badge inside a full-size touch target. */
export function BadgeButton({
  label,
  onPress,
  ...badgeProps
}: BadgeProps & {label: string; onPress: () => void}): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.touchTarget}>
      <Badge {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  touchTarget: {minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center'},
});
