import { router, Stack } from 'expo-router';
import { useEffect, useRef } from 'react';
import { createStore, useStore } from 'zustand';

import { useSession } from '../../hooks/useSession';
import { EMPTY_ACCOUNT_STATE } from '../../session';
import { RevokedPhotoCleanup } from '../../shared/photos/RevokedPhotoCleanup';
import { useAccountSnackbars } from '../libraries/useAccountSnackbars';
import { NoticeListener } from '../notices/NoticeListener';
import { takeLandingHref } from './landingRoute';
import { LanguageBoundary } from './LanguageBoundary';
import { STACK_OPTIONS } from './navigationOptions';
import { OpenLibraryHost } from './OpenLibraryHost';
import { renderScreenLayout } from './renderScreenLayout';

const signedOutAccount = createStore(() => EMPTY_ACCOUNT_STATE);

/** When a guard turns false, its routes leave the history and the first allowed group opens. */
export function RootNavigator() {
  const account = useStore(useSession().store, (state) => state.account);
  const libraryId = useStore(account?.store ?? signedOutAccount, (state) => state.libraryId);
  const previousLibraryIdRef = useRef(libraryId);
  useAccountSnackbars();

  useEffect(() => {
    if (libraryId !== null && libraryId !== previousLibraryIdRef.current) {
      router.dismissTo('/');
      const landingHref = takeLandingHref();
      if (landingHref) router.push(landingHref);
    }
    previousLibraryIdRef.current = libraryId;
  }, [libraryId]);

  return (
    <>
      <Stack screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Protected guard={libraryId !== null}>
          <Stack.Screen name="(library)" />
        </Stack.Protected>
        <Stack.Protected guard={account !== null}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      {account !== null && <NoticeListener />}
      {account !== null && <RevokedPhotoCleanup />}
      <LanguageBoundary>
        {libraryId !== null && <OpenLibraryHost key={libraryId} />}
      </LanguageBoundary>
    </>
  );
}
