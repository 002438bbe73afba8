import {MIN_PATTERN_ENTRY_COUNT} from '@hitherto/domain/insights/limits';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState, ErrorState} from '@/components/ui/EmptyState';
import {InfoCard} from '@/components/ui/InfoCard';
import {Notice} from '@/components/ui/Notice';
import {SkeletonCards} from '@/components/ui/Skeleton';
import {formatCount} from '@/lib/formatting';
import {HiddenThemes} from './HiddenThemes';
import type {Insights} from './insightsRepository';
import {describeMissingEntries} from './insightsText';
import {CitedScriptures, DateClusters, RecurringWords, StatusSummary} from './PatternSections';
import {ResultFooter} from './ResultFooter';
import {ThemeChart} from './ThemeChart';
import {orderThemes} from './themeOrder';
import {ThresholdProgress} from './ThresholdProgress';
import {TopThemes} from './TopThemes';
import {type InsightsRefresh, useInsightsRefresh} from './useInsights';

function TooFewEntries({entryCount}: {entryCount: number}): ReactElement {
  return (
    <EmptyState
      icon="sparkles"
      title={describeMissingEntries(entryCount)}
      message="Themes, seasons and recurring words appear here as your journal grows."
    >
      <ThresholdProgress entryCount={entryCount} />
      <Button
        label="New entry"
        icon="create-outline"
        onPress={() => router.navigate('/entries/new')}
      />
    </EmptyState>
  );
}

interface RefreshNoticeProps {
  uncountedCount: number;
  refresh: InsightsRefresh;
}

function RefreshNotice({uncountedCount, refresh}: RefreshNoticeProps): ReactElement | null {
  if (refresh.hasFailed) {
    const action = {label: 'Retry', onPress: refresh.run};
    return <Notice icon="alert-circle" color="error" title="This didn’t refresh" action={action} />;
  }
  if (uncountedCount === 0) return null;
  const title = `${formatCount(uncountedCount, 'new entry', 'new entries')} not counted yet`;
  const action = refresh.isRunning ? undefined : {label: 'Count now', onPress: refresh.run};
  return <Notice icon="time" title={title} action={action} />;
}

export function InsightsReport({insights}: {insights: Insights}): ReactElement {
  const refresh = useInsightsRefresh(insights);
  const {entryCount, hiddenThemes, result} = insights;
  if (entryCount < MIN_PATTERN_ENTRY_COUNT) return <TooFewEntries entryCount={entryCount} />;
  if (!result) return refresh.hasFailed ? <ErrorState onRetry={refresh.run} /> : <SkeletonCards />;

  const {patterns, computedAt} = result;
  const themes = orderThemes(patterns.themes, ({entryIndexes}) => entryIndexes.length);
  return (
    <>
      <RefreshNotice uncountedCount={entryCount - patterns.entryCount} refresh={refresh} />
      {themes.length > 0 ? (
        <>
          <TopThemes themes={themes} />
          <ThemeChart themes={themes} entryDates={patterns.entryDates} />
        </>
      ) : (
        <InfoCard
          icon="sparkles"
          title="No themes yet"
          message="A theme appears when a tag or a word keeps returning. Keep writing, and tag what stands out."
        />
      )}
      <DateClusters dateClusters={patterns.dateClusters} />
      <RecurringWords words={patterns.recurringWords} />
      <CitedScriptures scriptures={patterns.scriptures} />
      <StatusSummary insights={insights} />
      <HiddenThemes hiddenThemes={hiddenThemes} />
      <ResultFooter
        disclaimer="These are patterns in your own words, not an interpretation."
        computedAt={computedAt}
        isRefreshing={refresh.isRunning}
        onRefresh={refresh.run}
      />
    </>
  );
}
