import { randomUUID } from 'node:crypto';

import { addDaysToDate, getMembershipFields, type Mutation } from '../../src/domain';
import {
  buildDeparture,
  buildEnrolment,
  buildExpense,
  buildPayment,
  buildPlan,
  buildRefund,
  buildRejoin,
  buildRenewal,
  buildSeats,
  buildShift,
  buildTemplate,
  buildVoid,
} from './mutationBuilders';
import { listCashMutations } from './mutations/cashMutations';
import { listEnquiryMutations } from './mutations/enquiryMutations';
import { listHallMutations } from './mutations/hallMutations';
import { listHeldMoneyMutations } from './mutations/heldMoneyMutations';
import { listPauseMutations } from './mutations/pauseMutations';
import type { SeededLibrary } from './seedLibrary';

function listCatalogueMutations(library: SeededLibrary): Mutation[] {
  const morning = buildShift();
  const evening = buildShift({ name: 'Evening', startTime: '14:00', endTime: '22:00' });
  const plan = buildPlan({ name: 'Trial' });
  const template = buildTemplate();
  const [expense, wrongExpense] = [1_000_00, 50_00].map((amountPaise) =>
    buildExpense({ date: library.today, amountPaise }),
  );
  const seatId = library.getSeatId('S5');
  return [
    { type: 'setFirstReceiptNo', input: { receiptNo: 101 } },
    {
      type: 'editLibrary',
      input: {
        changes: { name: 'South Hall', upiId: 'hall@example' },
        expectedFields: { name: 'North Hall', upiId: '' },
      },
    },
    buildSeats(['Cabin 1']),
    { type: 'editSeat', input: { seatId, changes: { isActive: false } } },
    { type: 'deleteSeat', input: { seatId } },
    morning,
    evening,
    { type: 'editShift', input: { shiftId: morning.input.id, changes: { endTime: '15:00' } } },
    { type: 'deleteShift', input: { shiftId: evening.input.id } },
    plan,
    { type: 'editPlan', input: { planId: plan.input.id, changes: { pricePaise: 100_00 } } },
    { type: 'deletePlan', input: { planId: plan.input.id } },
    template,
    { type: 'editTemplate', input: { templateId: template.input.id, changes: { title: 'Due' } } },
    { type: 'deleteTemplate', input: { templateId: template.input.id } },
    expense,
    wrongExpense,
    {
      type: 'editExpense',
      input: { expenseId: expense.input.id, changes: { note: 'Private note' } },
    },
    { type: 'deleteExpense', input: { expenseId: wrongExpense.input.id } },
  ];
}

function listStudentMutations(library: SeededLibrary): Mutation[] {
  const { planId, today } = library;
  const [s1, s2, s3, s4] = ['S1', 'S2', 'S3', 'S4'].map((label) => library.getSeatId(label));
  const asha = library.buildAdmission({ name: 'Asha', mobile: '9123400001', paidPaise: 500_00 });
  const bela = library.buildAdmission({ name: 'Bela', mobile: '9123400002', seatLabel: 'S2' });
  const chand = library.buildAdmission({ name: 'Chand', mobile: '9123400003', seatLabel: 'S3' });
  const dhruv = library.buildAdmission({ name: 'Dhruv', mobile: '9123400004', seatLabel: 'S4' });
  const [ashaId, belaId, chandId, dhruvId] = [asha, bela, chand, dhruv].map(
    ({ input }) => input.student.id,
  );
  const invoiceId = asha.input.invoice.id;
  const paymentId = randomUUID();
  const payment = { invoiceId, paidOn: today, note: 'Private note' };
  const renewalStart = addDaysToDate(today, 30);
  const renewal = { studentId: ashaId, planId, seatId: s1, startDate: renewalStart };
  const mistakenRenewal = buildRenewal(renewal);
  const { membership: resumed } = buildEnrolment({ planId, seatId: s4, startDate: today });
  return [
    asha,
    bela,
    chand,
    {
      type: 'importStudent',
      input: { ...dhruv.input, issuedOn: today, seatAssignedOn: null, leftAt: today },
    },
    { type: 'editStudent', input: { studentId: ashaId, changes: { address: 'Private address' } } },
    { type: 'recordReminder', input: { studentId: ashaId } },
    buildPayment({ ...payment, studentId: ashaId, id: paymentId, amountPaise: 300_00 }),
    buildVoid(paymentId, 'Private note'),
    {
      type: 'correctPayment',
      input: {
        ...buildPayment({ ...payment, studentId: ashaId, amountPaise: 500_00, mode: 'upi' }).input,
        paymentId: asha.input.payment.id,
        expectedAmountPaise: 500_00,
      },
    },
    {
      type: 'waiveDues',
      input: {
        studentId: ashaId,
        waivers: [
          {
            invoiceId,
            amountPaise: 20_00,
            expectedInvoice: { amountPaise: 800_00, discountPaise: 0, paidPaise: 500_00 },
          },
        ],
      },
    },
    buildRefund({ ...payment, amountPaise: 100_00 }),
    { type: 'editInvoice', input: { invoiceId, changes: { discountPaise: 50_00 } } },
    ...listHeldMoneyMutations(ashaId, today),
    mistakenRenewal,
    {
      type: 'cancelMembership',
      input: {
        studentId: ashaId,
        membershipId: mistakenRenewal.input.membership.id,
        expectedMembership: getMembershipFields(mistakenRenewal.input.membership),
        expectedInvoice: { amountPaise: 800_00, discountPaise: 0, paidPaise: 0 },
        settlement: null,
      },
    },
    buildRenewal(renewal),
    {
      type: 'exchangeSeats',
      input: {
        first: { studentId: ashaId, seatId: s1, shiftIds: [] },
        second: { studentId: belaId, seatId: s2, shiftIds: [] },
      },
    },
    {
      type: 'importRenewal',
      input: {
        ...buildRenewal({ ...renewal, studentId: chandId, seatId: chand.input.membership.seatId })
          .input,
        issuedOn: today,
        seatAssignedOn: null,
      },
    },
    { type: 'deleteStudent', input: { studentId: chandId } },
    {
      type: 'moveStudent',
      input: {
        occupant: { studentId: belaId, seatId: s1, shiftIds: [] },
        target: { seatId: s3, shiftIds: [] },
      },
    },
    {
      type: 'editMembership',
      input: { membershipId: bela.input.membership.id, changes: { endDate: renewalStart } },
    },
    buildDeparture(belaId),
    buildRejoin({ studentId: belaId, mobile: '9123400002', planId, seatId: s1, startDate: today }),
    {
      type: 'resumeMembership',
      input: { studentId: dhruvId, mobile: '9123400004', membership: resumed },
    },
    buildDeparture(dhruvId),
    { type: 'eraseStudent', input: { studentId: dhruvId } },
  ];
}

/** At least one valid mutation of each type, in an order that a new default library accepts. */
export function listEveryMutation(library: SeededLibrary): Mutation[] {
  return [
    ...listCatalogueMutations(library),
    ...listCashMutations(library),
    ...listHallMutations(library),
    ...listEnquiryMutations(library),
    ...listPauseMutations(library),
    ...listStudentMutations(library),
  ];
}
