import {ExpoRoot} from 'expo-router';
import type {ReactElement, ReactNode} from 'react';
import {AppProviders} from '@/features/shell/AppProviders';
import type {AppServices} from '@/lib/services';

const routeContext = require.context('../app', true, /\.tsx?$/);

export function AppRoot({
  services,
  children,
}: {
  services: AppServices;
  children?: ReactNode;
}): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
