import type {Notifications} from '@/lib/device/notifications';

/** For platforms with no notification center: the browser and Jest. */
export const noOpNotifications: Notifications = {
  getPermission: async () => 'granted',
  requestPermission: async () => undefined,
  openSettings: async () => undefined,
  schedule: async () => undefined,
  cancelAll: async () => undefined,
  subscribeToTaps: () => () => undefined,
};
