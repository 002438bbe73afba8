import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import {normalizeLine} from '@hitherto/domain/text/textSchemas';
import {router} from 'expo-router';
import type {ReactElement, ReactNode} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {Icon, type IconName} from '@/components/ui/Icon';
import {Column, Row} from '@/components/ui/Layout';
import {useToday} from '@/context/journal';
import {formatDuration, formatLongDate, formatShortDate} from '@/lib/formatting';
import {KIND_APPEARANCE, STATUS_APPEARANCE} from './entryAppearance';
import {EntryCardHeading, StatusBadge} from './EntryBadges';
import type {EntrySummary} from './entryListRepository';

function Attachment({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <Row gap="xs" style={{flexShrink: 1}}>
      <Icon name={icon} size={15} color="textSecondary" />
      <AppText variant="captionStrong" color="textSecondary" numberOfLines={1}>
        {text}
      </AppText>
    </Row>
  );
}

interface EntryCardProps {
  entry: EntrySummary;
  /** Replace the plain title and excerpt, for example to highlight a match. */
  title?: ReactNode;
  excerpt?: ReactNode;
}

export function EntryCard({
  entry,
  title = entry.title,
  excerpt = normalizeLine(entry.excerpt),
}: EntryCardProps): ReactElement {
  const today = useToday();
  const {id, kind, status, occurredAt, imageCount, audioDurationSec} = entry;
  const [firstRef] = entry.scriptureRefs;
  const label = [
    entry.title,
    KIND_APPEARANCE[kind].label,
    STATUS_APPEARANCE[status].label,
    formatLongDate(occurredAt),
  ].join(', ');

  // `navigate`, unlike `push`, opens one screen for a double tap.
  return (
    <Card label={label} onPress={() => router.navigate(`/entries/${id}`)}>
      <EntryCardHeading kind={kind} caption={formatShortDate(occurredAt, today)} />
      <Column gap="xs">
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        {entry.excerpt !== '' && (
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {excerpt}
          </AppText>
        )}
      </Column>
      <Row isSpaceBetween isWrapping>
        <StatusBadge status={status} />
        <Row style={{flexShrink: 1}}>
          {audioDurationSec !== null && (
            <Attachment icon="mic-outline" text={formatDuration(audioDurationSec)} />
          )}
          {imageCount > 0 && <Attachment icon="image-outline" text={String(imageCount)} />}
          {firstRef && <Attachment icon="book-outline" text={formatScriptureRef(firstRef)} />}
        </Row>
      </Row>
    </Card>
  );
}
