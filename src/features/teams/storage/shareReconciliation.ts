import {getChangedFields} from '@hitherto/domain/sync/fieldTimestamps';
import type {SharedEntry} from '@hitherto/domain/teams/sharedEntry';
import {and, eq, gt} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import {entries} from '@/lib/database/schema/journal';
import {type Share, shares} from '@/lib/database/schema/teams';
import type {Journal} from '@/lib/journal';
import {removeSyncItems} from '@/lib/sync/syncQueue';
import {
  enqueueUnshare,
  hasQueuedItem,
  listOwnShares,
  type OwnShare,
  selectOwnShares,
} from './shareRepository';
import {getShareKey, type TeamSyncItem} from './teamOperations';
import {removeFromCachedFeed} from './teamRepository';

/** Records a change that the server has acknowledged. */
export function updateShareRow(
  journal: Journal,
  shareId: string,
  getChanges: (share: Share) => Partial<Share>,
): Promise<void> {
  return journal.database.write(async (db) => {
    const share = await db.select().from(shares).where(eq(shares.id, shareId)).get();
    if (share) await db.update(shares).set(getChanges(share)).where(eq(shares.id, shareId));
  });
}

export async function deleteShareRow(db: Queries, shareId: string): Promise<void> {
  const [share] = await db.delete(shares).where(eq(shares.id, shareId)).returning();
  if (share) await removeFromCachedFeed(db, share.teamId, shareId);
}

/** Unshares it at once if its entry was deleted on this phone before the share was known here. */
async function insertServerShare(db: Queries, serverShare: SharedEntry): Promise<void> {
  const {id, entryId, teamId, audience, snapshot, hasCustomBody, prayerCount, commentCount} =
    serverShare;
  const sharedAt = Math.floor(serverShare.sharedAt);
  await db.insert(shares).values({
    id,
    entryId,
    teamId,
    audience,
    snapshot,
    sharedAt,
    hasCustomBody,
    prayerCount,
    commentCount,
    followUpIds: [],
  });

  const isDeletedLater = and(eq(entries.id, entryId), gt(entries.deletedAt, sharedAt));
  if (await db.$count(entries, isDeletedLater)) await enqueueUnshare(db, id);
}

async function updateFromServer(
  db: Queries,
  local: OwnShare,
  serverShare: SharedEntry,
): Promise<void> {
  const {prayerCount, commentCount, snapshot, hasCustomBody} = serverShare;
  // The listener also shows queued changes, which the server may still refuse.
  const content = local.queuedItems.length === 0 ? {snapshot, hasCustomBody} : {};
  const changes = getChangedFields<Share>(local, {prayerCount, commentCount, ...content});
  if (Object.keys(changes).length > 0)
    await db.update(shares).set(changes).where(eq(shares.id, local.id));
}

/** Makes the table match `serverShares`, which the server has confirmed, around queued changes. */
export function reconcileShares(journal: Journal, serverShares: SharedEntry[]): Promise<void> {
  const serverIds = new Set(serverShares.map(({id}) => id));
  return journal.database.write(async (db) => {
    const localShares = new Map((await selectOwnShares(db)).map((share) => [share.id, share]));

    for (const serverShare of serverShares) {
      const local = localShares.get(serverShare.id);
      if (local) await updateFromServer(db, local, serverShare);
      else await insertServerShare(db, serverShare);
    }

    for (const local of localShares.values()) {
      // The SDK hides a share as soon as its delete starts, before the server has applied it.
      const isInTransit =
        hasQueuedItem(local, 'share.create') || hasQueuedItem(local, 'share.delete');
      if (serverIds.has(local.id) || isInTransit) continue;
      await removeSyncItems(db, getShareKey(local.id));
      await deleteShareRow(db, local.id);
    }
  });
}

/** Corrects `followUpIds` of each share whose count differs from the server's, as on a new phone. */
export async function reconcileFollowUpIds(
  journal: Journal,
  serverShares: SharedEntry[],
  fetchFollowUpIds: (shareId: string) => Promise<string[]>,
): Promise<void> {
  const serverCounts = new Map(serverShares.map(({id, followUpCount}) => [id, followUpCount]));
  for (const {id, followUpIds, queuedItems} of await listOwnShares(journal)) {
    const serverCount = serverCounts.get(id) ?? followUpIds.length;
    if (queuedItems.length > 0 || serverCount === followUpIds.length) continue;
    const serverIds = await fetchFollowUpIds(id);
    await updateShareRow(journal, id, () => ({followUpIds: serverIds}));
  }
}

/** Gives up on a refused item and on those queued behind it. */
export function discardSyncItem(journal: Journal, item: TeamSyncItem): Promise<void> {
  return journal.database.write(async (db) => {
    // A replayed create can be refused although its first attempt succeeded.
    if (item.type === 'share.create') await enqueueUnshare(db, item.payload.shareId);
    else await removeSyncItems(db, item.orderingKey);
  });
}
