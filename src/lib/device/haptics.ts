import {notificationAsync, NotificationFeedbackType} from 'expo-haptics';

export function playSuccessHaptic(): void {
  // A phone without a haptic engine rejects, and the feedback is optional.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
