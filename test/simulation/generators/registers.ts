import { addDaysToDate, hasAccess, type Mutation } from '../../../src/domain';
import { buildRenewal } from '../../support/mutationBuilders';
import { pickMembership } from './memberships';
import { generateAdmission } from './students';
import type { UserContext, WeightedGenerator } from './userContext';

/** An admission with a register's dates. Now and then the student has left, or has a deposit. */
function generateImportedStudent(context: UserContext) {
  const { random, member, today } = context;
  if (!hasAccess(member, 'owner')) return undefined;
  const { input } = generateAdmission(context) as Mutation<'admitStudent'>;
  const startDate = addDaysToDate(today, -random.nextInteger(0, 40));
  const depositPaise = random.pickItem([undefined, 100_00]);
  return {
    type: 'importStudent',
    input: {
      ...input,
      membership: { ...input.membership, startDate, endDate: addDaysToDate(startDate, 29) },
      payment: input.payment && {
        ...input.payment,
        paidOn: startDate,
        ...(depositPaise && { depositPaise }),
      },
      joinedOn: addDaysToDate(startDate, -90),
      issuedOn: startDate,
      seatAssignedOn: startDate < today ? today : null,
      leftAt: random.nextBoolean(0.2) ? today : null,
    },
  };
}

function generateImportedRenewal(context: UserContext) {
  const { random, member, today } = context;
  const membership = pickMembership(context);
  if (!membership || !hasAccess(member, 'owner')) return undefined;
  const { studentId, planId, seatId, shiftIds, endDate } = membership;
  const { input } = buildRenewal({
    ...{ studentId, planId, seatId, shiftIds },
    startDate: addDaysToDate(endDate, 1),
    paidOn: today,
    paidPaise: random.pickItem([0, 300_00]),
  });
  return { type: 'importRenewal', input: { ...input, issuedOn: today, seatAssignedOn: null } };
}

export const REGISTER_GENERATORS: WeightedGenerator[] = [
  [1, generateImportedStudent],
  [1, generateImportedRenewal],
];
