import {createEntrySnapshot, type SnapshotOptions} from '@hitherto/domain/teams/entrySnapshot';
import type {SharedFollowUp} from '@hitherto/domain/teams/shareChildren';
import {createShareId, type ShareAudience} from '@hitherto/domain/teams/sharedEntry';
import {desc, eq, inArray} from 'drizzle-orm/sql';
import type {Queries} from '@/lib/database/database';
import type {Entry, FollowUp} from '@/lib/database/schema/journal';
import {syncItems} from '@/lib/database/schema/sync';
import {type Share, shares} from '@/lib/database/schema/teams';
import type {Journal} from '@/lib/journal';
import {appendSyncItem, removeSyncItems, replaceSyncItems} from '@/lib/sync/syncQueue';
import {
  getFollowUpUnshareKey,
  selectTeamSyncItems,
  type TeamSyncItem,
  toSyncOperation,
} from './teamOperations';

export interface OwnShare extends Share {
  /** What the server has not acknowledged yet, oldest first. */
  queuedItems: TeamSyncItem[];
}

export function hasQueuedItem(share: OwnShare, type: TeamSyncItem['type']): boolean {
  return share.queuedItems.some((item) => item.type === type);
}

function isItemOfShare({type, payload}: TeamSyncItem, shareId: string): boolean {
  return type.startsWith('share.') && 'shareId' in payload && payload.shareId === shareId;
}

/** Newest first. Without `entryId`, the shares of every entry. */
export async function selectOwnShares(db: Queries, entryId?: string): Promise<OwnShare[]> {
  const items = await selectTeamSyncItems(db);
  const rows = await db
    .select()
    .from(shares)
    .where(entryId === undefined ? undefined : eq(shares.entryId, entryId))
    .orderBy(desc(shares.sharedAt));
  return rows.map((share) => ({
    ...share,
    queuedItems: items.filter((item) => isItemOfShare(item, share.id)),
  }));
}

export function listOwnShares(journal: Journal, entryId?: string): Promise<OwnShare[]> {
  return journal.database.read((db) => selectOwnShares(db, entryId));
}

/** The teams that hold a share which is not being unshared. */
export function getSharedTeamIds(ownShares: OwnShare[]): string[] {
  return ownShares
    .filter((share) => !hasQueuedItem(share, 'share.delete'))
    .map(({teamId}) => teamId);
}

interface ShareRequest extends SnapshotOptions {
  teamIds: string[];
  audience: ShareAudience;
}

/** Skips a team that already has the entry. */
export function shareEntry(journal: Journal, entry: Entry, request: ShareRequest): Promise<void> {
  const snapshot = createEntrySnapshot(entry, request);
  const hasCustomBody = snapshot.body !== entry.body;
  return journal.database.write(async (db) => {
    const sharedTeamIds = getSharedTeamIds(await selectOwnShares(db, entry.id));
    for (const teamId of request.teamIds.filter((id) => !sharedTeamIds.includes(id))) {
      const shareId = createShareId(teamId, journal.createId());
      const fields = {
        teamId,
        entryId: entry.id,
        audience: request.audience,
        snapshot,
        hasCustomBody,
      };
      const sharedAt = journal.clock.getTime();
      await db.insert(shares).values({...fields, id: shareId, sharedAt, followUpIds: []});
      const payload = {...fields, shareId, sharedBy: journal.uid};
      await appendSyncItem(db, toSyncOperation({type: 'share.create', payload}));
    }
  });
}

export function updateSharedCopy(
  journal: Journal,
  shareId: string,
  entry: Entry,
  options: SnapshotOptions,
): Promise<void> {
  const snapshot = createEntrySnapshot(entry, options);
  const payload = {shareId, snapshot, hasCustomBody: snapshot.body !== entry.body};
  return journal.database.write((db) =>
    appendSyncItem(db, toSyncOperation({type: 'share.update', payload})),
  );
}

/** The row stays until the server acknowledges, because the team can see the entry until then. */
export function enqueueUnshare(db: Queries, shareId: string): Promise<void> {
  return replaceSyncItems(db, toSyncOperation({type: 'share.delete', payload: {shareId}}));
}

export function unshareEntry(journal: Journal, shareId: string): Promise<void> {
  return journal.database.write((db) => enqueueUnshare(db, shareId));
}

function getQueuedAdditions(items: TeamSyncItem[], followUpId: string): TeamSyncItem[] {
  return items.filter(
    ({type, payload}) => type === 'share.addFollowUp' && payload.followUpId === followUpId,
  );
}

/** Whether the team has the follow-up, or it is queued to be sent. */
export function hasFollowUp(share: OwnShare, followUpId: string): boolean {
  return (
    share.followUpIds.includes(followUpId) ||
    getQueuedAdditions(share.queuedItems, followUpId).length > 0
  );
}

/** Returns the notes and fulfillments that `share` does not have yet. */
export function getShareableFollowUps(share: OwnShare, followUps: FollowUp[]): FollowUp[] {
  return followUps.filter(
    ({id, kind, toStatus}) =>
      (kind === 'note' || toStatus === 'fulfilled') && !hasFollowUp(share, id),
  );
}

/** A fulfillment that the user has since reversed does not change the shared status. */
export function isCurrentFulfillment(entry: Entry, followUp: FollowUp): boolean {
  return followUp.toStatus === 'fulfilled' && entry.status === 'fulfilled';
}

export function getSharedFollowUpFields({
  kind,
  text,
  occurredAt,
  createdAt,
}: FollowUp): Omit<SharedFollowUp, 'id' | 'authorId'> {
  return {kind: kind === 'note' ? 'note' : 'fulfillment', text, occurredAt, createdAt};
}

export function shareFollowUp(
  journal: Journal,
  shareId: string,
  entry: Entry,
  followUp: FollowUp,
): Promise<void> {
  const payload = {
    ...getSharedFollowUpFields(followUp),
    shareId,
    followUpId: followUp.id,
    authorId: journal.uid,
    marksFulfilled: isCurrentFulfillment(entry, followUp),
  };
  return journal.database.write(async (db) => {
    await removeSyncItems(db, getFollowUpUnshareKey(shareId, followUp.id));
    await appendSyncItem(db, toSyncOperation({type: 'share.addFollowUp', payload}));
  });
}

/** Also cancels a queued addition of the follow-up, which may already have reached the server. */
export async function enqueueFollowUpUnshare(
  db: Queries,
  shareId: string,
  followUpId: string,
): Promise<void> {
  const items = (await selectTeamSyncItems(db)).filter((item) => isItemOfShare(item, shareId));
  const additionIds = getQueuedAdditions(items, followUpId).map(({id}) => id);
  await db.delete(syncItems).where(inArray(syncItems.id, additionIds));
  await replaceSyncItems(
    db,
    toSyncOperation({type: 'share.deleteFollowUp', payload: {shareId, followUpId}}),
  );
}

export function unshareFollowUp(
  journal: Journal,
  shareId: string,
  followUpId: string,
): Promise<void> {
  return journal.database.write((db) => enqueueFollowUpUnshare(db, shareId, followUpId));
}
