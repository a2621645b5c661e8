import { router } from 'expo-router';

import { EmptyState, Header, Screen } from '../../components';
import { formatCount, formatRupees } from '../../domain';
import { ImportProgress } from './ImportProgress';
import type { ImportSummary } from '../../registers/planning/importSummary';

export function DoneStep({ summary }: { summary: ImportSummary }) {
  const { studentCount, paidPaise, duePaise } = summary;
  return (
    <Screen header={<Header title="Import students" hasBackButton />}>
      <ImportProgress />
      <EmptyState
        illustration="check"
        title={`${formatCount(studentCount, 'student')} added`}
        message={`${formatRupees(paidPaise)} is recorded as paid, and ${formatRupees(duePaise)} as due.`}
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
        secondaryAction={{ label: 'See students', onPress: () => router.dismissTo('/students') }}
      />
    </Screen>
  );
}
