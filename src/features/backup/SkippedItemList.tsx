import type {SkippedItem, SkipReason} from '@hitherto/domain/backup/importPlan';
import type {ReactElement} from 'react';
import {ListRow} from '@/components/ui/ListRow';
import {ListGroup} from '@/components/ui/Section';
import {formatLongDate} from '@/lib/formatting';
import {formatSkippedCount, SKIP_TEXTS} from './transferText';

const MAX_LISTED_DATE_COUNT = 3;

function describeItems(reason: SkipReason, items: SkippedItem[]): string {
  const {explanation} = SKIP_TEXTS[reason];
  const dates = [...new Set(items.flatMap(({occurredAt}) => occurredAt ?? []))].sort();
  if (dates.length === 0) return explanation;
  const listedDates = dates.slice(0, MAX_LISTED_DATE_COUNT).map(formatLongDate);
  const otherCount = dates.length - listedDates.length;
  return `${explanation} From ${listedDates.join('; ')}${otherCount ? ` and ${otherCount} more` : ''}.`;
}

export function SkippedItemList({
  title,
  items,
}: {
  title: string;
  items: SkippedItem[];
}): ReactElement | null {
  if (items.length === 0) return null;
  const reasons = [...new Set(items.map(({reason}) => reason))];
  return (
    <ListGroup title={title}>
      {reasons.map((reason) => {
        const matchingItems = items.filter((item) => item.reason === reason);
        return (
          <ListRow
            key={reason}
            icon="alert-circle"
            color="word"
            title={formatSkippedCount(reason, matchingItems.length)}
            subtitle={describeItems(reason, matchingItems)}
          />
        );
      })}
    </ListGroup>
  );
}
