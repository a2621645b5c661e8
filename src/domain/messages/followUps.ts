import { addDaysToDate, type LocalDate } from '../common/dates';
import {
  getStudentRoster,
  type StudentRoster,
  type StudentSummary,
} from '../students/lists/studentRoster';
import { createStudentFilter } from '../students/lists/studentSearch';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import type { TemplatePurpose } from './records';

/** The most urgent first. */
const FOLLOW_UP_REASONS = [
  'endsToday',
  'justExpired',
  'expiring',
  'feeDue',
  'expiredEarlier',
] as const;
export type FollowUpReason = (typeof FOLLOW_UP_REASONS)[number];

export const FOLLOW_UP_PURPOSES = {
  endsToday: 'expiring',
  justExpired: 'expired',
  expiring: 'expiring',
  feeDue: 'feeDue',
  expiredEarlier: 'expired',
} as const satisfies Record<FollowUpReason, TemplatePurpose>;

const JUST_EXPIRED_DAY_COUNT = 7;

export interface FollowUp {
  reason: FollowUpReason;
  summary: StudentSummary;
}

const createFollowUp = memoize((summary: StudentSummary, reason: FollowUpReason): FollowUp => ({
  reason,
  summary,
}));

const buildFollowUps = memoize((roster: StudentRoster, today: LocalDate, canSeeDues: boolean) => {
  const { expiring, expired } = roster.summariesByStatus;
  const cutoffDate = addDaysToDate(today, -JUST_EXPIRED_DAY_COUNT);
  const candidates: Record<FollowUpReason, readonly StudentSummary[]> = {
    endsToday: expiring.filter(({ dateKey }) => dateKey === today),
    justExpired: expired.filter(({ dateKey }) => dateKey >= cutoffDate),
    expiring,
    feeDue: canSeeDues ? roster.debtors : [],
    expiredEarlier: expired,
  };
  const followUps = new Map<StudentSummary, FollowUp>();
  for (const reason of FOLLOW_UP_REASONS) {
    for (const summary of candidates[reason]) {
      if (summary.pause || followUps.has(summary)) continue;
      followUps.set(summary, createFollowUp(summary, reason));
    }
  }
  return Array.from(followUps.values());
});

/** Lists each student once, under their most urgent reason. A paused student gets no reminder. */
export function listFollowUps(
  view: LibraryView,
  today: LocalDate,
  canSeeDues: boolean,
): readonly FollowUp[] {
  return buildFollowUps(getStudentRoster(view, today), today, canSeeDues);
}

/** The matches stay in their groups. */
export function searchFollowUps(
  view: LibraryView,
  today: LocalDate,
  { searchText, canSeeDues }: { searchText: string; canSeeDues: boolean },
): FollowUp[] {
  const followUps = listFollowUps(view, today, canSeeDues);
  const matches = new Set(
    createStudentFilter(view, searchText)(followUps.map(({ summary }) => summary)),
  );
  return followUps.filter(({ summary }) => matches.has(summary));
}

export function isRemindedOn(student: Student, date: LocalDate): boolean {
  return student.lastReminder?.openedOn === date;
}

/** Whether "Remind all" includes the student. */
export function isReminderPending(student: Student, today: LocalDate): boolean {
  return !student.isErased && !isRemindedOn(student, today);
}
