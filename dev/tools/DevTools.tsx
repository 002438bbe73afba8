import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {useSessionState} from '@/context/session';
import {ClockTools} from './ClockTools';
import {JournalTools} from './JournalTools';
import {LoginTools} from './LoginTools';
import {NetworkTools} from './NetworkTools';
import {ReminderTools} from './ReminderTools';
import {SubscriptionTools} from './SubscriptionTools';

export function DevTools(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isSignedIn = useSessionState().status === 'open';
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <Button
        label="Dev tools"
        icon="construct-outline"
        variant="text"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Dev tools" onClose={closeSheet}>
          <LoginTools />
          <ClockTools />
          <NetworkTools />
          {isSignedIn && (
            <>
              <JournalTools />
              <ReminderTools onDone={closeSheet} />
              <SubscriptionTools />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
