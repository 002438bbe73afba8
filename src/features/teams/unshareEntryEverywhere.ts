import type {Queries} from '@/lib/database/database';
import {
  enqueueFollowUpUnshare,
  enqueueUnshare,
  hasFollowUp,
  selectOwnShares,
} from './storage/shareRepository';

/** Call inside the transaction that deletes the entry. */
export async function unshareEntryEverywhere(db: Queries, entryId: string): Promise<void> {
  for (const {id} of await selectOwnShares(db, entryId)) await enqueueUnshare(db, id);
}

/** Call inside the transaction that deletes the follow-up. */
export async function unshareFollowUpEverywhere(
  db: Queries,
  entryId: string,
  followUpId: string,
): Promise<void> {
  for (const share of await selectOwnShares(db, entryId)) {
    if (hasFollowUp(share, followUpId)) await enqueueFollowUpUnshare(db, share.id, followUpId);
  }
}
