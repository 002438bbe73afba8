import {createStore} from 'zustand';
import type {Connectivity} from '@/lib/device/connectivity';

export interface FakeConnectivity extends Connectivity {
  setIsOffline(isOffline: boolean): Promise<void>;
}

/** Follows `realConnectivity` until it is forced offline. */
export function createFakeConnectivity(
  realConnectivity: Connectivity,
  onChange: (isOffline: boolean) => Promise<void>,
): FakeConnectivity {
  const store = createStore(() => ({isForcedOffline: false}));
  realConnectivity.subscribe(() => store.setState({}));
  return {
    isOnline: () => !store.getState().isForcedOffline && realConnectivity.isOnline(),
    subscribe: store.subscribe,
    async setIsOffline(isForcedOffline) {
      await onChange(isForcedOffline);
      store.setState({isForcedOffline});
    },
  };
}
