import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Column} from '@/components/ui/Layout';
import {useToday} from '@/context/journal';
import {describeComputedAt} from './insightsText';

interface ResultFooterProps {
  disclaimer: string;
  computedAt: number;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function ResultFooter({
  disclaimer,
  computedAt,
  isRefreshing,
  onRefresh,
}: ResultFooterProps): ReactElement {
  const today = useToday();
  return (
    <Column gap="xs" style={{alignItems: 'center'}}>
      <AppText variant="detail" color="textSecondary" isCentered>
        {disclaimer}
      </AppText>
      <AppText variant="caption" color="textTertiary" isCentered>
        {describeComputedAt(computedAt, today)}
      </AppText>
      <Button
        label="Refresh"
        icon="refresh"
        variant="text"
        isCompact
        isLoading={isRefreshing}
        onPress={onRefresh}
      />
    </Column>
  );
}
