import { StyleSheet, View } from 'react-native';

import { Badge, Bar, Panel, PendingSyncBadge, Text } from '../../components';
import {
  countDaysBetween,
  countPeriodDays,
  joinDetails,
  type LocalDate,
  type StudentDetail,
} from '../../domain';
import { formatDate, t } from '../../i18n';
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

export function MembershipPanel({
  detail: { summary, currentPeriod },
  today,
}: MembershipPanelProps) {
  const { student, status, latestMembership } = summary;
  if (!currentPeriod) {
    return (
      <Panel label={t('students:membership.title')}>
        <Text variant="secondary">{describeTimeLeft(summary, today)}</Text>
      </Panel>
    );
  }
  const { membership: currentMembership, seatLabel, shiftName, planName } = currentPeriod;
  const { startDate, endDate } = currentMembership;
  const isRenewed = status !== 'left' && latestMembership?.id !== currentMembership.id;
  const usedDayCount = countDaysBetween(startDate, student.leftAt ?? today) + 1;

  function describeProgress() {
    if (status !== 'left' && startDate > today) return t('students:membership.notStarted');
    return isRenewed ? t('students:membership.renewed') : describeTimeLeft(summary, today);
  }

  return (
    <Panel
      label={t('students:membership.title')}
      trailing={
        <Badge label={t(`common:studentStatus.${status}`)} tone={STATUS_BADGE_TONES[status]} />
      }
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
