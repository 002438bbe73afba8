import type {Report} from '@hitherto/domain/teams/report';
import {getMemberName, type Team} from '@hitherto/domain/teams/team';
import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {EmptyState} from '@/components/ui/EmptyState';
import {Row} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {Quotation} from '@/components/ui/Quotation';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {navigateBack} from '@/lib/navigation';
import {ListenerContent} from '../components/ListenerContent';
import {createRemovalTask} from '../components/menuActions';
import {REPORT_REASON_LABELS} from '../components/ReportSheet';
import {TaskDialog} from '../components/TaskDialog';
import {useComment, useReports, useSharedEntry} from '../hooks/serverQueries';
import {useFormatAge} from '../hooks/useFormatAge';
import {getFailureMessage, useTeamFunctions} from '../hooks/useTeamFunctions';
import {TeamRoute} from './TeamRoute';

function ReportedPost({shareId}: {shareId: string}): ReactElement | null {
  const snapshot = useSharedEntry(shareId).data?.snapshot;
  return snapshot ? (
    <Quotation numberOfLines={6}>{`${snapshot.title}\n${snapshot.body}`.trim()}</Quotation>
  ) : null;
}

function ReportedComment({
  shareId,
  commentId,
}: {
  shareId: string;
  commentId: string;
}): ReactElement | null {
  const comment = useComment(shareId, commentId).data;
  return comment ? <Quotation>{comment.text}</Quotation> : null;
}

function ReportCard({team, report}: {team: Team; report: Report}): ReactElement {
  const {shareId, commentId, authorId, reporterId, reason, note, createdAt} = report;
  const functions = useTeamFunctions();
  const formatAge = useFormatAge();
  const [isRemoving, setIsRemoving] = useState(false);
  const keep = useAction(
    async () => {
      await functions.runCommand('resolveReport', {teamId: team.id, reportId: report.id});
      showToast({message: 'Report resolved'});
    },
    (error) => showToast({message: getFailureMessage(error), tone: 'error'}),
  );

  return (
    <Card>
      <ListRow
        icon="flag"
        color="word"
        title={REPORT_REASON_LABELS[reason]}
        subtitle={`Reported by ${getMemberName(team, reporterId)} · ${formatAge(createdAt)}`}
      />
      {note !== '' && <AppText>“{note}”</AppText>}
      <AppText variant="label" color="textTertiary">
        {commentId ? 'Comment' : 'Post'} by {getMemberName(team, authorId)}
      </AppText>
      {commentId ? (
        <ReportedComment shareId={shareId} commentId={commentId} />
      ) : (
        <ReportedPost shareId={shareId} />
      )}
      <Button
        label="Open the post"
        variant="text"
        isCompact
        onPress={() => router.navigate(`/shared/${shareId}`)}
      />
      <Row isWrapping>
        <Button
          label="Keep it"
          variant="neutral"
          isFlexible
          isLoading={keep.isRunning}
          onPress={keep.run}
        />
        <Button
          label="Remove it"
          variant="destructive"
          isFlexible
          onPress={() => setIsRemoving(true)}
        />
      </Row>
      {isRemoving && (
        <TaskDialog
          {...createRemovalTask(functions, report)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}

function Reports({team}: {team: Team}): ReactElement {
  const result = useReports(team.id);
  return (
    <Screen>
      <ScreenHeader navigation="back" title="Reports" overline="Only leaders see these" isCompact />
      <ScreenScrollView>
        <ListenerContent result={result}>
          {(reports) =>
            reports.length === 0 ? (
              <EmptyState
                icon="shield-checkmark"
                title="Nothing to review"
                message="When a member reports a post or a comment, it appears here."
              >
                <Button label="Back to the team" variant="outline" onPress={navigateBack} />
              </EmptyState>
            ) : (
              reports.map((report) => <ReportCard key={report.id} team={team} report={report} />)
            )
          }
        </ListenerContent>
      </ScreenScrollView>
    </Screen>
  );
}

export function ReportsScreen(): ReactElement {
  return <TeamRoute>{(team) => <Reports team={team} />}</TeamRoute>;
}
