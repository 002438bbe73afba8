import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useIsFocused} from 'expo-router';
import {useEffect, useEffectEvent, useState} from 'react';
import {useJournal, useToday} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {entries} from '@/lib/database/schema/journal';
import {storedValues} from '@/lib/database/schema/storedValues';
import {describeRefreshDelay} from './insightsText';
import {type Insights, isRecomputeDue, loadInsights} from './insightsRepository';
import {recomputeInsights, requestRecompute} from './recomputeInsights';

/** A tab stays mounted, so it reloads only while focused and not after every save elsewhere. */
export function useInsights(): UseQueryResult<Insights> {
  const journal = useJournal();
  return useQuery({
    queryKey: ['insights'],
    queryFn: () => loadInsights(journal),
    enabled: useIsFocused(),
    meta: {tables: [entries, storedValues]},
  });
}

export interface InsightsRefresh {
  run: () => void;
  isRunning: boolean;
  hasFailed: boolean;
}

/** Recomputes when a visit finds that one is due, and on demand through `run`. */
export function useInsightsRefresh(insights: Insights): InsightsRefresh {
  const journal = useJournal();
  const isFocused = useIsFocused();
  const isDue = isRecomputeDue(insights, useToday());
  const [hasFailed, setHasFailed] = useState(false);

  const {run, isRunning} = useAction(
    async () => {
      setHasFailed(false);
      if (isDue) return recomputeInsights(journal);
      const delayMs = await requestRecompute(journal);
      showToast({message: delayMs > 0 ? describeRefreshDelay(delayMs) : 'Insights are up to date'});
    },
    () => setHasFailed(true),
  );

  const runDueRecompute = useEffectEvent(run);
  useEffect(() => {
    if (isFocused && isDue) void runDueRecompute();
  }, [isFocused, isDue]);

  return {run, isRunning, hasFailed};
}
