import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  Button,
  Panel,
  RowGroup,
  StudentListRow,
  Text,
  useIsNarrowWindow,
} from '../../../components';
import { formatRupees, getFeeAction, searchFeeStudents, type FeeStudent } from '../../../domain';
import { openCollectSheet, openRenewSheet } from '../../../hooks/studentSheets';
import { useAccess, useLibraryQuery } from '../../../hooks/useLibrary';
import { useToday } from '../../../hooks/useToday';
import { getStudentName, t } from '../../../i18n';
import { spacing } from '../../../theme';
import { describeEndDate, STATUS_TEXT_TONES } from '../../students/studentStatusText';

function MatchingStudentRow({ summary, renewalPaise }: FeeStudent) {
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const action = getFeeAction(summary, useAccess('students'));
  const { student, status, seatLabel, duePaise } = summary;
  const studentId = student.id;
  const amountPaise = action === 'renew' ? renewalPaise : duePaise;
  const label =
    action &&
    (amountPaise && !isNarrow
      ? t(`fees:history.${action}`, { amount: formatRupees(amountPaise) })
      : t(`common:${action}`));
  const openSheet = action === 'renew' ? openRenewSheet : openCollectSheet;

  return (
    <StudentListRow
      student={student}
      onPress={() => router.push(`/student/${studentId}`)}
      actions={
        label && (
          <Button
            compact
            variant={status === 'active' && duePaise === 0 ? 'outline' : 'accent'}
            label={label}
            aria-label={`${label}, ${getStudentName(student)}`}
            onPress={() => openSheet({ studentId })}
          />
        )
      }
    >
      <Text variant="secondary">
        {seatLabel !== '' && status !== 'left' && `${seatLabel} · `}
        <Text variant="secondaryStrong" tone={STATUS_TEXT_TONES[status]}>
          {describeEndDate(summary, today)}
        </Text>
      </Text>
    </StudentListRow>
  );
}

/** Renders nothing without a search, or when it finds nobody. */
export function MatchingStudents({ searchText }: { searchText: string }) {
  const students = useLibraryQuery(searchFeeStudents, searchText);
  if (students.length === 0) return null;
  return (
    <Panel testID="matching-students" style={styles.panel}>
      <RowGroup>
        {students.map((feeStudent) => (
          <MatchingStudentRow key={feeStudent.summary.student.id} {...feeStudent} />
        ))}
      </RowGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 0, paddingHorizontal: spacing.md, marginBottom: spacing.xs },
});
