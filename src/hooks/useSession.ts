import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AuthUser } from '../services/interfaces';
import type { Account, AccountState, PreferencesState, Session } from '../session';
import type { SyncState } from '../sync';
import { useRetainedValue } from './useRetainedValue';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

// The hooks below are for screens that need a signed-in user. A `select` function must return a
// value that is stored in the state or a primitive, not a new object.

export function useUser(): AuthUser {
  return useRetainedValue(
    useStore(useSession().store, (state) => state.user),
    'user',
  );
}

export function useAccount(): Account {
  return useRetainedValue(
    useStore(useSession().store, (state) => state.account),
    'account',
  );
}

export function useAccountState<Value>(select: (state: AccountState) => Value): Value {
  return useStore(useAccount().store, select);
}

export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useAccount().sync.store, select);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

export function usePreferences<Value>(select: (state: PreferencesState) => Value): Value {
  return useStore(useAccount().preferences.store, select);
}
