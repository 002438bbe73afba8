import {FirebaseError} from 'firebase/app';
import type {Firestore, Unsubscribe} from 'firebase/firestore';
import {useEffect, useState} from 'react';
import {useIsAuthenticated} from '@/context/journal';
import {useIsOnline, useServices} from '@/context/services';
import type {Observer} from '../firestore/listeners';

type StartListener<Data> = (firestore: Firestore, observer: Observer<Data>) => Unsubscribe;

export interface ListenerResult<Data> {
  data: Data | undefined;
  isOffline: boolean;
  isError: boolean;
  /** The rules refused, so nothing cached may be shown instead. */
  isDenied: boolean;
  refetch: () => void;
}

interface ListenerState<Data> {
  source: StartListener<Data>;
  data?: Data;
  error?: Error;
  isUnreachable?: boolean;
}

/** Listens while signed in. `startListener` must be memoized; a new one discards the old data. */
export function useListener<Data>(startListener: StartListener<Data>): ListenerResult<Data> {
  const {firestore} = useServices().firebase;
  const isAuthenticated = useIsAuthenticated();
  const isOnline = useIsOnline();
  const [storedState, setState] = useState<ListenerState<Data> | null>(null);
  const state = storedState?.source === startListener ? storedState : null;
  const error = state?.error;

  useEffect(() => {
    if (!isAuthenticated || error) return;
    const source = startListener;
    return startListener(firestore, {
      onData: (data) => setState({source, data}),
      onError: (listenerError) => setState({source, error: listenerError}),
      onUnreachable: () =>
        setState((previous) =>
          previous?.source === source ? previous : {source, isUnreachable: true},
        ),
    });
  }, [firestore, isAuthenticated, startListener, error]);

  return {
    data: state?.data,
    isOffline: !isOnline || !isAuthenticated || state?.isUnreachable === true,
    isError: error !== undefined,
    isDenied: error instanceof FirebaseError && error.code === 'permission-denied',
    refetch: () => setState(null),
  };
}
