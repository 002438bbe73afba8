import type {SyncHandler} from '@/lib/sync/syncHandler';
export const teamSyncHandlers: SyncHandler[] = [];
