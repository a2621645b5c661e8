import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  ChipRow,
  ListRow,
  Panel,
  PendingSyncBadge,
  StudentAvatar,
  Text,
} from '../../components';
import type { SeatedMembership, SeatHolder } from '../../domain';
import { openRenewSheet } from '../../hooks/studentSheets';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { formatPeriod, formatShiftHours, getShiftNames, t } from '../../i18n';
import { spacing } from '../../theme';
import { ContactButtons } from '../messages/ContactButtons';
import { DueBadge } from '../students/DueBadge';
import { describeTimeLeft, STATUS_TEXT_TONES } from '../students/studentStatusText';

/** In a narrower window the name needs the avatar's space. */
const MIN_AVATAR_LAYOUT_WIDTH = 360;

interface SeatHolderCardProps {
  holder: SeatHolder;
  onClose: () => void;
  onMove: (membership: SeatedMembership) => void;
  onExchange: (membership: SeatedMembership) => void;
}

export function SeatHolderCard({
  holder: { membership, studentSummary, shifts },
  onClose,
  onMove,
  onExchange,
}: SeatHolderCardProps) {
  const { view, today } = useLibrary();
  const canOpenStudent = useAccess('students');
  const canSeeDues = useAccess('fees');
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = width / fontScale >= MIN_AVATAR_LAYOUT_WIDTH;
  const { student, status } = studentSummary;
  // A later renewal on another seat is not the student's current membership, which is what moves.
  const canRelocate =
    status !== 'expired' && studentSummary.currentMembership?.id === membership.id;
  const canRenew = canOpenStudent && status !== 'active';

  function renewStudent() {
    onClose();
    openRenewSheet({ studentId: student.id });
  }

  function openRoute(href: string) {
    onClose();
    router.push(href);
  }

  return (
    <Panel
      label={getShiftNames(view, membership.shiftIds)}
      trailing={shifts.map(formatShiftHours).join(', ') || undefined}
      style={styles.panel}
    >
      <View style={styles.student}>
        <ListRow
          title={student.name}
          titleVariant="rowTitle"
          subtitle={formatPeriod(membership, today)}
          leading={hasAvatar ? <StudentAvatar student={student} /> : undefined}
          actions={<ContactButtons student={student} />}
          onPress={canOpenStudent ? () => openRoute(`/student/${student.id}`) : undefined}
        >
          {status !== 'active' && (
            <Text variant="secondaryStrong" tone={STATUS_TEXT_TONES[status]}>
              {describeTimeLeft(studentSummary, today)}
            </Text>
          )}
          {canSeeDues && <DueBadge duePaise={studentSummary.duePaise} />}
          {studentSummary.isPendingSync && <PendingSyncBadge />}
        </ListRow>
      </View>
      <ChipRow>
        {canRenew && (
          <Button
            compact
            style={styles.button}
            label={t('common:renew')}
            aria-label={t('seats:renewStudent', { name: student.name })}
            onPress={renewStudent}
          />
        )}
        {canRelocate && (
          <Button
            variant="outline"
            compact
            style={styles.button}
            label={t('seats:assign.action.move')}
            aria-label={t('seats:move.student', { name: student.name })}
            onPress={() => onMove(membership)}
          />
        )}
        {canRelocate && (
          <Button
            variant="outline"
            compact
            style={styles.button}
            label={t('seats:exchange.title')}
            aria-label={t('seats:exchange.student', { name: student.name })}
            onPress={() => onExchange(membership)}
          />
        )}
      </ChipRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: spacing.sm },
  button: { flexGrow: 1 },
  student: { marginRight: -spacing.xs, marginVertical: -spacing.xs },
});
