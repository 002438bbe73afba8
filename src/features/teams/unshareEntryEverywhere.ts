import type {Queries} from '@/lib/database/database';
export async function unshareEntryEverywhere(_db: Queries, _entryId: string): Promise<void> {}
