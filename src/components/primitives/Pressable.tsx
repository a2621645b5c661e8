import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const PRESSED_SCALE = 0.97;
const pressedStyle = { opacity: 0.8 };

/** Has the `button` role unless `role` says otherwise. */
export function Pressable({ style, ...pressableProps }: PressableProps) {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);
  // An animated style builds several nodes on mount, and most controls are never pressed.
  const [isAnimated, setIsAnimated] = useState(false);

  function updatePressedState(isNowPressed: boolean) {
    setIsPressed(isNowPressed);
    if (isMotionReduced) return;
    setIsAnimated(true);
    const toValue = isNowPressed ? PRESSED_SCALE : 1;
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => updatePressedState(true)}
      onPressOut={() => updatePressedState(false)}
      style={[style, isPressed && pressedStyle, isAnimated && { transform: [{ scale }] }]}
    />
  );
}
