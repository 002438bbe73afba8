import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {ServicesContext} from '@/context/services';
import {SessionContext} from '@/context/session';
import {ThemeProvider} from '@/features/settings/ThemeProvider';
import type {AppServices} from '@/lib/services';
import {createSession} from '@/lib/session';

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement {
  const [session] = useState(() => createSession(services));
  useEffect(() => void session.restore(), [session]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <ThemeProvider>
          <KeyboardProvider>{children}</KeyboardProvider>
        </ThemeProvider>
      </SessionContext>
    </ServicesContext>
  );
}
