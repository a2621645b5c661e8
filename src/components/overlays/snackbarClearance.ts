import { useLayoutEffect } from 'react';
import { create } from 'zustand';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';

// The height of a footer, which is taller than the tab bar.
const BOTTOM_BAR_CLEARANCE = 74;
const FLOATING_BUTTON_CLEARANCE = MIN_TOUCH_SIZE + spacing.sm;

const useFloatingButtonCount = create(() => 0);

/** Keeps the snackbar above a button that floats over the tab bar, while `isShown`. */
export function useFloatingButton(isShown: boolean): void {
  useLayoutEffect(() => {
    if (!isShown) return;
    useFloatingButtonCount.setState((count) => count + 1);
    return () => useFloatingButtonCount.setState((count) => count - 1);
  }, [isShown]);
}

/** The distance from the bottom of the screen to the snackbar. */
export function useSnackbarClearance(): number {
  const hasFloatingButton = useFloatingButtonCount((count) => count > 0);
  return BOTTOM_BAR_CLEARANCE + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
}
