import { View } from 'react-native';

import { Panel, Text } from '../../components';
import { getDayOfMonth } from '../../domain';
import { getRecentAttendance, type RecentAttendance } from '../../domain/attendance';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, formatRelativeDate, t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';

const DAYS_PER_ROW = 14;

function DayRow({ days }: Pick<RecentAttendance, 'days'>) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {days.map(({ date, isPresent }) => (
        <Text
          key={date}
          variant="tileCaption"
          tone={isPresent ? 'onPrimary' : isPresent === null ? 'secondary' : 'error'}
          align="center"
          maxFontSizeMultiplier={1}
          style={[styles.day, isPresent && styles.present, isPresent === false && styles.absent]}
        >
          {getDayOfMonth(date)}
        </Text>
      ))}
    </View>
  );
}

function DayLegend() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={[styles.swatch, styles.present]} />
      <Text variant="caption">{t('attendance:present')}</Text>
      <View style={[styles.swatch, styles.absent]} />
      <Text variant="caption">{t('attendance:absent')}</Text>
    </View>
  );
}

/** The last four weeks. It renders nothing for a student who was in no round. */
export function AttendancePanel({ studentId }: { studentId: string }) {
  const today = useToday();
  const attendance = useLibraryQuery(getRecentAttendance, studentId);
  if (!attendance) return null;
  const { days, presentCount, roundDayCount, lastSeenOn, unseenDayCount } = attendance;
  const period = { startDate: days[0]?.date ?? today, endDate: today };
  return (
    <Panel label={t('attendance:title')} trailing={formatPeriod(period, today)}>
      <View>
        <Text variant="bodyStrong">
          {t('attendance:panel.summary', { presentCount, count: roundDayCount })}
        </Text>
        {unseenDayCount !== null && (
          <Text variant="secondaryStrong" tone="warning">
            {t('attendance:actions.notSeen', { dayCount: unseenDayCount })}
          </Text>
        )}
        {unseenDayCount === null && lastSeenOn && (
          <Text variant="secondary">
            {t('attendance:panel.lastSeen', { date: formatRelativeDate(lastSeenOn, today) })}
          </Text>
        )}
      </View>
      <DayRow days={days.slice(0, DAYS_PER_ROW)} />
      <DayRow days={days.slice(DAYS_PER_ROW)} />
      <DayLegend />
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, paddingVertical: 3, borderWidth: 1, borderColor: colors.surface },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderWidth: 1 },
  present: { backgroundColor: colors.success, borderColor: colors.success },
  absent: { borderColor: colors.error },
}));
