import {
  calculateInvoiceDue,
  calculateInvoiceOverpayment,
  calculateRestoredPaise,
  formatMobile,
  formatRupees,
  HELD_KINDS,
  isPendingSync,
  isVoided,
  joinDetails,
  listGroupSources,
  listInvoiceLines,
  sumAmounts,
  sumHeldEntries,
  sumInvoiceDues,
  type Invoice,
  type InvoiceReceipt,
  type Library,
  type Payment,
  type PaymentGroup,
  type Student,
} from '../../../domain';
import { sumHeldBalances, type HeldBalances } from '../../../domain/heldMoney';
import {
  formatFullDate,
  formatFullPeriod,
  formatPaymentAmount,
  formatPaymentMode,
  formatReceiptNumber,
  getInvoiceLineLabel,
  getInvoiceStateLabel,
  getStudentName,
  runInLanguage,
  t,
} from '../../../i18n';
import { describeInvoice } from '../describeInvoice';

export interface ReceiptLine {
  label: string;
  value: string;
}

export interface ReceiptPayment {
  id: string;
  dateText: string;
  modeText: string;
  amountText: string;
  isVoided: boolean;
}

/** The one view model of the preview, the PDF and the WhatsApp message, in `studentLanguage`. */
export interface Receipt {
  library: Pick<Library, 'name' | 'address' | 'studentLanguage'>;
  student: Student;
  title: string;
  numberText: string;
  fileName: string;
  issuedDateText: string;
  details: ReceiptLine[];
  charges: ReceiptLine[];
  /** Oldest first. Notes and void reasons are for staff, and are left out. */
  payments: ReceiptPayment[];
  /** The sum of `payments`. */
  paidText: string;
  /** What was paid, or why nothing is due. */
  outcome: ReceiptLine;
  /** What is due, or what was overpaid. */
  balance: ReceiptLine;
  /** `warning` highlights the balance, and the others the outcome. */
  tone: 'success' | 'warning' | 'neutral';
  isPendingSync: boolean;
}

function createAmountLine(label: string, amountPaise: number): ReceiptLine {
  return { label, value: formatRupees(amountPaise) };
}

function listDetails(
  { student, heldBalances }: { student: Student; heldBalances: HeldBalances },
  invoiceLines: ReceiptLine[] = [],
): ReceiptLine[] {
  return [
    { label: t('fees:receipt.student'), value: getStudentName(student) },
    { label: t('fees:receipt.mobile'), value: formatMobile(student.mobile) },
    ...invoiceLines,
    ...HELD_KINDS.filter((kind) => heldBalances[kind] > 0).map((kind) =>
      createAmountLine(t(`heldMoney:held.${kind}`), heldBalances[kind]),
    ),
  ].filter(({ value }) => value !== '');
}

/** `wholePaise` is the act of paying, when it paid more than this document shows. */
function formatPayment(payment: Payment, wholePaise?: number): ReceiptPayment {
  const partText = wholePaise ? t('fees:partOf', { amount: formatRupees(wholePaise) }) : '';
  return {
    id: payment.id,
    dateText: formatFullDate(payment.paidOn),
    modeText: joinDetails([formatPaymentMode(payment), partText]),
    amountText: formatPaymentAmount(payment),
    isVoided: isVoided(payment),
  };
}

function listRefunds({ entries }: InvoiceReceipt): Payment[] {
  return entries
    .map(({ payment }) => payment)
    .filter((payment) => payment.kind === 'refund' && !isVoided(payment));
}

function listCharges(receipt: InvoiceReceipt): ReceiptLine[] {
  const { invoice } = receipt;
  const { discountPaise, waivedPaise = 0 } = invoice;
  const isReduced = listRefunds(receipt).some(
    (refund) => calculateRestoredPaise(invoice, refund) > 0,
  );
  const lines = listInvoiceLines(invoice).map((line) => {
    const isReducedFee = isReduced && line.kind === 'fee';
    const label = isReducedFee ? t('fees:receipt.feeAfterRefund') : getInvoiceLineLabel(line);
    return createAmountLine(label, line.amountPaise);
  });
  const reductions = [
    { label: t('fees:discount'), amountPaise: waivedPaise - discountPaise },
    { label: t('fees:receipt.dueWaived'), amountPaise: -waivedPaise },
  ].filter(({ amountPaise }) => amountPaise !== 0);
  if (lines.length + reductions.length === 1) return lines;
  return [
    ...lines,
    ...reductions.map(({ label, amountPaise }) => createAmountLine(label, amountPaise)),
    createAmountLine(t('fees:receipt.total'), invoice.amountPaise - discountPaise),
  ];
}

function getOutcome(receipt: InvoiceReceipt): ReceiptLine {
  const { state, invoice } = receipt;
  if (state === 'due' || state === 'partial' || state === 'paid') {
    return createAmountLine(t(`fees:receipt.outcome.${state}`), invoice.paidPaise);
  }
  const paiseByState = {
    waived: invoice.discountPaise,
    refunded: sumAmounts(listRefunds(receipt)),
    cancelled: invoice.amountPaise - invoice.discountPaise,
    noCharge: 0,
  };
  return createAmountLine(getInvoiceStateLabel(state), paiseByState[state]);
}

