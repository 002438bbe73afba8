import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {useJournalQuery, useToday} from '@/context/journal';
import {followUps} from '@/lib/database/schema/journal';
import {formatCount, formatLongDate} from '@/lib/formatting';
import {formatDateRange, formatPrayerCount} from './followUpFormatting';
import {listPrayerDays, type PrayerRun} from './timelineRepository';
import {TimelineRow} from './TimelineRow';

interface PrayerRunProps {
  entryId: string;
  run: PrayerRun;
}

function PrayerDays({entryId, run}: PrayerRunProps): ReactElement {
  const query = useJournalQuery(['prayerDays', entryId, run.range], [followUps], (journal) =>
    listPrayerDays(journal, entryId, run.range),
  );
  const lines = query.data?.map(({date, prayerCount}) =>
    prayerCount === 1
      ? formatLongDate(date)
      : `${formatLongDate(date)} · ${formatCount(prayerCount, 'time')}`,
  );
  // One text node keeps a run of hundreds of days quick to expand.
  return (
    <AppText variant="detail" color="textSecondary" style={{lineHeight: 26}}>
      {query.isError ? 'These dates didn’t load. Close this row and try again.' : lines?.join('\n')}
    </AppText>
  );
}

export function PrayerRunRow({entryId, run}: PrayerRunProps): ReactElement {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = formatPrayerCount(run.prayerCount);
  const dateText = formatDateRange(run.firstDate, run.lastDate, today);
  const toggle = {
    label: `${title}, ${dateText}`,
    isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <TimelineRow
      icon="heart"
      color="needsPrayer"
      title={title}
      dateText={dateText}
      action={run.prayerCount > 1 ? toggle : undefined}
    >
      {isExpanded && run.prayerCount > 1 && <PrayerDays entryId={entryId} run={run} />}
    </TimelineRow>
  );
}
