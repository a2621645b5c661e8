import { useIsFocused } from 'expo-router';
import { useContext, useDeferredValue, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { LibraryViewContext } from '../../hooks/useLibrary';
import { useSession } from '../../hooks/useSession';
import type { SyncState } from '../../sync';

const signedOutStore = createStore<Pick<SyncState, 'openLibrary'>>(() => ({ openLibrary: null }));

/** Provides the latest view of the open library. */
export function LibraryViewProvider({ children }: { children: ReactNode }) {
  const syncStore = useStore(useSession().store, (state) => state.account?.sync.store);
  const view = useStore(syncStore ?? signedOutStore, (state) => state.openLibrary?.view ?? null);
  return <LibraryViewContext value={view}>{children}</LibraryViewContext>;
}

/** A screen without the focus receives each view late, so that the one in front shows a save first. */
export function ScreenViewProvider({ children }: { children: ReactNode }) {
  const view = useContext(LibraryViewContext);
  const deferredView = useDeferredValue(view);
  const isFocused = useIsFocused();
  return (
    <LibraryViewContext value={isFocused ? view : deferredView}>{children}</LibraryViewContext>
  );
}
