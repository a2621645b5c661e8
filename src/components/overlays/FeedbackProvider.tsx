import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import {
  FeedbackContext,
  type ConfirmOptions,
  type Feedback,
  type SnackbarOptions,
} from '../../hooks/useFeedback';
import { t } from '../../i18n';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import { useHasOpenOverlay } from './overlayStack';
import { Snackbar } from './Snackbar';

interface Confirmation extends ConfirmOptions {
  key: number;
  resolve: (isConfirmed: boolean) => void;
}

/**
 * Hosts sheets, the confirmation dialog and the snackbar. Sheet content renders here, so it can
 * read only the contexts that are provided above this component.
 */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [confirmations, setConfirmations] = useState<Confirmation[]>([]);
  const [snackbar, setSnackbar] = useState<{ key: number; options: SnackbarOptions } | null>(null);
  const [confirmation] = confirmations;
  const hasOpenOverlay = useHasOpenOverlay();

  const feedback: Feedback = {
    requestConfirmation(options) {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        setConfirmations((queue) => [
          ...queue,
          { ...options, key: (queue.at(-1)?.key ?? 0) + 1, resolve },
        ]);
      });
    },
    showSnackbar(messageOrOptions) {
      const options =
        typeof messageOrOptions === 'string' ? { message: messageOrOptions } : messageOrOptions;
      // A new key restarts the dismissal timeout.
      setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, options }));
    },
    dismissSnackbar: () => setSnackbar(null),
  };

  function resolveConfirmation(isConfirmed: boolean) {
    confirmation?.resolve(isConfirmed);
    setConfirmations((queue) => queue.filter((queued) => queued !== confirmation));
  }

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>
        {/* A collapsable view would be recreated natively, with its children moved, on each change. */}
        <View aria-hidden={hasOpenOverlay} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
      {snackbar && (
        <Snackbar
          key={`snackbar-${snackbar.key}`}
          {...snackbar.options}
          onDismiss={() => setSnackbar(null)}
        />
      )}
      {confirmation && (
        <Dialog
          key={`confirmation-${confirmation.key}`}
          isOpen
          title={confirmation.title}
          message={confirmation.message}
          onClose={() => resolveConfirmation(false)}
        >
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.destructive ? 'danger' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
          {confirmation.cancelLabel !== null && (
            <Button
              label={confirmation.cancelLabel ?? t('common:cancel')}
              variant="outline"
              onPress={() => resolveConfirmation(false)}
            />
          )}
        </Dialog>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
