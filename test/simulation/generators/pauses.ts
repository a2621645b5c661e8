import { addDaysToDate } from '../../../src/domain';
import { getLockerRents } from '../../../src/domain/lockers';
import { previewClosure } from '../../../src/domain/pauses';
import {
  buildChangeOfPlan,
  buildLockerRelease,
  buildPause,
  buildReturn,
} from '../../support/pauseActions';
import { pickMembership } from './memberships';
import type { UserContext, WeightedGenerator } from './userContext';

function generatePeriod({ random, today }: UserContext) {
  const startDate = addDaysToDate(today, random.nextInteger(0, 5));
  return {
    id: random.generateId(),
    startDate,
    endDate: addDaysToDate(startDate, random.nextInteger(0, 9)),
  };
}

function generatePauseChange(context: UserContext) {
  const { random, view } = context;
  const membership = pickMembership(context);
  if (!membership) return undefined;
  const { studentId, pauses = [] } = membership;
  const seatId = random.pickItem(view.listRecords('seats')).id;
  const pause = random.pickItem(pauses);
  if (pause) {
    const returnDate = addDaysToDate(pause.startDate, random.nextInteger(0, 2));
    return buildReturn(context, studentId, { pauseId: pause.id, returnDate, seatId });
  }
  const isSeatKept = random.nextBoolean();
  return buildPause(context, studentId, { ...generatePeriod(context), isSeatKept, seatId });
}

function generateClosureDays(context: UserContext) {
  const { random, view, today } = context;
  const closure = { ...generatePeriod(context), reason: 'Holi' };
  return random.pickItem(previewClosure(view, today, closure).mutations);
}

function generatePlanChange(context: UserContext) {
  const { random, view, today } = context;
  const membership = pickMembership(context);
  if (!membership) return undefined;
  const choices = {
    studentId: membership.studentId,
    changeDate: addDaysToDate(today, random.nextInteger(0, 20)),
    planId: random.pickItem(view.listRecords('plans')).id,
  };
  const terms = {
    id: random.generateId(),
    differencePaise: random.pickItem([-150_00, 150_00]),
    mode: random.pickItem(['advance', 'cash'] as const),
  };
  return buildChangeOfPlan(context, choices, terms) ?? undefined;
}

function generateLockerChange(context: UserContext) {
  const { random, view, today } = context;
  const locker = random.pickItem(view.listRecords('lockers'));
  const membership = pickMembership(context);
  if (!locker) {
    const lockers = ['L1', 'L2'].map((label) => ({ id: random.generateId(), label }));
    return { type: 'addLockers', input: { lockers, pricePaise: 100_00 } };
  }
  if (locker.studentId) return buildLockerRelease(locker);
  if (!membership) return undefined;
  const { studentId } = membership;
  const rents = getLockerRents(view, today, { studentId, locker });
  return { type: 'giveLocker', input: { lockerId: locker.id, studentId, rents } };
}

export const PAUSE_GENERATORS: WeightedGenerator[] = [
  [3, generatePauseChange],
  [1, generateClosureDays],
  [1, generatePlanChange],
  [3, generateLockerChange],
];
