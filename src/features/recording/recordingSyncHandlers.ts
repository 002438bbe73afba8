import type {SyncHandler} from '@/lib/sync/syncHandler';
export const recordingSyncHandlers: SyncHandler[] = [];
