import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '@/context/theme';
import type {ColorName} from '@/styles/colors';
import {MIN_TOUCH_SIZE, radii, spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  outline: {foreground: 'primary', border: 'primary'},
  neutral: {foreground: 'text', background: 'inset'},
  text: {foreground: 'primary'},
  destructive: {foreground: 'onPrimary', background: 'error'},
  // These three are for the header gradient.
  accent: {foreground: 'onAccent', background: 'accent'},
  header: {foreground: 'onHeader', background: 'headerFill'},
  headerText: {foreground: 'onHeaderSecondary'},
} as const;

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isLoading,
  isDisabled,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background, border}: ButtonColors = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        background && {backgroundColor: colors[background]},
        border && {borderWidth: 1, borderColor: colors[border]},
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={isCompact ? 17 : 19} />}
      <AppText variant={isCompact ? 'detailStrong' : 'bodyStrong'} color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, borderRadius: radii.pill},
  flexible: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md},
});
