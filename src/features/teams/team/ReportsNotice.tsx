import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {Notice} from '@/components/ui/Notice';
import {formatCount} from '@/lib/formatting';
import {useReports} from '../hooks/serverQueries';

/** Only a leader can read reports. */
export function ReportsNotice({teamId}: {teamId: string}): ReactElement | null {
  const {data: reports = []} = useReports(teamId);
  if (reports.length === 0) return null;
  return (
    <Notice
      icon="flag"
      color="word"
      title={`${formatCount(reports.length, 'report')} to review`}
      action={{label: 'Review', onPress: () => router.navigate(`/teams/${teamId}/reports`)}}
    />
  );
}
