import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Text } from '../../../components';
import { countActiveSeats, STUDENT_STATUSES, type StudentStatus } from '../../../domain';
import { useAccess, useLibraryQuery } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

export function NoStudentsState() {
  const canImport = useAccess('owner');
  const seatCount = useLibraryQuery(countActiveSeats);
  const advice = t(canImport ? 'students:empty.addOrImport' : 'students:empty.add');
  return (
    <EmptyState
      illustration="desk"
      title={t('students:empty.title')}
      message={seatCount > 1 ? `${t('students:empty.seatsFree', { seatCount })} ${advice}` : advice}
      action={{ label: t('students:list.addStudent'), onPress: () => router.push('/student/new') }}
      secondaryAction={
        canImport
          ? { label: t('students:empty.import'), onPress: () => router.push('/import') }
          : undefined
      }
    />
  );
}

const EMPTY_TAB_ILLUSTRATIONS = {
  active: 'desk',
  expiring: 'clock',
  expired: 'check',
  left: 'people',
} as const;

export function EmptyTabState({ status }: { status: StudentStatus }) {
  return (
    <EmptyState
      illustration={EMPTY_TAB_ILLUSTRATIONS[status]}
      title={t(`students:empty.${status}.title`)}
      message={t(`students:empty.${status}.message`)}
    />
  );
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
          {t('students:list.noMatchesInTab', { tab: t(`common:studentStatus.${currentStatus}`) })}
        </Text>
      )}
      {statuses.map((status) => (
        <Button
          key={status}
          label={t('students:list.matchesInTab', {
            count: matchCounts[status],
            tab: t(`common:studentStatus.${status}`),
          })}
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
