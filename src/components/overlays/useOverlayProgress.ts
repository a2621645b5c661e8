import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const OPEN_DURATION_MS = 240;
const CLOSE_DURATION_MS = 160;

/** Returns a value that animates from 0 (closed) to 1 (open), and back when `isOpen` turns false. */
export function useOverlayProgress(isOpen: boolean, onClosed?: () => void): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const handleClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    const durationMs = isOpen ? OPEN_DURATION_MS : CLOSE_DURATION_MS;
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isOpen) handleClosed();
    });
    return () => animation.stop();
  }, [isOpen, isMotionReduced, progress]);

  return progress;
}
