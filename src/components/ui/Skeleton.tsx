import type {ReactElement} from 'react';
import {type DimensionValue, View} from 'react-native';
import {useTheme} from '@/context/theme';
import {spacing} from '@/styles/tokens';
import {Card} from './Card';
import {Column} from './Layout';

export function SkeletonLine({
  width,
  height = 12,
}: {
  width: DimensionValue;
  height?: number;
}): ReactElement {
  const {colors} = useTheme();
  return <View style={{width, height, borderRadius: spacing.sm, backgroundColor: colors.inset}} />;
}

export function SkeletonCards({count = 3}: {count?: number}): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({length: count}, (_value, index) => (
        <Card key={index} style={{gap: spacing.md}}>
          <SkeletonLine width="30%" />
          <SkeletonLine width="70%" height={18} />
          <SkeletonLine width="100%" />
          <SkeletonLine width="55%" />
        </Card>
      ))}
    </Column>
  );
}
