import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Text } from '../../components';
import {
  formatCount,
  STUDENT_STATUS_LABELS,
  STUDENT_STATUSES,
  type StudentStatus,
} from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { spacing } from '../../theme';

export function NoStudentsState() {
  const { view } = useLibrary();
  const canImport = useAccess('owner');
  const seatCount = view.listRecords('seats').filter(({ isActive }) => isActive).length;
  const seatText = seatCount > 1 ? `All ${seatCount} seats are free. ` : '';
  const importText = canImport ? ', or bring in the list you already keep' : '';
  return (
    <EmptyState
      illustration="desk"
      title="No students yet"
      message={`${seatText}Add your first student${importText}.`}
      action={{ label: 'Add Student', onPress: () => router.push('/student/new') }}
      secondaryAction={
        canImport
          ? { label: 'Import from a spreadsheet', onPress: () => router.push('/import') }
          : undefined
      }
    />
  );
}

const EMPTY_TAB_STATES = {
  active: {
    illustration: 'desk',
    title: 'No active students',
    message: 'Students appear here when you add or renew them.',
  },
  expiring: {
    illustration: 'clock',
    title: 'Nobody is expiring soon',
    message: 'Students appear here in the last days of their membership.',
  },
  expired: {
    illustration: 'check',
    title: 'Nobody has expired',
    message: 'Students appear here when their membership ends without a renewal.',
  },
  left: {
    illustration: 'people',
    title: 'Nobody has left',
    message: 'Students whom you mark as left stay here, so that they can rejoin.',
  },
} as const;

export function EmptyTabState({ status }: { status: StudentStatus }) {
  return <EmptyState {...EMPTY_TAB_STATES[status]} />;
}

interface OtherTabMatchesProps {
  currentStatus: StudentStatus;
  matchCounts: Record<StudentStatus, number>;
  onSelect: (status: StudentStatus) => void;
}

/** It has no illustration, so that its buttons stay above the keyboard. */
export function OtherTabMatches({ currentStatus, matchCounts, onSelect }: OtherTabMatchesProps) {
  const statuses = STUDENT_STATUSES.filter(
    (status) => status !== currentStatus && matchCounts[status] > 0,
  );
  if (statuses.length === 0) return null;
  const isCurrentTabEmpty = matchCounts[currentStatus] === 0;
  return (
    <View style={styles.otherTabs}>
      {isCurrentTabEmpty && (
        <Text role="heading" variant="subheading" align="center">
          No matches in {STUDENT_STATUS_LABELS[currentStatus]}
        </Text>
      )}
      {statuses.map((status) => (
        <Button
          key={status}
          label={`${formatCount(matchCounts[status], 'match', 'matches')} in ${STUDENT_STATUS_LABELS[status]}`}
          variant={isCurrentTabEmpty ? 'primary' : 'outline'}
          onPress={() => onSelect(status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  otherTabs: { gap: spacing.md, paddingTop: spacing.xl },
});
