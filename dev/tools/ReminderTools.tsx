import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Section} from '@/components/ui/Section';
import {showToast} from '@/context/toast';
import {useNotificationPermission} from '@/features/resurfacing/useNotificationPermission';
import {useDevServices} from './useDevServices';

export function ReminderTools({onDone}: {onDone: () => void}): ReactElement {
  const {notifications} = useDevServices();
  const {permission, refreshPermission} = useNotificationPermission();
  const isGranted = permission === 'granted';

  // A toast stands in for the system's banner.
  function deliverNextReminder(): void {
    const notification = notifications.deliverNext();
    if (!notification) return showToast({message: 'No reminder is scheduled', tone: 'error'});
    onDone();
    showToast({
      message: notification.title,
      action: {label: 'Open reminder', onPress: notifications.simulateTap},
    });
  }

  function togglePermission(): void {
    notifications.setPermission(isGranted ? 'blocked' : 'granted');
    void refreshPermission();
  }

  return (
    <Section title="Reminders">
      <Button label="Deliver the next reminder" variant="neutral" onPress={deliverNextReminder} />
      <Button
        label={isGranted ? 'Revoke notification permission' : 'Grant notification permission'}
        variant="neutral"
        onPress={togglePermission}
      />
    </Section>
  );
}
