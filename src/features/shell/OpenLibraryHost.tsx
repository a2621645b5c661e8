import { useEffect } from 'react';
import { AppState } from 'react-native';

import { closeStudentSheets } from '../../hooks/studentSheets';
import { useIsLoaded } from '../../hooks/useLibrary';
import { useAccount } from '../../hooks/useSession';
import { PhotoCleanup } from '../../shared/photos/PhotoCleanup';
import { RenewSheet } from '../enrolment/renewal/RenewSheet';
import { CollectSheet } from '../fees/collect/CollectSheet';
import { WaiveSheet } from '../fees/corrections/WaiveSheet';
import { ContactSheet } from '../messages/ContactSheet';
import { SelectorPreloader } from './SelectorPreloader';

/** The sheets and background work of the open library, whichever screen is showing. */
export function OpenLibraryHost() {
  const { sync } = useAccount();
  const isReady = useIsLoaded('desk');
  const isArchiveLoaded = useIsLoaded('archive');

  useEffect(() => closeStudentSheets, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') sync.syncNow();
    });
    return () => subscription.remove();
  }, [sync]);

  return (
    <>
      {isReady && <CollectSheet />}
      {isReady && <RenewSheet />}
      {isReady && <WaiveSheet />}
      {isReady && <ContactSheet />}
      {isArchiveLoaded && <SelectorPreloader />}
      <PhotoCleanup />
    </>
  );
}
