import { router } from 'expo-router';

import { PendingSyncBadge, StudentListRow, Text } from '../../components';
import { joinDetails, type LocalDate, type StudentSummary } from '../../domain';
import { ContactButtons } from '../messages/ContactButtons';
import { describeDue, describeEndDate, STATUS_TEXT_TONES } from './studentStatusText';

interface StudentRowProps {
  summary: StudentSummary;
  today: LocalDate;
  canSeeDues: boolean;
}

export function StudentRow({ summary, today, canSeeDues }: StudentRowProps) {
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
    </StudentListRow>
  );
}
