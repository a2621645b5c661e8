import {
  addDaysToDate,
  buildCancellation,
  getEditedMembership,
  getExpectedInvoice,
  getMembershipFields,
  getResumablePeriods,
  getResumedBookings,
  getSaleTerms,
  getStudentRecords,
  hasAccess,
  isUnreleased,
  quoteSale,
  type Membership,
  type SettlementChoice,
} from '../../../src/domain';
import { buildEnrolment, buildRenewal } from '../../support/mutationBuilders';
import type { UserContext, WeightedGenerator } from './userContext';

export function pickMembership({ random, view }: UserContext) {
  return random.pickItem(view.listRecords('memberships').filter(isUnreleased));
}

/** Sells one to three periods at the quoted price, and now and then agrees another price. */
export function generateRenewalOf(context: UserContext, membership: Membership | undefined) {
  const { random, view, member } = context;
  const plan = view.getRecord('plans', membership?.planId);
  if (!plan) return undefined;
  const { studentId, planId, seatId, shiftIds } = membership;
  const startDate = addDaysToDate(membership.endDate, 1);
  const terms = getSaleTerms(view, studentId, { plan, shiftIds, startDate });
  const quote = quoteSale(terms, { periodCount: random.pickItem([1, 1, 2, 3]) });
  const { endDate, feePaise, lockerCharge } = quote;
  const renewal = buildRenewal({
    studentId,
    planId,
    seatId,
    shiftIds,
    startDate,
    endDate,
    feePaise,
  });
  if (lockerCharge) renewal.input.invoice.charges = [lockerCharge];
  if (hasAccess(member, 'fees') && random.nextBoolean(0.4)) {
    const pricePaise = random.pickItem([null, 450_00, 700_00]);
    renewal.input.agreedPrice = { pricePaise, expectedPaise: quote.agreedPricePaise };
  }
  return renewal;
}

function generateMembershipEdit(context: UserContext) {
  const { random, view, today } = context;
  const membershipId = pickMembership(context)?.id;
  if (!membershipId) return undefined;
  const { membership, invoice, renewalsOnSeat } = getEditedMembership(view, today, membershipId);
  const edit = random.pickItem([
    { changes: { endDate: addDaysToDate(membership.endDate, random.nextInteger(-5, 5)) } },
    {
      changes: { seatId: random.pickItem(view.listRecords('seats')).id },
      movedRenewalIds: renewalsOnSeat.map(({ id }) => id),
    },
    {
      changes: {},
      ...(invoice && {
        invoiceAmountPaise: invoice.amountPaise + 100_00,
        expectedInvoice: getExpectedInvoice(invoice),
      }),
    },
  ]);
  const expectedMembership = getMembershipFields(membership);
  return { type: 'editMembership', input: { membershipId, expectedMembership, ...edit } };
}

export function generateCancellation({ random, view, today }: UserContext, membership: Membership) {
  const choice = random.pickItem<SettlementChoice>([
    { kind: 'void' },
    { kind: 'refund', id: random.generateId(), mode: 'cash', paidOn: today },
  ]);
  return buildCancellation(getStudentRecords(view, membership.studentId), membership, choice);
}

function generateMembershipCancellation(context: UserContext) {
  const membership = pickMembership(context);
  if (!membership) return undefined;
  const input = { studentId: membership.studentId, ...generateCancellation(context, membership) };
  return { type: 'cancelMembership', input };
}

/** Resumes the billed days of a left student, or else sells them a new membership. */
function generateReturn({ random, view, member, today }: UserContext) {
  const student = random.pickItem(
    view.listRecords('students').filter(({ leftAt, isErased }) => leftAt !== null && !isErased),
  );
  const previous = student && random.pickItem(getStudentRecords(view, student.id).memberships);
  if (!previous) return undefined;
  const { id: studentId, mobile, leftAt } = student;
  const returning = { studentId, mobile, expectedStudent: { mobile, leftAt } };
  const { planId, seatId, shiftIds } = previous;

  const periods = getResumablePeriods(view, today, studentId);
  const [membership, ...renewals] = getResumedBookings(view, today, { periods, seatId }).map(
    ({ period, fields }) => ({
      id: random.generateId(),
      ...fields,
      ...(hasAccess(member, 'fees') && { restoredDuePaise: period.restoredDuePaise }),
    }),
  );
  if (membership && random.nextBoolean()) {
    return { type: 'resumeMembership', input: { ...returning, membership, renewals } };
  }
  const enrolment = buildEnrolment({ planId, seatId, shiftIds, startDate: today });
  return { type: 'rejoinStudent', input: { ...returning, ...enrolment } };
}

export const MEMBERSHIP_GENERATORS: WeightedGenerator[] = [
  [2, (context) => generateRenewalOf(context, pickMembership(context))],
  [1, generateMembershipEdit],
  [1, generateMembershipCancellation],
  [2, generateReturn],
];
