import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Row} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {useJournal} from '@/context/journal';
import {formatCount} from '@/lib/formatting';
import {spacing} from '@/styles/tokens';
import {FailedItemNotices} from '../components/FailedItemNotices';
import {createUnshareAction} from '../components/menuActions';
import {type MenuAction, MenuButton} from '../components/MenuButton';
import {useTeam} from '../hooks/localQueries';
import {useFormatAge} from '../hooks/useFormatAge';
import {hasQueuedItem, type OwnShare} from '../storage/shareRepository';

function describeQueueState(share: OwnShare): string | null {
  const [item] = share.queuedItems;
  if (!item) return null;
  if (hasQueuedItem(share, 'share.delete'))
    return 'Waiting to unshare. The team can still see this entry.';
  if (item.type === 'share.deleteFollowUp')
    return 'Waiting to unshare a follow-up. The team can still see it.';
  if (item.state === 'failed') return item.type === 'share.create' ? 'Not shared' : 'Not updated';
  return item.type === 'share.create' ? 'Waiting to be shared' : 'Waiting to send your update';
}

function describeResponses({prayerCount, commentCount}: OwnShare): string {
  return [
    ...(prayerCount > 0 ? [`${prayerCount} prayed`] : []),
    ...(commentCount > 0 ? [formatCount(commentCount, 'comment')] : []),
  ].join(' · ');
}

interface OwnShareRowProps {
  share: OwnShare;
  /** Defaults to the team's name. */
  title?: string;
  actions?: MenuAction[];
}

export function OwnShareRow({share, title, actions = []}: OwnShareRowProps): ReactElement {
  const journal = useJournal();
  const formatAge = useFormatAge();
  const teamName = useTeam(share.teamId)?.name ?? 'A former team';
  const queueState = describeQueueState(share);
  const isLeadersOnly = share.audience === 'leaders';
  const state =
    queueState ?? `${isLeadersOnly ? 'Leaders only' : 'Whole team'} · ${formatAge(share.sharedAt)}`;
  const isUnsharing = hasQueuedItem(share, 'share.delete');
  const canOpen = !isUnsharing && !hasQueuedItem(share, 'share.create');
  const settledIcon = isLeadersOnly ? 'lock-closed' : 'people';

  return (
    <>
      <Row gap="none" style={{marginRight: -spacing.sm}}>
        <View style={{flex: 1}}>
          <ListRow
            icon={queueState ? 'time' : settledIcon}
            color={queueState ? 'word' : 'primary'}
            title={title ?? teamName}
            subtitle={[title && teamName, state, describeResponses(share)]
              .filter(Boolean)
              .join('\n')}
            trailing={null}
            onPress={canOpen ? () => router.navigate(`/shared/${share.id}`) : undefined}
          />
        </View>
        <MenuButton
          label={`Sharing actions for ${title ?? teamName}`}
          title={teamName}
          actions={isUnsharing ? [] : [...actions, createUnshareAction(journal, share.id)]}
        />
      </Row>
      <FailedItemNotices items={share.queuedItems} />
    </>
  );
}
