import {
  calculateInvoiceOverpayment,
  getInvoiceState,
  type InvoiceState,
} from '../billing/invoices/invoices';
import { PAYMENT_MODES, type Invoice, type PaymentMode } from '../billing/records';
import { compareStartDates, getEarlierDate, type LocalDate, type Period } from '../common/dates';
import { compareText } from '../common/text';
import { sumPayments } from '../finance/totals';
import { getHeldBalances, type HeldBalances } from '../heldMoney/heldBalances';
import { findStudentLocker } from '../lockers/lockers';
import type { Locker } from '../lockers/records';
import {
  findMembershipInvoice,
  isUnreleased,
  listResumptionChain,
} from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import { getStudentRecords, type StudentRecords } from '../memberships/studentRecords';
import type { Pause } from '../pauses/records';
import { joinShiftNames } from '../plans/shifts';
import type { LibraryView } from '../view/LibraryView';
import { getStudentSummary, type StudentSummary } from './lists/studentRoster';

/** One membership of a student, with what a screen shows of it. */
export interface StudentPeriod {
  membership: Membership;
  /** From the first day of its invoice, which is earlier after a rejoin or a change of plan. */
  soldPeriod: Period;
  seatLabel: string;
  planName: string;
  /** `null` for a full-day membership. */
  shiftName: string | null;
  /** Resumed days share it with their source. `null` for a member who cannot read invoices. */
  invoice: Invoice | null;
  invoiceState: InvoiceState | null;
  /** The modes in which the invoice has a net payment. */
  paidModes: PaymentMode[];
}

export interface StudentDetail {
  summary: StudentSummary;
  records: StudentRecords;
  paidPaise: number;
  /** Voided entries count: any entry rules out deleting the student. */
  hasPayments: boolean;
  currentPeriod: StudentPeriod | null;
  /** The unreleased periods that start after today, the earliest first. */
  futurePeriods: StudentPeriod[];
  /** Every period, the latest first. */
  history: StudentPeriod[];
  /** Those of the unreleased periods that have not ended, the earliest first. */
  pauses: Pause[];
  heldBalances: HeldBalances;
  overpaidInvoices: Invoice[];
  agreedPrice: { pricePaise: number; planName: string; shiftName: string | null } | null;
  locker: Locker | null;
}

function buildPeriod(
  view: LibraryView,
  records: StudentRecords,
  membership: Membership,
): StudentPeriod {
  const invoice = findMembershipInvoice(records, membership) ?? null;
  const payments = records.payments.filter(({ invoiceId }) => invoiceId === invoice?.id);
  const { paiseByMode } = sumPayments(payments);
  const startDates = listResumptionChain(records.memberships, membership).map(
    (part) => part.startDate,
  );
  return {
    membership,
    soldPeriod: { startDate: startDates.reduce(getEarlierDate), endDate: membership.endDate },
    seatLabel: view.getRecord('seats', membership.seatId)?.label ?? '',
    planName: view.getRecord('plans', membership.planId)?.name ?? '',
    shiftName: joinShiftNames(view.listRecords('shifts'), membership.shiftIds),
    invoice,
    invoiceState: invoice && getInvoiceState(invoice, payments),
    paidModes: PAYMENT_MODES.filter((mode) => paiseByMode[mode] > 0),
  };
}

/** Returns `null` when there is no such student. */
export function getStudentDetail(
  view: LibraryView,
  today: LocalDate,
  studentId: string,
): StudentDetail | null {
  const summary = getStudentSummary(view, today, studentId);
  if (!summary) return null;
  const records = getStudentRecords(view, studentId);
  const history = [...records.memberships]
    .sort((first, second) => compareText(second.startDate, first.startDate))
    .map((membership) => buildPeriod(view, records, membership));
  const { agreedPrice } = summary.student;
  return {
    summary,
    records,
    paidPaise: sumPayments(records.payments).totalPaise,
    hasPayments: records.payments.length > 0,
    currentPeriod:
      history.find(({ membership }) => membership.id === summary.currentMembership?.id) ?? null,
    futurePeriods: history
      .filter(({ membership }) => isUnreleased(membership) && membership.startDate > today)
      .reverse(),
    history,
    pauses: records.memberships
      .filter((membership) => isUnreleased(membership) && membership.endDate >= today)
      .flatMap(({ pauses = [] }) => pauses)
      .sort(compareStartDates),
    heldBalances: getHeldBalances(records.payments),
    overpaidInvoices: records.invoices.filter(
      (invoice) => calculateInvoiceOverpayment(invoice) > 0,
    ),
    agreedPrice: agreedPrice
      ? {
          pricePaise: agreedPrice.pricePaise,
          planName: view.getRecord('plans', agreedPrice.planId)?.name ?? '',
          shiftName: joinShiftNames(view.listRecords('shifts'), agreedPrice.shiftIds),
        }
      : null,
    locker: findStudentLocker(view, studentId),
  };
}
