import {useJournalQuery} from '@/context/journal';
import {useServices} from '@/context/services';
import type {NotificationPermission} from '@/lib/device/notifications';

interface NotificationPermissionState {
  /** Undefined until the first read completes. */
  permission: NotificationPermission | undefined;
  refreshPermission: () => Promise<unknown>;
  /** Shows the system prompt if it can still be shown, and resolves to the resulting permission. */
  requestPermission: () => Promise<NotificationPermission | undefined>;
}

/** All callers share one value, which `useReminders` refreshes on every foreground. */
export function useNotificationPermission(): NotificationPermissionState {
  const {notifications} = useServices();
  const {data: permission, refetch} = useJournalQuery(['notificationPermission'], [], () =>
    notifications.getPermission(),
  );

  return {
    permission,
    refreshPermission: refetch,
    async requestPermission() {
      if (permission === 'requestable') await notifications.requestPermission();
      return (await refetch()).data;
    },
  };
}
