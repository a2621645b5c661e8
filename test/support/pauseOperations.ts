import { randomUUID } from 'node:crypto';

import {
  addDaysToDate,
  buildCancellation,
  getStudentRecords,
  isUnreleased,
} from '../../src/domain';
import { buildLockerReturn, findStudentLocker } from '../../src/domain/lockers';
import { previewClosure } from '../../src/domain/pauses';
import { buildDeparture, type LibraryFixture } from './libraryFixture';
import {
  buildChangeOfPlan,
  buildLockerLoan,
  buildLockerRelease,
  buildPause,
  buildReturn,
} from './pauseActions';
import { buildMutation, type Operation } from './randomOperations';

/** The types that may only move a student's billed days. */
export const RESCHEDULING_TYPES = [
  'pauseMembership',
  'endPause',
  'addClosureDays',
  'changePlan',
] as const;

export const PAUSE_OPERATION_TYPES = [
  ...RESCHEDULING_TYPES,
  'cancelMembership',
  'giveLocker',
  'returnLocker',
] as const;

/** Extends `buildMutation` to pauses, changes of plan and lockers. The library needs a locker. */
export function buildPauseOperation(library: LibraryFixture, operation: Operation, today: string) {
  const { view } = library;
  const { recordIndex, otherIndex, seatIndex } = operation;
  const phone = { view, today };
  const pickItem = <Item>(items: readonly Item[], index: number) => items[index % items.length];
  const memberships = view
    .listRecords('memberships')
    .filter((m) => isUnreleased(m) && m.endDate >= today);
  const membership = pickItem(memberships, recordIndex);
  if (!membership) return buildMutation(library, operation, today) ?? null;
  const { studentId } = membership;
  const startDate = addDaysToDate(membership.startDate, otherIndex % 8);
  const period = { startDate, endDate: addDaysToDate(startDate, operation.dayCount % 6) };
  const seatId = pickItem(view.listRecords('seats'), seatIndex).id;
  const locker = pickItem(view.listRecords('lockers'), seatIndex);

  switch (operation.type as string) {
    case 'pauseMembership':
      return buildPause(phone, studentId, { ...period, isSeatKept: operation.hour < 12, seatId });
    case 'addClosureDays': {
      const closure = { id: randomUUID(), ...period, reason: 'Holi' };
      return pickItem(previewClosure(view, today, closure).mutations, recordIndex);
    }
    case 'endPause': {
      const paused = pickItem(
        memberships.filter(({ pauses }) => pauses?.length),
        recordIndex,
      );
      const pause = paused && pickItem(paused.pauses, otherIndex);
      if (!pause) return null;
      const returnDate = addDaysToDate(pause.startDate, operation.hour % 3);
      return buildReturn(phone, paused.studentId, { pauseId: pause.id, returnDate, seatId });
    }
    case 'changePlan': {
      const planId = pickItem(view.listRecords('plans'), otherIndex).id;
      return buildChangeOfPlan(phone, { studentId, planId, changeDate: startDate });
    }
    case 'cancelMembership': {
      const cancellation = buildCancellation(getStudentRecords(view, studentId), membership, {
        kind: 'void',
      });
      return { type: 'cancelMembership', input: { studentId, ...cancellation } };
    }
    case 'giveLocker':
      return buildLockerLoan(locker.id, studentId);
    case 'returnLocker':
      return buildLockerRelease(locker);
    case 'markStudentLeft': {
      const heldLocker = otherIndex % 2 === 0 && findStudentLocker(view, studentId);
      const { type, input } = buildDeparture(studentId);
      return {
        type,
        input: { ...input, ...(heldLocker && { lockerReturn: buildLockerReturn(heldLocker) }) },
      };
    }
    default:
      return buildMutation(library, operation, today);
  }
}
