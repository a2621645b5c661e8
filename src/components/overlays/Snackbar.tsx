import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { type SnackbarOptions } from '../../hooks/useFeedback';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useSnackbarClearance } from './snackbarClearance';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export function Snackbar({
  message,
  actions = [],
  onDismiss,
}: SnackbarOptions & { onDismiss: () => void }) {
  const clearance = useSnackbarClearance();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <PaperSnackbar
      visible
      duration={actions.length > 0 ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom: clearance + keyboardHeight }}
      contentStyle={styles.content}
      style={styles.snackbar}
    >
      <View style={styles.row}>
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
      </View>
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.md },
  content: { marginVertical: 0, marginRight: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: 14 },
  actions: { flexDirection: 'row' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
