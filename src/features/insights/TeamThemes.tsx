import {MIN_PATTERN_ENTRY_COUNT} from '@hitherto/domain/insights/limits';
import type {TeamTheme, TeamThemes as TeamThemesData} from '@hitherto/domain/insights/teamThemes';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {EmptyState} from '@/components/ui/EmptyState';
import {InfoCard} from '@/components/ui/InfoCard';
import {Column} from '@/components/ui/Layout';
import {Notice} from '@/components/ui/Notice';
import {Section} from '@/components/ui/Section';
import {ListenerContent} from '@/features/teams/components/ListenerContent';
import {formatCount} from '@/lib/formatting';
import {CountBar, getThemeColor} from './CountBar';
import {describeOtherWords, formatMissingEntryCount, formatPersonCount} from './insightsText';
import {ResultFooter} from './ResultFooter';
import {orderThemes} from './themeOrder';
import {ThresholdProgress} from './ThresholdProgress';
import {useTeamThemes, useTeamThemesRefresh} from './useTeamThemes';

interface TeamThemesProps {
  teamId: string;
}

function describeTheme({label, personCount, words}: TeamTheme): string {
  const people = `From ${formatPersonCount(personCount)}`;
  return [people, describeOtherWords(label, words)].filter(Boolean).join(' · ');
}

function ThemeBars({teamId, themes}: TeamThemesProps & {themes: TeamTheme[]}): ReactElement {
  const maxCount = Math.max(...themes.map(({shareIndexes}) => shareIndexes.length));
  return (
    <Card>
      {orderThemes(themes, ({shareIndexes}) => shareIndexes.length).map((theme, themeIndex) => (
        <CountBar
          key={theme.words[0]}
          title={theme.label}
          detail={describeTheme(theme)}
          entryCount={theme.shareIndexes.length}
          maxCount={maxCount}
          color={getThemeColor(themeIndex)}
          onPress={() =>
            router.navigate({
              pathname: '/teams/[teamId]/theme',
              params: {teamId, word: theme.words[0]},
            })
          }
        />
      ))}
    </Card>
  );
}

function TeamThemesReport({
  teamId,
  teamThemes: {shareIds, themes, computedAt, requestedAt, isStale},
}: TeamThemesProps & {teamThemes: TeamThemesData}): ReactElement {
  const refresh = useTeamThemesRefresh(teamId, requestedAt);

  if (computedAt === null || shareIds.length < MIN_PATTERN_ENTRY_COUNT) {
    return (
      <EmptyState
        icon="sparkles"
        title={`Share ${formatMissingEntryCount(shareIds.length)} to see themes.`}
        message="Themes come only from entries shared with the whole team."
      >
        <ThresholdProgress entryCount={shareIds.length} />
      </EmptyState>
    );
  }

  return (
    <Column gap="lg">
      {isStale && (
        <Notice
          icon="time"
          title="The latest shares are counted tonight"
          action={refresh.isRunning ? undefined : {label: 'Count now', onPress: refresh.run}}
        />
      )}
      <Section title={`Across ${formatCount(shareIds.length, 'shared entry', 'shared entries')}`}>
        {themes.length > 0 ? (
          <ThemeBars teamId={teamId} themes={themes} />
        ) : (
          <InfoCard
            icon="sparkles"
            title="No themes yet"
            message="A theme appears when a word or a tag keeps returning in what your team shares."
          />
        )}
      </Section>
      <ResultFooter
        disclaimer="These are patterns in your team’s own words, not an interpretation."
        computedAt={computedAt}
        isRefreshing={refresh.isRunning}
        onRefresh={refresh.run}
      />
    </Column>
  );
}

export function TeamThemes({teamId}: TeamThemesProps): ReactElement {
  return (
    <ListenerContent
      offlineMessage="Your team’s themes will appear when you reconnect."
      result={useTeamThemes(teamId)}
    >
      {(teamThemes) => <TeamThemesReport teamId={teamId} teamThemes={teamThemes} />}
    </ListenerContent>
  );
}
