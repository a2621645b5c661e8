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
import { useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { ImportProgress } from './ImportProgress';
import { buildLibraryWorkbook, listSheetCounts } from './libraryWorkbook';
import { useShareWorkbook } from './useShareWorkbook';

function ImportPanel({ isMainAction }: { isMainAction: boolean }) {
  return (
    <Panel label={t('importExport:import.label')}>
      <Text variant="subheading">{t('importExport:import.heading')}</Text>
      <Text tone="secondary">{t('importExport:import.text')}</Text>
      <Button
        variant={isMainAction ? 'accent' : 'outline'}
        icon={FileUp}
        label={t('importExport:import.title')}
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
  const sheets = useLibraryQuery(listSheetCounts, member);
  const hasRecords = sheets.length > 0;

  function handleExport() {
    return shareWorkbook(`${library.name} ${today}`, (onProgress) =>
      buildLibraryWorkbook(view, today, member, onProgress),
    );
  }

  return (
    <Screen
      header={
        <Header
          title={isOwner ? t('importExport:title') : t('importExport:export.label')}
          hasBackButton
        />
      }
    >
      <SyncBanner />
      {isOwner && <ImportProgress />}
      {isOwner && <ImportPanel isMainAction={!hasRecords} />}
      <Panel label={t('importExport:export.label')}>
        <Text variant="subheading">{t('importExport:export.heading')}</Text>
        <Text tone="secondary">
          {hasRecords ? t('importExport:export.text') : t('importExport:export.empty')}
        </Text>
        {hasRecords && (
          <>
            {progress && <ProgressBar label={t('importExport:export.progress')} {...progress} />}
            {error && <Banner tone="error" message={error} />}
            <Button
              variant="accent"
              icon={Share2}
              label={t('importExport:export.button')}
              onPress={handleExport}
            />
            <View>
              {sheets.map(({ nameKey, recordCount }) => (
                <DetailRow key={nameKey} label={t(nameKey)} value={formatInteger(recordCount)} />
              ))}
            </View>
          </>
        )}
      </Panel>
    </Screen>
  );
}
