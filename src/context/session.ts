import {createContext, use} from 'react';
import {useStore} from 'zustand';
import type {Session, SessionState} from '@/lib/session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}
