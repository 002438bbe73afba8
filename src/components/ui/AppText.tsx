import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {useTheme} from '@/context/theme';
import type {ColorName} from '@/styles/colors';
import {type TextVariant, typography} from '@/styles/tokens';

// As in the system's own text styles, titles grow less than body text, so that words stay whole.
const MAX_TITLE_MULTIPLIERS: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.3,
  entryTitle: 1.4,
  sectionTitle: 1.6,
};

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
      maxFontSizeMultiplier={MAX_TITLE_MULTIPLIERS[variant] ?? 2}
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
