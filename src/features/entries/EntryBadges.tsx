import type {EntryKind, EntryStatus} from '@hitherto/domain/entries/entryTypes';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Badge} from '@/components/ui/Badge';
import {Icon} from '@/components/ui/Icon';
import {IconTile} from '@/components/ui/IconTile';
import {Row} from '@/components/ui/Layout';
import {KIND_APPEARANCE, STATUS_APPEARANCE} from './entryAppearance';

export function KindLabel({kind}: {kind: EntryKind}): ReactElement {
  const {label, icon, color} = KIND_APPEARANCE[kind];
  return (
    <Row style={{flexShrink: 1}}>
      <IconTile icon={icon} color={color} size={28} isRound />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

export function CardCaption({text}: {text: string}): ReactElement {
  return (
    <AppText variant="captionStrong" color="textTertiary">
      {text}
    </AppText>
  );
}

export function EntryCardHeading({
  kind,
  caption,
}: {
  kind: EntryKind;
  caption: string;
}): ReactElement {
  return (
    <Row isSpaceBetween isWrapping>
      <KindLabel kind={kind} />
      <CardCaption text={caption} />
    </Row>
  );
}

export function StatusBadge({status}: {status: EntryStatus}): ReactElement {
  const {label, icon, color} = STATUS_APPEARANCE[status];
  return <Badge text={label} icon={icon} color={color} />;
}

export function SourceNameLine({sourceName}: {sourceName: string}): ReactElement | null {
  if (sourceName === '') return null;
  return (
    <Row>
      <Icon name="person" size={15} color="textSecondary" />
      <AppText variant="detailStrong" color="textSecondary">
        {`Given by ${sourceName}`}
      </AppText>
    </Row>
  );
}
