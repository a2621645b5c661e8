import { listRefundablePayments } from '../billing/corrections/refunds';
import { getExpectedInvoice } from '../billing/invoices/invoiceChanges';
import { getEarlierDate, type LocalDate } from '../common/dates';
import { sumAmounts, sumValues } from '../common/sums';
import { getHeldBalances } from '../heldMoney/heldBalances';
import { findMembershipInvoice } from '../memberships/memberships';
import type { Mutation, MutationInput } from '../mutations/registry';
import type { LibraryView } from '../view/LibraryView';
import { calculateUnrecordedPaise } from './movedMoney';
import type { RejectedPayment } from './records';

export type PayoutRecording = Mutation<'recordRejectedExpense' | 'recordRejectedRefund'>;

type RefundFields = Pick<MutationInput<'recordRejectedRefund'>, 'refunds' | 'heldReturn'>;

function findBilledInvoice(view: LibraryView, membershipId: string) {
  const membership = view.getRecord('memberships', membershipId);
  if (!membership) return undefined;
  const memberships = view.listStudentRecords('memberships', membership.studentId);
  const invoices = view.listStudentRecords('invoices', membership.studentId);
  return findMembershipInvoice({ memberships, invoices }, membership);
}

/** `null` when an invoice or the held money does not cover its refund. */
function buildRefundFields(
  view: LibraryView,
  studentId: string,
  { refunds = [], paidOn }: RejectedPayment,
): RefundFields | null {
  const payments = view.listStudentRecords('payments', studentId);
  const fields: RefundFields = { refunds: [] };
  for (const { source, amountPaise, ...refund } of refunds) {
    const common = { ...refund, paidOn, note: '' };
    if ('heldKinds' in source) {
      const balances = getHeldBalances(payments);
      const kinds = source.heldKinds.filter((kind) => balances[kind] > 0);
      if (sumValues(kinds.map((kind) => balances[kind])) < amountPaise) return null;
      const expectedBalances = Object.fromEntries(kinds.map((kind) => [kind, balances[kind]]));
      fields.heldReturn = { ...common, expectedBalances, returnedPaise: amountPaise };
      continue;
    }
    const invoice =
      'invoiceId' in source
        ? view.getRecord('invoices', source.invoiceId)
        : findBilledInvoice(view, source.membershipId);
    if (!invoice) return null;
    // A refund of a payment that was never saved must not come out of another payment.
    const refundParts = 'refundParts' in source ? source.refundParts : undefined;
    const refundable = listRefundablePayments(payments, invoice.id).filter(
      ({ payment }) => refundParts?.some(({ paymentId }) => paymentId === payment.id) ?? true,
    );
    if (sumAmounts(refundable) < amountPaise) return null;
    fields.refunds.push({
      ...common,
      amountPaise,
      invoiceId: invoice.id,
      expectedInvoice: getExpectedInvoice(invoice),
      ...(refundParts && { refundParts }),
    });
  }
  return fields;
}

/** Records a rejected expense or refund. A refund that does not fit whole gives `null`. */
export function buildPayoutRecording(
  view: LibraryView,
  today: LocalDate,
  rejectedPayment: RejectedPayment,
): PayoutRecording | null {
  const { id: rejectedPaymentId, kind, studentId, refunds, recordedPaise } = rejectedPayment;
  const target = { rejectedPaymentId, unrecordedPaise: calculateUnrecordedPaise(rejectedPayment) };
  if (kind === 'expense') return { type: 'recordRejectedExpense', input: target };
  if (!refunds || !studentId || recordedPaise > 0) return null;
  // Only a phone whose clock was ahead has a date after today.
  const paidOn = getEarlierDate(rejectedPayment.paidOn, today);
  const fields = buildRefundFields(view, studentId, { ...rejectedPayment, paidOn });
  return fields && { type: 'recordRejectedRefund', input: { ...target, studentId, ...fields } };
}
