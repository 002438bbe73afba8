import {mediaSyncHandlers} from '@/features/media/mediaSyncHandlers';
import {profileSyncHandler} from '@/features/profile/profileSync';
import {recordingSyncHandlers} from '@/features/recording/recordingSyncHandlers';
import {teamSyncHandlers} from '@/features/teams/teamSyncHandlers';
import type {SyncHandler} from '@/lib/sync/syncHandler';

export const syncHandlers: SyncHandler[] = [
  profileSyncHandler,
  ...mediaSyncHandlers,
  ...recordingSyncHandlers,
  ...teamSyncHandlers,
];
