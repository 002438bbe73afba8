import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {useTheme} from '@/context/theme';
import type {ColorName} from '@/styles/colors';
import {getMaxFontMultiplier, type TextVariant, typography} from '@/styles/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontMultiplier(variant)}
      style={[
        typography[variant],
        {color: colors[color], flexShrink: 1},
        isCentered && {textAlign: 'center'},
        style,
      ]}
      {...textProps}
    />
  );
}
