import type {SharedFollowUp} from '@hitherto/domain/teams/shareChildren';
import type {ReactElement, ReactNode} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {formatLongDate} from '@/lib/formatting';
import {spacing} from '@/styles/tokens';

export const FOLLOW_UP_APPEARANCE = {
  note: {title: 'Follow-up', icon: 'create', color: 'primary'},
  fulfillment: {title: 'Fulfilled', icon: 'checkmark-circle', color: 'fulfilled'},
} as const;

interface SharedFollowUpCardProps {
  followUp: Pick<SharedFollowUp, 'kind' | 'text' | 'occurredAt'>;
  trailing?: ReactNode;
}

export function SharedFollowUpCard({followUp, trailing}: SharedFollowUpCardProps): ReactElement {
  const {kind, text, occurredAt} = followUp;
  return (
    <Card style={{paddingVertical: spacing.xs, gap: 0}}>
      <ListRow
        {...FOLLOW_UP_APPEARANCE[kind]}
        subtitle={formatLongDate(occurredAt)}
        trailing={trailing}
      />
      {text !== '' && (
        <AppText selectable style={{paddingBottom: spacing.md}}>
          {text}
        </AppText>
      )}
    </Card>
  );
}
