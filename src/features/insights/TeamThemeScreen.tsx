import type {TeamTheme} from '@hitherto/domain/insights/teamThemes';
import {FEED_PAGE_SIZE} from '@hitherto/domain/teams/limits';
import type {Team} from '@hitherto/domain/teams/team';
import {useLocalSearchParams} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Column} from '@/components/ui/Layout';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {SkeletonCards} from '@/components/ui/Skeleton';
import {ListenerContent} from '@/features/teams/components/ListenerContent';
import {SharedEntryCard} from '@/features/teams/feed/SharedEntryCard';
import {useBlockedUserIds} from '@/features/teams/hooks/localQueries';
import {useSharedEntry} from '@/features/teams/hooks/serverQueries';
import {TeamRoute} from '@/features/teams/team/TeamRoute';
import {formatEntryCount} from '@/lib/formatting';
import {navigateBack} from '@/lib/navigation';
import {describeCountedWords, formatPersonCount} from './insightsText';
import {useTeamThemes} from './useTeamThemes';

/** Shows nothing for a share that was just unshared, or whose author the user has blocked. */
function ShareCard({team, shareId}: {team: Team; shareId: string}): ReactElement | null {
  const {data: sharedEntry, isError, isOffline} = useSharedEntry(shareId);
  const blockedUserIds = useBlockedUserIds();
  if (sharedEntry === null || isError) return null;
  if (!sharedEntry || !blockedUserIds) return isOffline ? null : <SkeletonCards count={1} />;
  if (blockedUserIds.includes(sharedEntry.sharedBy)) return null;
  return <SharedEntryCard team={team} sharedEntry={sharedEntry} />;
}

interface ThemeSharesProps {
  team: Team;
  theme: TeamTheme;
  shareIds: string[];
}

/** Each card holds a listener, so the list grows one page at a time. */
function ThemeShares({team, theme, shareIds}: ThemeSharesProps): ReactElement {
  const [shownCount, setShownCount] = useState(FEED_PAGE_SIZE);
  const newestFirstIds = theme.shareIndexes.map((shareIndex) => shareIds[shareIndex]!).reverse();
  return (
    <Column>
      <AppText variant="detail" color="textSecondary">
        {describeCountedWords(theme.words)}
      </AppText>
      {newestFirstIds.slice(0, shownCount).map((shareId) => (
        <ShareCard key={shareId} team={team} shareId={shareId} />
      ))}
      {newestFirstIds.length > shownCount && (
        <Button
          label="Show more"
          variant="neutral"
          onPress={() => setShownCount(shownCount + FEED_PAGE_SIZE)}
        />
      )}
    </Column>
  );
}

function TeamThemeDetail({team}: {team: Team}): ReactElement {
  const {word} = useLocalSearchParams<{word: string}>();
  const query = useTeamThemes(team.id);
  const theme = query.data?.themes.find(({words}) => words.includes(word));
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="sparkles"
        overline={
          theme &&
          `${formatEntryCount(theme.shareIndexes.length)} from ${formatPersonCount(theme.personCount)}`
        }
        title={theme?.label ?? 'Team theme'}
      />
      <ScreenScrollView>
        <ListenerContent result={query}>
          {({shareIds}) =>
            theme ? (
              <ThemeShares team={team} theme={theme} shareIds={shareIds} />
            ) : (
              <EmptyState
                icon="sparkles"
                title="This is no longer a theme"
                message="Themes follow what your team shares today."
              >
                <Button label="Go back" onPress={navigateBack} />
              </EmptyState>
            )
          }
        </ListenerContent>
      </ScreenScrollView>
    </Screen>
  );
}

export function TeamThemeScreen(): ReactElement {
  return <TeamRoute>{(team) => <TeamThemeDetail team={team} />}</TeamRoute>;
}
