import { isDateInPeriod, type LocalDate, type Period } from '../../common/dates';
import { joinLists } from '../../common/lists';
import { sumBy } from '../../common/sums';
import { normalizeSearchText } from '../../common/text';
import { listStudentSummaries } from '../../students/lists/studentRoster';
import { createStudentFilter } from '../../students/lists/studentSearch';
import type { Student } from '../../students/records';
import type { Ledger } from '../../view/ledger';
import type { LibraryView } from '../../view/LibraryView';
import { memoize } from '../../view/memoize';
import {
  calculateInvoiceDue,
  compareInvoices,
  comparePayments,
  getCollectedPaise,
  getInvoiceStatus,
  listOpenInvoices,
  sumInvoiceDues,
  type InvoiceStatus,
} from '../invoices/invoices';
import type { Invoice, Payment, PaymentMode } from '../records';

/** What Fee History shows of an invoice. It is replaced only when one of its records changes. */
export interface InvoiceSummary {
  invoice: Invoice;
  student: Student;
  /** In no particular order, voided entries included. */
  payments: readonly Payment[];
  status: InvoiceStatus;
  duePaise: number;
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
  /** The invoice with the searched number, then open invoices, then the others, newest first. */
  listSummaries(count?: number): InvoiceSummary[];
  /** Under a mode or period, only the matching payments count. */
  totalPaidPaise: number;
  totalDuePaise: number;
}

/** Each payment is a parameter of its own, so that the memo compares them one by one. */
const createSummary = memoize(
  (invoice: Invoice, student: Student, ...payments: Payment[]): InvoiceSummary => ({
    invoice,
    student,
    payments,
    status: getInvoiceStatus(invoice),
    duePaise: calculateInvoiceDue(invoice),
  }),
);

function summarizeInvoice(
  view: LibraryView,
  invoice: Invoice | undefined,
): InvoiceSummary | undefined {
  const ledger = view.getLedger(invoice?.studentId);
  if (!invoice || !ledger) return undefined;
  const payments = ledger.payments.filter(({ invoiceId }) => invoiceId === invoice.id);
  return createSummary(invoice, ledger.student, ...payments);
}

