import {deleteEntry, restoreEntry} from '@/features/entries/entryDeletionRepository';
import {getEntry} from '@/features/entries/entryRepository';
import {
  addNote,
  addPrayer,
  changeStatus,
  listFollowUps,
} from '@/features/followUps/followUpRepository';
import {
  completeSyncItem,
  listSendableItems,
  listSyncItems,
  recordFailedAttempt,
} from '@/lib/sync/syncQueue';
import {createTestEntry, createTestJournal} from '../../../../dev/testing/testJournal';
import {discardSyncItem, reconcileShares} from './shareReconciliation';
import {
  getShareableFollowUps,
  listOwnShares,
  shareEntry,
  shareFollowUp,
  unshareEntry,
  updateSharedCopy,
} from './shareRepository';

const REQUEST = {teamIds: ['team1'], audience: 'team', includesTags: false, customBody: ''};

let journal, entry;
beforeEach(async () => {
  journal = await createTestJournal();
  entry = await getEntry(journal, await createTestEntry(journal));
});

async function getQueuedTypes() {
  return (await listSyncItems(journal.database)).map(({type}) => type);
}

async function createQueuedShare() {
  await shareEntry(journal, entry, REQUEST);
  return (await listOwnShares(journal))[0];
}

async function createAcknowledgedShare() {
  const share = await createQueuedShare();
  await completeSyncItem(journal.database, share.queuedItems[0].id);
  return share;
}

function createServerShare(overrides = {}) {
  const fields = {id: 'team1_other', teamId: 'team1', entryId: entry.id, audience: 'team'};
  return {...fields, sharedAt: 1.5, snapshot: {title: 'From another phone'}, ...overrides};
}

test('queues one share per team, and none for a team that has the entry', async () => {
  await shareEntry(journal, entry, REQUEST);
  await shareEntry(journal, entry, {...REQUEST, teamIds: ['team1', 'team2']});
  const teamIds = (await listOwnShares(journal)).map(({teamId}) => teamId);
  expect(teamIds.sort()).toEqual(['team1', 'team2']);
});

test('sharing again while an unshare waits uses a new id', async () => {
  await unshareEntry(journal, (await createQueuedShare()).id);
  await shareEntry(journal, entry, REQUEST);
  expect(new Set((await listOwnShares(journal)).map(({id}) => id)).size).toBe(2);
});

test('a failed item does not block an unshare', async () => {
  const share = await createQueuedShare();
  await recordFailedAttempt(journal.database, share.queuedItems[0], true);
  await unshareEntry(journal, share.id);
  expect(await listSendableItems(journal.database)).toMatchObject([{type: 'share.delete'}]);
});

test('discarding a refused share queues its unshare', async () => {
  await discardSyncItem(journal, (await createQueuedShare()).queuedItems[0]);
  expect(await getQueuedTypes()).toEqual(['share.delete']);
});

test('deleting an entry unshares it from every team, and restoring does not undo that', async () => {
  await shareEntry(journal, entry, {...REQUEST, teamIds: ['team1', 'team2']});
  await deleteEntry(journal, entry.id);
  await restoreEntry(journal, entry.id);
  expect(await getQueuedTypes()).toEqual(['share.delete', 'share.delete']);
});

test('offers notes and fulfillments once, and no prayers or other status changes', async () => {
  const {id} = await createQueuedShare();
  await addNote(journal, entry.id, {text: 'Already shared'});
  await shareFollowUp(journal, id, entry, (await listFollowUps(journal, entry.id))[0]);
  await addPrayer(journal, entry.id);
  await changeStatus(journal, entry.id, 'in_progress');
  await changeStatus(journal, entry.id, 'fulfilled');
  const [share] = await listOwnShares(journal);
  const followUps = getShareableFollowUps(share, await listFollowUps(journal, entry.id));
  expect(followUps).toMatchObject([{toStatus: 'fulfilled'}]);
});

describe('reconciling with the server', () => {
  test('adds a share that was made on another phone', async () => {
    await reconcileShares(journal, [createServerShare({entryId: 'unknown'})]);
    expect(await listOwnShares(journal)).toMatchObject([{id: 'team1_other', queuedItems: []}]);
  });

  test('keeps a share whose create is queued', async () => {
    await createQueuedShare();
    await reconcileShares(journal, []);
    expect(await listOwnShares(journal)).toHaveLength(1);
  });

  test('keeps a share listed until its unshare is acknowledged', async () => {
    await unshareEntry(journal, (await createAcknowledgedShare()).id);
    await reconcileShares(journal, []);
    expect(await listOwnShares(journal)).toHaveLength(1);
  });

  test('drops a share that a leader removed, with its queued update', async () => {
    await updateSharedCopy(journal, (await createAcknowledgedShare()).id, entry, REQUEST);
    await reconcileShares(journal, []);
    expect([await listOwnShares(journal), await getQueuedTypes()]).toEqual([[], []]);
  });

  test('unshares an entry that was deleted before its share was known here', async () => {
    await deleteEntry(journal, entry.id);
    await reconcileShares(journal, [createServerShare()]);
    expect(await getQueuedTypes()).toEqual(['share.delete']);
  });

  test('keeps a share that another phone made after the entry was deleted here', async () => {
    await deleteEntry(journal, entry.id);
    await reconcileShares(journal, [createServerShare({sharedAt: journal.clock.getTime() + 1})]);
    expect(await getQueuedTypes()).toEqual([]);
  });
});
