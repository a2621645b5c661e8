import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type SnackbarOptions } from '../../hooks/useFeedback';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useSnackbarClearance } from './snackbarClearance';
import { useOverlayProgress } from './useOverlayProgress';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Legible from its first frame, whereas Paper's snackbar fades in after a second render. */
export function Snackbar({
  message,
  actions = [],
  onDismiss,
}: SnackbarOptions & { onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useSnackbarClearance();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const progress = useOverlayProgress(true);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.lg, 0] });
  const durationMs = actions.length > 0 ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const bottom = insets.bottom + clearance + keyboardHeight;
  return (
    <Animated.View
      aria-live="polite"
      style={[styles.snackbar, { bottom, transform: [{ translateY }] }]}
    >
      <Text role="status" variant="bodyMedium" tone="onHeader" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Pressable
            key={label}
            onPress={() => {
              onDismiss();
              onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" tone="onHeaderAccent">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    marginBottom: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.headerField,
    borderBottomWidth: 2,
    borderColor: colors.accent,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingVertical: 14,
    paddingRight: spacing.xs,
  },
  actions: { flexDirection: 'row' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
