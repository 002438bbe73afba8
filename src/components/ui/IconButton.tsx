import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '@/styles/colors';
import {MIN_TOUCH_SIZE} from '@/styles/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'textSecondary',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={23} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
