import type {Team} from '@hitherto/domain/teams/team';
import type {ReactElement} from 'react';
import {useJournal} from '@/context/journal';
import type {ColorName} from '@/styles/colors';
import {useTeamFunctions} from '../hooks/useTeamFunctions';
import {type ContentTarget, createContentActions} from './menuActions';
import {MenuButton} from './MenuButton';

interface ContentMenuButtonProps {
  label: string;
  team: Team;
  target: ContentTarget;
  color?: ColorName;
}

export function ContentMenuButton({
  team,
  target,
  ...buttonProps
}: ContentMenuButtonProps): ReactElement {
  const actions = createContentActions(useJournal(), useTeamFunctions(), team, target);
  return (
    <MenuButton
      {...buttonProps}
      title={target.commentId === null ? 'This post' : 'This comment'}
      actions={actions}
    />
  );
}
