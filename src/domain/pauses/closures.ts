import { getEarlierDate, type LocalDate } from '../common/dates';
import { compareText } from '../common/text';
import { isUnreleased } from '../memberships/memberships';
import type { Mutation, MutationInput } from '../mutations/registry';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import type { Pause } from './records';
import { buildScheduleInput, previewPause, previewReturn } from './schedulePreview';
import type { SeatObstacle } from './scheduleSeats';

export type Closure = MutationInput<'addClosureDays'>['closure'];

export interface ClosurePreview {
  /** One for each student who has no conflict. */
  mutations: Mutation<'addClosureDays'>[];
  conflicts: { student: Student; obstacle: SeatObstacle }[];
  /** The students who already have these days. */
  coveredCount: number;
}

export function previewClosure(
  view: LibraryView,
  today: LocalDate,
  closure: Closure,
): ClosurePreview {
  const pause: Pause = { ...closure, kind: 'closure', isSeatKept: true };
  const result: ClosurePreview = { mutations: [], conflicts: [], coveredCount: 0 };
  for (const { student } of view.listOpenLedgers()) {
    const studentId = student.id;
    const preview = previewPause(view, today, { studentId, pause });
    if (!preview.isAccepted) {
      if (preview.rejection.code === 'alreadyExists') result.coveredCount += 1;
    } else if (preview.obstacle) {
      result.conflicts.push({ student, obstacle: preview.obstacle });
    } else {
      const input = { studentId, closure, ...buildScheduleInput(preview) };
      result.mutations.push({ type: 'addClosureDays', input });
    }
  }
  result.conflicts.sort((first, second) => compareText(first.student.name, second.student.name));
  return result;
}

export interface RecordedClosure {
  closure: Closure;
  studentIds: string[];
}

/** The closures on the memberships of students who have not left, the latest first. */
export function listClosures(view: LibraryView, _today: LocalDate): RecordedClosure[] {
  const closuresById = new Map<string, RecordedClosure>();
  for (const { student, memberships } of view.listOpenLedgers()) {
    const pauses = memberships.filter(isUnreleased).flatMap(({ pauses = [] }) => pauses);
    for (const { id, kind, startDate, endDate, reason } of pauses) {
      if (kind !== 'closure') continue;
      const recorded = closuresById.get(id) ?? {
        closure: { id, startDate, endDate, reason },
        studentIds: [],
      };
      // A membership that starts during a closure stores only its own days of it.
      recorded.closure.startDate = getEarlierDate(recorded.closure.startDate, startDate);
      recorded.studentIds.push(student.id);
      closuresById.set(id, recorded);
    }
  }
  return [...closuresById.values()].sort((first, second) =>
    compareText(second.closure.startDate, first.closure.startDate),
  );
}

/** The mutations that take a closure's days back from each student who can still lose them. */
export function buildClosureRemoval(
  view: LibraryView,
  today: LocalDate,
  { closure, studentIds }: RecordedClosure,
): Mutation<'endPause'>[] {
  return studentIds.flatMap((studentId) => {
    const request = { studentId, pauseId: closure.id, returnDate: closure.startDate };
    const preview = previewReturn(view, today, request);
    if (!preview.isAccepted || preview.obstacle) return [];
    return [{ type: 'endPause', input: { ...request, ...buildScheduleInput(preview) } }];
  });
}
