import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Column} from '@/components/ui/Layout';
import {QueryContent} from '@/components/ui/QueryContent';
import {Section} from '@/components/ui/Section';
import {useJournal, useToday} from '@/context/journal';
import {KIND_APPEARANCE} from '@/features/entries/entryAppearance';
import {type Entry, followUps} from '@/lib/database/schema/journal';
import {formatShortDate} from '@/lib/formatting';
import {FollowUpRow} from './FollowUpRow';
import {PrayerRunRow} from './PrayerRunRow';
import {loadTimeline, TIMELINE_PAGE_SIZE} from './timelineRepository';
import {TimelineRow} from './TimelineRow';

const EARLIER_PAGE_SIZE = 40;

function RecordedRow({entry}: {entry: Entry}): ReactElement {
  const today = useToday();
  const {icon, color, shortLabel} = KIND_APPEARANCE[entry.kind];
  return (
    <TimelineRow
      icon={icon}
      color={color}
      title={`${shortLabel} recorded`}
      dateText={formatShortDate(entry.occurredAt, today)}
      isLast
    />
  );
}

export function FollowUpTimeline({entry}: {entry: Entry}): ReactElement {
  const journal = useJournal();
  const [eventLimit, setEventLimit] = useState(TIMELINE_PAGE_SIZE);
  const query = useQuery({
    queryKey: ['timeline', entry.id, eventLimit],
    queryFn: () => loadTimeline(journal, entry.id, eventLimit),
    placeholderData: keepPreviousData,
    meta: {tables: [followUps]},
  });

  return (
    <Section title="The story so far">
      <QueryContent query={query}>
        {({items, hasMore}) => (
          <Column gap="none">
            {items.map((item) =>
              item.kind === 'prayer_run' ? (
                <PrayerRunRow key={item.id} entryId={entry.id} run={item} />
              ) : (
                <FollowUpRow key={item.id} entry={entry} followUp={item} />
              ),
            )}
            {hasMore ? (
              <Button
                label="Show earlier"
                variant="neutral"
                isCompact
                isLoading={query.isPlaceholderData}
                onPress={() => setEventLimit(eventLimit + EARLIER_PAGE_SIZE)}
              />
            ) : (
              <RecordedRow entry={entry} />
            )}
          </Column>
        )}
      </QueryContent>
    </Section>
  );
}
