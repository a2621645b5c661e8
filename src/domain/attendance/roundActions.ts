import type { LocalDate } from '../common/dates';
import type { StudentSummary } from '../students/lists/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import {
  countUnseenDays,
  getRecentPeriod,
  listAttendanceDays,
  listAttendanceMonths,
} from './history';
import { isMarkedPresent, type Round, type RoundDraft } from './round';

export type RoundAction = { summary: StudentSummary } & (
  { kind: 'late' | 'notSeen'; dayCount: number } | { kind: 'owing' }
);

/** Those who are here and have not paid, and then those who have not been seen. */
export function listRoundActions(
  view: LibraryView,
  _today: LocalDate,
  { round, draft }: { round: Round; draft: RoundDraft },
): RoundAction[] {
  const period = getRecentPeriod(round.date);
  const months = listAttendanceMonths(view, period);
  const late: RoundAction[] = [];
  const owing: RoundAction[] = [];
  const notSeen: RoundAction[] = [];
  for (const attendee of round.attendees) {
    const { summary, expiredDays, isExpected } = attendee;
    if (isMarkedPresent(attendee, draft)) {
      if (expiredDays > 0) late.push({ kind: 'late', summary, dayCount: expiredDays });
      else if (summary.duePaise > 0) owing.push({ kind: 'owing', summary });
    } else if (isExpected && !summary.pause) {
      const days = listAttendanceDays(months, summary.student.id, period);
      const dayCount = countUnseenDays(days, round.date);
      if (dayCount !== null) notSeen.push({ kind: 'notSeen', summary, dayCount });
    }
  }
  return [...late, ...owing, ...notSeen];
}
