import { useEffect, useState } from 'react';

import { DOUBLE_TAP_TIMEOUT_MS } from '../primitives/DoubleTapShield';

/** With `hasTapDelay`, returns `true` for the first 500 ms after the caller mounts. */
export function useTapDelay(hasTapDelay: boolean): boolean {
  const [isDelayed, setIsDelayed] = useState(hasTapDelay);
  useEffect(() => {
    if (!isDelayed) return;
    const timeoutId = setTimeout(() => setIsDelayed(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isDelayed]);
  return isDelayed;
}
