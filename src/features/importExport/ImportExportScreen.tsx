import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import {
  Banner,
  Button,
  DetailRow,
  Header,
  Panel,
  ProgressBar,
  Screen,
  SyncBanner,
  Text,
} from '../../components';
import { formatInteger, hasAccess } from '../../domain';
import { useLibrary, useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { buildLibraryWorkbook, listReadableSheets } from '../../registers/exporting/workbook';
import { ImportProgress } from './ImportProgress';
import { useShareWorkbook } from './useShareWorkbook';

function ImportPanel({ isMainAction }: { isMainAction: boolean }) {
  return (
    <Panel label="Import">
      <Text variant="subheading">Bring in your register</Text>
      <Text tone="secondary">
        Add students from an Excel or CSV file. You see every row before anything is saved.
      </Text>
      <Button
        variant={isMainAction ? 'accent' : 'outline'}
        icon={FileUp}
        label="Import students"
        onPress={() => router.push('/import')}
      />
    </Panel>
  );
}

export function ImportExportScreen() {
  const { view, library, today } = useLibrary();
  const member = useMember();
  const { shareWorkbook, progress, error } = useShareWorkbook();
  const isOwner = hasAccess(member, 'owner');
  const sheets = listReadableSheets(member).map(({ nameKey, collectionName }) => ({
    name: t(nameKey),
    recordCount: view.listRecords(collectionName).length,
  }));
  const hasRecords = sheets.some((sheet) => sheet.recordCount > 0);

  function handleExport() {
    return shareWorkbook(`${library.name} ${today}`, (onProgress) =>
      buildLibraryWorkbook(view, today, member, onProgress),
    );
  }

  return (
    <Screen header={<Header title={isOwner ? 'Import & export' : 'Export'} hasBackButton />}>
      <SyncBanner />
      {isOwner && <ImportProgress />}
      {isOwner && <ImportPanel isMainAction={!hasRecords} />}
      <Panel label="Export">
        <Text variant="subheading">Your records in one workbook</Text>
        <Text tone="secondary">
          {hasRecords
            ? 'An Excel file to keep as a copy, or to send to your accountant.'
            : 'Once you have students, you can save all your records as an Excel file here.'}
        </Text>
        {hasRecords && (
          <>
            <View>
              {sheets.map(({ name, recordCount }) => (
                <DetailRow key={name} label={name} value={formatInteger(recordCount)} />
              ))}
            </View>
            {progress && <ProgressBar label="Writing the workbook" {...progress} />}
            {error && <Banner tone="error" message={error} />}
            <Button variant="accent" icon={Share2} label="Export workbook" onPress={handleExport} />
          </>
        )}
      </Panel>
    </Screen>
  );
}
