import {type SharedEntry, sharedEntrySchema} from '@hitherto/domain/teams/sharedEntry';
import {blockedUserSchema, teamSchema} from '@hitherto/domain/teams/team';
import {type Firestore, getDocsFromServer, type Unsubscribe} from 'firebase/firestore';
import type {Journal} from '@/lib/journal';
import {listenToQuery, type Observer} from './firestore/listeners';
import {
  createBlockedUsersQuery,
  createOwnSharesQuery,
  createShareChildrenQuery,
  createTeamsQuery,
} from './firestore/teamQueries';
import {storeBlockedUserIds} from './storage/responseRepository';
import {reconcileFollowUpIds, reconcileShares} from './storage/shareReconciliation';
import {storeTeams} from './storage/teamRepository';

async function storeOwnShares(
  journal: Journal,
  firestore: Firestore,
  serverShares: SharedEntry[],
): Promise<void> {
  async function fetchFollowUpIds(shareId: string): Promise<string[]> {
    const {docs} = await getDocsFromServer(
      createShareChildrenQuery(firestore, shareId, 'followUps'),
    );
    return docs.map(({id}) => id);
  }

  await reconcileShares(journal, serverShares);
  // A fetch fails if the connection drops or the share is deleted. The next snapshot repeats it.
  await reconcileFollowUpIds(journal, serverShares, fetchFollowUpIds).catch(() => undefined);
}

/** Mirrors the user's teams, shares and blocks into SQLite, which is what screens read. */
export function startTeamMirror(
  journal: Journal,
  firestore: Firestore,
  onError: (error: unknown) => void,
): Unsubscribe {
  const createObserver = <Data>(store: (data: Data) => Promise<void>): Observer<Data> => ({
    onData: (data) => void store(data).catch(onError),
    onUnreachable: () => undefined,
    onError,
  });
  const listeners = [
    listenToQuery(
      createTeamsQuery(firestore, journal.uid),
      teamSchema,
      createObserver((teams) => storeTeams(journal, teams)),
    ),
    listenToQuery(
      createOwnSharesQuery(firestore, journal.uid),
      sharedEntrySchema,
      createObserver((serverShares) => storeOwnShares(journal, firestore, serverShares)),
    ),
    listenToQuery(
      createBlockedUsersQuery(firestore, journal.uid),
      blockedUserSchema,
      createObserver((blocks) =>
        storeBlockedUserIds(
          journal,
          blocks.map(({userId}) => userId),
        ),
      ),
    ),
  ];
  return () => listeners.forEach((unsubscribe) => unsubscribe());
}
