import { useEffect } from 'react';

import { useServices } from './useServices';

/** Keeps the screen on while `isActive`, because a phone suspends the app when it locks. */
export function useWakeLock(isActive: boolean): void {
  const { wakeLock } = useServices();
  useEffect(() => (isActive ? wakeLock.keepScreenAwake() : undefined), [wakeLock, isActive]);
}
