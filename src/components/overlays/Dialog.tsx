import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';

import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { TapDelayContext } from '../controls/Button';
import { Text } from '../primitives/Text';
import { useIsOverlayHidden } from './overlayStack';
import { Scrim } from './Scrim';
import { useAndroidBack } from './useAndroidBack';
import { useOverlayProgress } from './useOverlayProgress';

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** The buttons and any other content, stacked under the message. */
  children: ReactNode;
}

export function Dialog({ isOpen, ...frameProps }: DialogProps) {
  if (!isOpen) return null;
  return (
    <Portal>
      <DialogFrame {...frameProps} />
    </Portal>
  );
}

function DialogFrame({ onClose, title, message, children }: Omit<DialogProps, 'isOpen'>) {
  const styles = useStyles();
  const progress = useOverlayProgress(true);
  const isHidden = useIsOverlayHidden(true);
  useAndroidBack(true, onClose);
  return (
    <View
      role="alertdialog"
      aria-modal={!isHidden}
      aria-hidden={isHidden}
      collapsable={false}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Scrim opacity={progress} label={t('components:closeDialog')} onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Animated.View style={[styles.dialog, { opacity: progress }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" aria-live="polite" variant="subheading">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
            <View style={styles.actions}>
              <TapDelayContext value>{children}</TapDelayContext>
            </View>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    backgroundColor: colors.surface,
    borderTopWidth: 2,
    borderColor: colors.accent,
  },
  content: { gap: spacing.sm, padding: spacing.gutter },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