function getBalance(invoice: Invoice): ReceiptLine {
  const overpaidPaise = calculateInvoiceOverpayment(invoice);
  if (overpaidPaise > 0) return createAmountLine(t('fees:receipt.overpaid'), overpaidPaise);
  return createAmountLine(t('fees:due'), calculateInvoiceDue(invoice));
}

function getTone({ state }: InvoiceReceipt): Receipt['tone'] {
  if (state === 'paid') return 'success';
  return state === 'due' || state === 'partial' ? 'warning' : 'neutral';
}

export function buildInvoiceReceipt(receipt: InvoiceReceipt): Receipt {
  const { library, invoice, student, entries } = receipt;
  return runInLanguage(library.studentLanguage, () => ({
    library,
    student,
    title: t('common:receipt'),
    numberText: formatReceiptNumber(invoice),
    fileName: t('fees:receipt.fileName', {
      reference: invoice.receiptNo ?? formatFullDate(invoice.issuedOn),
      name: getStudentName(student),
    }),
    issuedDateText: formatFullDate(invoice.issuedOn),
    details: listDetails(receipt, [
      {
        label: t('fees:receipt.planAndSeat'),
        value: joinDetails([invoice.planName, invoice.seatLabel]),
      },
      { label: t('fees:receipt.shift'), value: invoice.shiftName ?? '' },
      {
        label: t('fees:receipt.period'),
        value: invoice.membershipId === null ? '' : formatFullPeriod(invoice),
      },
    ]),
    charges: listCharges(receipt),
    payments: entries.map(({ payment, groupAmountPaise, invoicePartPaise }) =>
      formatPayment(payment, groupAmountPaise > invoicePartPaise ? groupAmountPaise : undefined),
    ),
    paidText: formatRupees(invoice.paidPaise),
    outcome: getOutcome(receipt),
    balance: getBalance(invoice),
    tone: getTone(receipt),
    isPendingSync: isPendingSync(invoice),
  }));
}

function listGroupDestinations(group: PaymentGroup): ReceiptLine[] {
  const { parts, payment } = group;
  const heldParts = HELD_KINDS.map((kind) => ({
    label: t(`fees:held.${payment.kind}.${kind}`),
    amountPaise: sumHeldEntries(group, kind),
  }));
  return [
    ...parts.map((part) => ({ ...part, label: describeInvoice(part.invoice, payment.paidOn) })),
    ...heldParts.filter(({ amountPaise }) => amountPaise > 0),
  ].map(({ label, amountPaise }) => createAmountLine(label, amountPaise));
}

function getProofOutcomeLabel(payment: Payment): string {
  if (isVoided(payment)) return t('fees:voided');
  if (payment.kind === 'payment') return t('fees:paymentReceipt.received');
  return t(payment.mode === 'advance' ? 'fees:held.keptAsAdvance' : 'fees:paymentReceipt.returned');
}

/** The proof of one act of paying: its whole amount, where it went and how it was paid. */
export function buildPaymentReceipt(library: Library, group: PaymentGroup): Receipt {
  const { student, payment, parts, amountPaise } = group;
  const invoices = parts.map(({ invoice }) => invoice);
  const isGroupVoided = isVoided(payment);
  return runInLanguage(library.studentLanguage, () => ({
    library,
    student,
    title: t('fees:paymentReceipt.title'),
    numberText:
      [...new Set(invoices.map(formatReceiptNumber))].join(', ') || formatFullDate(payment.paidOn),
    fileName: t('fees:paymentReceipt.fileName', {
      date: formatFullDate(payment.paidOn),
      name: getStudentName(student),
    }),
    issuedDateText: formatFullDate(payment.paidOn),
    details: listDetails(group),
    charges: listGroupDestinations(group),
    payments: listGroupSources(group).map((source) =>
      formatPayment({ ...payment, ...source, id: source.mode, heldAs: undefined }),
    ),
    paidText: formatRupees(isGroupVoided ? 0 : amountPaise),
    outcome: createAmountLine(getProofOutcomeLabel(payment), amountPaise),
    balance:
      invoices.length > 0
        ? createAmountLine(t('fees:paymentReceipt.due'), sumInvoiceDues(invoices))
        : createAmountLine(t('heldMoney:heldInAll'), sumHeldBalances(group.heldBalances)),
    tone: isGroupVoided ? 'neutral' : 'success',
    isPendingSync: isPendingSync(payment),
  }));
}

function formatLine({ label, value }: ReceiptLine): string {
  return `${label}: ${value}`;
}

/** Plain text cannot strike an entry through, so voided ones are left out. */
export function formatReceiptMessage(receipt: Receipt): string {
  const paymentLines = receipt.payments
    .filter((payment) => !payment.isVoided)
    .map(({ dateText, modeText, amountText }) => `${dateText} · ${modeText}: ${amountText}`);
  const paragraphs = [
    [receipt.library.name, `${receipt.title} · ${receipt.numberText}`],
    receipt.details.map(formatLine),
    [...receipt.charges.map(formatLine), ...paymentLines],
    [formatLine(receipt.outcome), formatLine(receipt.balance)],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
