import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {ListRow} from '@/components/ui/ListRow';
import {QueryContent} from '@/components/ui/QueryContent';
import {Section} from '@/components/ui/Section';
import {useJournalQuery, useToday} from '@/context/journal';
import {STATUS_APPEARANCE} from '@/features/entries/entryAppearance';
import {type Entry, followUps} from '@/lib/database/schema/journal';
import {formatShortDate} from '@/lib/formatting';
import {listFollowUps} from './followUpRepository';

export function FollowUpTimeline({entry}: {entry: Entry}): ReactElement {
  const today = useToday();
  const query = useJournalQuery(['followUps', entry.id], [followUps], (journal) =>
    listFollowUps(journal, entry.id),
  );
  return (
    <Section title="The story so far">
      <QueryContent query={query}>
        {(rows) =>
          rows.map(({id, kind, text, toStatus, occurredAt}) => (
            <ListRow
              key={id}
              icon={kind === 'prayed' ? 'heart' : 'chatbubble'}
              title={
                toStatus
                  ? `Moved to ${STATUS_APPEARANCE[toStatus].label}`
                  : kind === 'prayed'
                    ? 'Prayed'
                    : 'Follow-up'
              }
              subtitle={text || undefined}
              trailing={<AppText variant="caption">{formatShortDate(occurredAt, today)}</AppText>}
            />
          ))
        }
      </QueryContent>
    </Section>
  );
}
