import { calculateInvoiceDue } from '../../../src/domain';
import { buildPayment, buildRefund, buildVoid } from '../../support/mutationBuilders';
import type { UserContext, WeightedGenerator } from './userContext';

function generatePayment({ random, view, today }: UserContext) {
  const invoice = random.pickItem(view.listRecords('invoices').filter(calculateInvoiceDue));
  if (!invoice) return undefined;
  const amountPaise = Math.min(calculateInvoiceDue(invoice), random.pickItem([100_00, 800_00]));
  const { studentId, id: invoiceId } = invoice;
  return buildPayment({ studentId, invoiceId, amountPaise, paidOn: today });
}

function generateReversal({ random, view, today }: UserContext) {
  const payment = random.pickItem(view.listRecords('payments'));
  if (!payment) return undefined;
  return random.nextBoolean()
    ? buildVoid(payment.id)
    : buildRefund({ invoiceId: payment.invoiceId, amountPaise: 100_00, paidOn: today });
}

export const BILLING_GENERATORS: WeightedGenerator[] = [
  [4, generatePayment],
  [2, generateReversal],
];
