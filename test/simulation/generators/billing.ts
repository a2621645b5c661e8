import { randomUUID } from 'node:crypto';

import {
  allocatePayment,
  calculateInvoiceDue,
  createCorrection,
  createRefund,
  createVoid,
  createWaiver,
  getCorrectionTarget,
  getPaymentGroup,
  listRefundablePayments,
  sumInvoiceDues,
  type Mutation,
} from '../../../src/domain';
import { addPaymentIds } from '../../support/billingActions';
import type { UserContext, WeightedGenerator } from './userContext';

/** The invoices of one student who has a due, and a part or all of that due. */
function pickDue({ random, view }: UserContext) {
  const invoice = random.pickItem(view.listRecords('invoices').filter(calculateInvoiceDue));
  if (!invoice) return undefined;
  const { studentId } = invoice;
  const invoices = view.listStudentRecords('invoices', studentId);
  const amountPaise = Math.min(sumInvoiceDues(invoices), random.pickItem([100_00, 1_000_00]));
  return { studentId, invoices, amountPaise };
}

function generatePayment(userContext: UserContext): Mutation | undefined {
  const due = pickDue(userContext);
  if (!due) return undefined;
  const allocations = addPaymentIds(allocatePayment(due.invoices, due.amountPaise));
  const fields = { mode: 'cash', paidOn: userContext.today, note: '' } as const;
  return { type: 'collectPayment', input: { ...fields, studentId: due.studentId, allocations } };
}

function generateWaiver(userContext: UserContext) {
  const due = pickDue(userContext);
  return due && createWaiver(due.studentId, due.invoices, due.amountPaise);
}

function generateVoid({ random, view, today }: UserContext) {
  const payment = random.pickItem(view.listRecords('payments'));
  const group = payment && getPaymentGroup(view, today, payment.id);
  return group ? createVoid(group, 'Entered twice') : undefined;
}

function generateRefund({ random, view, today }: UserContext) {
  const invoice = random.pickItem(
    view.listRecords('invoices').filter(({ paidPaise }) => paidPaise),
  );
  if (!invoice) return undefined;
  const payments = view.listStudentRecords('payments', invoice.studentId);
  const amountPaise = Math.min(invoice.paidPaise, random.pickItem([100_00, 800_00]));
  const refund = { id: randomUUID(), amountPaise, mode: 'cash', paidOn: today, note: '' } as const;
  return createRefund(invoice, listRefundablePayments(payments, invoice.id), refund);
}

function generateCorrection({ random, view, today }: UserContext) {
  const payment = random.pickItem(view.listRecords('payments'));
  const target = payment && getCorrectionTarget(view, today, payment.id);
  if (!target) return undefined;
  const amountPaise = random.pickItem([50_00, target.tender.amountPaise, target.maximumPaise]);
  const { paidOn, note } = payment;
  return createCorrection(target, { id: randomUUID(), amountPaise, mode: 'upi', paidOn, note });
}

export const BILLING_GENERATORS: WeightedGenerator[] = [
  [4, generatePayment],
  [1, generateWaiver],
  [1, generateVoid],
  [1, generateRefund],
  [1, generateCorrection],
];
