import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Footer,
  Header,
  Illustration,
  MenuRow,
  Panel,
  RowGroup,
  Screen,
  Text,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { buildSampleWorkbook } from '../../registers/exporting/workbook';
import { ImportProgress } from './ImportProgress';
import { PasteSheet } from './PasteSheet';
import { BYTE_LIMIT_TEXT, ROW_LIMIT_TEXT } from '../../registers/reading/registerTable';
import type { RegisterSource } from './registerSource';
import { useReadRegisterFile } from './useReadRegisterFile';
import { useShareWorkbook } from './useShareWorkbook';

export function SourceStep({ onRead }: { onRead: (source: RegisterSource) => void }) {
  const { filePicker } = useServices();
  const today = useToday();
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const { readFile, error: readError } = useReadRegisterFile(onRead);
  const { shareWorkbook, error: shareError } = useShareWorkbook();

  return (
    <Screen
      header={<Header title="Import students" hasBackButton />}
      footer={
        <Footer error={readError ?? shareError}>
          <Button
            variant="accent"
            icon={FileUp}
            label="Choose a file"
            onPress={() => readFile(() => filePicker.pickFile())}
          />
        </Footer>
      }
    >
      <ImportProgress />
      <View style={styles.introduction}>
        <Illustration name="spreadsheet" />
        <Text role="heading" variant="heading" align="center">
          Bring in your register
        </Text>
        <Text tone="secondary" align="center">
          Use the Excel or CSV file that you already keep. You see every row before anything is
          saved.
        </Text>
      </View>
      <Panel label="What it needs">
        <Text>A name and a mobile for each student.</Text>
        <Text variant="secondary">
          Seat, shift, plan, dates, fee, paid and balance are read too, in any order. Up to{' '}
          {ROW_LIMIT_TEXT} or {BYTE_LIMIT_TEXT}.
        </Text>
      </Panel>
      <RowGroup>
        <MenuRow
          icon={ClipboardPaste}
          label="Paste rows instead"
          onPress={() => setIsPasteOpen(true)}
        />
        <MenuRow
          icon={FileDown}
          label="Get a sample file"
          onPress={() => shareWorkbook('Sample register', () => buildSampleWorkbook(today))}
        />
      </RowGroup>
      <PasteSheet isOpen={isPasteOpen} onClose={() => setIsPasteOpen(false)} onRead={onRead} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
