import {isLastLeader, isTeamLeader, type Team} from '@hitherto/domain/teams/team';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {useJournal} from '@/context/journal';
import {createConfirmedAction, type MenuAction, MenuButton} from '../components/MenuButton';
import type {ConfirmedTask} from '../components/TaskDialog';
import {TeamNameSheet} from '../components/TeamNameSheet';
import {useTeamFunctions} from '../hooks/useTeamFunctions';

interface TeamMenuButtonProps {
  team: Team;
  onShowMembers: () => void;
}

export function TeamMenuButton({team, onShowMembers}: TeamMenuButtonProps): ReactElement {
  const {uid} = useJournal();
  const functions = useTeamFunctions();

  async function exitTeam(command: 'leaveTeam' | 'deleteTeam'): Promise<void> {
    await functions.runCommand(command, {teamId: team.id});
    router.dismissTo('/teams');
  }

  const closeTask: ConfirmedTask = {
    icon: 'trash-outline',
    title: 'Close this team?',
    message:
      'Every post, comment and prayer in it is deleted for good. Everyone keeps their own journal.',
    confirmLabel: 'Close team',
    isDestructive: true,
    run: () => exitTeam('deleteTeam'),
    successMessage: 'Team closed',
  };

  function createLeaveTask(): ConfirmedTask {
    if (team.memberIds.length === 1) {
      const message = 'You’re its only member, so leaving closes it. Your journal doesn’t change.';
      return {...closeTask, icon: 'exit-outline', message};
    }
    if (isLastLeader(team, uid)) {
      return {
        icon: 'exit-outline',
        title: 'Name another leader first',
        message: 'A team always has a leader. Choose someone in Members, and then you can leave.',
        confirmLabel: 'See members',
        run: async () => onShowMembers(),
      };
    }
    return {
      icon: 'exit-outline',
      title: 'Leave this team?',
      message: 'The entries you shared leave with you. Your comments stay, without your name.',
      confirmLabel: 'Leave',
      isDestructive: true,
      run: () => exitTeam('leaveTeam'),
      successMessage: 'You left the team',
    };
  }

  const renameAction: MenuAction = {
    label: 'Rename team',
    icon: 'create-outline',
    renderOverlay: (onClose) => (
      <TeamNameSheet
        title="Rename team"
        submitLabel="Save"
        initialValue={team.name}
        saveName={(name) => functions.runCommand('renameTeam', {teamId: team.id, name})}
        onClose={onClose}
      />
    ),
  };
  const leaveAction = createConfirmedAction('Leave team', createLeaveTask());
  const actions = isTeamLeader(team, uid)
    ? [renameAction, leaveAction, createConfirmedAction('Close team', closeTask)]
    : [leaveAction];

  return <MenuButton label="Team actions" title="This team" color="onHeader" actions={actions} />;
}
