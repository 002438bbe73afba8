import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '@/context/theme';
import {MIN_TOUCH_SIZE, radii} from '@/styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  text: string;
  /** What a screen reader announces, when `text` alone is ambiguous. */
  label?: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  text,
  label = text,
  onPress,
  icon,
  trailingIcon,
  isSelected,
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      accessibilityState={{selected: isSelected}}
      style={[
        styles.chip,
        isSelected
          ? {backgroundColor: colors.primary, borderColor: colors.primary}
          : {backgroundColor: colors.card, borderColor: colors.border},
      ]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText variant="detailStrong" color={foreground} numberOfLines={1}>
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
