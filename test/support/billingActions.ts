import { randomUUID } from 'node:crypto';

import {
  allocatePayment,
  createCorrection,
  createRefund,
  createVoid,
  createWaiver,
  getCorrectionTarget,
  getExpectedInvoice,
  getPaymentGroup,
  listRefundablePayments,
  type Allocation,
  type Mutation,
  type PaymentAct,
} from '../../src/domain';
import type { LibraryFixture } from './libraryFixture';

// Each function builds a mutation as its form does, from what `library` shows at the time.

export function addPaymentIds(allocations: Allocation[]) {
  return allocations.map((allocation) => ({ ...allocation, paymentId: randomUUID() }));
}

export function prepareCollection(
  { view, today }: LibraryFixture,
  studentId: string,
  amountPaise: number,
): Mutation<'collectPayment'> {
  const invoices = view.listStudentRecords('invoices', studentId);
  const allocations = addPaymentIds(allocatePayment(invoices, amountPaise));
  return {
    type: 'collectPayment',
    input: { studentId, mode: 'cash', paidOn: today, note: '', allocations },
  };
}

export function prepareRefund(
  library: LibraryFixture,
  invoiceId: string,
  amountPaise: number,
  paidOn = library.today,
) {
  const invoice = library.getRecord('invoices', invoiceId);
  const payments = library.view.listStudentRecords('payments', invoice.studentId);
  const refund = { id: randomUUID(), amountPaise, mode: 'cash', paidOn, note: '' } as const;
  return createRefund(invoice, listRefundablePayments(payments, invoiceId), refund);
}

export function prepareVoid({ view, today }: LibraryFixture, paymentId: string) {
  return createVoid(getPaymentGroup(view, today, paymentId), 'Entered twice');
}

export function prepareWaiver({ view }: LibraryFixture, studentId: string, amountPaise: number) {
  return createWaiver(studentId, view.listStudentRecords('invoices', studentId), amountPaise);
}

export function prepareCorrection(
  { view, today }: LibraryFixture,
  paymentId: string,
  changes: Partial<PaymentAct>,
) {
  const target = getCorrectionTarget(view, today, paymentId);
  const { paidOn, note } = target.group.payment;
  return createCorrection(target, { ...target.tender, paidOn, note, ...changes, id: randomUUID() });
}

export function prepareInvoiceEdit(
  library: LibraryFixture,
  invoiceId: string,
  amountPaise: number,
): Mutation<'editInvoice'> {
  const expectedInvoice = getExpectedInvoice(library.getRecord('invoices', invoiceId));
  return { type: 'editInvoice', input: { invoiceId, expectedInvoice, changes: { amountPaise } } };
}
