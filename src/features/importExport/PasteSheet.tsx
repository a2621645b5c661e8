import { useState } from 'react';

import { BottomSheet, Button, SheetContent, TextField } from '../../components';
import { t } from '../../i18n';
import { describeFileFailure } from '../../registers/problemText';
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
    if (!result.isRead) return setError(describeFileFailure(result.failure));
    onClose();
    onRead({ name: t('importExport:paste.name'), register: result.register });
  }

  return (
    <SheetContent
      title={t('importExport:paste.title')}
      subtitle={t('importExport:paste.subtitle')}
      isDirty={text !== ''}
      error={error}
      footer={
        <Button variant="accent" label={t('importExport:paste.button')} onPress={handleRead} />
      }
    >
      <TextField
        label={t('importExport:paste.label')}
        placeholder={t('importExport:paste.placeholder')}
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
