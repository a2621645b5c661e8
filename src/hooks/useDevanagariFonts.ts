import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { create } from 'zustand';

import { devanagariFontAssets } from '../theme';

type FontStatus = 'pending' | 'loaded' | 'failed';

const useFontStore = create<{ status: FontStatus }>(() => ({ status: 'pending' }));

let isLoadStarted = false;

function loadFonts(): void {
  if (isLoadStarted) return;
  isLoadStarted = true;
  loadAsync(devanagariFontAssets).then(
    () => useFontStore.setState({ status: 'loaded' }),
    // The system font has Devanagari too.
    () => useFontStore.setState({ status: 'failed' }),
  );
}

/** Loads the Devanagari fonts when they are first needed, so that an English start skips them. */
export function useDevanagariFonts(isNeeded: boolean): FontStatus {
  useEffect(() => {
    if (isNeeded) loadFonts();
  }, [isNeeded]);
  return useFontStore((state) => state.status);
}
