import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand';
import type {Connectivity} from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  const store = createStore(() => true);
  // Only `isConnected` is read, so the library's reachability requests to Google are turned off.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => store.setState(isConnected !== false));
  return {isOnline: store.getState, subscribe: store.subscribe};
}
