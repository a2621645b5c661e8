import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';

import { Columns, Icon, PendingSyncBadge, StudentListRow, Text } from '../../components';
import { FOLLOW_UP_PURPOSES, joinDetails, type FollowUp, type LocalDate } from '../../domain';
import { spacing } from '../../theme';
import { ContactButtons } from '../messages/ContactButtons';
import { DueBadge } from '../students/DueBadge';
import { describeTimeLeft, STATUS_TEXT_TONES } from '../students/studentStatusText';
import { CollectButton, RenewButton } from './followUpButtons';
import { FollowUpPanel } from './FollowUpPanel';

interface FollowUpRowProps extends FollowUp {
  today: LocalDate;
  reminderText: string | null;
  canRenew: boolean;
  canSeeDues: boolean;
}

export function FollowUpRow({
  reason,
  summary,
  today,
  reminderText,
  canRenew,
  canSeeDues,
}: FollowUpRowProps) {
  const { student, status, seatLabel, shiftName, planName, duePaise, isPendingSync } = summary;
  return (
    <FollowUpPanel
      buttons={
        <Columns>
          {canRenew && status !== 'left' && <RenewButton student={student} />}
          {canSeeDues && duePaise > 0 && <CollectButton student={student} />}
        </Columns>
      }
      contactButtons={<ContactButtons student={student} purpose={FOLLOW_UP_PURPOSES[reason]} />}
    >
      <StudentListRow
        student={student}
        subtitle={joinDetails([seatLabel, shiftName, planName])}
        onPress={() => router.push(`/student/${student.id}`)}
      >
        <Text variant="secondaryStrong" tone={STATUS_TEXT_TONES[status]}>
          {describeTimeLeft(summary, today)}
        </Text>
        {canSeeDues && <DueBadge duePaise={duePaise} />}
        {isPendingSync && <PendingSyncBadge />}
      </StudentListRow>
      {reminderText !== null && (
        <View style={styles.reminder}>
          <Icon icon={BellRing} tone="secondary" size={14} />
          <Text variant="caption" style={styles.fill}>
            {reminderText}
          </Text>
        </View>
      )}
    </FollowUpPanel>
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: spacing.sm },
  fill: { flex: 1 },
});