export function getInvoiceSummary(
  view: LibraryView,
  _today: LocalDate,
  invoiceId: string,
): InvoiceSummary | undefined {
  return summarizeInvoice(view, view.getRecord('invoices', invoiceId));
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

/** The invoices of one student that pass a filter. */
interface LedgerMatch {
  invoices: readonly Invoice[];
  openInvoices: readonly Invoice[];
  paidPaise: number;
  lastIssuedOn: LocalDate;
}

function findLastIssueDate(invoices: readonly Invoice[]): LocalDate {
  return invoices.reduce((date, { issuedOn }) => (issuedOn > date ? issuedOn : date), '');
}

function createMatch(invoices: readonly Invoice[]): LedgerMatch {
  return {
    invoices,
    openInvoices: listOpenInvoices(invoices),
    paidPaise: sumBy(invoices, ({ paidPaise }) => paidPaise),
    lastIssuedOn: findLastIssueDate(invoices),
  };
}

const NO_MATCH = createMatch([]);

export const matchWholeLedger = memoize((ledger: Ledger) => createMatch(ledger.invoices));

function filterByStatus(match: LedgerMatch, status: FeeFilter['status']): LedgerMatch {
  if (!status) return match;
  if (match.openInvoices.length === 0) return status === 'paid' ? match : NO_MATCH;
  if (status === 'open') return createMatch(match.openInvoices);
  return createMatch(match.invoices.filter((invoice) => getInvoiceStatus(invoice) === status));
}

/**
 * A mode or period lists the invoices that have a matching payment which is not voided. A period
 * alone also lists the invoices that were issued in it, so that its unpaid ones appear.
 */
function filterByPayments(match: LedgerMatch, ledger: Ledger, filter: PaymentFilter): LedgerMatch {
  const { mode, period } = filter;
  if ((!mode && !period) || match.invoices.length === 0) return match;
  const isWhole = match.invoices === ledger.invoices;
  const paidInvoiceIds: (string | null)[] = [];
  let paidPaise = 0;
  ledger.payments.forEach((payment) => {
    if (payment.voidReason !== null || !isMatchingPayment(payment, filter)) return;
    if (!isWhole && !match.invoices.some(({ id }) => id === payment.invoiceId)) return;
    paidInvoiceIds.push(payment.invoiceId);
    paidPaise += getCollectedPaise(payment);
  });
  if (mode && paidInvoiceIds.length === 0) return NO_MATCH;
  const isListed = ({ id, issuedOn }: Invoice) =>
    (!mode && period !== null && isDateInPeriod(issuedOn, period)) || paidInvoiceIds.includes(id);
  const invoices = match.invoices.filter(isListed);
  const openInvoices = match.openInvoices.filter(isListed);
  return { invoices, openInvoices, paidPaise, lastIssuedOn: findLastIssueDate(invoices) };
}

/** A bare number can also be part of a mobile; with a prefix, such as `No. 12`, it cannot. */
const RECEIPT_NUMBER_PATTERN = /^(?:receipt|रसीद)? ?(?:no\.?|नं\.?|#)? ?(\d{1,8})$/;

function findNumberedInvoice(view: LibraryView, searchText: string): Invoice | undefined {
  const receiptNo = Number(RECEIPT_NUMBER_PATTERN.exec(normalizeSearchText(searchText))?.[1]);
  if (!receiptNo) return undefined;
  return view.listRecords('invoices').find((invoice) => invoice.receiptNo === receiptNo);
}

/** The ledgers of the students whom the text finds, and one that holds only `numberedInvoice`. */
function searchLedgers(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
  numberedInvoice: Invoice | undefined,
): readonly Ledger[] {
  const summaries = createStudentFilter(view, searchText)(listStudentSummaries(view, today));
  const ledgers = summaries.flatMap(({ student }) => view.getLedger(student.id) ?? []);
  const numberedLedger = view.getLedger(numberedInvoice?.studentId);
  if (numberedInvoice && numberedLedger && !ledgers.includes(numberedLedger)) {
    const payments = numberedLedger.payments.filter(
      ({ invoiceId }) => invoiceId === numberedInvoice.id,
    );
    ledgers.push({ ...numberedLedger, invoices: [numberedInvoice], payments });
  }
  return ledgers;
}

function sortNewestFirst(invoices: Invoice[]): Invoice[] {
  return invoices.sort((first, second) => compareInvoices(second, first));
}

/** The start of the list: at least `count` invoices, if there are that many. */
function listFirstInvoices(parts: readonly MatchedLedgers[], count: number): Invoice[] {
  const openInvoices = joinLists(parts.map((part) => part.openInvoices));
  if (openInvoices.length >= count) return sortNewestFirst(openInvoices);

  const matches = joinLists(parts.map((part) => part.matches));
  // At least `count` invoices were issued from this date on, so older ones need no sorting.
  const cutoffDate =
    matches
      .map(({ lastIssuedOn }) => lastIssuedOn)
      .sort()
      .at(-count) ?? '';
  const paidInvoices = matches
    .filter(({ lastIssuedOn }) => lastIssuedOn >= cutoffDate)
    .flatMap(({ invoices }) => invoices.filter(({ issuedOn }) => issuedOn >= cutoffDate))
    .filter((invoice) => getInvoiceStatus(invoice) === 'paid');
  return sortNewestFirst(openInvoices).concat(sortNewestFirst(paidInvoices));
}

const matchLedgers = memoize(
  (
    ledgers: readonly Ledger[],
    status: FeeFilter['status'],
    mode: PaymentMode | null,
    period: Period | null,
  ) => {
    const filter = { mode, period };
    const matches = ledgers
      .map((ledger) =>
        filterByPayments(filterByStatus(matchWholeLedger(ledger), status), ledger, filter),
      )
      .filter(({ invoices }) => invoices.length > 0);
    const openInvoices = joinLists(matches.map((match) => match.openInvoices));
    return {
      matches,
      openInvoices,
      invoiceCount: sumBy(matches, ({ invoices }) => invoices.length),
      paidPaise: sumBy(matches, ({ paidPaise }) => paidPaise),
      duePaise: sumInvoiceDues(openInvoices),
    };
  },
);

type MatchedLedgers = ReturnType<typeof matchLedgers>;

export function getFeeHistory(view: LibraryView, today: LocalDate, filter: FeeFilter): FeeHistory {
  const { searchText, status, mode, period } = filter;
  const numberedInvoice = findNumberedInvoice(view, searchText);
  const ledgerLists =
    normalizeSearchText(searchText) === ''
      ? view.listLedgerGroups()
      : [searchLedgers(view, today, searchText, numberedInvoice)];
  const parts = ledgerLists.map((ledgers) => matchLedgers(ledgers, status, mode, period));
  const pinnedInvoices =
    numberedInvoice &&
    parts.some(({ matches }) => matches.some(({ invoices }) => invoices.includes(numberedInvoice)))
      ? [numberedInvoice]
      : [];
  return {
    invoiceCount: sumBy(parts, ({ invoiceCount }) => invoiceCount),
    totalPaidPaise: sumBy(parts, ({ paidPaise }) => paidPaise),
    totalDuePaise: sumBy(parts, ({ duePaise }) => duePaise),
    listSummaries: (count = Infinity) =>
      Array.from(new Set([...pinnedInvoices, ...listFirstInvoices(parts, count)]))
        .slice(0, count)
        .flatMap((invoice) => summarizeInvoice(view, invoice) ?? []),
  };
}

export function hasAnyInvoice(view: LibraryView): boolean {
  return view.listLedgers().some(({ invoices }) => invoices.length > 0);
}
