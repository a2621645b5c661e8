import type { StudentSummary } from '../../students/lists/studentRoster';

/** What a floor plan marks about a student, the most urgent first. */
const SEAT_ALERTS = ['late', 'owing', 'expiring', 'paused'] as const;
export type SeatAlert = (typeof SEAT_ALERTS)[number];

/** `null` for a student who is paid up. A paused student gets no reminder, so no other alert. */
export function getSeatAlert(summary: StudentSummary): SeatAlert | null {
  if (summary.pause) return 'paused';
  if (summary.lateDays > 0) return 'late';
  if (summary.duePaise > 0) return 'owing';
  return summary.status === 'expiring' ? 'expiring' : null;
}

/** The student with the most urgent alert, or else the first. */
export function findMostUrgentStudent(
  summaries: readonly StudentSummary[],
): StudentSummary | undefined {
  for (const alert of SEAT_ALERTS) {
    const summary = summaries.find((candidate) => getSeatAlert(candidate) === alert);
    if (summary) return summary;
  }
  return summaries[0];
}
