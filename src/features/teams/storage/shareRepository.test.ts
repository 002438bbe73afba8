import {isCopyOutdated} from '@hitherto/domain/teams/entrySnapshot';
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
import {unshareFollowUpEverywhere} from '../unshareEntryEverywhere';
import {discardSyncItem, reconcileFollowUpIds, reconcileShares} from './shareReconciliation';
import {
  getShareableFollowUps,
  listOwnShares,
  shareEntry,
  shareFollowUp,
  unshareEntry,
  unshareFollowUp,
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
  const snapshot = {title: 'From another phone'};
  return {...fields, sharedAt: 1.5, snapshot, hasCustomBody: false, ...overrides};
}

async function createNote(content = {text: 'It rained.'}) {
  await addNote(journal, entry.id, content);
  return (await listFollowUps(journal, entry.id))[0];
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
  await shareFollowUp(journal, id, entry, await createNote());
  await addPrayer(journal, entry.id);
  await changeStatus(journal, entry.id, 'in_progress');
  await changeStatus(journal, entry.id, 'fulfilled');
  const [share] = await listOwnShares(journal);
  const followUps = getShareableFollowUps(share, await listFollowUps(journal, entry.id));
  expect(followUps).toMatchObject([{toStatus: 'fulfilled'}]);
});

test('shares a follow-up with the date that it happened', async () => {
  const {id} = await createAcknowledgedShare();
  await shareFollowUp(
    journal,
    id,
    entry,
    await createNote({text: 'Rain', occurredAt: '2020-03-29'}),
  );
  expect(await listSyncItems(journal.database)).toMatchObject([
    {payload: {occurredAt: '2020-03-29'}},
  ]);
});

describe('unsharing a follow-up', () => {
  const unshareDeletedNote = ({id}) =>
    journal.database.write((db) => unshareFollowUpEverywhere(db, entry.id, id));

  test('is not blocked by a failed item of its share', async () => {
    const {id} = await createAcknowledgedShare();
    await updateSharedCopy(journal, id, entry, REQUEST);
    await recordFailedAttempt(journal.database, (await listSyncItems(journal.database))[0], true);
    await unshareFollowUp(journal, id, 'followUp1');
    expect(await listSendableItems(journal.database)).toMatchObject([
      {type: 'share.deleteFollowUp'},
    ]);
  });

  test('is cancelled by sharing the follow-up again', async () => {
    const [{id}, note] = [await createAcknowledgedShare(), await createNote()];
    await unshareFollowUp(journal, id, note.id);
    await shareFollowUp(journal, id, entry, note);
    expect(await getQueuedTypes()).toEqual(['share.addFollowUp']);
  });

  test('replaces the queued addition of a deleted note', async () => {
    const [{id}, note] = [await createAcknowledgedShare(), await createNote()];
    await shareFollowUp(journal, id, entry, note);
    await unshareDeletedNote(note);
    expect(await getQueuedTypes()).toEqual(['share.deleteFollowUp']);
  });

  test('queues nothing for a deleted note that was never shared', async () => {
    await createAcknowledgedShare();
    await unshareDeletedNote(await createNote());
    expect(await getQueuedTypes()).toEqual([]);
  });

  test('covers a deleted note that another phone shared', async () => {
    const [serverShares, note] = [[createServerShare({followUpCount: 1})], await createNote()];
    await reconcileShares(journal, serverShares);
    await reconcileFollowUpIds(journal, serverShares, async () => [note.id]);
    await unshareDeletedNote(note);
    expect(await getQueuedTypes()).toEqual(['share.deleteFollowUp']);
  });
});

describe('reconciling with the server', () => {
  test('keeps a voice-only share from another phone current', async () => {
    const snapshot = {...entry, body: 'Please pray.'};
    await reconcileShares(journal, [createServerShare({snapshot, hasCustomBody: true})]);
    expect(isCopyOutdated({...entry, body: ''}, (await listOwnShares(journal))[0])).toBe(false);
  });

  test('fetches no follow-up ids when the counts agree', async () => {
    const [serverShares, fetchFollowUpIds] = [[createServerShare({followUpCount: 0})], jest.fn()];
    await reconcileShares(journal, serverShares);
    await reconcileFollowUpIds(journal, serverShares, fetchFollowUpIds);
    expect(fetchFollowUpIds).not.toHaveBeenCalled();
  });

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
