import type {Queries} from '@/lib/database/database';
import {enqueueUnshare, selectOwnShares} from './storage/shareRepository';

/** Call inside the transaction that deletes the entry. */
export async function unshareEntryEverywhere(db: Queries, entryId: string): Promise<void> {
  for (const {id} of await selectOwnShares(db, entryId)) await enqueueUnshare(db, id);
}
