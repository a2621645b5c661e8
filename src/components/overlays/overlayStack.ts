import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

// A portal is not a native window, so screen readers reach whatever is behind it: Android has no
// modal flag for a view, and iOS applies its flag to sibling views only.
const useOverlayStack = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

export function useHasOpenOverlay(): boolean {
  return useOverlayStack((state) => state.overlayIds.length > 0);
}

/** Registers an overlay while `isOpen`, and returns whether screen readers must skip it. */
export function useIsOverlayHidden(isOpen: boolean): boolean {
  const overlayId = useId();
  useLayoutEffect(() => {
    if (!isOpen) return;
    useOverlayStack.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      useOverlayStack.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
  }, [isOpen, overlayId]);
  const isTopmost = useOverlayStack((state) => state.overlayIds.at(-1) === overlayId);
  return !isTopmost;
}
