import type {ReactElement} from 'react';
import type {IconName} from '@/components/ui/Icon';
import {ListRow} from '@/components/ui/ListRow';
import {ListGroup} from '@/components/ui/Section';
import {formatCount} from '@/lib/formatting';

interface CountRow {
  icon: IconName;
  count: number;
  nouns: [singular: string, plural?: string];
  subtitle?: string;
  onPress?: () => void;
}

/** Lists the rows whose count is not zero. */
export function CountList({title, rows}: {title: string; rows: CountRow[]}): ReactElement | null {
  const listedRows = rows.filter(({count}) => count > 0);
  if (listedRows.length === 0) return null;
  return (
    <ListGroup title={title}>
      {listedRows.map(({count, nouns, ...rowProps}) => (
        <ListRow key={nouns[0]} title={formatCount(count, ...nouns)} {...rowProps} />
      ))}
    </ListGroup>
  );
}
