import { addDaysToDate, type LocalDate } from '../dates';
import type { TemplatePurpose } from '../recordSchemas';
import type { Student } from '../records';
import type { LibraryView } from '../view/LibraryView';
import { getStudentRoster, type StudentSummary } from './studentRoster';

/** The most urgent first. */
export const FOLLOW_UP_REASONS = [
  'endsToday',
  'justExpired',
  'expiring',
  'feeDue',
  'expiredEarlier',
] as const;
export type FollowUpReason = (typeof FOLLOW_UP_REASONS)[number];

export const FOLLOW_UP_PURPOSES: Record<FollowUpReason, TemplatePurpose> = {
  endsToday: 'expiring',
  justExpired: 'expired',
  expiring: 'expiring',
  feeDue: 'feeDue',
  expiredEarlier: 'expired',
};

const JUST_EXPIRED_DAY_COUNT = 7;

export interface FollowUp {
  reason: FollowUpReason;
  summary: StudentSummary;
}

/**
 * Lists each student once, under their most urgent reason. It reads only the roster's sorted
 * lists, so it needs no sort of its own and works before the history has loaded.
 */
export function listFollowUps(
  view: LibraryView,
  today: LocalDate,
  canSeeDues: boolean,
): FollowUp[] {
  const { summariesByStatus, debtors } = getStudentRoster(view, today);
  const { expiring, expired } = summariesByStatus;
  const cutoffDate = addDaysToDate(today, -JUST_EXPIRED_DAY_COUNT);

  function isRenewalUrgent({ status, dateKey }: StudentSummary): boolean {
    return status === 'expiring' || (status === 'expired' && dateKey >= cutoffDate);
  }

  const summariesByReason: Record<FollowUpReason, StudentSummary[]> = {
    endsToday: expiring.filter(({ dateKey }) => dateKey === today),
    justExpired: expired.filter(isRenewalUrgent),
    expiring: expiring.filter(({ dateKey }) => dateKey !== today),
    feeDue: canSeeDues ? debtors.filter((summary) => !isRenewalUrgent(summary)) : [],
    expiredEarlier: expired.filter(
      ({ dateKey, duePaise }) => dateKey < cutoffDate && !(canSeeDues && duePaise > 0),
    ),
  };
  // Without a JIT, `concat` copies several times faster than `flatMap`.
  return ([] as FollowUp[]).concat(
    ...FOLLOW_UP_REASONS.map((reason) =>
      summariesByReason[reason].map((summary) => ({ reason, summary })),
    ),
  );
}

export function isRemindedOn(student: Student, date: LocalDate): boolean {
  return student.lastReminder?.openedOn === date;
}

/** Whether "Remind all" includes the student. */
export function isReminderPending(student: Student, today: LocalDate): boolean {
  return !student.isErased && !isRemindedOn(student, today);
}
