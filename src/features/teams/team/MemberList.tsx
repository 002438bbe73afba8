import {getMemberName, isTeamLeader, type Team} from '@hitherto/domain/teams/team';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListGroup} from '@/components/ui/Section';
import {useJournal} from '@/context/journal';
import type {Journal} from '@/lib/journal';
import {MIN_TOUCH_SIZE, spacing} from '@/styles/tokens';
import {Byline} from '../components/Byline';
import {createBlockAction} from '../components/menuActions';
import {createConfirmedAction, type MenuAction, MenuButton} from '../components/MenuButton';
import {useBlockedUserIds} from '../hooks/localQueries';
import {useRemovedMembers} from '../hooks/serverQueries';
import {type TeamFunctions, useTeamFunctions} from '../hooks/useTeamFunctions';
import {setIsBlocked} from '../storage/responseRepository';

function createLeaderActions(functions: TeamFunctions, team: Team, memberId: string): MenuAction[] {
  const name = getMemberName(team, memberId);
  const request = {teamId: team.id, memberId};
  const promoteAction = createConfirmedAction('Make a leader', {
    icon: 'star-outline',
    title: `Make ${name} a leader?`,
    message: 'They can read leaders-only posts, past ones too, and manage the team as you do.',
    confirmLabel: 'Make leader',
    run: () => functions.runCommand('promoteLeader', request),
    successMessage: `${name} is now a leader`,
  });
  const removeAction = createConfirmedAction('Remove from team', {
    icon: 'person-remove-outline',
    title: `Remove ${name}?`,
    message:
      'The entries they shared leave the team, and they can’t rejoin until a leader allows it.',
    confirmLabel: 'Remove',
    isDestructive: true,
    run: () => functions.runCommand('removeMember', request),
    successMessage: `${name} was removed`,
  });
  return isTeamLeader(team, memberId) ? [removeAction] : [promoteAction, removeAction];
}

function createUnblockAction(journal: Journal, name: string, memberId: string): MenuAction {
  return createConfirmedAction(`Unblock ${name}`, {
    icon: 'eye-outline',
    title: `Unblock ${name}?`,
    message: 'You’ll see their posts and comments again.',
    confirmLabel: 'Unblock',
    run: () => setIsBlocked(journal, memberId, false),
  });
}

interface PersonRowProps {
  name: string;
  detail?: string;
  actions: MenuAction[];
}

function PersonRow({name, detail, actions}: PersonRowProps): ReactElement {
  return (
    <View
      style={{
        minHeight: MIN_TOUCH_SIZE + spacing.md,
        justifyContent: 'center',
        marginRight: -spacing.sm,
      }}
    >
      <Byline
        name={name}
        detail={detail}
        trailing={<MenuButton label={`Actions for ${name}`} title={name} actions={actions} />}
      />
    </View>
  );
}

function MemberRow({team, memberId}: {team: Team; memberId: string}): ReactElement {
  const journal = useJournal();
  const functions = useTeamFunctions();
  const isBlocked = useBlockedUserIds()?.includes(memberId);
  const name = getMemberName(team, memberId);
  if (memberId === journal.uid) return <PersonRow name={name} detail="You" actions={[]} />;

  const actions = [
    ...(isTeamLeader(team, journal.uid) ? createLeaderActions(functions, team, memberId) : []),
    isBlocked
      ? createUnblockAction(journal, name, memberId)
      : createBlockAction(journal, team, memberId),
  ];
  return <PersonRow name={name} detail={isBlocked ? 'Blocked' : undefined} actions={actions} />;
}

function RemovedMembers({teamId}: {teamId: string}): ReactElement | null {
  const functions = useTeamFunctions();
  const {data: removedMembers = []} = useRemovedMembers(teamId);
  if (removedMembers.length === 0) return null;

  return (
    <ListGroup title="Removed">
      {removedMembers.map(({userId, displayName}) => {
        const action = createConfirmedAction('Allow to rejoin', {
          icon: 'person-add-outline',
          title: `Allow ${displayName} to rejoin?`,
          message: 'They can join again with the invite code.',
          confirmLabel: 'Allow',
          run: () => functions.runCommand('allowRejoin', {teamId, memberId: userId}),
          successMessage: `${displayName} can rejoin`,
        });
        return (
          <PersonRow key={userId} name={displayName} detail="Can’t rejoin" actions={[action]} />
        );
      })}
    </ListGroup>
  );
}

function MemberGroup({
  title,
  team,
  memberIds,
}: {
  title: string;
  team: Team;
  memberIds: string[];
}): ReactElement | null {
  if (memberIds.length === 0) return null;
  const sortedIds = [...memberIds].sort((left, right) =>
    getMemberName(team, left).localeCompare(getMemberName(team, right)),
  );
  return (
    <ListGroup title={title}>
      {sortedIds.map((memberId) => (
        <MemberRow key={memberId} team={team} memberId={memberId} />
      ))}
    </ListGroup>
  );
}

export function MemberList({team}: {team: Team}): ReactElement {
  const {uid} = useJournal();
  const otherIds = team.memberIds.filter((memberId) => !isTeamLeader(team, memberId));
  return (
    <>
      <MemberGroup title="Leaders" team={team} memberIds={team.leaderIds} />
      <MemberGroup title="Members" team={team} memberIds={otherIds} />
      {isTeamLeader(team, uid) && <RemovedMembers teamId={team.id} />}
    </>
  );
}
