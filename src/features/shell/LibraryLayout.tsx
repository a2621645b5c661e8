import { Fragment, useEffect } from 'react';
import { AppState } from 'react-native';

import { closeStudentSheets } from '../../hooks/studentSheets';
import { useMember } from '../../hooks/useLibrary';
import { useAccount, useSyncState } from '../../hooks/useSession';
import { CollectSheet } from '../fees/CollectSheet';
import { ContactSheet } from '../messages/ContactSheet';
import { GroupLayout } from './GroupLayout';

export function LibraryLayout() {
  const { sync } = useAccount();
  const { libraryId } = useMember();
  const isReady = useSyncState((state) => state.openLibrary?.status === 'ready');

  useEffect(() => closeStudentSheets, [libraryId, isReady]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') sync.syncNow();
    });
    return () => subscription.remove();
  }, [sync]);

  // The key drops every screen's state when the library changes.
  return (
    <Fragment key={libraryId}>
      <GroupLayout firstRouteName="(tabs)" />
      {isReady && <CollectSheet />}
      {isReady && <ContactSheet />}
    </Fragment>
  );
}
