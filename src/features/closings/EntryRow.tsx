import { router } from 'expo-router';

import { Badge, ListRow } from '../../components';
import { formatRupees, getStudentSummary, joinDetails, sumMovements } from '../../domain';
import type { DrawerEntry } from '../../domain/closings';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatInstant, getPaymentModeLabel, getStudentName, t } from '../../i18n';

interface EntryRowProps {
  entry: DrawerEntry;
  /** Replaces the entry's modes, time and amount. */
  subtitle?: string;
}

export function EntryRow({ entry: { movements, recordedAtMs }, subtitle }: EntryRowProps) {
  const [first] = movements;
  const today = useToday();
  const canOpenStudent = useAccess(['students', 'fees', 'seats']);
  const studentId = first.kind === 'expense' ? '' : first.payment.studentId;
  const student = useLibraryQuery(getStudentSummary, studentId)?.student;
  const validMovements = movements.filter(({ isVoided }) => !isVoided);
  const modes = new Set(validMovements.map(({ mode }) => getPaymentModeLabel(mode)));
  const title =
    first.kind === 'expense'
      ? t(`common:expenseCategory.${first.expense.category}`)
      : student && getStudentName(student);
  return (
    <ListRow
      title={title ?? t(`closings:kind.${first.kind}`)}
      subtitle={
        subtitle ?? joinDetails([[...modes].join(' + '), formatInstant(recordedAtMs, today)])
      }
      trailing={subtitle ? undefined : formatRupees(sumMovements(movements))}
      onPress={student && canOpenStudent ? () => router.push(`/student/${student.id}`) : undefined}
    >
      {validMovements.length === 0 && <Badge tone="error" label={t('closings:entry.voided')} />}
    </ListRow>
  );
}
