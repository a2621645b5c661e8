import { StyleSheet, View } from 'react-native';

import { Badge, Panel, PendingSyncBadge, Text, useIsNarrowWindow } from '../../../components';
import { joinDetails, type LocalDate, type StudentDetail } from '../../../domain';
import { countPausedDays } from '../../../domain/pauses';
import { formatDate, t } from '../../../i18n';
import { spacing } from '../../../theme';
import { describeTimeLeft, STATUS_BADGE_TONES, STATUS_TEXT_TONES } from '../studentStatusText';
import { PeriodBar } from './PeriodBar';

interface MembershipPanelProps {
  detail: StudentDetail;
  today: LocalDate;
}

export function MembershipPanel({
  detail: { summary, currentPeriod },
  today,
}: MembershipPanelProps) {
  const isNarrow = useIsNarrowWindow();
  const { student, status, latestMembership, pause } = summary;
  if (!currentPeriod) {
    return (
      <Panel label={t('students:membership.title')}>
        <Text variant="secondary">{describeTimeLeft(summary, today)}</Text>
      </Panel>
    );
  }
  const { membership, seatLabel, shiftName, planName } = currentPeriod;
  const { startDate, endDate } = membership;
  const isRenewed = status !== 'left' && latestMembership?.id !== membership.id;
  const pausedDayCount = countPausedDays(membership);

  function describeProgress() {
    if (status !== 'left' && startDate > today) return t('students:membership.notStarted');
    if (pausedDayCount > 0 && status === 'active') {
      return t('pauses:pausedDays', { count: pausedDayCount });
    }
    return isRenewed ? t('students:membership.renewed') : describeTimeLeft(summary, today);
  }

  const progressText = (
    <Text
      variant="secondaryStrong"
      tone={STATUS_TEXT_TONES[status]}
      align="center"
      style={styles.date}
    >
      {describeProgress()}
    </Text>
  );

  return (
    <Panel
      label={t('students:membership.title')}
      trailing={
        <View style={styles.badges}>
          {pause && <Badge label={t('pauses:paused')} tone="warning" />}
          <Badge label={t(`common:studentStatus.${status}`)} tone={STATUS_BADGE_TONES[status]} />
        </View>
      }
    >
      <View style={styles.seatRow}>
        {seatLabel !== '' && <Text variant="heading">{seatLabel}</Text>}
        <Text variant="bodyStrong" style={styles.plan}>
          {joinDetails([shiftName, planName, seatLabel === '' && t('common:unreserved')])}
        </Text>
      </View>
      <PeriodBar
        membership={membership}
        usedUntil={student.leftAt ?? today}
        color={status === 'expired' ? 'error' : 'primary'}
      />
      <View style={styles.dateRow}>
        <Text variant="secondary" style={styles.date}>
          {formatDate(startDate, today)}
        </Text>
        {!isNarrow && progressText}
        <Text variant="secondary" align="right" style={styles.date}>
          {formatDate(endDate, today)}
        </Text>
      </View>
      {isNarrow && progressText}
      {summary.isPendingSync && <PendingSyncBadge />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: spacing.sm },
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
