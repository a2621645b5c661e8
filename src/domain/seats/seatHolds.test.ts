import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { buildAdmission, type LibraryFixture } from '../../../test/support/libraryFixture';
import { buildChangeOfPlan } from '../../../test/support/pauseActions';
import {
  applyOperation,
  createContendedLibrary,
  createOperationsArbitrary,
  SEAT_OPERATION_TYPES,
  type Operation,
} from '../../../test/support/randomOperations';
import { addDaysToDate, DAY_MS } from '../common/dates';
import { getExpectedMemberships } from '../memberships/membershipChanges';
import { schedulePause, scheduleReturn } from '../pauses/schedule';

const MIN_ACCEPTED_COUNT = 10;

/** One of the newest memberships that have not ended, with all those of its student. */
function pickMembership({ view, today }: LibraryFixture, index: number, isEligible = (_) => true) {
  const candidates = view
    .listRecords('memberships')
    .filter(({ releasedOn, endDate }) => releasedOn === null && endDate >= today)
    .filter(isEligible);
  const membership = candidates[index % candidates.length];
  return (
    membership && { membership, all: view.listStudentRecords('memberships', membership.studentId) }
  );
}

function buildScheduleInput(library: LibraryFixture, membership, schedule, operation: Operation) {
  const seatId = library.view.listRecords('seats')[operation.seatIndex % 3].id;
  const hasSeatChange = operation.hour < 6 && membership.seatId !== null;
  return {
    studentId: membership.studentId,
    expectedMemberships: getExpectedMemberships(schedule.previous ?? []),
    ...(hasSeatChange && { seatChange: { fromSeatId: membership.seatId, toSeatId: seatId } }),
  };
}

function buildAddedDays(library: LibraryFixture, operation: Operation, kind: 'pause' | 'closure') {
  const picked = pickMembership(library, operation.recordIndex);
  if (!picked) return null;
  const startDate = addDaysToDate(picked.membership.startDate, operation.otherIndex % 5);
  const endDate = addDaysToDate(startDate, operation.dayCount % 6);
  const days = { id: randomUUID(), startDate, endDate, reason: 'Exam' };
  const isSeatKept = kind === 'closure' || operation.hour % 3 === 0;
  const schedule = schedulePause(picked.all, { ...days, kind, isSeatKept }, library.today);
  const input = buildScheduleInput(library, picked.membership, schedule, operation);
  return kind === 'closure'
    ? { type: 'addClosureDays', input: { ...input, closure: days } }
    : { type: 'pauseMembership', input: { ...input, pause: { ...days, isSeatKept } } };
}

function buildReturn(library: LibraryFixture, operation: Operation) {
  const picked = pickMembership(library, operation.recordIndex, ({ pauses }) => pauses?.length > 0);
  if (!picked) return null;
  const [pause] = picked.membership.pauses;
  const ending = {
    pauseId: pause.id,
    returnDate: addDaysToDate(pause.startDate, operation.otherIndex % 3),
  };
  const schedule = scheduleReturn(picked.all, ending, library.today);
  const input = buildScheduleInput(library, picked.membership, schedule, operation);
  return { type: 'endPause', input: { ...input, ...ending } };
}

/** An admission without a seat, or an edit that gives one up or takes one. */
function buildUnreservedChange(library: LibraryFixture, operation: Operation) {
  const { id: planId } = library.view.listRecords('plans').find(({ isUnreserved }) => isUnreserved);
  const picked = pickMembership(library, operation.recordIndex);
  if (!picked) return buildAdmission({ planId, seatId: null, startDate: library.today });
  const seatId = library.view.listRecords('seats')[operation.seatIndex % 3].id;
  const changes =
    picked.membership.seatId === null
      ? { planId: library.planId, seatId }
      : { planId, seatId: null };
  return {
    type: 'editMembership',
    input: { membershipId: picked.membership.id, changes: { ...changes, shiftIds: [] } },
  };
}

