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
  ProgressBar,
  RowGroup,
  Screen,
  Text,
} from '../../components';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { buildSampleWorkbook } from '../../registers/exporting/sampleWorkbook';
import { IMPORT_LIMIT_VALUES } from '../../registers/problemText';
import { spacing } from '../../theme';
import { ImportProgress } from './ImportProgress';
import { PasteSheet } from './PasteSheet';
import type { RegisterSource } from './registerSource';
import { useReadRegisterFile } from './useReadRegisterFile';
import { useShareWorkbook } from './useShareWorkbook';

export function SourceStep({ onRead }: { onRead: (source: RegisterSource) => void }) {
  const today = useToday();
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const { pickRegister, isReading, error: readError } = useReadRegisterFile(onRead);
  const { shareWorkbook, error: shareError } = useShareWorkbook();

  return (
    <Screen
      header={<Header title={t('importExport:import.title')} hasBackButton />}
      footer={
        <Footer error={readError ?? shareError}>
          {isReading ? (
            <ProgressBar label={t('importExport:source.reading')} />
          ) : (
            <Button
              variant="accent"
              icon={FileUp}
              label={t('importExport:source.choose')}
              onPress={pickRegister}
            />
          )}
        </Footer>
      }
    >
      <ImportProgress />
      <View style={styles.introduction}>
        <Illustration name="spreadsheet" />
        <Text role="heading" variant="heading" align="center">
          {t('importExport:import.heading')}
        </Text>
        <Text tone="secondary" align="center">
          {t('importExport:source.text')}
        </Text>
      </View>
      <Panel label={t('importExport:source.needs')}>
        <Text>{t('importExport:source.required')}</Text>
        <Text variant="secondary">{t('importExport:source.optional', IMPORT_LIMIT_VALUES)} </Text>
      </Panel>
      <RowGroup>
        <MenuRow
          icon={ClipboardPaste}
          label={t('importExport:source.paste')}
          onPress={() => setIsPasteOpen(true)}
        />
        <MenuRow
          icon={FileDown}
          label={t('importExport:source.sample')}
          onPress={() =>
            shareWorkbook(t('importExport:source.sampleName'), () => buildSampleWorkbook(today))
          }
        />
      </RowGroup>
      <PasteSheet isOpen={isPasteOpen} onClose={() => setIsPasteOpen(false)} onRead={onRead} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
