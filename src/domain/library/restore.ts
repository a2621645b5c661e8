import { comparePayments } from '../billing/invoices/invoices';
import { isVoided } from '../billing/payments/payments';
import type { Payment } from '../billing/records';
import type { LibraryView } from '../view/LibraryView';
import type { Library } from './library';

/** What the operator writes on each library after a restore from a backup. */
export function markRestored(
  library: Library,
  nowMs: number,
  skippedReceiptCount: number,
): Library {
  return {
    ...library,
    // A restore also resets this field, so a counter could repeat a value that a phone holds.
    restoreEpoch: nowMs,
    restoredSequenceNumber: library.sequenceNumber,
    nextReceiptNo: library.nextReceiptNo + skippedReceiptCount,
  };
}

/** The payments and refunds that the server confirmed after `sequenceNumber`, oldest first. */
export function listPaymentsAfter(view: LibraryView, sequenceNumber: number): Payment[] {
  return view
    .listRecords('payments')
    .filter((payment) => (payment.sequenceNumber ?? 0) > sequenceNumber && !isVoided(payment))
    .sort(comparePayments);
}
