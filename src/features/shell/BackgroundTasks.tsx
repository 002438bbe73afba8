import {useEffect} from 'react';
import {useJournal, useToday} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useTemporaryFileCleanup} from '@/features/backup/useTemporaryFileCleanup';
import {purgeDeletedEntries} from '@/features/entries/entryDeletionRepository';
import {enqueueUploads} from '@/features/media/mediaRepository';
import {useRecordingRecovery} from '@/features/recording/useRecordingRecovery';
import {useReminders} from '@/features/resurfacing/useReminders';
import {usePurchaseRecovery} from '@/features/subscription/usePurchaseRecovery';
import {useTeamsWatcher} from '@/features/teams/useTeamsWatcher';
import {useSyncEngine} from './useSyncEngine';

function useDailyMaintenance(): void {
  const journal = useJournal();
  const today = useToday();
  useEffect(() => {
    // Uploads are missing for media that was saved by a build with no MediaStore bound.
    Promise.all([
      purgeDeletedEntries(journal),
      journal.database.write((db) => enqueueUploads(db, journal)),
    ]).catch(() => showToast({message: 'Your phone may be out of space.', tone: 'error'}));
  }, [journal, today]);
}

/** Everything that runs for as long as a journal is open. */
export function BackgroundTasks(): null {
  useSyncEngine();
  useDailyMaintenance();
  useTemporaryFileCleanup();
  useRecordingRecovery();
  useReminders();
  useTeamsWatcher();
  usePurchaseRecovery();
  return null;
}
