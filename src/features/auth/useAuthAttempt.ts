import {useState} from 'react';
import {useServices} from '@/context/services';
import {useAction} from '@/context/useAction';
import {getAuthErrorMessage, isAuthNetworkError} from './authService';

type AuthTask = () => Promise<void>;

type AuthFailure = {reason: 'offline'} | {reason: 'refused'; message: string};

interface AuthAttempt {
  run: (task: AuthTask) => Promise<void>;
  isRunning: boolean;
  failure: AuthFailure | null;
}

/** Runs one call to Firebase Auth and classifies its failure for the form. */
export function useAuthAttempt(): AuthAttempt {
  const {connectivity} = useServices();
  const [failure, setFailure] = useState<AuthFailure | null>(null);

  const action = useAction(async (task: AuthTask) => {
    if (!connectivity.isOnline()) return setFailure({reason: 'offline'});
    setFailure(null);
    try {
      await task();
    } catch (error) {
      setFailure(
        isAuthNetworkError(error)
          ? {reason: 'offline'}
          : {reason: 'refused', message: getAuthErrorMessage(error)},
      );
    }
  });

  return {...action, failure};
}
