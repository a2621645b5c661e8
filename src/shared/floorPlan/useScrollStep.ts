import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/**
 * The offset of a scroll view in whole steps, so that scrolling renders once for each step. The view
 * returns to its start when `resetKey` changes.
 */
export function useScrollStep(axis: 'x' | 'y', stepLength: number, resetKey: string | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const [scroll, setScroll] = useState({ resetKey, step: 0 });
  // A phone sends no scroll event when shorter content moves the offset.
  if (scroll.resetKey !== resetKey) setScroll({ resetKey, step: 0 });

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, y: 0, animated: false });
  }, [resetKey]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const step = Math.max(0, Math.round(nativeEvent.contentOffset[axis] / stepLength));
    setScroll((current) => (current.step === step ? current : { ...current, step }));
  }

  return { step: scroll.step, scrollProps: { ref: scrollRef, scrollEventThrottle: 16, onScroll } };
}
