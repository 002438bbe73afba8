import type {ReactElement, ReactNode} from 'react';
import {useTheme} from '@/context/theme';
import type {ColorName} from '@/styles/colors';
import {spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {Column} from './Layout';

interface QuotationProps {
  color?: ColorName;
  numberOfLines?: number;
  children: ReactNode;
}

export function Quotation({
  color = 'primary',
  numberOfLines,
  children,
}: QuotationProps): ReactElement {
  const {colors} = useTheme();
  // The right padding keeps Android from clipping the last italic glyph of a line.
  return (
    <Column style={{borderLeftWidth: 4, borderColor: colors[color], paddingLeft: 14}}>
      <AppText variant="quotation" numberOfLines={numberOfLines} style={{paddingRight: spacing.sm}}>
        {children}
      </AppText>
    </Column>
  );
}
