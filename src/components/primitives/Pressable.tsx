import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { registerTap } from './DoubleTapShield';

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  /** Accepts quick taps in a row, for a control that stays where it is, such as a stepper. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Has the `button` role unless `role` says otherwise. A double tap presses it once. */
export function Pressable({ isRepeatable, onPress, style, ...pressableProps }: PressableProps) {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.dimmedAndScaled;

  function handlePress(event: GestureResponderEvent) {
    if (isRepeatable || registerTap(event)) onPress?.(event);
  }

  return (
    <NativePressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => (pressed ? [style, pressedStyle] : style)}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  dimmedAndScaled: { opacity: 0.7, transform: [{ scale: 0.97 }] },
});
