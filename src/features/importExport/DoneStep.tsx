import { router } from 'expo-router';

import { EmptyState, Header, Screen } from '../../components';
import { formatRupees } from '../../domain';
import { t } from '../../i18n';
import type { ImportSummary } from '../../registers/planning/importSummary';
import { ImportProgress } from './ImportProgress';

export function DoneStep({ summary }: { summary: ImportSummary }) {
  const { studentCount, paidPaise, duePaise } = summary;
  return (
    <Screen header={<Header title={t('importExport:import.title')} hasBackButton />}>
      <ImportProgress />
      <EmptyState
        illustration="check"
        title={t('importExport:done.title', { count: studentCount })}
        message={t('importExport:done.message', {
          paid: formatRupees(paidPaise),
          due: formatRupees(duePaise),
        })}
        action={{ label: t('importExport:done.home'), onPress: () => router.dismissTo('/') }}
        secondaryAction={{
          label: t('importExport:done.students'),
          onPress: () => router.dismissTo('/students'),
        }}
      />
    </Screen>
  );
}
