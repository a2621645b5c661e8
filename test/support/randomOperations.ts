import fc from 'fast-check';

import {
  addDaysToDate,
  getLaterDate,
  type CollectionName,
  type RecordTypes,
} from '../../src/domain';
import {
  buildAdmission,
  buildDeparture,
  buildPayment,
  buildRefund,
  buildRejoin,
  buildRenewal,
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from './libraryFixture';

export const SEAT_OPERATION_TYPES = [
  'admitStudent',
  'renewMembership',
  'editMembership',
  'moveStudent',
  'exchangeSeats',
  'markStudentLeft',
  'rejoinStudent',
  'resumeMembership',
  'editShift',
  'editSeat',
  'deleteStudent',
] as const;

export const MONEY_OPERATION_TYPES = [
  'collectPayment',
  'editInvoice',
  'voidPayment',
  'refundPayment',
] as const;

type OperationType = (typeof SEAT_OPERATION_TYPES | typeof MONEY_OPERATION_TYPES)[number];

/** The numbers choose among whichever records exist when the operation runs. */
const parametersArbitrary = fc.record({
  recordIndex: fc.nat(99),
  otherIndex: fc.nat(99),
  seatIndex: fc.nat(99),
  shiftIndex: fc.nat(3),
  startOffset: fc.integer({ min: -6, max: 12 }),
  dayCount: fc.integer({ min: 1, max: 15 }),
  hour: fc.nat(23),
  amountPaise: fc.integer({ min: 1, max: 900_00 }),
  elapsedDayCount: fc.constantFrom(0, 0, 0, 1, 2),
  /** How long the mutation waited in an offline queue. */
  syncDelayDayCount: fc.constantFrom(0, 0, 0, 2),
});

export type Operation = { type: OperationType } & (typeof parametersArbitrary extends fc.Arbitrary<
  infer Value
>
  ? Value
  : never);

export function createOperationsArbitrary(
  types: readonly OperationType[],
): fc.Arbitrary<Operation[]> {
  const operationArbitrary = fc
    .tuple(
      fc.constantFrom<OperationType>('admitStudent', 'admitStudent', ...types),
      parametersArbitrary,
    )
    .map(([type, parameters]) => ({ type, ...parameters }));
  return fc.array(operationArbitrary, { maxLength: 80, size: 'max' });
}

/** Three seats and three shifts, few enough that operations often compete for one. */
export async function createContendedLibrary(): Promise<LibraryFixture> {
  const library = await createLibraryFixture({ seatCount: 3 });
  await library.addShiftPlan();
  await library.addShift({ name: 'Night', startTime: '22:00', endTime: '06:00' });
  return library;
}

/** Returns `null` when the library has no record for the operation to act on. */
export function buildMutation(library: LibraryFixture, operation: Operation, today: string) {
  const { type, recordIndex, otherIndex, amountPaise } = operation;
  const { view } = library;

  /** Chooses among the newest records, which are the most likely to be current. */
  function pickRecord<Name extends CollectionName>(
    collectionName: Name,
    index: number,
  ): RecordTypes[Name] {
    const records = view.listRecords(collectionName).slice(-6);
    return records[index % records.length];
  }

  const seatId = pickRecord('seats', operation.seatIndex).id;
  const { shiftIndex } = operation;
  const shiftCount = otherIndex % 3 === 0 ? 2 : 1;
  const shiftIds = view
    .listRecords('shifts')
    .slice(shiftIndex, shiftIndex + shiftCount)
    .map(({ id }) => id);
  const planId = pickRecord('plans', shiftIds.length === 0 ? 0 : 1).id;
  const startDate = addDaysToDate(today, operation.startOffset);
  const endDate = addDaysToDate(startDate, operation.dayCount - 1);
  const booking = { planId, seatId, shiftIds, startDate, endDate };
  const enrolment = {
    ...booking,
    paidPaise: otherIndex % 2 === 0 ? amountPaise : 0,
    paidOn: today,
  };
  if (type === 'admitStudent')
    return buildAdmission({ ...enrolment, name: `Student ${recordIndex}` });

  const isReturning = type === 'rejoinStudent' || type === 'resumeMembership';
  const lastReleased = view
    .listRecords('memberships')
    .findLast(({ releasedOn }) => releasedOn !== null);
  const membership = isReturning ? lastReleased : pickRecord('memberships', recordIndex);
  if (!membership) return null;
  const { studentId } = membership;
  const occupant = { studentId, seatId: membership.seatId, shiftIds: membership.shiftIds };
  const other = pickRecord('memberships', otherIndex);
  const invoice = pickRecord('invoices', recordIndex);
  const payment = pickRecord('payments', recordIndex);
  const time = `${String(operation.hour).padStart(2, '0')}:00`;

  switch (type) {
    case 'renewMembership':
      return buildRenewal({ studentId, ...enrolment });
    case 'editMembership': {
      const edits = [{ startDate }, { endDate }, { seatId }, { planId, shiftIds }, booking];
      return {
        type,
        input: { membershipId: membership.id, changes: edits[otherIndex % edits.length] },
      };
    }
    case 'moveStudent':
      return { type, input: { occupant, target: { seatId, shiftIds } } };
    case 'exchangeSeats': {
      const second = { studentId: other.studentId, seatId: other.seatId, shiftIds: other.shiftIds };
      return { type, input: { first: occupant, second } };
    }
    case 'markStudentLeft':
      return buildDeparture(studentId);
    case 'rejoinStudent':
      return buildRejoin({ studentId, ...enrolment });
    case 'resumeMembership': {
      const paidPeriod = {
        startDate: getLaterDate(membership.startDate, today),
        endDate: membership.endDate,
      };
      const { input } = buildRejoin({
        studentId,
        ...booking,
        ...paidPeriod,
        planId: membership.planId,
        shiftIds: membership.shiftIds,
      });
      return { type, input: { studentId, mobile: input.mobile, membership: input.membership } };
    }
    case 'editShift': {
      const changes = otherIndex % 2 === 0 ? { startTime: time } : { endTime: time };
      return { type, input: { shiftId: pickRecord('shifts', recordIndex).id, changes } };
    }
    case 'editSeat': {
      const changes = { label: `A${otherIndex}`, isActive: otherIndex % 3 > 0 };
      return { type, input: { seatId, changes } };
    }
    case 'deleteStudent':
      return { type, input: { studentId } };
    case 'collectPayment':
      return buildPayment({
        studentId: invoice.studentId,
        invoiceId: invoice.id,
        amountPaise,
        paidOn: today,
      });
    case 'editInvoice': {
      const changes = otherIndex % 2 === 0 ? { amountPaise } : { discountPaise: amountPaise };
      return { type, input: { invoiceId: invoice.id, changes } };
    }
    case 'refundPayment':
      return buildRefund({
        invoiceId: invoice.id,
        amountPaise: Math.ceil(amountPaise / 3),
        paidOn: today,
      });
    case 'voidPayment':
      return payment ? buildVoid(payment.id) : null;
  }
}

/** Advances the library's date and applies the operation. Resolves with `null` when it is skipped. */
export async function applyOperation(library: LibraryFixture, operation: Operation) {
  library.today = addDaysToDate(library.today, operation.elapsedDayCount);
  const today = addDaysToDate(library.today, -operation.syncDelayDayCount);
  const mutation = buildMutation(library, operation, today);
  return mutation && library.applyMutation(mutation, { today });
}
