import {getSnapshotOptions} from '@hitherto/domain/teams/entrySnapshot';
import {normalizeLine} from '@hitherto/domain/text/textSchemas';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {ListRow} from '@/components/ui/ListRow';
import {type Option, OptionList} from '@/components/ui/OptionSheet';
import {Section} from '@/components/ui/Section';
import {Sheet} from '@/components/ui/Sheet';
import {useJournal} from '@/context/journal';
import {useAction} from '@/context/useAction';
import type {Entry, FollowUp} from '@/lib/database/schema/journal';
import {formatLongDate} from '@/lib/formatting';
import {FOLLOW_UP_APPEARANCE, SharedFollowUpCard} from '../components/SharedFollowUpCard';
import {useTeam} from '../hooks/localQueries';
import {
  getSharedFollowUpFields,
  isCurrentFulfillment,
  type OwnShare,
  shareFollowUp,
  updateSharedCopy,
} from '../storage/shareRepository';
import {describeReaders} from './ShareSheet';
import {getCustomBodyError, SnapshotEditor} from './SnapshotEditor';

const OPTION_LABEL_LENGTH = 60;

interface UpdateSheetProps {
  entry: Entry;
  share: OwnShare;
  onClose: () => void;
}

function Readers({share: {teamId, audience}}: {share: OwnShare}): ReactElement | null {
  const team = useTeam(teamId);
  if (!team) return null;
  return (
    <ListRow
      icon={audience === 'team' ? 'people' : 'lock-closed'}
      title={team.name}
      subtitle={describeReaders(team, audience)}
    />
  );
}

export function UpdateCopySheet({entry, share, onClose}: UpdateSheetProps): ReactElement {
  const journal = useJournal();
  const [options, setOptions] = useState(getSnapshotOptions(share));
  const update = useAction(async () => {
    await updateSharedCopy(journal, share.id, entry, options);
    onClose();
  });
  return (
    <Sheet
      title="Update shared copy"
      onClose={onClose}
      footer={
        <Button
          label="Send update"
          isDisabled={getCustomBodyError(options) !== undefined}
          isLoading={update.isRunning}
          onPress={update.run}
        />
      }
    >
      <Readers share={share} />
      <SnapshotEditor entry={entry} options={options} onChange={setOptions} />
    </Sheet>
  );
}

function createFollowUpOption(followUp: FollowUp): Option<string> {
  const {kind, text, occurredAt} = getSharedFollowUpFields(followUp);
  const {title, icon, color} = FOLLOW_UP_APPEARANCE[kind];
  const characters = [...normalizeLine(text)];
  const ellipsis = characters.length > OPTION_LABEL_LENGTH ? '…' : '';
  const excerpt = characters.slice(0, OPTION_LABEL_LENGTH).join('') + ellipsis;
  return {
    value: followUp.id,
    label: excerpt || title,
    subtitle: formatLongDate(occurredAt),
    icon,
    color,
  };
}

export function ShareFollowUpSheet({
  entry,
  share,
  followUps,
  onClose,
}: UpdateSheetProps & {followUps: FollowUp[]}): ReactElement {
  const journal = useJournal();
  // “Tell them it’s fulfilled” opens this sheet too, and must not select a later private note.
  const fulfillment = followUps.find((followUp) => isCurrentFulfillment(entry, followUp));
  const [selectedId, setSelectedId] = useState((fulfillment ?? followUps[0])?.id ?? '');
  const selected = followUps.find(({id}) => id === selectedId);
  const send = useAction(async (followUp: FollowUp) => {
    await shareFollowUp(journal, share.id, entry, followUp);
    onClose();
  });

  return (
    <Sheet
      title="Share a follow-up"
      onClose={onClose}
      footer={
        selected && (
          <Button
            label="Share this one"
            isLoading={send.isRunning}
            onPress={() => send.run(selected)}
          />
        )
      }
    >
      <Readers share={share} />
      {followUps.length > 1 && (
        <Section title="Choose one">
          <OptionList
            options={followUps.map(createFollowUpOption)}
            selectedValue={selectedId}
            onSelect={setSelectedId}
          />
        </Section>
      )}
      {selected && (
        <Section title="Exactly what they’ll see">
          <SharedFollowUpCard followUp={getSharedFollowUpFields(selected)} />
          <AppText variant="detail" color="textSecondary">
            {isCurrentFulfillment(entry, selected) && 'The team’s copy will show as Fulfilled. '}
            Your other follow-ups stay private.
          </AppText>
        </Section>
      )}
    </Sheet>
  );
}
