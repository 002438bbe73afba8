import {isTeamLeader} from '@hitherto/domain/teams/team';
import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Column} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {OfflineNotice} from '@/components/ui/Notice';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {ListGroup} from '@/components/ui/Section';
import {useJournal} from '@/context/journal';
import {usePremiumGate} from '@/features/subscription/usePremiumGate';
import {formatCount} from '@/lib/formatting';
import {FailedItemNotices} from './components/FailedItemNotices';
import {ListenerContent} from './components/ListenerContent';
import {TeamNameSheet} from './components/TeamNameSheet';
import {useOwnShares, useTeams, useTeamSyncItems} from './hooks/localQueries';
import {useTeamFunctions} from './hooks/useTeamFunctions';
import {UnshareNotice} from './sharing/UnshareNotice';
import {ReportsNotice} from './team/ReportsNotice';
import {TeamCard} from './TeamCard';

export function TeamsScreen(): ReactElement {
  const journal = useJournal();
  const functions = useTeamFunctions();
  const runWithPremium = usePremiumGate();
  const teams = useTeams();
  const syncItems = useTeamSyncItems();
  const {data: ownShares = []} = useOwnShares();
  // One id per opened sheet, so that a retry after a lost response creates no second team.
  const [requestId, setRequestId] = useState<string | null>(null);

  async function createTeam(name: string): Promise<void> {
    router.navigate(`/teams/${await functions.enterTeam('createTeam', {requestId, name})}`);
  }

  const buttons = (
    <>
      <Button label="Join with code" icon="key-outline" onPress={() => router.navigate('/join')} />
      <Button
        label="Create a team"
        icon="add"
        variant="outline"
        onPress={() => runWithPremium('teams', () => setRequestId(journal.createId()))}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader icon="people" overline="Pray it through together" title="Teams" />
      <ScreenScrollView>
        <FailedItemNotices items={syncItems} />
        <UnshareNotice ownShares={ownShares} />
        {teams.isOffline && teams.data && (
          <OfflineNotice message="What you share or write is sent when you reconnect." />
        )}
        <ListenerContent result={teams} offlineMessage="Your teams will load when you reconnect.">
          {(teamList) =>
            teamList.length === 0 ? (
              <EmptyState
                icon="people"
                title="No teams yet"
                message="Join your church, prayer group or ministry. They see only the entries you choose to share."
              >
                {buttons}
              </EmptyState>
            ) : (
              <Column>
                {teamList.map((team) => (
                  <Column key={team.id} gap="xs">
                    <TeamCard team={team} />
                    {isTeamLeader(team, journal.uid) && <ReportsNotice teamId={team.id} />}
                  </Column>
                ))}
                {ownShares.length > 0 && (
                  <ListGroup>
                    <ListRow
                      icon="paper-plane"
                      title="Shared by you"
                      subtitle={formatCount(ownShares.length, 'post')}
                      onPress={() => router.navigate('/shared')}
                    />
                  </ListGroup>
                )}
                {buttons}
              </Column>
            )
          }
        </ListenerContent>
      </ScreenScrollView>
      {requestId && (
        <TeamNameSheet
          title="Create a team"
          message="You’ll lead it, and get a code to invite others."
          submitLabel="Create"
          saveName={createTeam}
          onClose={() => setRequestId(null)}
        />
      )}
    </Screen>
  );
}
