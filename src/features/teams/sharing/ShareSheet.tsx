import type {SnapshotOptions} from '@hitherto/domain/teams/entrySnapshot';
import type {ShareAudience} from '@hitherto/domain/teams/sharedEntry';
import {getMemberName, type Team} from '@hitherto/domain/teams/team';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Column} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {Section} from '@/components/ui/Section';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Sheet} from '@/components/ui/Sheet';
import {useJournal} from '@/context/journal';
import {useIsOnline} from '@/context/services';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import type {Entry} from '@/lib/database/schema/journal';
import {formatCount} from '@/lib/formatting';
import {shareEntry} from '../storage/shareRepository';
import {getCustomBodyError, SnapshotEditor} from './SnapshotEditor';

const AUDIENCE_SEGMENTS = [
  {value: 'team', label: 'Whole team'},
  {value: 'leaders', label: 'Leaders only'},
] as const;

export function describeReaders(team: Team, audience: ShareAudience): string {
  if (audience === 'team')
    return `${formatCount(team.memberIds.length, 'member')}, and anyone who joins later`;
  const leaderNames = team.leaderIds.map((leaderId) => getMemberName(team, leaderId));
  return `${leaderNames.join(', ')}, and any future leader`;
}

interface ShareSheetProps {
  entry: Entry;
  /** The teams that do not have the entry yet. */
  teams: Team[];
  onClose: () => void;
}

export function ShareSheet({entry, teams, onClose}: ShareSheetProps): ReactElement {
  const journal = useJournal();
  const isOnline = useIsOnline();
  const [checkedIds, setCheckedIds] = useState(teams.length === 1 ? teams.map(({id}) => id) : []);
  const [audience, setAudience] = useState<ShareAudience>('team');
  const [options, setOptions] = useState<SnapshotOptions>({includesTags: false, customBody: ''});
  const teamIds = teams.map(({id}) => id).filter((id) => checkedIds.includes(id));

  const share = useAction(async () => {
    await shareEntry(journal, entry, {...options, teamIds, audience});
    onClose();
    showToast({
      message: isOnline ? 'Sharing with your team' : 'It will be shared when you reconnect',
    });
  });

  function toggleTeam(teamId: string): void {
    setCheckedIds(
      teamIds.includes(teamId) ? teamIds.filter((id) => id !== teamId) : [...teamIds, teamId],
    );
  }

  return (
    <Sheet
      title="Share with a team"
      onClose={onClose}
      footer={
        <>
          {teamIds.length === 0 && (
            <AppText variant="detail" color="textSecondary" isCentered>
              Choose at least one team.
            </AppText>
          )}
          <Button
            label={audience === 'team' ? 'Share' : 'Share with leaders'}
            icon="paper-plane-outline"
            isDisabled={teamIds.length === 0 || getCustomBodyError(options) !== undefined}
            isLoading={share.isRunning}
            onPress={share.run}
          />
        </>
      }
    >
      <Section title="Who can read it">
        <SegmentedControl
          segments={AUDIENCE_SEGMENTS}
          selectedValue={audience}
          onSelect={setAudience}
        />
        <Column gap="none">
          {teams.map((team) => (
            <ListRow
              key={team.id}
              icon={audience === 'team' ? 'people' : 'lock-closed'}
              title={team.name}
              subtitle={describeReaders(team, audience)}
              role="checkbox"
              isChecked={teamIds.includes(team.id)}
              onPress={() => toggleTeam(team.id)}
            />
          ))}
        </Column>
      </Section>
      <SnapshotEditor entry={entry} options={options} onChange={setOptions} />
    </Sheet>
  );
}
