import { StyleSheet } from 'react-native';

import { Badge, Banner, Panel, StudentListRow, Text } from '../../components';
import { formatRupees, joinDetails, type StudentSummary } from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { describeEndDate, STATUS_TEXT_TONES } from '../students/studentStatusText';

/** Names the student whom a form is about. */
export function StudentPanel({ summary }: { summary: StudentSummary }) {
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  const { student, status, seatLabel, planName, duePaise } = summary;
  return (
    <Panel style={styles.panel}>
      <StudentListRow student={student} subtitle={joinDetails([seatLabel, planName])}>
        <Text variant="secondaryStrong" tone={STATUS_TEXT_TONES[status]}>
          {describeEndDate(summary, today)}
        </Text>
        {hasFeeAccess && duePaise > 0 && (
          <Badge tone="error" label={`${formatRupees(duePaise)} already due`} />
        )}
      </StudentListRow>
    </Panel>
  );
}

/** Says that the student's last plan is no longer sold, when the form offers another. */
export function ArchivedPlanBanner({ summary }: { summary: StudentSummary }) {
  const { view } = useLibrary();
  const plan = view.getRecord('plans', summary.latestMembership?.planId);
  if (!plan?.isArchived) return null;
  return (
    <Banner
      tone="warning"
      message={`${plan.name} has been archived. Check the plan below before you save.`}
    />
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: 0 } });
