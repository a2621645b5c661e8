import type { StatusTone } from '../../components';
import {
  countDaysBetween,
  formatCount,
  type LocalDate,
  type StudentStatus,
  type StudentSummary,
} from '../../domain';
import { formatDate } from '../../i18n';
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

/** Ends 13 Jan, Ends today, Ended 5 Jan or Left 5 Jan */
export function describeEndDate({ status, dateKey }: StudentSummary, today: LocalDate): string {
  if (dateKey === '') return 'No membership';
  const dateText = dateKey === today ? 'today' : formatDate(dateKey, today);
  if (status === 'left') return `Left ${dateText}`;
  return `${status === 'expired' ? 'Ended' : 'Ends'} ${dateText}`;
}

const MAX_PAST_DAY_COUNT = 30;

/** Ends in 3 days, Ends tomorrow or Ended 2 days ago */
export function describeTimeLeft(summary: StudentSummary, today: LocalDate): string {
  if (summary.status === 'left' || summary.dateKey === '') return describeEndDate(summary, today);
  const dayCount = countDaysBetween(today, summary.dateKey);
  if (dayCount === 0 || dayCount < -MAX_PAST_DAY_COUNT) return describeEndDate(summary, today);
  if (dayCount === 1) return 'Ends tomorrow';
  if (dayCount === -1) return 'Ended yesterday';
  const dayText = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `Ends in ${dayText}` : `Ended ${dayText} ago`;
}
