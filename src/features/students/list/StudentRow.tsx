import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { PendingSyncBadge, StudentListRow, Text } from '../../../components';
import { formatMobile, joinDetails, type LocalDate, type StudentSummary } from '../../../domain';
import { t } from '../../../i18n';
import { ContactButtons } from '../../messages/ContactButtons';
import { describeDue, describeEndDate, STATUS_TEXT_TONES } from '../studentStatusText';

interface StudentRowProps {
  summary: StudentSummary;
  today: LocalDate;
  canSeeDues: boolean;
  /** The detail that the search matched, which the row then shows. */
  matchedDetail?: 'guardianMobile' | 'notes' | null;
}

export function StudentRow({ summary, today, canSeeDues, matchedDetail }: StudentRowProps) {
  const { student, status, seatLabel, shiftName, planName, duePaise, isPendingSync } = summary;
  const isDueShown = canSeeDues && duePaise > 0;
  return (
    <StudentListRow
      student={student}
      subtitle={joinDetails([seatLabel, shiftName, planName])}
      actions={<ContactButtons student={student} />}
      onPress={() => router.push(`/student/${student.id}`)}
    >
      {/* Nested texts are spans of one native view. */}
      <Text variant="secondary">
        <Text variant="secondaryStrong" tone={STATUS_TEXT_TONES[status]}>
          {describeEndDate(summary, today)}
        </Text>
        {isDueShown && ' · '}
        {isDueShown && (
          <Text variant="secondaryStrong" tone="error">
            {describeDue(duePaise)}
          </Text>
        )}
      </Text>
      {isPendingSync && <PendingSyncBadge />}
      {matchedDetail && (
        <Text variant="secondary" numberOfLines={2} style={styles.matchedDetail}>
          {matchedDetail === 'notes'
            ? student.notes
            : t('studentDetails:match.guardianMobile', {
                mobile: formatMobile(student.guardianMobile ?? ''),
              })}
        </Text>
      )}
    </StudentListRow>
  );
}

const styles = StyleSheet.create({
  matchedDetail: { width: '100%' },
});
