import type {ReactElement} from 'react';
import {QueryContent} from '@/components/ui/QueryContent';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useHasPremiumAccess} from '@/features/subscription/usePremiumGate';
import {formatEntryCount} from '@/lib/formatting';
import {InsightsOffer} from './InsightsOffer';
import {InsightsReport} from './InsightsReport';
import {useInsights} from './useInsights';

export function InsightsScreen(): ReactElement {
  const isPremium = useHasPremiumAccess();
  const query = useInsights();
  const patterns = isPremium ? query.data?.result?.patterns : undefined;

  return (
    <Screen>
      <ScreenHeader
        icon="sparkles"
        overline={
          patterns ? `Across ${formatEntryCount(patterns.entryCount)}` : 'Patterns in your journal'
        }
        title="Insights"
      />
      <ScreenScrollView>
        <QueryContent query={query}>
          {(insights) =>
            isPremium ? (
              <InsightsReport insights={insights} />
            ) : (
              <InsightsOffer entryCount={insights.entryCount} />
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
