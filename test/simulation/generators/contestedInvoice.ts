import {
  allocateRefund,
  calculateInvoiceDue,
  getExpectedInvoice,
  listRefundablePayments,
  type Mutation,
} from '../../../src/domain';
import { buildPayment, buildRefund } from '../../support/mutationBuilders';
import type { UserContext } from './userContext';

// Every phone picks the same invoice, so that their entries conflict.

function findInvoice({ view }: UserContext) {
  const invoices = view.listRecords('invoices').filter((invoice) => !invoice.cancelledOn);
  const numbered = invoices.filter(({ receiptNo, amountPaise }) => receiptNo && amountPaise > 0);
  return numbered.sort((first, second) => first.receiptNo - second.receiptNo)[0];
}

export function generateFullPayment(context: UserContext): Mutation | undefined {
  const invoice = findInvoice(context);
  const amountPaise = invoice ? calculateInvoiceDue(invoice) : 0;
  if (amountPaise === 0) return undefined;
  const { studentId, id: invoiceId } = invoice;
  return buildPayment({ studentId, invoiceId, amountPaise, paidOn: context.today });
}

export function generateFullRefund(context: UserContext): Mutation | undefined {
  const invoice = findInvoice(context);
  if (!invoice?.paidPaise) return undefined;
  const { studentId, id: invoiceId, paidPaise: amountPaise } = invoice;
  const payments = context.view.listStudentRecords('payments', studentId);
  const { type, input } = buildRefund({ invoiceId, amountPaise, paidOn: context.today });
  const refundParts = allocateRefund(listRefundablePayments(payments, invoiceId), amountPaise);
  return { type, input: { ...input, refundParts, expectedInvoice: getExpectedInvoice(invoice) } };
}

export function generateInvoiceEdit(context: UserContext): Mutation | undefined {
  const invoice = findInvoice(context);
  if (!invoice) return undefined;
  const changes = { amountPaise: context.random.nextInteger(600, 999) * 100 };
  const input = { invoiceId: invoice.id, expectedInvoice: getExpectedInvoice(invoice), changes };
  return { type: 'editInvoice', input };
}
