import {isTeamLeader, type Team} from '@hitherto/domain/teams/team';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {HeaderButton, ScreenHeader} from '@/components/ui/ScreenHeader';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {useJournal} from '@/context/journal';
import {TeamThemes} from '@/features/insights/TeamThemes';
import {formatCount} from '@/lib/formatting';
import {contentColumn, spacing} from '@/styles/tokens';
import {TeamFeed} from '../feed/TeamFeed';
import {InviteSheet} from './InviteSheet';
import {MemberList} from './MemberList';
import {ReportsNotice} from './ReportsNotice';
import {TeamMenuButton} from './TeamMenuButton';
import {TeamRoute} from './TeamRoute';

const SEGMENTS = [
  {value: 'feed', label: 'Feed'},
  {value: 'themes', label: 'Themes'},
  {value: 'members', label: 'Members'},
] as const;

function TeamContent({team}: {team: Team}): ReactElement {
  const isLeader = isTeamLeader(team, useJournal().uid);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('feed');
  const [isInviting, setIsInviting] = useState(false);
  const openInvite = (): void => setIsInviting(true);

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        icon="people"
        overline={formatCount(team.memberIds.length, 'member')}
        title={team.name}
        actions={
          <>
            {isLeader && (
              <HeaderButton label="Invite people" icon="person-add-outline" onPress={openInvite} />
            )}
            <TeamMenuButton team={team} onShowMembers={() => setSegment('members')} />
          </>
        }
      />
      <View style={[contentColumn, {paddingTop: spacing.md}]}>
        <SegmentedControl segments={SEGMENTS} selectedValue={segment} onSelect={setSegment} />
      </View>
      {segment === 'feed' ? (
        <TeamFeed
          team={team}
          header={isLeader && <ReportsNotice teamId={team.id} />}
          onInvite={team.memberIds.length === 1 ? openInvite : undefined}
        />
      ) : (
        <ScreenScrollView key={segment}>
          {segment === 'themes' ? <TeamThemes teamId={team.id} /> : <MemberList team={team} />}
        </ScreenScrollView>
      )}
      {isInviting && <InviteSheet team={team} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

export function TeamScreen(): ReactElement {
  return <TeamRoute>{(team) => <TeamContent key={team.id} team={team} />}</TeamRoute>;
}
