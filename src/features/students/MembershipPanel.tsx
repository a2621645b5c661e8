import { StyleSheet, View } from 'react-native';

import { Badge, Bar, DetailRow, Divider, Panel, PendingSyncBadge, Text } from '../../components';
import {
  countDaysBetween,
  countPeriodDays,
  joinDetails,
  STUDENT_STATUS_LABELS,
  type LocalDate,
  type StudentDetail,
} from '../../domain';
import { formatDate, formatPeriod } from '../../i18n';
import { spacing } from '../../theme';
import { describeTimeLeft, STATUS_BADGE_TONES, STATUS_TEXT_TONES } from './studentStatusText';

const BAR_COLORS = {
  active: 'primary',
  expiring: 'accent',
  expired: 'error',
  left: 'primary',
} as const;

interface MembershipPanelProps {
  detail: StudentDetail;
  today: LocalDate;
}

export function MembershipPanel({ detail: { summary, shiftName }, today }: MembershipPanelProps) {
  const { student, status, currentMembership, latestMembership, seatLabel, planName } = summary;
  if (!currentMembership || !latestMembership) return null;
  const { startDate, endDate } = currentMembership;
  const isRenewed = latestMembership !== currentMembership;
  const usedDayCount = countDaysBetween(startDate, student.leftAt ?? today) + 1;

  function describeProgress() {
    if (status !== 'left' && startDate > today) return 'Not started';
    return isRenewed ? 'Renewed' : describeTimeLeft(summary, today);
  }

  return (
    <Panel
      label="Membership"
      trailing={<Badge label={STUDENT_STATUS_LABELS[status]} tone={STATUS_BADGE_TONES[status]} />}
    >
      <View style={styles.seatRow}>
        <Text variant="heading">{seatLabel}</Text>
        <Text variant="rowTitle" style={styles.plan}>
          {joinDetails([shiftName, planName])}
        </Text>
      </View>
      <Bar
        fraction={usedDayCount / countPeriodDays(currentMembership)}
        color={BAR_COLORS[status]}
      />
      <View style={styles.dateRow}>
        <Text variant="secondary" style={styles.date}>
          {formatDate(startDate, today)}
        </Text>
        <Text
          variant="secondaryStrong"
          tone={STATUS_TEXT_TONES[status]}
          align="center"
          style={styles.date}
        >
          {describeProgress()}
        </Text>
        <Text variant="secondary" align="right" style={styles.date}>
          {formatDate(endDate, today)}
        </Text>
      </View>
      {isRenewed && (
        <>
          <Divider />
          <DetailRow label="Renewal" value={formatPeriod(latestMembership, today)} />
        </>
      )}
      {summary.isPendingSync && <PendingSyncBadge />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  seatRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  plan: { flexShrink: 1 },
  dateRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  date: { flexShrink: 1 },
});
