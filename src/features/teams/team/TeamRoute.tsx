import type {Team} from '@hitherto/domain/teams/team';
import {router, useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';
import {PendingScreen} from '@/components/PendingScreen';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {useTeams} from '../hooks/localQueries';

export function UnavailableScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Screen>
      <ScreenHeader navigation="back" title="Teams" isCompact />
      <ScreenScrollView>
        <EmptyState icon="people" title={title} message={message}>
          <Button label="Go to Teams" onPress={() => router.dismissTo('/teams')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** Renders `children` for the route's teamId, and unmounts them as soon as the membership ends. */
export function TeamRoute({children}: {children: (team: Team) => ReactElement}): ReactElement {
  const {teamId} = useLocalSearchParams<{teamId: string}>();
  const teams = useTeams();
  if (!teams.data) return <PendingScreen title="Team" query={teams} />;

  const team = teams.data.find(({id}) => id === teamId);
  if (team) return children(team);
  return (
    <UnavailableScreen
      title="You’re no longer in this team"
      message="It was closed, or your membership ended. Your own journal is unchanged."
    />
  );
}
