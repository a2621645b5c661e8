import { addDaysToDate, type LocalDate } from '../common/dates';
import type { Student } from '../students/records';
import {
  compareStudentDues,
  getStudentRoster,
  getStudentSummary,
  listChangedStudentIds,
  STATUS_ORDERS,
  type StudentSummary,
} from '../students/studentRoster';
import { createIncrementalQuery } from '../view/incrementalQuery';
import type { LibraryView } from '../view/LibraryView';
import { replaceSortedRow } from '../view/sortedRows';
import type { TemplatePurpose } from './records';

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

interface FollowUpList {
  followUps: readonly FollowUp[];
  followUpsById: Map<string, FollowUp>;
}

function compareFollowUps(first: FollowUp, second: FollowUp): number {
  if (first.reason !== second.reason) {
    return FOLLOW_UP_REASONS.indexOf(first.reason) - FOLLOW_UP_REASONS.indexOf(second.reason);
  }
  const compareSummaries =
    first.reason === 'feeDue' ? compareStudentDues : STATUS_ORDERS[first.summary.status];
  return compareSummaries(first.summary, second.summary);
}

function createFollowUpQuery(canSeeDues: boolean) {
  /** Returns a function that gives a student's most urgent reason, if there is one. */
  function createFollowUpFinder(today: LocalDate) {
    const cutoffDate = addDaysToDate(today, -JUST_EXPIRED_DAY_COUNT);
    return function findFollowUp(summary: StudentSummary): FollowUp | undefined {
      const { status, dateKey, duePaise } = summary;
      if (status === 'expiring') {
        return { reason: dateKey === today ? 'endsToday' : 'expiring', summary };
      }
      if (status === 'expired' && dateKey >= cutoffDate) return { reason: 'justExpired', summary };
      if (canSeeDues && duePaise > 0) return { reason: 'feeDue', summary };
      return status === 'expired' ? { reason: 'expiredEarlier', summary } : undefined;
    };
  }

  return createIncrementalQuery<FollowUpList>({
    computeResult(view, today) {
      const { summariesByStatus, debtors } = getStudentRoster(view, today);
      const findFollowUp = createFollowUpFinder(today);
      const followUpsById = new Map<string, FollowUp>();
      // These lists are sorted already, which leaves the sort little to do.
      for (const summary of summariesByStatus.expiring.concat(debtors, summariesByStatus.expired)) {
        const followUp = findFollowUp(summary);
        if (followUp) followUpsById.set(summary.student.id, followUp);
      }
      return { followUpsById, followUps: [...followUpsById.values()].sort(compareFollowUps) };
    },

    updateResult({ followUpsById, followUps }, changes, view, today) {
      const studentIds = listChangedStudentIds(changes);
      if (!studentIds) return null;
      const findFollowUp = createFollowUpFinder(today);
      for (const studentId of studentIds) {
        const summary = getStudentSummary(view, today, studentId);
        const next = summary && findFollowUp(summary);
        followUps = replaceSortedRow(
          followUps,
          followUpsById.get(studentId),
          next,
          compareFollowUps,
        );
        if (next) followUpsById.set(studentId, next);
        else followUpsById.delete(studentId);
      }
      return { followUpsById, followUps };
    },
  });
}

const getListWithDues = createFollowUpQuery(true);
const getListWithoutDues = createFollowUpQuery(false);

/**
 * Lists each student once, under their most urgent reason. It reads only the roster, so it works
 * before the history has loaded.
 */
export function listFollowUps(
  view: LibraryView,
  today: LocalDate,
  canSeeDues: boolean,
): readonly FollowUp[] {
  return (canSeeDues ? getListWithDues : getListWithoutDues)(view, today).followUps;
}

export function isRemindedOn(student: Student, date: LocalDate): boolean {
  return student.lastReminder?.openedOn === date;
}

/** Whether "Remind all" includes the student. */
export function isReminderPending(student: Student, today: LocalDate): boolean {
  return !student.isErased && !isRemindedOn(student, today);
}
