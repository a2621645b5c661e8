import { randomUUID } from 'node:crypto';

import type { LibraryView, LocalDate, Mutation, Period, Refund } from '../../src/domain';
import { buildLockerReturn, type Locker } from '../../src/domain/lockers';
import {
  buildPlanChange,
  buildScheduleInput,
  draftPlanChange,
  previewPause,
  previewReturn,
  type Pause,
  type PlanChangeChoices,
} from '../../src/domain/pauses';

// Each builder returns the mutation that its form would save, preconditions included.

interface Phone {
  view: LibraryView;
  today: LocalDate;
}

function getScheduleInput(preview: ReturnType<typeof previewPause>, seatId?: string) {
  return preview.isAccepted ? buildScheduleInput(preview, seatId) : { expectedMemberships: [] };
}

export function buildPause(
  { view, today }: Phone,
  studentId: string,
  { seatId, ...fields }: Period & Partial<Omit<Pause, 'kind'>> & { seatId?: string },
): Mutation<'pauseMembership'> {
  const pause = { id: randomUUID(), isSeatKept: true, reason: 'Going home', ...fields };
  const preview = previewPause(view, today, { studentId, pause: { ...pause, kind: 'pause' } });
  return {
    type: 'pauseMembership',
    input: { studentId, pause, ...getScheduleInput(preview, seatId) },
  };
}

export function buildReturn(
  { view, today }: Phone,
  studentId: string,
  { seatId, ...fields }: { pauseId: string; returnDate: LocalDate; seatId?: string },
): Mutation<'endPause'> {
  const request = { studentId, ...fields };
  const preview = previewReturn(view, today, request);
  return { type: 'endPause', input: { ...request, ...getScheduleInput(preview, seatId) } };
}

/** At the proposed difference, with any credit kept as an advance. `null` when the form cannot save. */
export function buildChangeOfPlan(
  { view, today }: Phone,
  choices: PlanChangeChoices,
  overrides: { differencePaise?: number; mode?: Refund['mode']; id?: string } = {},
): Mutation<'changePlan'> | null {
  const draft = draftPlanChange(view, today, choices);
  if (!draft) return null;
  const {
    differencePaise = draft.newPaise - draft.oldPaise,
    mode = 'advance',
    id = randomUUID(),
  } = overrides;
  const refund = { id, mode, paidOn: today };
  const input = buildPlanChange(draft, { newMembershipId: id, differencePaise, refund });
  return input && { type: 'changePlan', input };
}

export function buildLockers(labels: string[], pricePaise = 100_00): Mutation<'addLockers'> {
  const lockers = labels.map((label) => ({ id: randomUUID(), label }));
  return { type: 'addLockers', input: { lockers, pricePaise } };
}

export function buildLockerLoan(lockerId: string, studentId: string): Mutation<'giveLocker'> {
  return { type: 'giveLocker', input: { lockerId, studentId } };
}

export function buildLockerRelease(locker: Locker): Mutation<'returnLocker'> {
  const input = { studentId: locker.studentId ?? randomUUID(), ...buildLockerReturn(locker) };
  return { type: 'returnLocker', input };
}
