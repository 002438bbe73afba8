import {commentSchema} from '@hitherto/domain/teams/shareChildren';
import {getMemberName, type Team} from '@hitherto/domain/teams/team';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {Section} from '@/components/ui/Section';
import {SkeletonCards} from '@/components/ui/Skeleton';
import {spacing} from '@/styles/tokens';
import {Byline} from '../components/Byline';
import {ContentMenuButton} from '../components/ContentMenuButton';
import {LoadFailureNotice} from '../components/LoadFailureNotice';
import {useBlockedUserIds} from '../hooks/localQueries';
import {useShareChildren} from '../hooks/serverQueries';
import {useFormatAge} from '../hooks/useFormatAge';
import {applyQueuedComments, type DisplayedComment} from '../storage/responseRepository';
import type {TeamSyncItem} from '../storage/teamOperations';

function describeQueuedItem({type, state}: TeamSyncItem): string {
  if (state === 'failed') return type === 'comment.create' ? 'Not sent' : 'Not deleted';
  return type === 'comment.create' ? 'Waiting to send' : 'Waiting to be deleted';
}

function CommentCard({
  team,
  shareId,
  comment,
}: {
  team: Team;
  shareId: string;
  comment: DisplayedComment;
}): ReactElement {
  const {id, authorId, text, createdAt, queuedItem} = comment;
  const formatAge = useFormatAge();
  const name = getMemberName(team, authorId);
  return (
    <Card style={{gap: spacing.xs, paddingTop: spacing.sm, paddingRight: spacing.sm}}>
      <Byline
        name={name}
        detail={queuedItem ? describeQueuedItem(queuedItem) : createdAt && formatAge(createdAt)}
        trailing={
          <ContentMenuButton
            label={`Actions for ${name}’s comment`}
            team={team}
            target={{shareId, commentId: id, authorId}}
          />
        }
      />
      <AppText selectable style={{paddingRight: spacing.sm}}>
        {text}
      </AppText>
    </Card>
  );
}

interface CommentListProps {
  team: Team;
  shareId: string;
  queuedItems: TeamSyncItem[];
}

export function CommentList({team, shareId, queuedItems}: CommentListProps): ReactElement {
  const result = useShareChildren(shareId, 'comments', commentSchema);
  const blockedUserIds = useBlockedUserIds();
  const comments = applyQueuedComments(result.data ?? [], queuedItems).filter(
    ({authorId}) => blockedUserIds && !blockedUserIds.includes(authorId),
  );

  function renderStatus(): ReactElement | null {
    if (result.isError) return <LoadFailureNotice subject="Comments" onRetry={result.refetch} />;
    if (!result.data && !result.isOffline) return <SkeletonCards count={1} />;
    if (result.data && comments.length > 0) return null;
    return (
      <AppText variant="detail" color="textSecondary">
        {result.data
          ? 'No comments yet.'
          : 'Updates, prayers and comments load when you reconnect.'}
      </AppText>
    );
  }

  return (
    <Section title="Comments">
      {renderStatus()}
      {comments.map((comment) => (
        <CommentCard key={comment.id} team={team} shareId={shareId} comment={comment} />
      ))}
    </Section>
  );
}
