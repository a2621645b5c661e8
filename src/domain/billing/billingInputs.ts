import type { Mutation } from '../mutations/registry';
import { getExpectedInvoice } from './invoiceChanges';
import {
  calculateInvoiceDue,
  distributeAmount,
  listOpenInvoices,
  type Allocation,
} from './invoices';
import type { PaymentGroup } from './paymentGroups';
import type { Invoice, PaymentFields } from './records';
import { allocateRefund, type RefundablePayment } from './refunds';

// Each function puts what the user sees into the input, as the mutation's precondition.

export function createWaiver(
  studentId: string,
  invoices: readonly Invoice[],
  amountPaise: number,
): Mutation<'waiveDues'> {
  const dues = listOpenInvoices(invoices).map((invoice) => ({
    invoiceId: invoice.id,
    amountPaise: calculateInvoiceDue(invoice),
    expectedInvoice: getExpectedInvoice(invoice),
  }));
  return { type: 'waiveDues', input: { studentId, waivers: distributeAmount(dues, amountPaise) } };
}

export function createVoid(
  { payment, parts, amountPaise }: PaymentGroup,
  reason: string,
): Mutation<'voidPayment'> {
  const refundedInvoice = payment.kind === 'refund' ? parts[0]?.invoice : undefined;
  return {
    type: 'voidPayment',
    input: {
      paymentId: payment.id,
      reason,
      expectedAmountPaise: amountPaise,
      ...(refundedInvoice && { expectedInvoice: getExpectedInvoice(refundedInvoice) }),
    },
  };
}

/** The refund returns `refundablePayments` in their order. */
export function createRefund(
  invoice: Invoice,
  refundablePayments: readonly RefundablePayment[],
  refund: PaymentFields & { id: string },
): Mutation<'refundPayment'> {
  return {
    type: 'refundPayment',
    input: {
      ...refund,
      invoiceId: invoice.id,
      refundParts: allocateRefund(refundablePayments, refund.amountPaise),
      expectedInvoice: getExpectedInvoice(invoice),
    },
  };
}

export function createCorrection(
  { student, payment, amountPaise }: PaymentGroup,
  { mode, paidOn, note }: Omit<PaymentFields, 'amountPaise'>,
  allocations: (Allocation & { paymentId: string })[],
): Mutation<'correctPayment'> {
  return {
    type: 'correctPayment',
    input: {
      studentId: student.id,
      paymentId: payment.id,
      expectedAmountPaise: amountPaise,
      mode,
      paidOn,
      note,
      allocations,
    },
  };
}
