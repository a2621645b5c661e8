import type { StatusTone } from '../../components';
import {
  countDaysBetween,
  formatRupees,
  type LocalDate,
  type StudentStatus,
  type StudentSummary,
} from '../../domain';
import { formatDate, t } from '../../i18n';
import type { Tone } from '../../theme';

export const STATUS_TEXT_TONES: Record<StudentStatus, Tone> = {
  active: 'secondary',
  expiring: 'warning',
  expired: 'error',
  left: 'secondary',
};

export const STATUS_BADGE_TONES: Record<StudentStatus, StatusTone> = {
  active: 'success',
  expiring: 'warning',
  expired: 'error',
  left: 'neutral',
};

/** Ends 13 Jan, Ends today, 4 days late, Paused until 2 Jan, Ended 5 Jan or Left 5 Jan */
export function describeEndDate(
  { status, dateKey, lateDays, pause }: StudentSummary,
  today: LocalDate,
): string {
  if (pause) return t('pauses:pausedUntil', { date: formatDate(pause.endDate, today) });
  if (lateDays > 0) return t('students:status.late', { count: lateDays });
  if (dateKey === '') return t('students:status.noMembership');
  if (dateKey === today) {
    return t(status === 'left' ? 'students:status.leftToday' : 'students:status.endsToday');
  }
  const date = formatDate(dateKey, today);
  if (status === 'left') return t('students:status.left', { date });
  return t(status === 'expired' ? 'students:status.ended' : 'students:status.ends', { date });
}

const MAX_PAST_DAY_COUNT = 30;

/** Ends in 3 days, Ends tomorrow or Ended 2 days ago */
export function describeTimeLeft(summary: StudentSummary, today: LocalDate): string {
  if (summary.status === 'left' || summary.pause || summary.lateDays > 0 || summary.dateKey === '')
    return describeEndDate(summary, today);
  const dayCount = countDaysBetween(today, summary.dateKey);
  if (dayCount === 0 || dayCount < -MAX_PAST_DAY_COUNT) return describeEndDate(summary, today);
  if (dayCount === 1) return t('students:status.endsTomorrow');
  if (dayCount === -1) return t('students:status.endedYesterday');
  return dayCount > 0
    ? t('students:status.endsIn', { count: dayCount })
    : t('students:status.endedAgo', { count: -dayCount });
}

export function describeDue(duePaise: number): string {
  return t('students:status.due', { amount: formatRupees(duePaise) });
}
