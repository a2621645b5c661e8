import type { LocalDate } from '../../common/dates';
import { sumAmounts } from '../../common/sums';
import { getHeldBalances, type HeldBalances } from '../../heldMoney/heldBalances';
import type { Library } from '../../library/library';
import type { LibraryView } from '../../view/LibraryView';
import {
  getInvoiceSummary,
  listMatchingPayments,
  type InvoiceSummary,
} from '../history/feeHistory';
import { getInvoiceState, type InvoiceState } from '../invoices/invoices';
import type { Payment } from '../records';
import { listPaymentGroup } from './payments';

export interface ReceiptEntry {
  payment: Payment;
  /** The whole act of paying, which is larger when it also paid other invoices or held money. */
  groupAmountPaise: number;
  /** What the act of paying put on this invoice, in all its modes. */
  invoicePartPaise: number;
}

/** The values on an invoice's receipt. */
export interface InvoiceReceipt extends Pick<InvoiceSummary, 'invoice' | 'student'> {
  library: Library;
  state: InvoiceState;
  heldBalances: HeldBalances;
  /** Oldest first, voided ones included. */
  entries: ReceiptEntry[];
}

export function getReceipt(
  view: LibraryView,
  today: LocalDate,
  invoiceId: string,
): InvoiceReceipt | null {
  const summary = getInvoiceSummary(view, today, invoiceId);
  if (!summary) return null;
  const { invoice, student, payments } = summary;
  const studentPayments = view.listStudentRecords('payments', student.id);
  const entries = listMatchingPayments(payments).map((payment) => ({
    payment,
    groupAmountPaise: sumAmounts(listPaymentGroup(studentPayments, payment)),
    invoicePartPaise: sumAmounts(listPaymentGroup(payments, payment)),
  }));
  return {
    library: view.library,
    invoice,
    student,
    state: getInvoiceState(invoice, payments),
    heldBalances: getHeldBalances(studentPayments),
    entries,
  };
}
