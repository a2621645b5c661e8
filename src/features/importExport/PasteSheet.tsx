import { useState } from 'react';

import { BottomSheet, Button, SheetContent, TextField } from '../../components';
import { readRegisterText } from '../../registers/reading/readRegisterText';
import type { RegisterSource } from './registerSource';

interface PasteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onRead: (source: RegisterSource) => void;
}

function PasteForm({ onClose, onRead }: Omit<PasteSheetProps, 'isOpen'>) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function handleRead() {
    const result = readRegisterText(text);
    if (!result.isRead) return setError(result.reason);
    onClose();
    onRead({ file: null, table: result.table });
  }

  return (
    <SheetContent
      title="Paste rows"
      subtitle="Copy them from Excel or Google Sheets, with their headings."
      isDirty={text !== ''}
      error={error}
      footer={<Button variant="accent" label="Check rows" onPress={handleRead} />}
    >
      <TextField
        label="Rows"
        placeholder="Name, Mobile, Seat, Fee, Paid"
        multiline
        numberOfLines={6}
        autoCorrect={false}
        autoCapitalize="none"
        value={text}
        onChangeText={setText}
      />
    </SheetContent>
  );
}

export function PasteSheet({ isOpen, ...formProps }: PasteSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} onClose={formProps.onClose}>
      <PasteForm {...formProps} />
    </BottomSheet>
  );
}
