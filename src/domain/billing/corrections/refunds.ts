import { z } from 'zod';

import { idSchema } from '../../common/fieldSchemas';
import { LIMITS } from '../../common/limits';
import { sumAmounts } from '../../common/sums';
import type { MutationContext } from '../../mutations/definition';
import { rejectWith, type Rejected } from '../../mutations/rejections';
import type { RecordChange } from '../../records';
import { changeInvoice } from '../invoices/invoiceChanges';
import {
  calculateInvoiceOverpayment,
  comparePayments,
  distributeAmount,
} from '../invoices/invoices';
import { checkPaymentDate } from '../payments/paymentDates';
import { createPayment, isVoided } from '../payments/payments';
import {
  PAYMENT_MODES,
  paymentFieldsSchema,
  refundPartSchema,
  type Invoice,
  type Payment,
  type RefundPart,
} from '../records';

export const refundSchema = paymentFieldsSchema.extend({
  id: idSchema,
  /** With `advance`, the money stays with the library as the student's advance. */
  mode: z.enum([...PAYMENT_MODES, 'advance']),
  /** Absent from an entry of release 1.0, which returns the newest payments. */
  refundParts: z.array(refundPartSchema).min(1).max(LIMITS.invoicesPerMutation).optional(),
});

export type Refund = z.infer<typeof refundSchema>;

export interface RefundablePayment {
  payment: Payment;
  /** What has not been returned yet. */
  amountPaise: number;
}

/** A refund starts in the mode of its payment. What a deposit paid is returned in cash. */
export function getRefundMode(payment: Payment | undefined): Refund['mode'] {
  return !payment || payment.mode === 'deposit' ? 'cash' : payment.mode;
}

/** The refunds in `payments` that return some of `paymentId`, without voided ones. */
export function listRefundsOf(payments: readonly Payment[], paymentId: string): Payment[] {
  return payments.filter(
    (entry) => !isVoided(entry) && entry.refundParts?.some((part) => part.paymentId === paymentId),
  );
}

/** Newest first. The amounts add up to the invoice's `paidPaise`. */
export function listRefundablePayments(
  studentPayments: readonly Payment[],
  invoiceId: string,
): RefundablePayment[] {
  const entries = studentPayments.filter(
    (entry) => entry.invoiceId === invoiceId && !isVoided(entry),
  );
  const refunds = entries.filter(({ kind }) => kind === 'refund');
  const refundParts = refunds.flatMap((refund) => refund.refundParts ?? []);
  const payments = entries.filter(({ kind }) => kind === 'payment');
  payments.sort((first, second) => comparePayments(second, first));

  // Refunds that name no payment come out of the newest ones.
  let unnamedPaise = sumAmounts(refunds) - sumAmounts(refundParts);
  const refundablePayments: RefundablePayment[] = [];
  for (const payment of payments) {
    const namedPaise = sumAmounts(refundParts.filter(({ paymentId }) => paymentId === payment.id));
    const deductedPaise = Math.min(unnamedPaise, payment.amountPaise - namedPaise);
    unnamedPaise -= deductedPaise;
    const amountPaise = payment.amountPaise - namedPaise - deductedPaise;
    if (amountPaise > 0) refundablePayments.push({ payment, amountPaise });
  }
  return refundablePayments;
}

/** Spreads `amountPaise` over `refundablePayments` in their order, as far as they reach. */
export function allocateRefund(
  refundablePayments: readonly RefundablePayment[],
  amountPaise: number,
): RefundPart[] {
  return distributeAmount(refundablePayments, amountPaise).map((share) => ({
    paymentId: share.payment.id,
    amountPaise: share.amountPaise,
  }));
}

/** Rejects a refund that names a payment which the server never accepted, or has since voided. */
export function checkRefundedPayments(
  studentPayments: readonly Payment[],
  { refundParts = [] }: Refund,
): Rejected | null {
  for (const { paymentId } of refundParts) {
    const payment = studentPayments.find(({ id }) => id === paymentId);
    if (!payment) return rejectWith({ code: 'refundedPaymentMissing' });
    if (payment.voided) return rejectWith({ code: 'alreadyVoided', voided: payment.voided });
  }
  return null;
}

function checkRefundParts(
  refundablePayments: readonly RefundablePayment[],
  refundParts: readonly RefundPart[],
  refund: Refund,
): Rejected | null {
  const paymentIds = new Set(refundParts.map(({ paymentId }) => paymentId));
  if (paymentIds.size < refundParts.length || sumAmounts(refundParts) !== refund.amountPaise) {
    return rejectWith({ code: 'invalidInput', path: 'refundParts', issue: { code: 'invalid' } });
  }
  for (const { paymentId, amountPaise } of refundParts) {
    const refundable = refundablePayments.find(({ payment }) => payment.id === paymentId);
    if (!refundable || amountPaise > refundable.amountPaise) {
      return rejectWith({ code: 'refundAbovePaid', paidPaise: refundable?.amountPaise ?? 0 });
    }
    const { paidOn } = refundable.payment;
    if (refund.paidOn < paidOn) return rejectWith({ code: 'refundBeforePayment', paidOn });
  }
  return null;
}

/** A refund never changes the due: the invoice's amount falls by the part that was not overpaid. */
export function refundInvoice(
  invoice: Invoice,
  studentPayments: readonly Payment[],
  refund: Refund,
  mutationContext: MutationContext,
): { isAccepted: true; invoice: Invoice; refundChange: RecordChange } | Rejected {
  const { id, amountPaise, mode, paidOn, note } = refund;
  const { paidPaise } = invoice;
  if (amountPaise > paidPaise) return rejectWith({ code: 'refundAbovePaid', paidPaise });
  const refundablePayments = listRefundablePayments(studentPayments, invoice.id);
  const refundParts = refund.refundParts ?? allocateRefund(refundablePayments, amountPaise);
  const rejected =
    checkRefundParts(refundablePayments, refundParts, refund) ??
    checkPaymentDate(paidOn, mutationContext, invoice.issuedOn);
  if (rejected) return rejected;

  const invoiceReductionPaise = Math.max(0, amountPaise - calculateInvoiceOverpayment(invoice));
  const refundChange = createPayment(
    {
      id,
      kind: 'refund',
      invoiceId: invoice.id,
      studentId: invoice.studentId,
      amountPaise,
      mode,
      paidOn,
      note,
      refundParts,
      invoiceReductionPaise,
      invoiceEditCount: invoice.amountEditCount ?? 0,
    },
    mutationContext,
  );
  const changes = {
    paidPaise: paidPaise - amountPaise,
    amountPaise: invoice.amountPaise - invoiceReductionPaise,
  };
  const refunded = changeInvoice(invoice, changes, 'refund', mutationContext);
  return { isAccepted: true, invoice: refunded, refundChange };
}
