import {router} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {Dialog} from '@/components/ui/Dialog';
import {HeaderButton} from '@/components/ui/ScreenHeader';
import {Sheet} from '@/components/ui/Sheet';
import type {Entry} from '@/lib/database/schema/journal';
import {ListenerContent} from './components/ListenerContent';
import {useOwnShares, useTeams} from './hooks/localQueries';
import {ShareSheet} from './sharing/ShareSheet';
import {getSharedTeamIds} from './storage/shareRepository';

function ShareOverlay({entry, onClose}: {entry: Entry; onClose: () => void}): ReactElement | null {
  const teams = useTeams();
  const {data: ownShares} = useOwnShares(entry.id);
  if (!ownShares || teams.isPending) return null;

  // On a new phone the teams are unknown until the server has answered.
  if (!teams.data) {
    return (
      <Sheet title="Share with a team" onClose={onClose}>
        <ListenerContent result={teams} offlineMessage="Your teams will load when you reconnect.">
          {() => null}
        </ListenerContent>
      </Sheet>
    );
  }

  const sharedTeamIds = getSharedTeamIds(ownShares);
  const availableTeams = teams.data.filter(({id}) => !sharedTeamIds.includes(id));
  if (availableTeams.length > 0)
    return <ShareSheet entry={entry} teams={availableTeams} onClose={onClose} />;

  const isShared = sharedTeamIds.length > 0;
  return (
    <Dialog
      icon="people"
      title={isShared ? 'Already shared' : 'Share with a team'}
      message={
        isShared
          ? 'All your teams have this entry. Update or unshare it under “Shared with”.'
          : 'Join a church, prayer group or ministry to ask for prayer. They see only what you share.'
      }
      cancelLabel="Close"
      confirmLabel="Go to Teams"
      onConfirm={() => {
        onClose();
        router.dismissTo('/teams');
      }}
      onClose={onClose}
    />
  );
}

export function ShareButton({entry}: {entry: Entry}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton
        label="Share with a team"
        icon="share-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareOverlay entry={entry} onClose={() => setIsOpen(false)} />}
    </>
  );
}
