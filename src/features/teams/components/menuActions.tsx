import {getMemberName, isTeamLeader, type Team} from '@hitherto/domain/teams/team';
import type {Journal} from '@/lib/journal';
import type {TeamFunctions} from '../hooks/useTeamFunctions';
import {deleteOwnComment, setIsBlocked} from '../storage/responseRepository';
import {unshareEntry} from '../storage/shareRepository';
import {createConfirmedAction, type MenuAction} from './MenuButton';
import {ReportSheet} from './ReportSheet';
import type {ConfirmedTask} from './TaskDialog';

/** A shared entry when `commentId` is null, and otherwise one of its comments. */
export interface ContentTarget {
  shareId: string;
  commentId: string | null;
  authorId: string;
}

export function createUnshareAction(journal: Journal, shareId: string): MenuAction {
  return createConfirmedAction('Unshare', {
    icon: 'eye-off-outline',
    title: 'Unshare this entry?',
    message:
      'The team’s copy is deleted, with its updates, comments and prayers. Your journal doesn’t change.',
    confirmLabel: 'Unshare',
    isDestructive: true,
    run: () => unshareEntry(journal, shareId),
  });
}

export function createBlockAction(journal: Journal, team: Team, memberId: string): MenuAction {
  const name = getMemberName(team, memberId);
  return createConfirmedAction(`Block ${name}`, {
    icon: 'ban-outline',
    title: `Block ${name}?`,
    message:
      'You won’t see their posts or comments. They aren’t told, and can still see what you share.',
    confirmLabel: 'Block',
    isDestructive: true,
    run: () => setIsBlocked(journal, memberId, true),
    successMessage: 'Blocked. You can undo this in Members.',
  });
}

export function createRemovalTask(
  functions: TeamFunctions,
  {shareId, commentId}: ContentTarget,
): ConfirmedTask {
  const isPost = commentId === null;
  return {
    icon: 'trash-outline',
    title: isPost ? 'Remove this post?' : 'Remove this comment?',
    message: isPost
      ? 'It leaves the team, with its comments and prayers. The author keeps their own entry.'
      : 'It’s deleted for everyone.',
    confirmLabel: 'Remove',
    isDestructive: true,
    run: () =>
      functions.runCommand(isPost ? 'removeSharedEntry' : 'removeComment', {shareId, commentId}),
    successMessage: isPost ? 'Post removed' : 'Comment removed',
  };
}

function createOwnContentAction(journal: Journal, {shareId, commentId}: ContentTarget): MenuAction {
  if (commentId === null) return createUnshareAction(journal, shareId);
  return createConfirmedAction('Delete comment', {
    icon: 'trash-outline',
    title: 'Delete your comment?',
    message: 'It’s deleted for everyone.',
    confirmLabel: 'Delete',
    isDestructive: true,
    run: () => deleteOwnComment(journal, shareId, commentId),
  });
}

export function createContentActions(
  journal: Journal,
  functions: TeamFunctions,
  team: Team,
  target: ContentTarget,
): MenuAction[] {
  if (target.authorId === journal.uid) return [createOwnContentAction(journal, target)];

  const reportAction: MenuAction = {
    label: 'Report to the leaders',
    icon: 'flag-outline',
    renderOverlay: (onClose) => (
      <ReportSheet shareId={target.shareId} commentId={target.commentId} onClose={onClose} />
    ),
  };
  return [
    reportAction,
    // A former member is not listed in Members, where a block is undone.
    ...(team.memberIds.includes(target.authorId)
      ? [createBlockAction(journal, team, target.authorId)]
      : []),
    ...(isTeamLeader(team, journal.uid)
      ? [createConfirmedAction('Remove for everyone', createRemovalTask(functions, target))]
      : []),
  ];
}
