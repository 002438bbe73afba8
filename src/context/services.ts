import {createContext, use, useSyncExternalStore} from 'react';
import type {AppServices} from '@/lib/services';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useIsOnline(): boolean {
  const {connectivity} = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
