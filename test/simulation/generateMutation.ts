import {
  addDaysToDate,
  calculateInvoiceDue,
  hasAccess,
  isUnreleased,
  type LibraryView,
  type LocalDate,
  type Member,
  type Mutation,
} from '../../src/domain';
import {
  buildAdmission,
  buildDeparture,
  buildExpense,
  buildPayment,
  buildRefund,
  buildRenewal,
  buildVoid,
} from '../support/mutationBuilders';
import type { Random } from './random';

export interface UserContext {
  random: Random;
  view: LibraryView;
  member: Member;
  today: LocalDate;
}

/** Few seats and few mobile numbers, so that the phones often conflict. */
export function generateAdmission({ random, view, member, today }: UserContext): Mutation {
  const plan = random.pickItem(view.listRecords('plans'));
  const shiftId = plan.type === 'shift' ? random.pickItem(view.listRecords('shifts')).id : null;
  return buildAdmission({
    name: `Student ${random.generateId()}`,
    mobile: String(9_000_000_000 + random.nextInteger(0, 25)),
    planId: plan.id,
    seatId: random.pickItem(view.listRecords('seats')).id,
    shiftId,
    startDate: today,
    paidOn: today,
    paidPaise: hasAccess(member, 'fees') ? random.pickItem([0, 300_00, 800_00]) : 0,
  });
}

export function generateExpense({ random, today }: UserContext): Mutation {
  return buildExpense({ date: addDaysToDate(today, -random.nextInteger(0, 40)) });
}

function pickMembership({ random, view }: UserContext) {
  return random.pickItem(view.listRecords('memberships').filter(isUnreleased));
}

function pickOccupant(context: UserContext) {
  const membership = pickMembership(context);
  if (!membership) return undefined;
  return {
    studentId: membership.studentId,
    seatId: membership.seatId,
    shiftId: membership.shiftId,
  };
}

function generatePayment({ random, view, today }: UserContext) {
  const invoice = random.pickItem(view.listRecords('invoices').filter(calculateInvoiceDue));
  if (!invoice) return undefined;
  const amountPaise = Math.min(calculateInvoiceDue(invoice), random.pickItem([100_00, 800_00]));
  const { studentId, id: invoiceId } = invoice;
  return buildPayment({ studentId, invoiceId, amountPaise, paidOn: today });
}

function generateRenewal(context: UserContext) {
  const membership = pickMembership(context);
  if (!membership) return undefined;
  const { studentId, planId, seatId, shiftId, endDate } = membership;
  return buildRenewal({ studentId, planId, seatId, shiftId, startDate: addDaysToDate(endDate, 1) });
}

function generateReversal({ random, view, today }: UserContext) {
  const payment = random.pickItem(view.listRecords('payments'));
  if (!payment) return undefined;
  return random.nextBoolean()
    ? buildVoid(payment.id)
    : buildRefund({ invoiceId: payment.invoiceId, amountPaise: 100_00, paidOn: today });
}

function generateStudentChange({ random, view }: UserContext) {
  const studentId = random.pickItem(view.listRecords('students'))?.id;
  if (!studentId) return undefined;
  return random.pickItem([
    { type: 'editStudent', input: { studentId, changes: { address: random.generateId() } } },
    { type: 'deleteStudent', input: { studentId } },
    buildDeparture(studentId),
  ]);
}

function generateErasure({ random, view }: UserContext) {
  const students = view.listRecords('students').filter(({ isErased }) => !isErased);
  const leftStudent = random.pickItem(students.filter(({ leftAt }) => leftAt !== null));
  if (leftStudent) return { type: 'eraseStudent', input: { studentId: leftStudent.id } };
  return students.length > 0 ? buildDeparture(random.pickItem(students).id) : undefined;
}

function generateRelocation(context: UserContext) {
  const { random, view } = context;
  const [first, second] = [pickOccupant(context), pickOccupant(context)];
  if (!first) return undefined;
  if (random.nextBoolean()) return { type: 'exchangeSeats', input: { first, second } };
  const seatId = random.pickItem(view.listRecords('seats')).id;
  return {
    type: 'moveStudent',
    input: { occupant: first, target: { seatId, shiftId: first.shiftId } },
  };
}

function generateLibraryEdit({ random }: UserContext) {
  return { type: 'editLibrary', input: { changes: { name: random.generateId() } } };
}

const GENERATORS = [
  ...Array(4).fill(generateAdmission),
  ...Array(4).fill(generatePayment),
  ...Array(2).fill(generateExpense),
  ...Array(2).fill(generateStudentChange),
  ...Array(2).fill(generateRelocation),
  ...Array(3).fill(generateErasure),
  generateRenewal,
  generateReversal,
  generateLibraryEdit,
];

/** A mutation that a user could make from what the phone shows. */
export function generateMutation(context: UserContext): Mutation {
  return context.random.pickItem(GENERATORS)(context) ?? generateAdmission(context);
}
