import { useRef, useState } from 'react';

/** Ignores presses until the promise that `onPress` returned has settled. */
export function useExclusivePress(onPress: () => unknown) {
  // State alone would let a second press through before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    await result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, handlePress };
}
