import type { Mutation } from '../mutations/registry';
import { buildCollection } from './collecting/collection';
import { allocateRefund, type Refund, type RefundablePayment } from './corrections/refunds';
import { getExpectedInvoice } from './invoices/invoiceChanges';
import { calculateInvoiceDue, distributeAmount, listOpenInvoices } from './invoices/invoices';
import type { PaymentAct } from './payments/paymentAct';
import {
  allocateCorrection,
  type CorrectionTarget,
  type PaymentGroup,
} from './payments/paymentGroups';
import type { Invoice, PaymentFields } from './records';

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
  refund: Omit<Refund, 'refundParts'>,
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
  target: CorrectionTarget,
  payment: PaymentFields & Pick<PaymentAct, 'id' | 'upiPaise'>,
): Mutation<'correctPayment'> {
  const { group } = target;
  const act = { ...payment, ...allocateCorrection(target, payment.amountPaise) };
  return {
    type: 'correctPayment',
    input: {
      ...buildCollection(group.student.id, act),
      paymentId: group.payment.id,
      expectedAmountPaise: group.amountPaise,
    },
  };
}
