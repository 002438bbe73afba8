import type {EntryRecord} from '@hitherto/domain/backup/backupFormat';
import {assignKind} from '@hitherto/domain/backup/dayOne/planDayOneImport';
import type {ImportPlan} from '@hitherto/domain/backup/importPlan';
import type {EntryKind} from '@hitherto/domain/entries/entryTypes';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {OptionSheet} from '@/components/ui/OptionSheet';
import {ScreenFooter, ScreenScrollView} from '@/components/ui/Screen';
import {ListGroup} from '@/components/ui/Section';
import {KIND_APPEARANCE, KIND_OPTIONS} from '@/features/entries/entryAppearance';
import {formatMonth} from '@/lib/formatting';
import {CountList} from './CountList';
import type {ImportPreview} from './previewImport';
import {SkippedItemList} from './SkippedItemList';

interface ImportPreviewStepProps {
  preview: ImportPreview;
  onConfirm: (plan: ImportPlan) => void;
  onChooseFile: () => void;
}

function formatDateRange(entries: EntryRecord[]): string {
  const dates = entries.map(({occurredAt}) => occurredAt).sort();
  const months = [dates[0], dates.at(-1)].flatMap((date) => (date ? formatMonth(date) : []));
  return [...new Set(months)].join(' to ');
}

function FileContents({plan, knownEntryCount}: ImportPreview): ReactElement {
  const {entries, followUps, collections, media} = plan.content;
  const countFiles = (type: string): number =>
    media.filter((item) => item.type === type && plan.mediaFiles.has(item.id)).length;

  return (
    <CountList
      title="In this file"
      rows={[
        {
          icon: 'book',
          count: entries.length - plan.continuationCount,
          nouns: ['entry', 'entries'],
          subtitle: formatDateRange(entries),
        },
        {icon: 'chatbubble', count: followUps.length, nouns: ['follow-up']},
        {icon: 'albums', count: collections.length, nouns: ['collection']},
        {icon: 'image', count: countFiles('image'), nouns: ['photo']},
        {icon: 'mic', count: countFiles('audio'), nouns: ['recording']},
        {
          icon: 'copy',
          count: plan.continuationCount,
          nouns: ['extra part'],
          subtitle: 'What doesn’t fit in one entry continues in another.',
        },
        {
          icon: 'checkmark-done',
          count: knownEntryCount,
          nouns: ['entry is already here', 'entries are already here'],
          subtitle: 'Nothing is added twice.',
        },
      ]}
    />
  );
}

function KindSetting({
  kind,
  onChange,
}: {
  kind: EntryKind;
  onChange: (kind: EntryKind) => void;
}): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const {label, icon, color} = KIND_APPEARANCE[kind];
  return (
    <>
      <ListGroup title="Bring entries in as">
        <ListRow
          icon={icon}
          color={color}
          title={label}
          subtitle="You can change any entry later."
          onPress={() => setIsChoosing(true)}
        />
      </ListGroup>
      {isChoosing && (
        <OptionSheet
          title="Bring entries in as"
          options={KIND_OPTIONS}
          selectedValue={kind}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function ImportPreviewStep({
  preview,
  onConfirm,
  onChooseFile,
}: ImportPreviewStepProps): ReactElement {
  const {plan, fileName} = preview;
  const [kind, setKind] = useState<EntryKind>('dream');
  const isDayOne = plan.format === 'dayOne';

  return (
    <>
      <ScreenScrollView>
        <Notice
          icon="document"
          title={fileName}
          message={plan.content.entries.length === 0 ? 'No entries to bring in.' : undefined}
          action={{label: 'Change', onPress: onChooseFile}}
        />
        {isDayOne && <KindSetting kind={kind} onChange={setKind} />}
        <FileContents {...preview} />
        <SkippedItemList title="Won’t come in" items={plan.skippedItems} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={isDayOne ? 'Import' : 'Restore'}
          onPress={() => onConfirm(isDayOne ? assignKind(plan, kind) : plan)}
        />
      </ScreenFooter>
    </>
  );
}
