import {normalizeLine} from '@hitherto/domain/text/textSchemas';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Divider, Row} from '@/components/ui/Layout';
import {Quotation} from '@/components/ui/Quotation';
import {useToday} from '@/context/journal';
import {KIND_APPEARANCE} from '@/features/entries/entryAppearance';
import {CardCaption, EntryCardHeading} from '@/features/entries/EntryBadges';
import {formatShortDate} from '@/lib/formatting';
import {formatElapsedTime} from './followUpFormatting';
import type {FulfilledEntry} from './fulfilledEntryRepository';

function getTimeBetweenText({occurredAt, fulfilledAt}: FulfilledEntry): string {
  if (!fulfilledAt) return 'Fulfilled';
  const elapsedTime = formatElapsedTime(occurredAt, fulfilledAt);
  return elapsedTime ? `${elapsedTime} later` : 'The same day';
}

export function FulfilledEntryCard({entry}: {entry: FulfilledEntry}): ReactElement {
  const {id, kind, title, excerpt, occurredAt, fulfilledAt, outcome} = entry;
  const today = useToday();
  const timeBetweenText = getTimeBetweenText(entry);

  return (
    <Card
      label={[title, timeBetweenText, outcome].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/entries/${id}`)}
    >
      <EntryCardHeading kind={kind} caption={formatShortDate(occurredAt, today)} />
      <AppText variant="cardTitle" numberOfLines={2}>
        {title}
      </AppText>
      {excerpt !== '' && (
        <Quotation color={KIND_APPEARANCE[kind].color} numberOfLines={3}>
          {normalizeLine(excerpt)}
        </Quotation>
      )}
      <Divider />
      <Row isSpaceBetween isWrapping>
        <Badge text={timeBetweenText} icon="checkmark-circle" color="fulfilled" />
        {fulfilledAt && <CardCaption text={formatShortDate(fulfilledAt, today)} />}
      </Row>
      <AppText color={outcome ? 'text' : 'textTertiary'} numberOfLines={5}>
        {outcome ? normalizeLine(outcome) : 'Open this entry to tell what happened.'}
      </AppText>
    </Card>
  );
}
