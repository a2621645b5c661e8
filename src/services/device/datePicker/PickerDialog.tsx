import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog, useTheme } from 'react-native-paper';

import { t } from '../../../i18n';

interface PickerDialogProps {
  title: string;
  children: ReactNode;
  onCancel(): void;
  onConfirm(): void;
}

export function PickerDialog({ title, children, onCancel, onConfirm }: PickerDialogProps) {
  const { colors } = useTheme();
  return (
    <Dialog
      visible
      onDismiss={onCancel}
      style={[styles.dialog, { backgroundColor: colors.surface }]}
    >
      <Dialog.Title>{title}</Dialog.Title>
      <View style={styles.picker}>{children}</View>
      <Dialog.Actions>
        <Button contentStyle={styles.button} onPress={onCancel}>
          {t('common:cancel')}
        </Button>
        <Button contentStyle={styles.button} mode="contained" onPress={onConfirm}>
          {t('common:done')}
        </Button>
      </Dialog.Actions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar is 320 points wide and does not shrink.
  dialog: { alignSelf: 'center', width: 344, maxWidth: '100%', marginHorizontal: 0 },
  picker: { alignItems: 'center', marginBottom: 16 },
  button: { minHeight: 48, minWidth: 88 },
});
