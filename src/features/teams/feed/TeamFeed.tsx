import type {Team} from '@hitherto/domain/teams/team';
import {router} from 'expo-router';
import {type ReactElement, type ReactNode, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {ChipRow} from '@/components/ui/ChipRow';
import {EmptyState} from '@/components/ui/EmptyState';
import {Notice, OfflineNotice} from '@/components/ui/Notice';
import {KIND_OPTIONS, STATUS_OPTIONS} from '@/features/entries/entryAppearance';
import {FilterChip, NoFilterResults} from '@/features/entries/EntryFilterChips';
import {formatEntryCount} from '@/lib/formatting';
import {CardList} from '../components/CardList';
import {ListenerContent} from '../components/ListenerContent';
import type {FeedFilter} from '../firestore/teamQueries';
import {useOwnShares} from '../hooks/localQueries';
import {UnshareNotice} from '../sharing/UnshareNotice';
import {SharedEntryCard} from './SharedEntryCard';
import {useFeed} from './useFeed';

function QueuedShareNotices({teamId}: {teamId: string}): ReactElement {
  const ownShares = useOwnShares().data?.filter((share) => share.teamId === teamId) ?? [];
  const waitingCount = ownShares.filter(
    ({queuedItems: [item]}) => item?.type === 'share.create' && item.state === 'pending',
  ).length;
  return (
    <>
      <UnshareNotice ownShares={ownShares} />
      {waitingCount > 0 && (
        <Notice icon="time" title={`${formatEntryCount(waitingCount)} waiting to be shared`} />
      )}
    </>
  );
}

interface TeamFeedProps {
  team: Team;
  header: ReactNode;
  /** Given when the user should invite people before sharing. */
  onInvite?: () => void;
}

export function TeamFeed({team, header, onInvite}: TeamFeedProps): ReactElement {
  const [filter, setFilter] = useState<FeedFilter>({});
  const feed = useFeed(team, filter);
  const isFiltered = Boolean(filter.kind ?? filter.status);
  const sharedEntries = feed.data ?? [];

  function renderEnd(): ReactNode {
    if (feed.loadMore)
      return (
        <Button
          label="Show older posts"
          variant="text"
          isDisabled={feed.isOffline}
          onPress={feed.loadMore}
        />
      );
    if (sharedEntries.length > 0) return null;
    if (isFiltered) return <NoFilterResults onClear={() => setFilter({})} />;
    return (
      <EmptyState
        icon="heart"
        title="Nothing shared yet"
        message="To ask for prayer, open an entry in your journal and tap Share."
      >
        {onInvite ? (
          <Button label="Invite your first members" icon="person-add-outline" onPress={onInvite} />
        ) : (
          <Button label="Open my journal" variant="outline" onPress={() => router.dismissTo('/')} />
        )}
      </EmptyState>
    );
  }

  return (
    <CardList
      items={sharedEntries}
      renderCard={(sharedEntry) => <SharedEntryCard team={team} sharedEntry={sharedEntry} />}
      onEndReached={() => feed.loadMore?.()}
      header={
        <>
          {header}
          {feed.isOffline && feed.data && (
            <OfflineNotice message="Showing the posts that were last loaded." />
          )}
          <QueuedShareNotices teamId={team.id} />
          {(isFiltered || sharedEntries.length > 0) && (
            <ChipRow>
              <FilterChip
                name="Kind"
                options={KIND_OPTIONS}
                value={filter.kind}
                onChange={(kind) => setFilter({...filter, kind})}
              />
              <FilterChip
                name="Status"
                options={STATUS_OPTIONS}
                value={filter.status}
                onChange={(status) => setFilter({...filter, status})}
              />
            </ChipRow>
          )}
        </>
      }
      footer={
        <ListenerContent result={feed} offlineMessage="The feed will load when you reconnect.">
          {renderEnd}
        </ListenerContent>
      }
    />
  );
}