function buildPlanChange(library: LibraryFixture, operation: Operation) {
  const picked = pickMembership(library, operation.recordIndex);
  if (!picked) return null;
  const { studentId, startDate } = picked.membership;
  const plan = library.view.listRecords('plans')[operation.otherIndex % 3];
  const shifts = plan.type === 'shift' ? library.view.listRecords('shifts') : [];
  const shiftIds = shifts.slice(operation.hour % 2, 2).map(({ id }) => id);
  const seatId = plan.isUnreserved
    ? null
    : library.view.listRecords('seats')[operation.seatIndex % 3].id;
  const changeDate = addDaysToDate(startDate, operation.dayCount % 4);
  return buildChangeOfPlan(library, {
    studentId,
    changeDate,
    planId: plan.id,
    shiftIds,
    seatId,
  });
}

const BUILDERS = {
  planChange: buildPlanChange,
  pause: (library, operation) => buildAddedDays(library, operation, 'pause'),
  closure: (library, operation) => buildAddedDays(library, operation, 'closure'),
  return: buildReturn,
  unreserved: buildUnreservedChange,
};

function applyAnyOperation(library: LibraryFixture, operation: Operation) {
  if (!(operation.type in BUILDERS)) return applyOperation(library, operation);
  const mutation = BUILDERS[operation.type](library, operation);
  return mutation && library.applyMutation(mutation);
}

// The oracle enumerates every hour of every day, and uses none of the domain's overlap rules.

function listHours(library: LibraryFixture, shiftIds: string[]): Set<number> {
  const hours = new Set<number>();
  for (const shiftId of shiftIds) {
    const { startTime, endTime } = library.getRecord('shifts', shiftId);
    for (let hour = parseInt(startTime); hour !== parseInt(endTime); hour = (hour + 1) % 24)
      hours.add(hour);
  }
  return shiftIds.length > 0 ? hours : new Set(Array.from({ length: 24 }, (_, hour) => hour));
}

function listSeatedDays({ today }: LibraryFixture, { startDate, endDate, pauses = [] }): number[] {
  const firstMs = Math.max(Date.parse(startDate), Date.parse(today));
  const dayCount = (Date.parse(endDate) - firstMs) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => firstMs + index * DAY_MS).filter(
    (dayMs) =>
      !pauses.some(
        (pause) =>
          !pause.isSeatKept &&
          Date.parse(pause.startDate) <= dayMs &&
          dayMs <= Date.parse(pause.endDate),
      ),
  );
}

function countDoubleHolds(library: LibraryFixture): number {
  const seatHours = library.view
    .listRecords('memberships')
    .filter(({ releasedOn, seatId }) => releasedOn === null && seatId !== null)
    .flatMap((membership) => {
      const hours = [...listHours(library, membership.shiftIds)];
      const { label } = library.getRecord('seats', membership.seatId);
      return listSeatedDays(library, membership).flatMap((dayMs) =>
        hours.map((hour) => `${label}/${dayMs}/${hour}`),
      );
    });
  return seatHours.length - new Set(seatHours).size;
}

test('no sequence of mutations puts two students on one seat at one time', async () => {
  const types = [...SEAT_OPERATION_TYPES, ...Object.keys(BUILDERS)];
  const acceptedCounts = Object.fromEntries(types.map((type) => [type, 0]));
  const property = fc.asyncProperty(createOperationsArbitrary(types), async (operations) => {
    const library = await createContendedLibrary();
    await library.addPlan({ isUnreserved: true });
    for (const operation of operations) {
      if (!(await applyAnyOperation(library, operation))?.isAccepted) continue;
      acceptedCounts[operation.type] += 1;
      expect(countDoubleHolds(library)).toBe(0);
    }
  });

  await fc.assert(property, { seed: 20270110, numRuns: 300 });

  expect(types.filter((type) => acceptedCounts[type] < MIN_ACCEPTED_COUNT)).toEqual([]);
});
