import {normalizeLine} from '@hitherto/domain/text/textSchemas';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {IconTile} from '@/components/ui/IconTile';
import {Column, Row} from '@/components/ui/Layout';
import {Notice} from '@/components/ui/Notice';
import {Quotation} from '@/components/ui/Quotation';
import {SkeletonCards} from '@/components/ui/Skeleton';
import {useJournal, useToday} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {KIND_APPEARANCE} from '@/features/entries/entryAppearance';
import {StatusBadge} from '@/features/entries/EntryBadges';
import {formatTimeAgo} from '@/features/followUps/followUpFormatting';
import type {Entry} from '@/lib/database/schema/journal';
import {drawNextEntry, type IdleResurfacing} from './resurfacingRepository';
import {getIdleMessage, getIdleTitle, hasEligibleEntry} from './resurfacingTexts';
import {useResurfacing} from './useResurfacing';

const EXCERPT_LENGTH = 400;

function CardHeading({subtitle, isDone}: {subtitle: string; isDone?: boolean}): ReactElement {
  return (
    <Row gap="md">
      {isDone ? <IconTile icon="checkmark" color="fulfilled" /> : <IconTile icon="hourglass" />}
      <Column gap="none" isFlexible>
        <AppText role="heading" variant="sectionTitle" maxFontSizeMultiplier={1.3}>
          Remembrance
        </AppText>
        <AppText variant="captionStrong" color="textTertiary">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}

function PendingCard({entry}: {entry: Entry}): ReactElement {
  const today = useToday();
  const kindName = KIND_APPEARANCE[entry.kind].shortLabel.toLowerCase();
  const subtitle = `A ${kindName} from ${formatTimeAgo(entry.occurredAt, today)}`;

  return (
    <Card
      isFeatured
      label={`Remembrance: ${entry.title}. ${subtitle}`}
      onPress={() => router.navigate('/remembrance')}
    >
      <CardHeading subtitle={subtitle} />
      <Column style={{paddingVertical: 4}}>
        <Quotation numberOfLines={3}>
          {normalizeLine(entry.body.slice(0, EXCERPT_LENGTH)) || entry.title}
        </Quotation>
      </Column>
      <Row isSpaceBetween isWrapping>
        <Row gap="xs">
          <AppText variant="bodyStrong" color="primary">
            {entry.status === 'fulfilled' ? 'Give thanks' : 'Pray over this'}
          </AppText>
          <Icon name="arrow-forward" size={18} color="primary" />
        </Row>
        <StatusBadge status={entry.status} />
      </Row>
    </Card>
  );
}

function IdleCard({resurfacing}: {resurfacing: IdleResurfacing}): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const drawNext = useAction(() => drawNextEntry(journal));

  return (
    <Card>
      <CardHeading subtitle={getIdleTitle(resurfacing)} isDone={resurfacing.isAnswered} />
      <Row isWrapping isSpaceBetween>
        <AppText variant="detail" color="textSecondary" style={{flexGrow: 1, flexBasis: '50%'}}>
          {getIdleMessage(resurfacing, today)}
        </AppText>
        {hasEligibleEntry(resurfacing, today) && (
          <Button label="One more" variant="outline" isCompact onPress={drawNext.run} />
        )}
      </Row>
    </Card>
  );
}

export function ResurfacingCard(): ReactElement {
  const {data, isError, refetch} = useResurfacing();
  if (data)
    return data.entry ? <PendingCard entry={data.entry} /> : <IdleCard resurfacing={data} />;
  if (!isError) return <SkeletonCards count={1} />;
  return (
    <Notice
      icon="alert-circle"
      color="error"
      title="Remembrance didn’t load"
      action={{label: 'Retry', onPress: refetch}}
    />
  );
}
