import { randomInt, randomUUID } from 'node:crypto';

import {
  calculateEndDate,
  toShiftIds,
  type Enrolment,
  type LocalDate,
  type Member,
  type Mutation,
  type MutationInput,
  type PaymentFields,
  type PaymentMode,
  type Permission,
  type StudentFields,
} from '../../src/domain';

// Each builder returns `{ type, input }` with new record ids, for any backend to apply.

export const TEST_DATE: LocalDate = '2027-01-10';

/** An owner, unless `overrides` say otherwise. */
export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    libraryId: '00000000-0000-4000-8000-000000000001',
    libraryName: 'North Hall',
    userId: 'owner',
    displayName: 'Owner',
    email: 'owner@example.com',
    role: 'owner',
    permissions: [],
    status: 'active',
    ...overrides,
  };
}

export function buildManager(permissions: Permission[], overrides: Partial<Member> = {}): Member {
  return buildMember({
    userId: 'manager',
    displayName: 'Manager',
    email: 'manager@example.com',
    role: 'manager',
    permissions,
    ...overrides,
  });
}

/** A full-day plan of 30 days at ₹800. */
export function buildPlan(overrides: Partial<MutationInput<'addPlan'>> = {}): Mutation<'addPlan'> {
  const id = randomUUID();
  return {
    type: 'addPlan',
    input: {
      id,
      // A library's plans have unique names.
      name: `Plan ${id.slice(0, 8)}`,
      type: 'full_day',
      unitCount: 30,
      durationUnit: 'day',
      pricePaise: 800_00,
      shiftPricesPaise: {},
      registrationFeePaise: 0,
      ...overrides,
    },
  };
}

export function buildShift(
  overrides: Partial<MutationInput<'addShift'>> = {},
): Mutation<'addShift'> {
  return {
    type: 'addShift',
    input: {
      id: randomUUID(),
      name: 'Morning',
      startTime: '06:00',
      endTime: '14:00',
      ...overrides,
    },
  };
}

export function buildSeats(labels: string[]): Mutation<'addSeats'> {
  return {
    type: 'addSeats',
    input: { seats: labels.map((label) => ({ id: randomUUID(), label })) },
  };
}

export function buildTemplate(
  overrides: Partial<MutationInput<'addTemplate'>> = {},
): Mutation<'addTemplate'> {
  return {
    type: 'addTemplate',
    input: {
      id: randomUUID(),
      title: 'Fee due',
      body: 'Hello {name}, {due} is due.',
      purpose: 'feeDue',
      ...overrides,
    },
  };
}

/** ₹1,000 of rent in cash on `TEST_DATE`. */
export function buildExpense(
  overrides: Partial<MutationInput<'addExpense'>> = {},
): Mutation<'addExpense'> {
  return {
    type: 'addExpense',
    input: {
      id: randomUUID(),
      date: TEST_DATE,
      category: 'rent',
      amountPaise: 1_000_00,
      mode: 'cash',
      note: '',
      ...overrides,
    },
  };
}

/** The defaults are a full day for 30 days from `TEST_DATE`, at ₹800 and unpaid. */
export interface EnrolmentFixture {
  planId: string;
  seatId: string | null;
  /** Short for `shiftIds` of one shift. */
  shiftId?: string | null;
  shiftIds?: string[];
  startDate?: LocalDate;
  endDate?: LocalDate;
  feePaise?: number;
  registrationFeePaise?: number;
  discountPaise?: number;
  paidPaise?: number;
  mode?: PaymentMode;
  paidOn?: LocalDate;
}

export type AdmissionFixture = EnrolmentFixture & Partial<StudentFields>;

export function buildEnrolment({
  planId,
  seatId,
  shiftId = null,
  shiftIds = toShiftIds(shiftId),
  startDate = TEST_DATE,
  endDate = calculateEndDate(startDate, { unitCount: 30, durationUnit: 'day' }),
  feePaise = 800_00,
  registrationFeePaise = 0,
  discountPaise = 0,
  paidPaise = 0,
  mode = 'cash',
  paidOn = TEST_DATE,
}: EnrolmentFixture): Enrolment {
  return {
    membership: { id: randomUUID(), planId, seatId, shiftIds, startDate, endDate },
    invoice: { id: randomUUID(), feePaise, registrationFeePaise, discountPaise },
    payment:
      paidPaise > 0 ? { id: randomUUID(), amountPaise: paidPaise, mode, paidOn, note: '' } : null,
  };
}

function generateMobile(): string {
  return String(randomInt(9_000_000_000, 10_000_000_000));
}

export function buildAdmission({
  name = 'Student A',
  mobile = generateMobile(),
  altMobile = '',
  address = '',
  photoPath = null,
  ...enrolment
}: AdmissionFixture): Mutation<'admitStudent'> {
  const student = { id: randomUUID(), name, mobile, altMobile, address, photoPath };
  return { type: 'admitStudent', input: { student, ...buildEnrolment(enrolment) } };
}

/** The default period follows that of a default admission. */
export function buildRenewal(
  fixture: EnrolmentFixture & { studentId: string },
): Mutation<'renewMembership'> {
  const enrolment = buildEnrolment({ startDate: '2027-02-09', ...fixture });
  return { type: 'renewMembership', input: { studentId: fixture.studentId, ...enrolment } };
}

export function buildRejoin({
  studentId,
  mobile = generateMobile(),
  ...enrolment
}: EnrolmentFixture & { studentId: string; mobile?: string }): Mutation<'rejoinStudent'> {
  return { type: 'rejoinStudent', input: { studentId, mobile, ...buildEnrolment(enrolment) } };
}

/** Marks a student as left, and keeps the dues. */
export function buildDeparture(studentId: string): Mutation<'markStudentLeft'> {
  return { type: 'markStudentLeft', input: { studentId, waivers: [] } };
}

export type PaymentFixture = Partial<PaymentFields> & {
  invoiceId: string;
  amountPaise: number;
  id?: string;
};

/** One payment on one invoice, in cash on `TEST_DATE`. */
export function buildPayment({
  studentId,
  invoiceId,
  amountPaise,
  id: paymentId = randomUUID(),
  mode = 'cash',
  paidOn = TEST_DATE,
  note = '',
}: PaymentFixture & { studentId: string }): Mutation<'collectPayment'> {
  const allocations = [{ paymentId, invoiceId, amountPaise }];
  return { type: 'collectPayment', input: { studentId, mode, paidOn, note, allocations } };
}

export function buildRefund({
  invoiceId,
  amountPaise,
  id = randomUUID(),
  mode = 'cash',
  paidOn = TEST_DATE,
  note = '',
}: PaymentFixture): Mutation<'refundPayment'> {
  return { type: 'refundPayment', input: { id, invoiceId, amountPaise, mode, paidOn, note } };
}

export function buildVoid(paymentId: string, reason = 'Entered twice'): Mutation<'voidPayment'> {
  return { type: 'voidPayment', input: { paymentId, reason } };
}
