import { randomUUID } from 'node:crypto';

import { addDaysToDate, getMembershipFields, type Mutation } from '../../../src/domain';
import { buildAdmission, buildPlan, buildSeats } from '../mutationBuilders';
import { buildLockerLoan, buildLockers } from '../pauseActions';

/** One student's pause, closure, change of plan and locker, on a seat and plans of their own. */
export function listPauseMutations({ today }: { today: string }): Mutation[] {
  const getDate = (dayCount: number) => addDaysToDate(today, dayCount);
  const [plan, higherPricedPlan] = [buildPlan(), buildPlan({ pricePaise: 1_100_00 })];
  const seats = buildSeats(['Window']);
  const seatId = seats.input.seats[0].id;
  const admission = buildAdmission({
    name: 'Esha',
    planId: plan.input.id,
    seatId,
    startDate: today,
  });
  const { student, membership } = admission.input;
  const studentId = student.id;
  const getScheduleInput = (dayCount: number) => ({
    studentId,
    expectedMemberships: [{ id: membership.id, endDate: getDate(dayCount) }],
  });
  const pause = {
    id: randomUUID(),
    startDate: getDate(1),
    endDate: getDate(10),
    reason: 'Private note',
  };
  const closure = {
    id: randomUUID(),
    startDate: getDate(12),
    endDate: getDate(12),
    reason: 'Holi',
  };
  const lockers = buildLockers(['L1', 'L2']);
  const [lockerId, spareLockerId] = lockers.input.lockers.map(({ id }) => id);
  const expectedFields = { label: 'L1', pricePaise: 100_00 };
  return [
    plan,
    higherPricedPlan,
    seats,
    admission,
    {
      type: 'pauseMembership',
      input: { ...getScheduleInput(29), pause: { ...pause, isSeatKept: true } },
    },
    {
      type: 'endPause',
      input: { ...getScheduleInput(39), pauseId: pause.id, returnDate: getDate(6) },
    },
    { type: 'addClosureDays', input: { ...getScheduleInput(34), closure } },
    {
      type: 'changePlan',
      input: {
        studentId,
        membershipId: membership.id,
        expectedMembership: { ...getMembershipFields(membership), endDate: getDate(35) },
        expectedInvoice: { amountPaise: 800_00, discountPaise: 0, paidPaise: 0 },
        newMembershipId: randomUUID(),
        changeDate: getDate(21),
        booking: { planId: higherPricedPlan.input.id, shiftIds: [], seatId },
        differencePaise: 150_00,
        refund: null,
      },
    },
    lockers,
    { type: 'editLocker', input: { lockerId, changes: { pricePaise: 120_00 }, expectedFields } },
    { type: 'deleteLocker', input: { lockerId: spareLockerId } },
    buildLockerLoan(lockerId, studentId),
    { type: 'returnLocker', input: { studentId, lockerId, expectedGivenOn: today } },
    buildLockerLoan(lockerId, studentId),
  ];
}
