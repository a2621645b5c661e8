import { StyleSheet } from 'react-native';

import { Badge, Banner, Panel, StudentListRow, Text } from '../../components';
import { findArchivedPlan, formatRupees, joinDetails, type StudentSummary } from '../../domain';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { describeEndDate, STATUS_TEXT_TONES } from '../students/studentStatusText';

/** Names the student whom a form is about. */
export function StudentPanel({ summary }: { summary: StudentSummary }) {
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  const { student, status, seatLabel, shiftName, planName, duePaise } = summary;
  return (
    <Panel style={styles.panel}>
      <StudentListRow student={student} subtitle={joinDetails([seatLabel, shiftName, planName])}>
        <Text variant="secondaryStrong" tone={STATUS_TEXT_TONES[status]}>
          {describeEndDate(summary, today)}
        </Text>
        {hasFeeAccess && duePaise > 0 && (
          <Badge
            tone="error"
            label={t('enrolment:student.alreadyDue', { amount: formatRupees(duePaise) })}
          />
        )}
      </StudentListRow>
    </Panel>
  );
}

/** Says that the student's last plan is no longer sold, when the form offers another. */
export function ArchivedPlanBanner({ summary }: { summary: StudentSummary }) {
  const plan = useLibraryQuery(findArchivedPlan, summary.latestMembership);
  if (!plan) return null;
  return <Banner tone="warning" message={t('enrolment:plan.wasArchived', { plan: plan.name })} />;
}

const styles = StyleSheet.create({ panel: { paddingVertical: 0 } });
