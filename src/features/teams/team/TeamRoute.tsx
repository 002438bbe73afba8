import type {Team} from '@hitherto/domain/teams/team';
import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';
import {PendingScreen} from '@/components/PendingScreen';
import {OfflineScreen, UnavailableScreen} from '../components/UnavailableScreen';
import {useTeams} from '../hooks/localQueries';

/** Renders `children` for the route's teamId, and unmounts them as soon as the membership ends. */
export function TeamRoute({children}: {children: (team: Team) => ReactElement}): ReactElement {
  const {teamId} = useLocalSearchParams<{teamId: string}>();
  const teams = useTeams();
  if (!teams.data && teams.isOffline)
    return <OfflineScreen message="This team will load when you reconnect." />;
  if (!teams.data) return <PendingScreen title="Team" query={teams} />;

  const team = teams.data.find(({id}) => id === teamId);
  if (team) return children(team);
  return (
    <UnavailableScreen
      icon="people"
      title="You’re no longer in this team"
      message="It was closed, or your membership ended. Your own journal is unchanged."
    />
  );
}
