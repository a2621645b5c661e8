import {
  calculateInvoiceTotal,
  isInvoiceCancelled,
  sumInvoiceDues,
} from '../../billing/invoices/invoices';
import type { Invoice } from '../../billing/records';
import { getHeldBalances, sumHeldBalances } from '../../heldMoney/heldBalances';
import { readStudentRecords } from '../../memberships/studentRecords';
import { createFinding, findDecrease, type MutationDiff, type ReviewRule } from '../mutationDiff';
import type { Finding, FindingKind } from '../records';

function getDecreaseKind(previous: Invoice, next: Invoice): FindingKind {
  if ((next.waivedPaise ?? 0) > (previous.waivedPaise ?? 0)) return 'waiver';
  return next.discountPaise > previous.discountPaise ? 'discount' : 'loweredInvoice';
}

function findLoweredInvoices(diff: MutationDiff): Finding[] {
  return diff.listUpdated('invoices').flatMap(({ previous, next }) => {
    const [previousPaise, nextPaise] = [
      calculateInvoiceTotal(previous),
      calculateInvoiceTotal(next),
    ];
    if (isInvoiceCancelled(next) && !isInvoiceCancelled(previous)) {
      const period = { startDate: previous.startDate, endDate: previous.endDate };
      const sale = { amountPaise: previousPaise, period };
      return [createFinding('cancellation', next, sale, { amountPaise: 0 })];
    }
    return findDecrease(getDecreaseKind(previous, next), next, previousPaise, nextPaise);
  });
}

function findSaleDiscounts(diff: MutationDiff): Finding[] {
  return diff
    .listCreated('invoices')
    .flatMap((invoice) =>
      findDecrease('discount', invoice, invoice.amountPaise, calculateInvoiceTotal(invoice)),
    );
}

function findDeletedDues(diff: MutationDiff): Finding[] {
  const duePaise = sumInvoiceDues(diff.listDeleted('invoices'));
  return diff
    .listDeleted('students')
    .flatMap(({ id }) => findDecrease('studentDeletion', { id, studentId: id }, duePaise, 0));
}

/** Without a name and a mobile, a due cannot be collected and held money cannot be returned. */
async function findUnsettledErasures(diff: MutationDiff): Promise<Finding[]> {
  const erased = diff
    .listUpdated('students')
    .find(({ previous, next }) => next.isErased && !previous.isErased)?.next;
  if (!erased) return [];
  const { id } = erased;
  const { invoices, payments } = await readStudentRecords(diff.recordReader, id);
  const amountPaise = sumInvoiceDues(invoices) + sumHeldBalances(getHeldBalances(payments));
  if (amountPaise === 0) return [];
  return [createFinding('unsettledErasure', { id, studentId: id }, null, { amountPaise })];
}

export const INVOICE_RULES: ReviewRule[] = [
  findLoweredInvoices,
  findSaleDiscounts,
  findDeletedDues,
  findUnsettledErasures,
];
