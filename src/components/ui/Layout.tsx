import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {useTheme} from '@/context/theme';
import {spacing} from '@/styles/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({gap = 'md', isFlexible, style, ...viewProps}: ColumnProps): ReactElement {
  return (
    <View
      style={[gap !== 'none' && {gap: spacing[gap]}, isFlexible && {flex: 1}, style]}
      {...viewProps}
    />
  );
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  isSpaceBetween?: boolean;
}

export function Row({
  gap = 'sm',
  isWrapping,
  isSpaceBetween,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        {flexDirection: 'row', alignItems: 'center'},
        isWrapping && {flexWrap: 'wrap'},
        isSpaceBetween && {justifyContent: 'space-between'},
        style,
      ]}
      {...columnProps}
    />
  );
}

export function Divider(): ReactElement {
  const {colors} = useTheme();
  return <View style={{height: 1, backgroundColor: colors.border}} />;
}
