import { isDateInPeriod, type LocalDate, type Period } from '../common/dates';
import { getMobileSearchDigits } from '../common/mobile';
import { compareText, normalizeSearchText } from '../common/text';
import type { Student } from '../students/records';
import { getStudentRoster } from '../students/studentRoster';
import { createSteppedQuery } from '../view/incrementalQuery';
import type { AppliedChange, LibraryView } from '../view/LibraryView';
import { spliceSortedRow } from '../view/sortedRows';
import {
  calculateInvoiceDue,
  compareInvoices,
  comparePayments,
  getCollectedPaise,
  getInvoiceStatus,
  type InvoiceStatus,
} from './invoices';
import type { Invoice, Payment, PaymentMode } from './records';

/** What Fee History shows of an invoice. It is replaced only when one of its records changes. */
export interface InvoiceSummary {
  invoice: Invoice;
  student: Student;
  /** In no particular order, voided entries included. */
  payments: readonly Payment[];
  status: InvoiceStatus;
  duePaise: number;
  // Without a JIT, reading 50,000 invoices and their payments takes longer than a filter may. The
  // fields below let it decide most invoices from the summary alone.
  receiptNo: number | null;
  paidPaise: number;
  /** The mode of every payment that is not voided; `null` when there are none or several. */
  soleMode: PaymentMode | null;
  /** The earliest and latest of the date of issue and the payments' dates. */
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** `null` does not filter. */
export interface PaymentFilter {
  mode: PaymentMode | null;
  period: Period | null;
}

export interface FeeFilter extends PaymentFilter {
  searchText: string;
  /** `open` is due or partial. */
  status: InvoiceStatus | 'open' | null;
}

export const EMPTY_FEE_FILTER: FeeFilter = {
  searchText: '',
  status: null,
  mode: null,
  period: null,
};

export interface FeeHistory {
  invoiceCount: number;
  /**
   * Lists the first `count`: the invoice with the searched number, then open invoices, then the
   * others, newest first. Call it only on the latest history, since a save updates their shared list.
   */
  listSummaries(count?: number): InvoiceSummary[];
  /** Under a mode or period, only the matching payments count. */
  totalPaidPaise: number;
  totalDuePaise: number;
}

export function summarizeInvoice(
  view: LibraryView,
  invoice: Invoice | undefined,
): InvoiceSummary | undefined {
  const student = view.getRecord('students', invoice?.studentId);
  if (!invoice || !student) return undefined;
  const payments = view.tables.payments.listBy('invoiceId', invoice.id);
  let soleMode: PaymentMode | null | undefined;
  let firstDate = invoice.issuedOn;
  let lastDate = invoice.issuedOn;
  for (let index = 0; index < payments.length; index += 1) {
    const { mode, paidOn, voidReason } = payments[index] as Payment;
    if (voidReason !== null) continue;
    soleMode = soleMode === undefined || soleMode === mode ? mode : null;
    if (paidOn < firstDate) firstDate = paidOn;
    if (paidOn > lastDate) lastDate = paidOn;
  }
  return {
    invoice,
    student,
    payments,
    receiptNo: invoice.receiptNo,
    paidPaise: invoice.paidPaise,
    soleMode: soleMode ?? null,
    firstDate,
    lastDate,
    status: getInvoiceStatus(invoice),
    duePaise: calculateInvoiceDue(invoice),
  };
}

export function getInvoiceSummary(
  view: LibraryView,
  _today: LocalDate,
  invoiceId: string,
): InvoiceSummary | undefined {
  return summarizeInvoice(view, view.getRecord('invoices', invoiceId));
}

/** The reverse of the screen's order, so that a save moves only the few rows at a list's end. */
function compareSummaries(first: InvoiceSummary, second: InvoiceSummary): number {
  return (
    Number(first.duePaise > 0) - Number(second.duePaise > 0) ||
    compareInvoices(first.invoice, second.invoice)
  );
}

function listChangedInvoiceIds(view: LibraryView, changes: readonly AppliedChange[]): Set<string> {
  const invoiceIds = new Set<string>();
  for (const { collectionName, previous, next } of changes) {
    if (collectionName === 'invoices') {
      const invoice = next ?? previous;
      if (invoice) invoiceIds.add(invoice.id);
    } else if (collectionName === 'payments') {
      const payment = next ?? previous;
      if (payment) invoiceIds.add(payment.invoiceId);
    } else if (collectionName === 'students' && next) {
      for (const { id } of view.listStudentRecords('invoices', next.id)) invoiceIds.add(id);
    }
  }
  return invoiceIds;
}

/** The history without a filter. */
interface InvoiceList {
  /** Both are updated in place: a copy of 50,000 rows would take longer than the rest of a save. */
  summaries: InvoiceSummary[];
  summariesById: Map<string, InvoiceSummary>;
  history: FeeHistory;
}

function buildHistory(
  summaries: readonly InvoiceSummary[],
  totalPaidPaise: number,
  totalDuePaise: number,
): FeeHistory {
  return {
    invoiceCount: summaries.length,
    listSummaries: (count = Infinity) =>
      summaries.slice(Math.max(0, summaries.length - count)).reverse(),
    totalPaidPaise,
    totalDuePaise,
  };
}

const INVOICES_PER_STEP = 4000;

const invoiceListQuery = createSteppedQuery<InvoiceList>({
  *computeInSteps(view) {
    const summariesById = new Map<string, InvoiceSummary>();
    const openSummaries: InvoiceSummary[] = [];
    const paidSummaries: InvoiceSummary[] = [];
    let totalPaidPaise = 0;
    let totalDuePaise = 0;
    // Sorting one day at a time takes a third of the comparisons of one sort over all history.
    const days = Array.from(view.tables.invoices.getIndex('issuedOn'));
    days.sort(([firstDate], [secondDate]) => compareText(firstDate, secondDate));
    for (const [, dayInvoices] of days) {
      for (const invoice of dayInvoices.slice().sort(compareInvoices)) {
        const summary = summarizeInvoice(view, invoice);
        if (!summary) continue;
        summariesById.set(invoice.id, summary);
        (summary.duePaise > 0 ? openSummaries : paidSummaries).push(summary);
        totalPaidPaise += invoice.paidPaise;
        totalDuePaise += summary.duePaise;
        if (summariesById.size % INVOICES_PER_STEP === 0) yield;
      }
    }
    const summaries = paidSummaries.concat(openSummaries);
    const history = buildHistory(summaries, totalPaidPaise, totalDuePaise);
    return { summariesById, summaries, history };
  },

  updateResult(previousList, changes, view, today) {
    const invoiceIds = listChangedInvoiceIds(view, changes);
    if (invoiceIds.size === 0) return previousList;
    const { summariesById, summaries } = previousList;
    let { totalPaidPaise, totalDuePaise } = previousList.history;
    for (const invoiceId of invoiceIds) {
      const previous = summariesById.get(invoiceId);
      const next = getInvoiceSummary(view, today, invoiceId);
      spliceSortedRow(summaries, previous, next, compareSummaries);
      totalPaidPaise += (next?.invoice.paidPaise ?? 0) - (previous?.invoice.paidPaise ?? 0);
      totalDuePaise += (next?.duePaise ?? 0) - (previous?.duePaise ?? 0);
      if (next) summariesById.set(invoiceId, next);
      else summariesById.delete(invoiceId);
    }
    const history = buildHistory(summaries, totalPaidPaise, totalDuePaise);
    return { summariesById, summaries, history };
  },
});

export const prepareFeeHistory = invoiceListQuery.prepareResult;

/** A bare number can also be part of a mobile; with a prefix, such as `No. 12`, it cannot. */
const RECEIPT_NUMBER_PATTERN = /^(?:receipt)? ?(?:no\.?|#)? ?(\d{1,8})$/;

function searchSummaries(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
): readonly InvoiceSummary[] {
  const { summaries } = invoiceListQuery.getResult(view, today);
  const searchKey = normalizeSearchText(searchText);
  if (searchKey === '') return summaries;

  const digits = getMobileSearchDigits(searchKey);
  const students = new Set<Student>();
  getStudentRoster(view, today).summariesById.forEach(({ student, nameKey }) => {
    if (nameKey.includes(searchKey) || (digits !== null && student.mobile.includes(digits))) {
      students.add(student);
    }
  });

  const receiptNo = Number(RECEIPT_NUMBER_PATTERN.exec(searchKey)?.[1] ?? 0);
  const matches: InvoiceSummary[] = [];
  let numberMatch: InvoiceSummary | undefined;
  for (let index = 0; index < summaries.length; index += 1) {
    const summary = summaries[index] as InvoiceSummary;
    if (summary.receiptNo === receiptNo) numberMatch = summary;
    else if (students.has(summary.student)) matches.push(summary);
  }
  if (numberMatch) matches.push(numberMatch);
  return matches;
}

function isMatchingPayment(payment: Payment, { mode, period }: PaymentFilter): boolean {
  return (
    (mode === null || payment.mode === mode) &&
    (period === null || isDateInPeriod(payment.paidOn, period))
  );
}

/** Oldest first, voided entries included. */
export function listMatchingPayments(
  payments: readonly Payment[],
  filter: PaymentFilter = EMPTY_FEE_FILTER,
): Payment[] {
  return payments.filter((payment) => isMatchingPayment(payment, filter)).sort(comparePayments);
}

/**
 * A mode or period lists the invoices that have a matching payment which is not voided. A period
 * alone also lists the invoices that were issued in it, so that its unpaid ones appear.
 */
export function getFeeHistory(view: LibraryView, today: LocalDate, filter: FeeFilter): FeeHistory {
  const { status, mode, period } = filter;
  const invoiceList = invoiceListQuery.getResult(view, today);
  const candidates = searchSummaries(view, today, filter.searchText);
  if (candidates === invoiceList.summaries && !status && !mode && !period)
    return invoiceList.history;

  const summaries: InvoiceSummary[] = [];
  let totalPaidPaise = 0;
  let totalDuePaise = 0;

  // Without a JIT, the iterators of `for…of` cost more than the bodies of these loops.
  for (let index = 0; index < candidates.length; index += 1) {
    const summary = candidates[index] as InvoiceSummary;
    if (status === 'open' ? summary.duePaise === 0 : status && summary.status !== status) continue;
    if (period && (summary.lastDate < period.startDate || summary.firstDate > period.endDate))
      continue;
    if (mode && summary.soleMode && summary.soleMode !== mode) continue;
    if (period || (mode && !summary.soleMode)) {
      const { payments } = summary;
      let isListed = false;
      for (let paymentIndex = 0; paymentIndex < payments.length; paymentIndex += 1) {
        const payment = payments[paymentIndex] as Payment;
        if (payment.voidReason !== null || !isMatchingPayment(payment, filter)) continue;
        totalPaidPaise += getCollectedPaise(payment);
        isListed = true;
      }
      isListed ||= !mode && period !== null && isDateInPeriod(summary.invoice.issuedOn, period);
      if (!isListed) continue;
    } else {
      totalPaidPaise += summary.paidPaise;
    }
    summaries.push(summary);
    totalDuePaise += summary.duePaise;
  }
  return buildHistory(summaries, totalPaidPaise, totalDuePaise);
}
