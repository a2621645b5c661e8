import { useEffect } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Longer than the double-tap timeouts of Android and iOS. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;
const SHIELD_RADIUS = 32;

const useLastTap = create<{ position: { x: number; y: number } | null }>(() => ({
  position: null,
}));

/**
 * Raises the shield over a tap. Returns `false` for a tap inside the raised shield, which the phone
 * delivered before it had drawn the shield. A screen reader's press has no position.
 */
export function registerTap(event?: GestureResponderEvent): boolean {
  const x = event?.nativeEvent?.pageX;
  const y = event?.nativeEvent?.pageY;
  if (!x || !y) return true;
  const { position } = useLastTap.getState();
  const distance = position && Math.max(Math.abs(x - position.x), Math.abs(y - position.y));
  if (distance !== null && distance < SHIELD_RADIUS) return false;
  useLastTap.setState({ position: { x, y } });
  return true;
}

function clearLastTap() {
  useLastTap.setState({ position: null });
}

/**
 * An invisible square that takes the second tap of a double tap, whatever the first tap put under
 * the finger. It renders last in the root view, above every sheet and dialog.
 */
export function DoubleTapShield() {
  const position = useLastTap((state) => state.position);

  // The timeout starts at the commit that also shows the tap's result, however slow the phone is.
  useEffect(() => {
    if (!position) return;
    const timeoutId = setTimeout(clearLastTap, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [position]);

  useEffect(() => clearLastTap, []);

  if (!position) return null;
  return (
    <View
      testID="double-tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: position.x, top: position.y }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
    margin: -SHIELD_RADIUS,
  },
});
