import { useRef } from 'react';
import { Modal } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { PickerViewProps } from '../../src/services/device/datePicker/hostedDatePicker';
import { PickerDialog } from '../../src/services/device/datePicker/PickerDialog';

export function FakePickerView({ request, onClose }: PickerViewProps) {
  const theme = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function handleConfirm() {
    if (inputRef.current?.reportValidity()) onClose(inputRef.current.value);
  }

  return (
    <Modal transparent aria-label={`${request.title} picker`} onRequestClose={() => onClose(null)}>
      <PickerDialog title={request.title} onCancel={() => onClose(null)} onConfirm={handleConfirm}>
        <input
          ref={inputRef}
          required
          aria-label={request.title}
          type={request.mode}
          defaultValue={request.initialValue}
          min={request.minimumDate}
          max={request.maximumDate}
          style={{
            boxSizing: 'border-box',
            width: 'calc(100% - 48px)',
            padding: 12,
            fontFamily: theme.fonts.bodyLarge.fontFamily,
            fontSize: 17,
            colorScheme: theme.dark ? 'dark' : 'light',
          }}
        />
      </PickerDialog>
    </Modal>
  );
}
