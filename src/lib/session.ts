import {signOut} from 'firebase/auth';
import {createStore, type StoreApi} from 'zustand';
import {type Account, type Journal, openJournal} from './journal';
import type {AppServices} from './services';

const ACCOUNT_KEY = 'account';

export type SessionState =
  | {status: 'loading'}
  | {status: 'signedOut'}
  | {status: 'open'; journal: Journal}
  | {status: 'failed'; error: unknown};

export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the stored account's journal without waiting for the network or for Firebase Auth. */
  restore(): Promise<void>;
  /** Call after Firebase Auth has signed `account` in. */
  start(account: Account): Promise<void>;
  /** Closes the journal and erases nothing. */
  end(): Promise<void>;
}

export function createSession(services: AppServices): Session {
  const {deviceStorage, firebase} = services;
  const store = createStore<SessionState>(() => ({status: 'loading'}));

  async function loadState(): Promise<SessionState> {
    const storedAccount = await deviceStorage.getItem(ACCOUNT_KEY);
    if (storedAccount)
      return {status: 'open', journal: await openJournal(services, JSON.parse(storedAccount))};
    // The iOS keychain can hold a user from before an uninstall. The next sign-in replaces it anyway.
    signOut(firebase.auth).catch(() => undefined);
    return {status: 'signedOut'};
  }

  async function restore(): Promise<void> {
    store.setState(
      await loadState().catch((error: unknown) => ({status: 'failed', error}) as const),
      true,
    );
  }

  return {
    store,
    restore,
    async start({uid, email}) {
      await deviceStorage.setItem(ACCOUNT_KEY, JSON.stringify({uid, email}));
      await restore();
    },
    async end() {
      const state = store.getState();
      await deviceStorage.removeItem(ACCOUNT_KEY);
      store.setState({status: 'signedOut'}, true);
      await signOut(firebase.auth);
      if (state.status === 'open') await state.journal.database.close();
    },
  };
}
